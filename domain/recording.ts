import { LOST_EXIT_INTERVAL_MS } from '@/constants/limits';

import { hasPauseSince, type TrackingHealth } from './health';
import type { Place } from './place';
import {
  findArrivalElsewhere,
  isWithinJitterWindow,
  type PresenceByPlaceId,
  type PresenceState,
} from './presence';
import { reviseRecord } from './revision';
import { getElapsedMs, getLocalDate, type Timestamp } from './time';
import {
  closeExpiredVisit,
  createAutomaticVisit,
  exceedsMaxDuration,
  isClosedByExpiry,
  isOpen,
  type Visit,
} from './visit';

// The rule numbers in this module refer to the table in docs/recording.md.

export interface Transition {
  type: 'enter' | 'exit';
  placeId: string;
}

export interface RecordingContext {
  place: Place;
  places: readonly Place[];
  presenceByPlaceId: PresenceByPlaceId;
  /** The visit at `getMutableVisitKey`; undefined if there is none or it is unreadable. */
  visit: Visit | undefined;
  health: TrackingHealth;
  now: Timestamp;
}

export interface RecordingResult {
  /** Undefined when the presence state is unchanged. */
  presence?: PresenceState;
  changedVisits: Visit[];
  /** True for an observed arrival, the only result that is notified. */
  isArrival?: boolean;
}

/** Returns the 16-hour close of `context.visit` if it is due and not yet stored. */
export function applyExpiry({ visit, now }: RecordingContext): RecordingResult {
  if (!visit || visit.deleted) return { changedVisits: [] };
  const closedVisit = closeExpiredVisit(visit, now);
  return { changedVisits: closedVisit === visit ? [] : [closedVisit] };
}

function endVisit(context: RecordingContext, endAt: Timestamp, isEstimated: boolean): Visit[] {
  const { visit, now } = context;
  if (!visit || visit.deleted || !isOpen(closeExpiredVisit(visit, now))) {
    return applyExpiry(context).changedVisits;
  }
  const leftAt = getElapsedMs(visit.arrivedAt, endAt) < 0 ? visit.arrivedAt : endAt;
  return [reviseRecord(visit, { leftAt, departureEstimated: isEstimated }, now)];
}

function reopenVisit({ visit, now }: RecordingContext): Visit[] {
  if (!visit || visit.deleted || isClosedByExpiry(visit)) return [];
  return [reviseRecord(visit, { leftAt: null, departureEstimated: false }, now)];
}

function isExitProbablyLost(presence: PresenceState, now: Timestamp): boolean {
  return (
    exceedsMaxDuration(presence.visitArrivedAt, now) &&
    getLocalDate(now) > getLocalDate(presence.visitArrivedAt) &&
    getElapsedMs(presence.lastInsideAt, now) > LOST_EXIT_INTERVAL_MS
  );
}

export function applyEnter(context: RecordingContext, newVisitId: string): RecordingResult {
  const { place, places, presenceByPlaceId, now } = context;
  const presence = presenceByPlaceId[place.id];

  const startVisit = (endedVisits: Visit[], arrivalEstimated = false): RecordingResult => ({
    presence: {
      isInside: true,
      visitId: newVisitId,
      visitArrivedAt: now,
      lastInsideAt: now,
      lastExitAt: null,
    },
    changedVisits: [
      ...endedVisits,
      { ...createAutomaticVisit(newVisitId, place.id, now), arrivalEstimated },
    ],
    isArrival: !arrivalEstimated,
  });

  if (!presence) return startVisit([]); // Rule 4

  const arrivalElsewhere = findArrivalElsewhere(place, places, presenceByPlaceId, now);
  if (arrivalElsewhere) return startVisit(endVisit(context, arrivalElsewhere, true)); // Rule 2

  const insidePresence = { ...presence, isInside: true, lastInsideAt: now };
  if (isWithinJitterWindow(presence, now)) {
    return { presence: insidePresence, changedVisits: reopenVisit(context) }; // Rule 3
  }
  if (!presence.isInside) return startVisit([]); // Rule 4

  const { changedVisits } = applyExpiry(context);
  if (isExitProbablyLost(presence, now)) return startVisit(changedVisits, true); // Rule 5
  return { presence: insidePresence, changedVisits }; // Rule 6
}

/** Also ends the visit to a place that has been deactivated, with an estimated departure. */
export function applyExit(context: RecordingContext): RecordingResult {
  const { place, places, presenceByPlaceId, health, now } = context;
  const presence = presenceByPlaceId[place.id];
  if (!presence?.isInside) return { changedVisits: [] }; // Rule 8

  // Rule 7
  const isEstimated =
    !place.active ||
    hasPauseSince(health, presence.visitArrivedAt) ||
    findArrivalElsewhere(place, places, presenceByPlaceId, now) !== undefined;
  return {
    presence: { ...presence, isInside: false, lastExitAt: now },
    changedVisits: endVisit(context, now, isEstimated),
  };
}
