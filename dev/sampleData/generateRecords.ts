import { v5 as createUuidV5 } from 'uuid';

import { DEFAULT_RADIUS_M, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { createPlace, type Place, type PlaceDraft } from '@/domain/place';
import {
  addDays,
  addMilliseconds,
  getLocalDate,
  getMonthIndex,
  getYear,
  listDates,
  type LocalDate,
  type Timestamp,
  toUtcTimestamp,
} from '@/domain/time';
import {
  closeExpiredVisit,
  createAutomaticVisit,
  createManualVisit,
  type Visit,
} from '@/domain/visit';

import { SAMPLE_ADDRESSES } from './addresses';

export interface SampleRecords {
  places: Place[];
  /** In date order. */
  visits: Visit[];
}

export const DEFAULT_DRAFT: PlaceDraft = {
  ...SAMPLE_ADDRESSES.office,
  name: 'Office',
  radiusM: DEFAULT_RADIUS_M,
  mode: 'days',
  notifyOnArrival: false,
  active: true,
};

const createSampleId = (seed: string) => createUuidV5(seed, createUuidV5.URL);

/** A deterministic pseudo-random number in [0, 1). */
const hashToFraction = (seed: string) => parseInt(createSampleId(seed).slice(0, 8), 16) / 2 ** 32;

function createSamplePlace(
  changes: Partial<PlaceDraft>,
  placeIndex: number,
  now: Timestamp,
): Place {
  const draft = { ...DEFAULT_DRAFT, ...changes };
  return createPlace(
    createSampleId(draft.name),
    draft,
    addMilliseconds(now, placeIndex - MINUTE_MS),
  );
}

function createSampleVisit(
  place: Place,
  midnight: Timestamp,
  startHour: number,
  durationHours: number,
): Visit {
  const arrivedAt = addMilliseconds(midnight, Math.round(startHour * HOUR_MS));
  const leftAt = addMilliseconds(arrivedAt, Math.round(durationHours * HOUR_MS));
  const visit = createAutomaticVisit(createSampleId(place.id + arrivedAt), place.id, arrivedAt);
  return { ...visit, leftAt, updatedAt: toUtcTimestamp(leftAt) };
}

/** Uses the UTC offset of `now`. */
const getMidnight = (localDate: LocalDate, now: Timestamp) =>
  `${localDate}T00:00:00.000${now.slice(-6)}`;

/** Two past years and this one for a commuter who moved once, with a few irregular days. */
export function generateCommuterRecords(now: Timestamp): SampleRecords {
  const office = createSamplePlace({}, 0, now);
  const home = createSamplePlace({ name: 'Home', ...SAMPLE_ADDRESSES.home }, 1, now);
  const pool = createSamplePlace(
    { name: 'Pool', mode: 'visits', ...SAMPLE_ADDRESSES.pool },
    2,
    now,
  );
  const formerHome = createSamplePlace(
    { name: 'Old flat', active: false, ...SAMPLE_ADDRESSES.formerHome },
    3,
    now,
  );
  const firstYear = getYear(now) - 2;

  function createOfficeVisit(localDate: LocalDate, midnight: Timestamp): Visit {
    const fraction = hashToFraction(`office ${localDate}`);
    const visit = createSampleVisit(
      office,
      midnight,
      7.6 + fraction,
      7.5 + hashToFraction(localDate),
    );
    if (fraction < 0.03) return createManualVisit(office.id, localDate, now);
    if (fraction < 0.04) return createSampleVisit(office, midnight, 8.2, 0.05);
    if (fraction < 0.05) return { ...visit, arrivalEstimated: true };
    return fraction < 0.07 ? closeExpiredVisit({ ...visit, leftAt: null }, now) : visit;
  }

  const visits = listDates(`${firstYear}-01-02`, addDays(getLocalDate(now), -1)).flatMap(
    (localDate) => {
      const midnight = getMidnight(localDate, now);
      const fraction = hashToFraction(`attendance ${localDate}`);
      const isWeekday = new Date(localDate).getUTCDay() % 6 !== 0;
      const isAtOffice = isWeekday && fraction < (getMonthIndex(localDate) === 6 ? 0.35 : 0.86);
      const currentHome = localDate < `${firstYear}-09-01` ? formerHome : home;
      return [
        ...(isAtOffice ? [createOfficeVisit(localDate, midnight)] : []),
        ...(fraction < 0.17
          ? [createSampleVisit(pool, midnight, 17.4 + fraction, 0.9 + fraction)]
          : []),
        ...(fraction < 0.9
          ? [createSampleVisit(currentHome, midnight, 19 + fraction, 12 - fraction)]
          : []),
      ];
    },
  );
  return { places: [office, home, pool, formerHome], visits };
}

interface UniformOptions {
  placeCount: number;
  yearCount: number;
  visitCount: number;
}

/** Spreads visits evenly over the calendar years before this one, at places with 40-character names. */
export function generateUniformRecords(
  now: Timestamp,
  { placeCount, yearCount, visitCount }: UniformOptions,
): SampleRecords {
  const places = Array.from({ length: placeCount }, (_, placeIndex) =>
    createSamplePlace(
      {
        name: `Regional Distribution Centre North No ${String(placeIndex + 1).padStart(2, '0')}`,
        latitude: 55.7 + Math.floor(placeIndex / 4) * 0.008,
        longitude: 12.5 + (placeIndex % 4) * 0.014,
        mode: placeIndex % 3 === 2 ? 'visits' : 'days',
        active: placeIndex % 7 !== 6,
      },
      placeIndex,
      now,
    ),
  );
  const dates = listDates(`${getYear(now) - yearCount}-01-01`, `${getYear(now) - 1}-12-31`);
  const getFirstVisitIndex = (dateIndex: number) =>
    Math.floor((dateIndex * visitCount) / dates.length);

  const visits = dates.flatMap((localDate, dateIndex) => {
    const firstVisitIndex = getFirstVisitIndex(dateIndex);
    const dayVisitCount = getFirstVisitIndex(dateIndex + 1) - firstVisitIndex;
    const slotHours = 15 / dayVisitCount;
    return Array.from({ length: dayVisitCount }).flatMap((_, slotIndex) => {
      const place = places[(firstVisitIndex + slotIndex) % placeCount];
      return place
        ? [
            createSampleVisit(
              place,
              getMidnight(localDate, now),
              8 + slotIndex * slotHours,
              slotHours / 2,
            ),
          ]
        : [];
    });
  });
  return { places, visits };
}
