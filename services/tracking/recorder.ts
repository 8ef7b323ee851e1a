import { applyHealthReading, getOpenPauseStart, type LocationAccess } from '@/domain/health';
import type { Place } from '@/domain/place';
import { getMutableVisitKey } from '@/domain/presence';
import {
  applyEnter,
  applyExit,
  applyExpiry,
  type RecordingContext,
  type RecordingResult,
} from '@/domain/recording';
import type { Timestamp } from '@/domain/time';

import type { Transaction } from '../storage/transaction';
import { ignoreReadError } from '../storage/values';
import type { TimedTransition } from './deferredTransitions';

// Applies the pure recording and health rules to a storage transaction.

async function applyRule(
  transaction: Transaction,
  place: Place,
  now: Timestamp,
  rule: (context: RecordingContext) => RecordingResult,
): Promise<RecordingResult> {
  const { places, presenceByPlaceId, health } = transaction.state;
  const visitKey = getMutableVisitKey(presenceByPlaceId[place.id], now);
  const visit = visitKey ? await transaction.findVisit(visitKey).catch(ignoreReadError) : undefined;
  const result = rule({ place, places, presenceByPlaceId, visit, health, now });
  for (const changedVisit of result.changedVisits) transaction.putVisit(changedVisit);
  if (result.presence) {
    transaction.updateState({
      presenceByPlaceId: { ...presenceByPlaceId, [place.id]: result.presence },
    });
  }
  return result;
}

/** Returns the place if `transition` is an observed arrival. */
export async function recordTransition(
  transaction: Transaction,
  { type, placeId, timestamp }: TimedTransition,
  createId: () => string,
): Promise<Place | undefined> {
  const place = transaction.findPlace(placeId);
  if (!place || place.deleted || !place.active) return undefined;
  const { isArrival } = await applyRule(transaction, place, timestamp, (context) =>
    type === 'enter' ? applyEnter(context, createId()) : applyExit(context),
  );
  return isArrival ? place : undefined;
}

/** Ends this device's visits that have expired or whose place has been deactivated. */
export async function closeStaleVisits(transaction: Transaction, now: Timestamp): Promise<void> {
  for (const place of transaction.state.places) {
    if (place.deleted || !transaction.state.presenceByPlaceId[place.id]?.isInside) continue;
    await applyRule(transaction, place, now, place.active ? applyExpiry : applyExit);
  }
}

/** Returns true if this reading starts a pause. */
export function recordHealth(
  transaction: Transaction,
  access: LocationAccess,
  now: Timestamp,
  hasRegistrationFailed = transaction.state.health.hasRegistrationFailed,
): boolean {
  const { health: previous, places } = transaction.state;
  const hasActivePlace = places.some((place) => place.active && !place.deleted);
  const health = applyHealthReading(
    previous,
    { access, hasRegistrationFailed, hasActivePlace },
    now,
  );
  transaction.updateState({ health });
  return getOpenPauseStart(previous) === null && getOpenPauseStart(health) !== null;
}
