import { DISTINCT_PLACE_DISTANCE_M, JITTER_WINDOW_MS } from '@/constants/limits';

import { getDistanceM, type Place } from './place';
import { getElapsedMs, getLocalDate, type Timestamp } from './time';
import type { VisitKey } from './visit';

/** This device's state for one place; never synced. A place without one is outside. */
export interface PresenceState {
  isInside: boolean;
  /** The latest visit that this device created for the place. */
  visitId: string;
  visitArrivedAt: Timestamp;
  lastInsideAt: Timestamp;
  lastExitAt: Timestamp | null;
}

export type PresenceByPlaceId = Readonly<Record<string, PresenceState>>;

/** The absolute value tolerates a small backward clock correction, and rejects a large one. */
export function isWithinJitterWindow(presence: PresenceState, now: Timestamp): boolean {
  if (presence.isInside || presence.lastExitAt === null) return false;
  return Math.abs(getElapsedMs(presence.lastExitAt, now)) <= JITTER_WINDOW_MS;
}

/** Returns the key of the visit that an event at `now` can still close or reopen. */
export function getMutableVisitKey(
  presence: PresenceState | undefined,
  now: Timestamp,
): VisitKey | null {
  if (!presence || !(presence.isInside || isWithinJitterWindow(presence, now))) return null;
  return { id: presence.visitId, localDate: getLocalDate(presence.visitArrivedAt) };
}

/** Returns the earliest arrival at a distant place that proves the device has left `place`. */
export function findArrivalElsewhere(
  place: Place,
  places: readonly Place[],
  presenceByPlaceId: PresenceByPlaceId,
  now: Timestamp,
): Timestamp | undefined {
  const lastInsideAt = presenceByPlaceId[place.id]?.lastInsideAt;
  if (lastInsideAt === undefined) return undefined;
  return places
    .flatMap((otherPlace) => {
      const arrivedAt = presenceByPlaceId[otherPlace.id]?.visitArrivedAt;
      const isArrivalElsewhere =
        arrivedAt !== undefined &&
        getElapsedMs(lastInsideAt, arrivedAt) > 0 &&
        getElapsedMs(arrivedAt, now) > JITTER_WINDOW_MS &&
        getDistanceM(place, otherPlace) - place.radiusM - otherPlace.radiusM >
          DISTINCT_PLACE_DISTANCE_M;
      return isArrivalElsewhere ? [arrivedAt] : [];
    })
    .sort((left, right) => getElapsedMs(right, left))[0];
}
