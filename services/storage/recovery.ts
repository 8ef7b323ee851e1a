import type { Month } from '@/domain/time';
import type { ServicePlatform } from '@/types/platform';

import {
  getPartitionKey,
  INITIAL_STATE,
  PARTITION_KEY_PREFIX,
  QUARANTINE_KEY_PREFIX,
  STATE_BACKUP_KEY,
  STATE_KEY,
  type StoredState,
  type StoredVisit,
} from './format';
import { advanceLatestMonths, computeMonthStats } from './snapshot';
import { ignoreReadError, readValue } from './values';

type RecoveryPlatform = Pick<ServicePlatform, 'storage' | 'createId'>;

/** Keeps a copy of an invalid value, if its bytes can be read at all, before `key` is reused. */
async function quarantineValue({ storage, createId }: RecoveryPlatform, key: string) {
  const rawValue = await storage.getItem(key).catch(() => null);
  if (rawValue !== null)
    await storage.setItem(`${QUARANTINE_KEY_PREFIX}${createId()}/${key}`, rawValue);
}

/** Without cursors, the next sync restores every record that the cloud holds. */
function resetSyncCursors(state: StoredState): StoredState {
  return { ...state, sync: { ...state.sync, cursors: {} } };
}

/** Returns `state` without the partitions of `months`. */
export async function dropPartitions(
  platform: RecoveryPlatform,
  state: StoredState,
  months: readonly Month[],
): Promise<StoredState> {
  const partitionIndex = { ...state.partitionIndex };
  for (const month of months) {
    await quarantineValue(platform, getPartitionKey(month));
    delete partitionIndex[month];
  }
  return resetSyncCursors({ ...state, partitionIndex });
}

/** Returns a replacement for an unreadable state, from its backup and the readable partitions. */
export async function rebuildState(platform: RecoveryPlatform): Promise<StoredState> {
  const { storage } = platform;
  await quarantineValue(platform, STATE_KEY);
  const backup =
    (await readValue<StoredState>(storage, STATE_BACKUP_KEY).catch(ignoreReadError)) ??
    INITIAL_STATE;

  const partitionIndex: StoredState['partitionIndex'] = {};
  let { latestMonthByPlaceId } = backup;
  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(PARTITION_KEY_PREFIX)) continue;
    const visits = await readValue<StoredVisit[]>(storage, key).catch(ignoreReadError);
    const month = key.slice(PARTITION_KEY_PREFIX.length);
    if (visits) partitionIndex[month] = computeMonthStats(visits, backup.places);
    else await quarantineValue(platform, key);
    latestMonthByPlaceId = advanceLatestMonths(latestMonthByPlaceId, visits ?? []);
  }

  // The backup can be months old: its presence and last reading would imply a false pause.
  const health = { ...INITIAL_STATE.health, endedPauses: backup.health.endedPauses };
  return resetSyncCursors({
    ...backup,
    partitionIndex,
    latestMonthByPlaceId,
    health,
    presenceByPlaceId: {},
  });
}
