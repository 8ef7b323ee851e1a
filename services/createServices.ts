import type { Settings } from '@/domain/settings';
import type { ServicePlatform } from '@/types/platform';

import { runPendingCascade } from './records/cascade';
import { createPlaceService } from './records/placeService';
import { createVisitService } from './records/visitService';
import { RecordStore } from './storage/recordStore';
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

  return {
    clock,
    logError,
    store,
    tracking,
    locationAccess: createLocationAccessService(platform, tracking),
    places: createPlaceService(platform, store, handlePlacesChanged),
    visits: createVisitService(clock, store),

    requestNotificationPermission: () => notifier.requestPermission(),

    updateSettings: (changes: Partial<Settings>): Promise<void> =>
      store.transact((transaction) =>
        transaction.updateState({ settings: { ...transaction.state.settings, ...changes } }),
      ),

    async repairStorage(): Promise<void> {
      await store.discardUnreadableValues();
      await store.open();
      await handlePlacesChanged();
    },

    /** Reports that the app entered or left the foreground. Never rejects. */
    async setAppActive(isActive: boolean): Promise<void> {
      await logFailure('tracking.setAppActive', tracking.setAppActive(isActive));
      if (isActive) await logFailure('runPendingCascade', runPendingCascade(store, clock));
    },

    /** The body of the periodic background task. */
    async runPeriodicTask(): Promise<void> {
      await tracking.checkTrackingHealth();
    },
  };
}
