import { reviseRecord } from '@/domain/revision';
import { getLocalDate, getMonth, type LocalDate, localDateSchema } from '@/domain/time';
import { createManualVisit, type Visit, type VisitKey } from '@/domain/visit';
import type { Clock } from '@/types/device';

import type { RecordStore } from '../storage/recordStore';
import type { Transaction } from '../storage/transaction';
import { getLivePlace } from './placeService';

export async function listLiveVisits(
  transaction: Transaction,
  placeId: string,
  localDate: LocalDate,
) {
  return (await transaction.readMonth(getMonth(localDate))).filter(
    (visit) => !visit.deleted && visit.placeId === placeId && visit.localDate === localDate,
  );
}

/** The user's corrections to the recorded visits. */
export function createVisitService(clock: Clock, store: RecordStore) {
  function reviseDate(placeId: string, localDate: LocalDate, changes: Partial<Visit>) {
    return store.transact(async (transaction) => {
      for (const visit of await listLiveVisits(transaction, placeId, localDate)) {
        transaction.putVisit(reviseRecord(visit, changes, clock.getNow()));
      }
    });
  }

  return {
    /** Adds a manual visit. Does nothing for a future date or one that already has a record. */
    markDate: (placeId: string, localDate: LocalDate): Promise<void> =>
      store.transact(async (transaction) => {
        const now = clock.getNow();
        if (localDateSchema.parse(localDate) > getLocalDate(now)) return;
        if ((await listLiveVisits(transaction, placeId, localDate)).length > 0) return;
        const visit = createManualVisit(getLivePlace(transaction, placeId).id, localDate, now);
        const tombstone = await transaction.findVisit(visit);
        transaction.putVisit(tombstone ? reviseRecord(tombstone, visit, now) : visit);
      }),

    /** Deletes every visit of the place on `localDate`. */
    unmarkDate: (placeId: string, localDate: LocalDate): Promise<void> =>
      reviseDate(placeId, localDate, { deleted: true }),

    /** "Keep" for a day that is worth checking. */
    confirmDate: (placeId: string, localDate: LocalDate): Promise<void> =>
      reviseDate(placeId, localDate, { confirmed: true }),

    deleteVisit: (visitKey: VisitKey): Promise<void> =>
      store.transact(async (transaction) => {
        const visit = await transaction.findVisit(visitKey);
        if (!visit || visit.deleted) return;
        transaction.putVisit(reviseRecord(visit, { deleted: true }, clock.getNow()));
      }),
  };
}
