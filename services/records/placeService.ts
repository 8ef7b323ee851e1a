import { MAX_PLACE_COUNT } from '@/constants/limits';
import {
  createPlace,
  listLivePlaces,
  type Place,
  type PlaceDraft,
  placeDraftSchema,
} from '@/domain/place';
import { reviseRecord } from '@/domain/revision';
import type { Timestamp } from '@/domain/time';
import type { ServicePlatform } from '@/types/platform';

import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import { closeStaleVisits } from '../tracking/recorder';

export class PlaceLimitError extends Error {
  override name = 'PlaceLimitError';

  constructor(placeCount: number) {
    super(`placeCount must be below ${MAX_PLACE_COUNT} to add a place, received ${placeCount}`);
  }
}

export class PlaceNotFoundError extends Error {
  override name = 'PlaceNotFoundError';

  constructor(placeId: string) {
    super(`placeId must identify a place that is not deleted, received ${placeId}`);
  }
}

export function getLivePlace(transaction: Transaction, placeId: string): Place {
  const place = transaction.findPlace(placeId);
  if (!place || place.deleted) throw new PlaceNotFoundError(placeId);
  return place;
}

/** `handlePlacesChanged` runs after each commit and must not reject. */
export function createPlaceService(
  { clock, createId }: Pick<ServicePlatform, 'clock' | 'createId'>,
  store: RecordStore,
  handlePlacesChanged: () => Promise<void>,
) {
  async function changePlaces<T>(operation: (transaction: Transaction, now: Timestamp) => T) {
    const now = clock.getNow();
    const result = await store.transact(async (transaction) => {
      const operationResult = operation(transaction, now);
      await closeStaleVisits(transaction, now);
      return operationResult;
    });
    await handlePlacesChanged();
    return result;
  }

  function insertPlace(transaction: Transaction, draft: PlaceDraft, now: Timestamp): Place {
    const placeCount = listLivePlaces(transaction.state.places).length;
    if (placeCount >= MAX_PLACE_COUNT) throw new PlaceLimitError(placeCount);
    const place = createPlace(createId(), draft, now);
    transaction.putPlace(place);
    return place;
  }

  return {
    addPlace: (draft: PlaceDraft): Promise<Place> =>
      changePlaces((transaction, now) => insertPlace(transaction, draft, now)),

    updatePlace: (placeId: string, changes: Partial<PlaceDraft>): Promise<void> =>
      changePlaces((transaction, now) => {
        const place = getLivePlace(transaction, placeId);
        const draft = placeDraftSchema.parse({ ...place, ...changes });
        transaction.putPlace(reviseRecord(place, draft, now));
      }),

    /** "I moved": deactivates `placeId`, which keeps its address and records, and adds `draft`. */
    relocatePlace: (placeId: string, draft: PlaceDraft): Promise<Place> =>
      changePlaces((transaction, now) => {
        transaction.putPlace(
          reviseRecord(getLivePlace(transaction, placeId), { active: false }, now),
        );
        return insertPlace(transaction, draft, now);
      }),

    deletePlace: (placeId: string): Promise<void> =>
      changePlaces((transaction, now) => {
        transaction.putPlace(
          reviseRecord(getLivePlace(transaction, placeId), { deleted: true }, now),
        );
      }),
  };
}
