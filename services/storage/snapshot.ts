import { getMonth, type Month } from '@/domain/time';
import type { VisitKey } from '@/domain/visit';

import {
  INITIAL_STATE,
  type MonthStats,
  type StoredPlace,
  type StoredState,
  type StoredVisit,
} from './format';

/** An immutable view of everything that the store has committed and loaded. */
export interface StoreSnapshot {
  /** `state` is meaningful only when `status` is "ready". */
  status: 'loading' | 'ready' | 'unreadable';
  state: StoredState;
  /** The loaded months, with the journal applied and tombstones included. */
  visitsByMonth: Readonly<Record<Month, readonly StoredVisit[]>>;
  /** Months whose latest read failed. */
  unreadableMonths: readonly Month[];
}

export const INITIAL_SNAPSHOT: StoreSnapshot = {
  status: 'loading',
  state: INITIAL_STATE,
  visitsByMonth: {},
  unreadableMonths: [],
};

export function groupByMonth<T extends VisitKey>(visits: readonly T[]): Map<Month, T[]> {
  const groups = new Map<Month, T[]>();
  for (const visit of visits) {
    const month = getMonth(visit.localDate);
    const group = groups.get(month) ?? [];
    group.push(visit);
    groups.set(month, group);
  }
  return groups;
}

export function computeMonthStats(
  visits: readonly StoredVisit[],
  places: readonly StoredPlace[],
): MonthStats {
  const deletedPlaceIds = new Set(places.filter((place) => place.deleted).map(({ id }) => id));
  const stats = { liveCount: 0, dirtyCount: 0 };
  for (const visit of visits) {
    if (!visit.deleted && !deletedPlaceIds.has(visit.placeId)) stats.liveCount += 1;
    if (visit.isDirty) stats.dirtyCount += 1;
  }
  return stats;
}

export function advanceLatestMonths(
  latestMonthByPlaceId: StoredState['latestMonthByPlaceId'],
  visits: readonly StoredVisit[],
): StoredState['latestMonthByPlaceId'] {
  const result = { ...latestMonthByPlaceId };
  for (const { placeId, localDate } of visits) {
    const month = getMonth(localDate);
    if (month > (result[placeId] ?? '')) result[placeId] = month;
  }
  return result;
}

/** Returns every month that holds a visit or a tombstone, ascending. */
export function listStoredMonths({ partitionIndex, journal }: StoredState): Month[] {
  return [...new Set([...Object.keys(partitionIndex), ...groupByMonth(journal).keys()])].sort();
}

const statsCache = new WeakMap<object, { places: StoredPlace[]; stats: MonthStats }>();

/**
 * Reads no partition. The counts are exact, except for a month that has journal entries and is
 * not loaded, where they are upper bounds; `RecordStore.open` loads those months.
 */
export function getMonthStats({ state, visitsByMonth }: StoreSnapshot, month: Month): MonthStats {
  const { places, journal, partitionIndex } = state;
  const visits = visitsByMonth[month];
  if (visits) {
    const cached = statsCache.get(visits);
    const stats = cached?.places === places ? cached.stats : computeMonthStats(visits, places);
    statsCache.set(visits, { places, stats });
    return stats;
  }
  const indexed = partitionIndex[month] ?? { liveCount: 0, dirtyCount: 0 };
  const entries = journal.filter((visit) => visit.localDate.startsWith(month));
  if (entries.length === 0) return indexed;
  const journaled = computeMonthStats(entries, places);
  return {
    liveCount: indexed.liveCount + journaled.liveCount,
    dirtyCount: indexed.dirtyCount + journaled.dirtyCount,
  };
}
