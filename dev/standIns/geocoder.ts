import { getDistanceM } from '@/domain/place';
import type { Geocoder } from '@/types/location';

import { SAMPLE_ADDRESSES } from '../sampleData/addresses';
import { getDeviceState } from './deviceState';

const LATENCY_MS = 150;
const SLOW_LATENCY_MS = 3000;
const MAX_ADDRESS_DISTANCE_M = 300;

/** Like Android's geocoder, it refuses when the location permission is denied. */
async function requestAddresses() {
  const { geocoderMode, isOnline, access } = getDeviceState();
  await new Promise((resolve) =>
    setTimeout(resolve, geocoderMode === 'slow' ? SLOW_LATENCY_MS : LATENCY_MS),
  );
  if (access.permissionState === 'denied') throw new Error('ERR_LOCATION_UNAUTHORIZED');
  if (geocoderMode === 'error' || !isOnline) throw new Error('ERR_GEOCODING_NETWORK');
  return geocoderMode === 'empty' ? [] : Object.values(SAMPLE_ADDRESSES);
}

export const geocoder: Geocoder = {
  /** Returns the sample addresses that contain `query`, or all of them if none does. */
  async search(query) {
    const results = await requestAddresses();
    const matches = results.filter(({ address }) =>
      address.toLowerCase().includes(query.toLowerCase()),
    );
    return matches.length > 0 ? matches : results;
  },
  async findAddress(coordinates) {
    const results = await requestAddresses();
    return (
      results.find((result) => getDistanceM(result, coordinates) <= MAX_ADDRESS_DISTANCE_M)
        ?.address ?? null
    );
  },
};
