import { Mutex } from 'async-mutex';

import { getErrorReason } from '@/domain/cloudError';
import type { Credentials } from '@/domain/credentials';
import {
  INITIAL_SYNC_METADATA,
  isMergeChoicePending,
  SIGNED_OUT_METADATA,
} from '@/domain/syncMetadata';

import type { SyncContext } from './context';
import { deleteCloudAccount } from './deleteAccount';
import { updateMetadata } from './session';
import type { SyncStatus } from './status';
import { enqueueAllRecords } from './uploadQueue';

/** A failed request rejects with a `CloudError`. No method awaits the sync that it causes. */
export function createAccountService(context: SyncContext, requestSync: () => void) {
  const { platform, store, status, getBackend } = context;
  const accountMutex = new Mutex();

  function changeAccount<T>(
    operation: () => Promise<T>,
    accountOperation: SyncStatus['accountOperation'] = null,
  ): Promise<T> {
    return accountMutex.runExclusive(async () => {
      status.setState({ accountOperation, failure: null });
      try {
        return await operation();
      } catch (error) {
        if (accountOperation === 'signIn') status.setState({ failure: getErrorReason(error) });
        throw error;
      } finally {
        status.setState({ accountOperation: null });
        requestSync();
      }
    });
  }

  function authenticateUser(method: 'signIn' | 'createAccount', { email, password }: Credentials) {
    return changeAccount(async () => {
      const userId = await (await getBackend())[method](email, password);
      return store.transact((transaction) => {
        updateMetadata(transaction, { syncUserId: userId, email, accountIssue: null });
        const { sync, places } = transaction.state;
        if (sync.linkedUserId === null || (sync.linkedUserId !== userId && places.length === 0)) {
          enqueueAllRecords(transaction, userId);
        }
        return { isMergeChoicePending: isMergeChoicePending(transaction.state.sync) };
      });
    }, 'signIn');
  }

  return {
    signIn: (credentials: Credentials) => authenticateUser('signIn', credentials),
    createAccount: (credentials: Credentials) => authenticateUser('createAccount', credentials),
    sendPasswordReset: async (email: string) => (await getBackend()).sendPasswordReset(email),

    /** Works offline, and cancels a running sync. Keeps every local record. */
    signOut: (): Promise<void> =>
      changeAccount(async () => {
        await store.transact((transaction) => updateMetadata(transaction, SIGNED_OUT_METADATA));
        await getBackend()
          .then((backend) => backend.signOut())
          .catch((error) => platform.logError('backend.signOut failed', error));
      }),

    /** Resolves the merge choice by uploading the local records to the signed-in account. */
    addLocalRecords: (): Promise<void> =>
      changeAccount(() =>
        store.transact((transaction) => {
          const { sync } = transaction.state;
          if (sync.syncUserId && isMergeChoicePending(sync)) {
            enqueueAllRecords(transaction, sync.syncUserId);
          }
        }),
      ),

    /** Resolves the merge choice by removing the local records, without leaving tombstones. */
    replaceLocalRecords: (): Promise<void> =>
      changeAccount(async () => {
        const metadata = await store.transact(({ state }) => state.sync);
        if (!isMergeChoicePending(metadata)) return;
        const { syncUserId, email } = metadata;
        await store.clearRecords({
          ...INITIAL_SYNC_METADATA,
          syncUserId,
          email,
          linkedUserId: syncUserId,
        });
        await context.handlePlacesChanged();
      }),

    /** Deletes the documents, then the user. Keeps every local record. */
    deleteAccount: (password: string): Promise<void> =>
      changeAccount(() => deleteCloudAccount(context, password), 'deletion'),

    /** Abandons an interrupted deletion. The next sync uploads the documents that it removed. */
    cancelDeletion: (): Promise<void> =>
      changeAccount(() =>
        store.transact((transaction) => {
          if (transaction.state.sync.accountIssue !== 'deletionPending') return;
          updateMetadata(transaction, { accountIssue: null });
        }),
      ),
  };
}
