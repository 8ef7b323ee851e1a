import type { Settings } from '@/domain/settings';
import type { ServicePlatform } from '@/types/platform';

import { runPendingCascade } from './records/cascade';
import { createPlaceService } from './records/placeService';
import { createVisitService } from './records/visitService';
import { RecordStore } from './storage/recordStore';
import { createAccountService } from './sync/accountService';
import { createSyncContext } from './sync/context';
import { createSyncService } from './sync/syncService';
import { createLocationAccessService } from './tracking/locationAccessService';
import { createTrackingService } from './tracking/trackingService';

export type Services = ReturnType<typeof createServices>;

/** Call once per JS runtime: the background tasks and the screens must share one store. */
export function createServices(platform: ServicePlatform) {
  const { clock, notifier, logError } = platform;
  const store = new RecordStore(platform);
  const tracking = createTrackingService(platform, store);

  /** Awaits follow-up work whose failure must not fail the operation that caused it. */
  function logFailure(operationName: string, operation: Promise<void>): Promise<void> {
    return operation.catch((error) => logError(`${operationName} failed`, error));
  }

  async function handlePlacesChanged(): Promise<void> {
    await logFailure('checkTrackingHealth', tracking.checkTrackingHealth());
    await logFailure('runPendingCascade', runPendingCascade(store, clock));
  }

  const syncContext = createSyncContext(platform, store, handlePlacesChanged);
  const sync = createSyncService(syncContext);

  return {
    clock,
    logError,
    store,
    tracking,
    locationAccess: createLocationAccessService(platform, tracking),
    places: createPlaceService(platform, store, handlePlacesChanged),
    visits: createVisitService(clock, store),
    sync,
    account: createAccountService(syncContext, sync.requestSync),

    requestNotificationPermission: () => notifier.requestPermission(),

    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      store.transact((transaction) =>
        transaction.updateState({ settings: { ...transaction.state.settings, ...changes } }),
      ),

    async repairStorage(): Promise<void> {
      await store.discardUnreadableValues();
      await store.open();
      await handlePlacesChanged();
      sync.requestSync();
    },

    /** Reports that the app entered or left the foreground. Never rejects or awaits a sync. */
    async setAppActive(isActive: boolean): Promise<void> {
      sync.setAppActive(isActive);
      await logFailure('tracking.setAppActive', tracking.setAppActive(isActive));
      if (isActive) await logFailure('runPendingCascade', runPendingCascade(store, clock));
    },

    /** The body of the periodic background task. */
    async runPeriodicTask(): Promise<void> {
      await tracking.checkTrackingHealth().finally(sync.syncNow);
    },
  };
}
