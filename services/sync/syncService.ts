import type { StoreApi } from 'zustand/vanilla';

import {
  LOCAL_CHANGE_DEBOUNCE_MS,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  SYNC_INTERVAL_MS,
} from '@/constants/sync';

import type { SyncContext } from './context';
import { runSync } from './runSync';
import { updateMetadata } from './session';
import type { SyncStatus } from './status';
import { hasEnqueuedRecords } from './uploadQueue';

/** Decides when to sync. Holds a timer only while the app is active and signed in. */
export function createSyncService(context: SyncContext) {
  const { platform, store, status, transferMutex } = context;
  const isAvailable = platform.loadCloudBackend !== undefined;
  const statuses: Omit<StoreApi<SyncStatus>, 'setState'> = status;
  let isAppActive = false;
  let unsubscribeFunctions: (() => void)[] = [];
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let queuedSync: Promise<void> | undefined;
  let failureCount = 0;

  const isSignedIn = () => store.snapshots.getState().state.sync.syncUserId !== null;

  function scheduleSync(delayMs: number): void {
    cancelTimer();
    if (isAppActive && isSignedIn()) timerId = setTimeout(syncNow, delayMs);
  }

  function cancelTimer(): void {
    clearTimeout(timerId);
    timerId = undefined;
  }

  function getNextDelayMs(): number {
    if (failureCount === 0) return SYNC_INTERVAL_MS;
    return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  }

  /** Resolves after a sync that starts after this call; waiting callers share it. Never rejects. */
  async function syncNow(): Promise<void> {
    if (!isAvailable) return;
    queuedSync ??= transferMutex.runExclusive(async () => {
      queuedSync = undefined;
      cancelTimer();
      await runSync(context);
      failureCount = status.getState().failure ? failureCount + 1 : 0;
      // A timer exists if a local change was made during the sync.
      if (timerId === undefined) scheduleSync(getNextDelayMs());
    });
    return queuedSync;
  }

  /** Starts a sync if the app is active. */
  function requestSync(): void {
    if (isAppActive) void syncNow();
  }

  /** Nothing retries a sign-in, so its failure would otherwise stay for the life of the process. */
  function clearSignInFailure(): void {
    if (!isSignedIn()) status.setState({ failure: null });
  }

  function subscribeToTriggers(): (() => void)[] {
    return [
      platform.network.subscribe(() => {
        failureCount = 0;
        clearSignInFailure();
        requestSync();
      }),
      store.snapshots.subscribe(({ state }, previous) => {
        if (previous.status === 'ready' && hasEnqueuedRecords(state, previous.state)) {
          scheduleSync(LOCAL_CHANGE_DEBOUNCE_MS);
        }
      }),
    ];
  }

  return {
    /** False in a build that has no Firebase settings. */
    isAvailable,
    statuses,
    syncNow,
    requestSync,

    setAppActive(isActive: boolean): void {
      if (!isAvailable) return;
      if (isActive !== isAppActive) {
        isAppActive = isActive;
        clearSignInFailure();
        cancelTimer();
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        unsubscribeFunctions = isActive ? subscribeToTriggers() : [];
      }
      requestSync();
    },

    dismissInvalidDocuments: (): Promise<void> =>
      store.transact((transaction) => updateMetadata(transaction, { invalidDocumentIds: [] })),
  };
}
