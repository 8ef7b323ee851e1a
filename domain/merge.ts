import type { Versioned } from './revision';

export interface SyncedRecord extends Versioned {
  deleted: boolean;
}

/**
 * The later `updatedAt` wins. The cloud copy wins a tie, since every device sees the same one,
 * except against a tombstone: a deletion on a slow clock ties with the 16-hour close.
 */
export function doesLocalVersionWin(local: SyncedRecord, remote: SyncedRecord): boolean {
  if (local.updatedAt !== remote.updatedAt) return local.updatedAt > remote.updatedAt;
  return local.deleted && !remote.deleted;
}
