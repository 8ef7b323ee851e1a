import { useEffect, useMemo } from 'react';

import { type DayRecord, groupDayRecords } from '@/domain/counts';
import type { Place } from '@/domain/place';
import type { Month, Timestamp } from '@/domain/time';
import { exceedsMaxDuration, isOpen, type Visit } from '@/domain/visit';

import { useServices } from './appContext';
import { useNow, useSnapshot } from './selectors';

interface MonthCacheEntry {
  places: readonly Place[];
  openVisits: Visit[];
  expiredCount: number;
  dayRecords: DayRecord[];
}

const monthCache = new WeakMap<readonly Visit[], MonthCacheEntry>();

/** Recomputes a month only when its visits or the places change, or one of its visits expires. */
function getMonthDayRecords(places: readonly Place[], visits: readonly Visit[], now: Timestamp) {
  const cached = monthCache.get(visits);
  const openVisits = cached?.openVisits ?? visits.filter(isOpen);
  const expiredCount = openVisits.filter((visit) =>
    exceedsMaxDuration(visit.arrivedAt, now),
  ).length;
  if (cached?.places === places && cached.expiredCount === expiredCount) return cached.dayRecords;
  const dayRecords = groupDayRecords(places, visits, now);
  monthCache.set(visits, { places, openVisits, expiredCount, dayRecords });
  return dayRecords;
}

interface DayRecordsResult {
  /** The records of every place in the loaded months. Unchanged months keep their objects. */
  dayRecords: DayRecord[];
  /** A total must not be displayed while this is true. */
  isLoading: boolean;
  /** True when one of the months is unreadable, so a total may be too low. */
  isIncomplete: boolean;
}

/** Loads `months` on demand and follows their changes. `months` need not be memoised. */
export function useDayRecords(months: readonly Month[]): DayRecordsResult {
  const { store, logError } = useServices();
  const now = useNow();

  const missingMonths = useSnapshot(({ visitsByMonth, unreadableMonths }) =>
    months.filter((month) => !visitsByMonth[month] && !unreadableMonths.includes(month)),
  );
  useEffect(() => {
    if (missingMonths.length === 0) return;
    store.loadMonths(missingMonths).catch((error) => logError('loadMonths failed', error));
  }, [store, logError, missingMonths]);

  const recordsByMonth = useSnapshot(({ state, visitsByMonth }) =>
    months.flatMap((month) => {
      const visits = visitsByMonth[month];
      return visits ? [getMonthDayRecords(state.places, visits, now)] : [];
    }),
  );
  return {
    dayRecords: useMemo(() => recordsByMonth.flat(), [recordsByMonth]),
    isLoading: missingMonths.length > 0,
    isIncomplete: useSnapshot(({ unreadableMonths }) =>
      unreadableMonths.some((month) => months.includes(month)),
    ),
  };
}
