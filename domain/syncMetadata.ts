import type { Month, Timestamp } from './time';

export interface SyncMetadata {
  /** The signed-in account. */
  syncUserId: string | null;
  /** The address of the signed-in account, or of the one whose session expired. */
  email: string | null;
  /** The account that holds every record whose `isDirty` is false. Survives a sign-out. */
  linkedUserId: string | null;
  /** Suspends sync until the user acts. */
  accountIssue: 'sessionExpired' | 'deletionPending' | null;
  lastSyncAt: Timestamp | null;
  /** Epoch microseconds by `uid/collection`. An empty object makes the next pull a full one. */
  cursors: Record<string, number>;
  /** Months whose visits have yet to be marked dirty for `linkedUserId`. */
  monthsToEnqueue: Month[];
  /** Cloud documents that failed validation and were skipped. */
  invalidDocumentIds: string[];
}

export const INITIAL_SYNC_METADATA: SyncMetadata = {
  syncUserId: null,
  email: null,
  linkedUserId: null,
  accountIssue: null,
  lastSyncAt: null,
  cursors: {},
  monthsToEnqueue: [],
  invalidDocumentIds: [],
};

/** True from a sign-in to a different account until the user adds or replaces the records. */
export function isMergeChoicePending({ syncUserId, linkedUserId }: SyncMetadata): boolean {
  return syncUserId !== null && syncUserId !== linkedUserId;
}

/** The changes of a sign-out. The link and the cursors stay valid for the same account. */
export const SIGNED_OUT_METADATA = { syncUserId: null, email: null, accountIssue: null };
