import { z } from 'zod';

import { timestampSchema } from './time';

export const syncMetadataSchema = z.object({
  syncUserId: z.string().nullable(),
  lastSyncAt: timestampSchema.nullable(),
  /** Pull cursors in epoch milliseconds. An empty object makes the next pull a full one. */
  cursors: z.record(z.string(), z.number()),
});

export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

export const INITIAL_SYNC_METADATA: SyncMetadata = {
  syncUserId: null,
  lastSyncAt: null,
  cursors: {},
};
