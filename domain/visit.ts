import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { MAX_VISIT_DURATION_MS, MINUTE_MS, SHORT_STAY_MS } from '@/constants/limits';

import { reviseRecord } from './revision';
import {
  addMilliseconds,
  createTimestamp,
  getElapsedMs,
  getLocalDate,
  getUtcOffsetMinutes,
  type LocalDate,
  localDateSchema,
  type Timestamp,
  timestampSchema,
  toUtcTimestamp,
  utcTimestampSchema,
} from './time';

/** Part of the stored format: every device must derive the same id for one place and date. */
const MANUAL_VISIT_NAMESPACE = '6f0b7c1e-53d4-4a8b-9c27-d1e84a90b365';

export const visitSchema = z.object({
  id: z.guid(),
  placeId: z.guid(),
  arrivedAt: timestampSchema,
  leftAt: timestampSchema.nullable(),
  source: z.enum(['auto', 'manual']),
  localDate: localDateSchema,
  arrivalEstimated: z.boolean(),
  departureEstimated: z.boolean(),
  confirmed: z.boolean(),
  updatedAt: utcTimestampSchema,
  deleted: z.boolean(),
});

export type Visit = z.infer<typeof visitSchema>;
/** Locates a visit in storage. Neither field changes after the visit is created. */
export type VisitKey = Pick<Visit, 'id' | 'localDate'>;

export function createAutomaticVisit(id: string, placeId: string, now: Timestamp): Visit {
  return {
    id,
    placeId,
    arrivedAt: now,
    leftAt: null,
    source: 'auto',
    localDate: getLocalDate(now),
    arrivalEstimated: false,
    departureEstimated: false,
    confirmed: false,
    updatedAt: toUtcTimestamp(now),
    deleted: false,
  };
}

export function createManualVisit(placeId: string, localDate: LocalDate, now: Timestamp): Visit {
  const id = createUuidV5(`${placeId}/${localDate}`, MANUAL_VISIT_NAMESPACE);
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  const midnightMs = Date.parse(localDate) - utcOffsetMinutes * MINUTE_MS;
  return {
    ...createAutomaticVisit(id, placeId, now),
    source: 'manual',
    localDate,
    arrivedAt: createTimestamp(midnightMs, utcOffsetMinutes),
  };
}

export const isOpen = (visit: Visit) => visit.source === 'auto' && visit.leftAt === null;

/** Returns null for an open or manual visit. */
export function getDurationMs(visit: Visit): number | null {
  return visit.leftAt === null ? null : getElapsedMs(visit.arrivedAt, visit.leftAt);
}

export function exceedsMaxDuration(arrivedAt: Timestamp, now: Timestamp): boolean {
  return getElapsedMs(arrivedAt, now) > MAX_VISIT_DURATION_MS;
}

/**
 * The 16-hour close, applied by every reader. Returns `visit` itself unless it has expired.
 * `updatedAt` advances by 1 ms only, so a real departure or deletion on another device wins.
 */
export function closeExpiredVisit(visit: Visit, now: Timestamp): Visit {
  if (!isOpen(visit) || !exceedsMaxDuration(visit.arrivedAt, now)) return visit;
  const leftAt = addMilliseconds(visit.arrivedAt, MAX_VISIT_DURATION_MS);
  return reviseRecord(visit, { leftAt, departureEstimated: true }, visit.updatedAt);
}

export function isClosedByExpiry(visit: Visit): boolean {
  return visit.departureEstimated && getDurationMs(visit) === MAX_VISIT_DURATION_MS;
}

export const isShortStay = (visit: Visit) => (getDurationMs(visit) ?? Infinity) < SHORT_STAY_MS;

export type VisitFlag = 'shortStay' | 'arrivalEstimated' | 'departureEstimated' | 'expired';

export function listVisitFlags(visit: Visit): VisitFlag[] {
  const flags: VisitFlag[] = [];
  if (isShortStay(visit)) flags.push('shortStay');
  if (visit.arrivalEstimated) flags.push('arrivalEstimated');
  if (visit.departureEstimated)
    flags.push(isClosedByExpiry(visit) ? 'expired' : 'departureEstimated');
  return flags;
}
