import { useStore } from 'zustand';

import { countDirtyRecords } from '@/services/sync/uploadQueue';

import { useServices } from './appContext';
import { useSnapshot } from './selectors';

export const useSyncStatus = () => useStore(useServices().sync.statuses);
export const useSyncMetadata = () => useSnapshot(({ state }) => state.sync);
export const useUnsentCount = () => useSnapshot(countDirtyRecords);
