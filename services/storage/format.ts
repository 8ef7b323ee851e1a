import { INITIAL_HEALTH, type TrackingHealth } from '@/domain/health';
import type { Place } from '@/domain/place';
import type { PresenceByPlaceId } from '@/domain/presence';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';
import { INITIAL_SYNC_METADATA, type SyncMetadata } from '@/domain/syncMetadata';
import type { Month } from '@/domain/time';
import type { Visit } from '@/domain/visit';

// The stored format, described in docs/storage.md. A change needs a new version and a migration.

export const FORMAT_VERSION = 1;

/** Exists once `STATE_KEY` has been written: distinguishes a lost state from a fresh install. */
export const INITIALIZED_KEY = 'daymark/initialized';
export const STATE_KEY = 'daymark/state';
export const STATE_BACKUP_KEY = 'daymark/state-backup';
export const PARTITION_KEY_PREFIX = 'daymark/visits/';
/** Exists while a deferred transition may, so that an event need not list the keys. */
export const HAS_DEFERRED_KEY = 'daymark/has-deferred';
export const DEFERRED_KEY_PREFIX = 'daymark/deferred/';
export const QUARANTINE_KEY_PREFIX = 'daymark/quarantine/';

export const getPartitionKey = (month: Month) => PARTITION_KEY_PREFIX + month;

/** A record with `isDirty` set has changes that the cloud lacks. */
export type Stored<T> = T & { isDirty: boolean };
export type StoredPlace = Stored<Place>;
export type StoredVisit = Stored<Visit>;

export interface MonthStats {
  liveCount: number;
  dirtyCount: number;
}

export interface StoredState {
  /** Includes tombstones. */
  places: StoredPlace[];
  presenceByPlaceId: PresenceByPlaceId;
  health: TrackingHealth;
  settings: Settings;
  sync: SyncMetadata;
  /** One entry per stored partition. */
  partitionIndex: Record<Month, MonthStats>;
  /** The latest month in which each place has had a visit, deleted or not. */
  latestMonthByPlaceId: Record<string, Month>;
  /** Committed visits that supersede their copies in the partitions. */
  journal: StoredVisit[];
  /** Set while the partitions do not yet reflect the deletion or restoration of a place. */
  pendingCascade: { locallyDeletedPlaceIds: string[] } | null;
}

export const INITIAL_STATE: StoredState = {
  places: [],
  presenceByPlaceId: {},
  health: INITIAL_HEALTH,
  settings: INITIAL_SETTINGS,
  sync: INITIAL_SYNC_METADATA,
  partitionIndex: {},
  latestMonthByPlaceId: {},
  journal: [],
  pendingCascade: null,
};
