import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { CloudBackend } from '@/types/cloud';
import type { ServicePlatform } from '@/types/platform';

import type { RecordStore } from '../storage/recordStore';
import { INITIAL_SYNC_STATUS } from './status';

export type SyncContext = ReturnType<typeof createSyncContext>;

/** The state that the sync and account services share. `handlePlacesChanged` must not reject. */
export function createSyncContext(
  platform: ServicePlatform,
  store: RecordStore,
  handlePlacesChanged: () => Promise<void>,
) {
  let backendPromise: Promise<CloudBackend> | undefined;

  return {
    platform,
    store,
    handlePlacesChanged,
    status: createStore(() => INITIAL_SYNC_STATUS),
    /** Held by a sync or an account deletion until all of its requests have settled. */
    transferMutex: new Mutex(),

    async getBackend(): Promise<CloudBackend> {
      if (!platform.loadCloudBackend) throw new Error('platform.loadCloudBackend is undefined');
      backendPromise ??= platform.loadCloudBackend().catch((error) => {
        backendPromise = undefined;
        throw error;
      });
      return backendPromise;
    },
  };
}
