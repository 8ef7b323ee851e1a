import { reviseRecord } from '@/domain/revision';
import type { Clock } from '@/types/device';

import type { RecordStore } from '../storage/recordStore';
import { listStoredMonths } from '../storage/snapshot';
import { ignoreReadError } from '../storage/values';

/**
 * Writes tombstones for the visits of locally deleted places, then recomputes the index. Each
 * month is its own transaction, so geofence events interleave and a kill resumes from the start.
 */
export async function runPendingCascade(store: RecordStore, clock: Clock): Promise<void> {
  const initialState = await store.transact(({ state }) => state);
  if (!initialState.pendingCascade) return;

  for (const month of listStoredMonths(initialState)) {
    await store
      .transact(async (transaction) => {
        const placeIds = transaction.state.pendingCascade?.locallyDeletedPlaceIds ?? [];
        for (const visit of await transaction.readMonth(month)) {
          if (visit.deleted || !placeIds.includes(visit.placeId)) continue;
          transaction.putVisit(reviseRecord(visit, { deleted: true }, clock.getNow()));
        }
      })
      .catch(ignoreReadError);
  }

  await store.transact(async (transaction) => {
    for (const month of listStoredMonths(transaction.state)) {
      await transaction.reindexMonth(month).catch(ignoreReadError);
    }
    // A cascade requested in the meantime has replaced the object, and has its own run.
    if (transaction.state.pendingCascade === initialState.pendingCascade) {
      transaction.updateState({ pendingCascade: null });
    }
  });
}
