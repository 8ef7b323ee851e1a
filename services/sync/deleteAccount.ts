import { DELETE_BATCH_SIZE } from '@/constants/sync';
import { CloudError } from '@/domain/cloudError';
import { isMergeChoicePending, SIGNED_OUT_METADATA } from '@/domain/syncMetadata';

import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { SyncSession, updateMetadata } from './session';
import { enqueueAllRecords, enqueuePendingMonths } from './uploadQueue';

/**
 * Repeats until both collections are empty in one pass, since another device may be uploading.
 * Places go first, so that a partly deleted account restores no total that is too low.
 */
async function deleteAllDocuments(session: SyncSession): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = 0;
    for (const collectionName of ['places', 'visits'] as const) {
      deletedCount += await session.sendRequest((backend) =>
        backend.deleteDocuments({ userId: session.userId, collectionName }, DELETE_BATCH_SIZE),
      );
    }
  } while (deletedCount > 0);
}

/** After an interruption, `accountIssue` is "deletionPending" and this can be called again. */
export async function deleteCloudAccount(context: SyncContext, password: string): Promise<void> {
  const initialMetadata = await context.store.transact(({ state }) => state.sync);
  const userId = initialMetadata.syncUserId;
  if (userId === null) throw new CloudError('sessionExpired');

  const authSession = new SyncSession(context, userId, initialMetadata);
  await authSession.verifyAccount();
  await authSession.sendRequest((backend) => backend.reauthenticate(password));
  // Cancels the running sync, and suspends later ones across restarts.
  const metadata = await authSession.transact((transaction) => {
    updateMetadata(transaction, { accountIssue: 'deletionPending' });
    return transaction.state.sync;
  });

  const session = new SyncSession(context, userId, metadata);
  await context.transferMutex.runExclusive(async () => {
    if (!isMergeChoicePending(metadata)) {
      // This device then holds every record as unsent, and can restore the account if it is kept.
      await pullChanges(session);
      await session.transact((transaction) => enqueueAllRecords(transaction, userId));
      await enqueuePendingMonths(session);
    }
    await deleteAllDocuments(session);
    await session.sendRequest((backend) => backend.deleteUser());
    await session.transact((transaction) => updateMetadata(transaction, SIGNED_OUT_METADATA));
  });
}
