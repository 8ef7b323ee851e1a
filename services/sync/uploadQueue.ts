import { MAX_TRANSACTION_SIZE } from '@/constants/sync';

import type { StoredState, StoredVisit } from '../storage/format';
import { getMonthStats, listStoredMonths, type StoreSnapshot } from '../storage/snapshot';
import type { Transaction } from '../storage/transaction';
import { type SyncSession, updateMetadata } from './session';

// The upload queue is the set of records whose `isDirty` is true.

export const listDirtyPlaces = ({ places }: StoredState) => places.filter(({ isDirty }) => isDirty);

/** Reads no partition. */
export function countDirtyRecords(snapshot: StoreSnapshot): number {
  return listStoredMonths(snapshot.state).reduce(
    (dirtyCount, month) => dirtyCount + getMonthStats(snapshot, month).dirtyCount,
    listDirtyPlaces(snapshot.state).length,
  );
}

/** Reads only the partitions that hold a dirty visit. */
export async function listDirtyVisits(session: SyncSession): Promise<StoredVisit[]> {
  const snapshot = session.context.store.snapshots.getState();
  const dirtyVisits: StoredVisit[] = [];
  for (const month of listStoredMonths(snapshot.state)) {
    if (getMonthStats(snapshot, month).dirtyCount === 0) continue;
    const visits = await session.transact((transaction) => session.readVisits(transaction, month));
    dirtyVisits.push(...visits.filter(({ isDirty }) => isDirty));
  }
  return dirtyVisits;
}

/** True if the commit between two states wrote a dirty record. Every visit enters the journal. */
export function hasEnqueuedRecords(state: StoredState, previousState: StoredState): boolean {
  return (['places', 'journal'] as const).some((key) => {
    if (state[key] === previousState[key]) return false;
    const previousRecords = new Set<object>(previousState[key]);
    return state[key].some((record) => record.isDirty && !previousRecords.has(record));
  });
}

/**
 * Records that the account `userId` may lack any of the local records. The visits do not fit in
 * one transaction, so this lists their months for `enqueuePendingMonths`.
 */
export function enqueueAllRecords(transaction: Transaction, userId: string): void {
  for (const place of transaction.state.places) transaction.putPlace(place);
  updateMetadata(transaction, {
    linkedUserId: userId,
    monthsToEnqueue: listStoredMonths(transaction.state),
    cursors: {},
    lastSyncAt: null,
    invalidDocumentIds: [],
  });
}

/** Resumes after a kill. An unreadable month stays listed for a later sync. */
export async function enqueuePendingMonths(session: SyncSession): Promise<void> {
  for (const month of await session.transact(({ state }) => state.sync.monthsToEnqueue)) {
    let hasMoreVisits = true;
    while (hasMoreVisits) {
      hasMoreVisits = await session.transact(async (transaction) => {
        const visits = await session.readVisits(transaction, month);
        const cleanVisits = visits.filter(({ isDirty }) => !isDirty);
        if (session.unreadableMonths.has(month)) return false;
        cleanVisits.slice(0, MAX_TRANSACTION_SIZE).forEach((visit) => transaction.putVisit(visit));
        if (cleanVisits.length > MAX_TRANSACTION_SIZE) return true;
        updateMetadata(transaction, {
          monthsToEnqueue: transaction.state.sync.monthsToEnqueue.filter((key) => key !== month),
        });
        return false;
      });
    }
  }
}
