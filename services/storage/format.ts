import { z } from 'zod';

import { INITIAL_HEALTH, trackingHealthSchema } from '@/domain/health';
import { placeSchema } from '@/domain/place';
import { presenceSchema } from '@/domain/presence';
import { INITIAL_SETTINGS, settingsSchema } from '@/domain/settings';
import { INITIAL_SYNC_METADATA, syncMetadataSchema } from '@/domain/syncMetadata';
import type { Month } from '@/domain/time';
import { visitSchema } from '@/domain/visit';

// The stored format, described in docs/storage.md. A change needs a new version and a migration.

export const FORMAT_VERSION = 1;

/** Exists once `STATE_KEY` has been written: distinguishes a lost state from a fresh install. */
export const INITIALIZED_KEY = 'daymark/initialized';
export const STATE_KEY = 'daymark/state';
export const STATE_BACKUP_KEY = 'daymark/state-backup';
export const PARTITION_KEY_PREFIX = 'daymark/visits/';
export const DEFERRED_KEY_PREFIX = 'daymark/deferred/';
export const QUARANTINE_KEY_PREFIX = 'daymark/quarantine/';

export const getPartitionKey = (month: Month) => PARTITION_KEY_PREFIX + month;

const storedPlaceSchema = placeSchema.extend({ isDirty: z.boolean() });
const storedVisitSchema = visitSchema.extend({ isDirty: z.boolean() });
const monthStatsSchema = z.object({ liveCount: z.number(), dirtyCount: z.number() });

export const partitionSchema = z.array(storedVisitSchema);

export const stateSchema = z.object({
  /** Includes tombstones. */
  places: z.array(storedPlaceSchema),
  presenceByPlaceId: z.record(z.string(), presenceSchema),
  health: trackingHealthSchema,
  settings: settingsSchema,
  sync: syncMetadataSchema,
  /** One entry per stored partition, by month. */
  partitionIndex: z.record(z.string(), monthStatsSchema),
  /** Committed visits that supersede their copies in the partitions. */
  journal: partitionSchema,
  /** Set while the partitions do not yet reflect the deletion or restoration of a place. */
  pendingCascade: z.object({ locallyDeletedPlaceIds: z.array(z.string()) }).nullable(),
});

export type StoredPlace = z.infer<typeof storedPlaceSchema>;
export type StoredVisit = z.infer<typeof storedVisitSchema>;
export type MonthStats = z.infer<typeof monthStatsSchema>;
export type StoredState = z.infer<typeof stateSchema>;

export const INITIAL_STATE: StoredState = {
  places: [],
  presenceByPlaceId: {},
  health: INITIAL_HEALTH,
  settings: INITIAL_SETTINGS,
  sync: INITIAL_SYNC_METADATA,
  partitionIndex: {},
  journal: [],
  pendingCascade: null,
};
