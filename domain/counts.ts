import { listLivePlaces, type Place } from './place';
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

/** True when the date rests only on unconfirmed short stays or estimated arrivals. */
export function needsReview({ visits }: DayRecord): boolean {
  return visits.every(
    (visit) => !visit.confirmed && (visit.arrivalEstimated || isShortStay(visit)),
  );
}

/** Orders by arrival; the id breaks ties identically on every device. */
export function compareVisits(left: Visit, right: Visit): number {
  return Date.parse(left.arrivedAt) - Date.parse(right.arrivedAt) || (left.id < right.id ? -1 : 1);
}

function createSingleVisitRecord(place: Place, visit: Visit): DayRecord {
  const visits = [visit];
  return { place, localDate: visit.localDate, visits, countedVisits: visits };
}

/** Groups `visits` by place and date, in no particular order. Skips deleted visits and places. */
export function groupDayRecords(
  places: readonly Place[],
  visits: readonly Visit[],
  now: Timestamp,
): DayRecord[] {
  const groupsByPlaceId = new Map(
    listLivePlaces(places).map((place) => [
      place.id,
      { place, recordsByDate: new Map<LocalDate, DayRecord>() },
    ]),
  );
  const dayRecords: DayRecord[] = [];
  for (const storedVisit of visits) {
    const group = groupsByPlaceId.get(storedVisit.placeId);
    if (!group || storedVisit.deleted) continue;
    const visit = closeExpiredVisit(storedVisit, now);
    const existingRecord = group.recordsByDate.get(visit.localDate);
    if (existingRecord) {
      existingRecord.visits.push(visit);
    } else {
      const record = createSingleVisitRecord(group.place, visit);
      group.recordsByDate.set(visit.localDate, record);
      dayRecords.push(record);
    }
  }
  for (const record of dayRecords) {
    if (record.visits.length === 1) continue;
    record.visits.sort(compareVisits);
    record.countedVisits =
      record.place.mode === 'days'
        ? record.visits.slice(0, 1)
        : dropOverlappingVisits(record.visits);
  }
  return dayRecords;
}

export function summarizeYear(
  placeId: string,
  year: number,
  dayRecords: readonly DayRecord[],
): YearSummary {
  const byMonth = new Array<number>(12).fill(0);
  const summary = { placeId, year, count: 0, byMonth, reviewDayCount: 0 };
  for (const record of dayRecords) {
    if (record.place.id !== placeId || getYear(record.localDate) !== year) continue;
    const { localDate, countedVisits } = record;
    const monthIndex = getMonthIndex(localDate);
    byMonth[monthIndex] = (byMonth[monthIndex] ?? 0) + countedVisits.length;
    summary.count += countedVisits.length;
    if (needsReview(record)) summary.reviewDayCount += 1;
  }
  return summary;
}
