import { z } from 'zod';

import { timestampSchema } from './time';

export const syncMetadataSchema = z.object({
  /** The signed-in account. */
  syncUserId: z.string().nullable(),
  /** The address of the signed-in account, or of the one whose session expired. */
  email: z.string().nullable().default(null),
  /** The account that holds every record whose `isDirty` is false. Survives a sign-out. */
  linkedUserId: z.string().nullable().default(null),
  /** Suspends sync until the user acts. */
  accountIssue: z.enum(['sessionExpired', 'deletionPending']).nullable().default(null),
  lastSyncAt: timestampSchema.nullable(),
  /** Epoch microseconds by `uid/collection`. An empty object makes the next pull a full one. */
  cursors: z.record(z.string(), z.number()),
  /** Months whose visits have yet to be marked dirty for `linkedUserId`. */
  monthsToEnqueue: z.array(z.string()).default([]),
  /** Cloud documents that failed validation and were skipped. */
  invalidDocumentIds: z.array(z.string()).default([]),
});

export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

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
