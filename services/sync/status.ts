import type { CloudErrorReason } from '@/domain/cloudError';
import { isMergeChoicePending, type SyncMetadata } from '@/domain/syncMetadata';

export type SyncState = 'off' | 'idle' | 'syncing' | 'offline' | 'error';
export type SyncFailure = CloudErrorReason | 'unreadableMonths';

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

/** The part of the sync state that is not persisted. */
export interface SyncStatus {
  isSyncing: boolean;
  accountOperation: 'signIn' | 'deletion' | null;
  /** Why the latest sync, or while signed out the latest sign-in, failed. */
  failure: SyncFailure | null;
  /** Set only during a transfer of more than one batch. */
  progress: SyncProgress | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  accountOperation: null,
  failure: null,
  progress: null,
};

export function getSyncState(status: SyncStatus, metadata: SyncMetadata): SyncState {
  const isEnabled = metadata.syncUserId !== null && !isMergeChoicePending(metadata);
  if (status.accountOperation) return 'syncing';
  if (metadata.accountIssue) return 'error';
  if (isEnabled && status.isSyncing) return 'syncing';
  if (status.failure) return status.failure === 'offline' ? 'offline' : 'error';
  return isEnabled ? 'idle' : 'off';
}
