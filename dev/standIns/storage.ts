import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import { PARTITION_KEY_PREFIX } from '@/services/storage/format';
import type { KeyValueStorage } from '@/types/device';

import { deviceName, getDeviceState } from './deviceState';

const database = createStore(`daymark-device-${deviceName}`, 'values');

export const clearStorage = () => clear(database);

/** IndexedDB, since localStorage cannot hold ten years of visits. */
export const storage: KeyValueStorage = {
  async getItem(key) {
    const { storageFault } = getDeviceState();
    if (
      storageFault === 'allReads' ||
      (storageFault === 'partitionReads' && key.startsWith(PARTITION_KEY_PREFIX))
    ) {
      throw new Error(`Simulated read failure: key=${key}`);
    }
    return (await get<string>(key, database)) ?? null;
  },
  async setItem(key, value) {
    if (getDeviceState().storageFault === 'writes')
      throw new Error(`Simulated write failure: key=${key}`);
    await set(key, value, database);
  },
  removeItem: (key) => del(key, database),
  getAllKeys: () => keys<string>(database),
};
