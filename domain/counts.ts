import type { Place } from './place';
import { getMonthIndex, getYear, type LocalDate, type Timestamp } from './time';
import { closeExpiredVisit, isShortStay, type Visit } from './visit';

/** The live visits of one place on one date. Every displayed or exported count sums these. */
export interface DayRecord {
  place: Place;
  localDate: LocalDate;
  /** In arrival order, with the 16-hour close applied. Never empty. */
  visits: Visit[];
  /** The visits that each add 1 to the count of `place`. */
  countedVisits: Visit[];
  /** True when the date rests only on unconfirmed short stays or estimated arrivals. */
  needsReview: boolean;
}

export interface YearSummary {
  placeId: string;
  year: number;
  count: number;
  byMonth: number[];
  reviewDayCount: number;
}

/** Drops each automatic visit that overlaps an earlier one: two phones were carried together. */
function dropOverlappingVisits(sortedVisits: Visit[]): Visit[] {
  let previousStartMs = -Infinity;
  let latestEndMs = -Infinity;
  return sortedVisits.filter((visit) => {
    if (visit.source === 'manual') return true;
    const startMs = Date.parse(visit.arrivedAt);
    const isOverlapping = startMs < latestEndMs || startMs === previousStartMs;
    previousStartMs = startMs;
    latestEndMs = Math.max(latestEndMs, visit.leftAt ? Date.parse(visit.leftAt) : Infinity);
    return !isOverlapping;
  });
}

function isDoubtful(visit: Visit): boolean {
  return !visit.confirmed && (visit.arrivalEstimated || isShortStay(visit));
}

/** Orders by arrival; the id breaks ties identically on every device. */
export function compareVisits(left: Visit, right: Visit): number {
  return Date.parse(left.arrivedAt) - Date.parse(right.arrivedAt) || (left.id < right.id ? -1 : 1);
}

/** Groups `visits` by place and date, in no particular order. Skips deleted visits and places. */
export function groupDayRecords(
  places: readonly Place[],
  visits: readonly Visit[],
  now: Timestamp,
): DayRecord[] {
  const placesById = new Map(places.map((place) => [place.id, place]));
  const groups = new Map<string, Pick<DayRecord, 'place' | 'localDate' | 'visits'>>();
  for (const visit of visits) {
    const place = placesById.get(visit.placeId);
    if (visit.deleted || !place || place.deleted) continue;
    const groupKey = visit.localDate + place.id;
    const group = groups.get(groupKey) ?? { place, localDate: visit.localDate, visits: [] };
    group.visits.push(closeExpiredVisit(visit, now));
    groups.set(groupKey, group);
  }
  return [...groups.values()].map(({ place, localDate, visits: dayVisits }) => {
    dayVisits.sort(compareVisits);
    return {
      place,
      localDate,
      visits: dayVisits,
      countedVisits:
        place.mode === 'days' ? dayVisits.slice(0, 1) : dropOverlappingVisits(dayVisits),
      needsReview: dayVisits.every(isDoubtful),
    };
  });
}

export function summarizeYear(
  placeId: string,
  year: number,
  dayRecords: readonly DayRecord[],
): YearSummary {
  const byMonth = new Array<number>(12).fill(0);
  const summary = { placeId, year, count: 0, byMonth, reviewDayCount: 0 };
  for (const { place, localDate, countedVisits, needsReview } of dayRecords) {
    if (place.id !== placeId || getYear(localDate) !== year) continue;
    const monthIndex = getMonthIndex(localDate);
    byMonth[monthIndex] = (byMonth[monthIndex] ?? 0) + countedVisits.length;
    summary.count += countedVisits.length;
    if (needsReview) summary.reviewDayCount += 1;
  }
  return summary;
}
