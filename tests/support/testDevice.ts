import { readAllRecords, readReport } from '@/dev/replay/readReport';
import { SAMPLE_ADDRESSES } from '@/dev/sampleData/addresses';
import { DEFAULT_DRAFT } from '@/dev/sampleData/generateRecords';
import { createMemoryPlatform } from '@/dev/standIns/memoryPlatform';
import { addMilliseconds } from '@/domain/time';
import { createServices } from '@/services/createServices';

export const OFFICE = { ...DEFAULT_DRAFT, notifyOnArrival: true };
export const HOME = { ...DEFAULT_DRAFT, ...SAMPLE_ADDRESSES.home, name: 'Home' };
export const POOL = { ...DEFAULT_DRAFT, ...SAMPLE_ADDRESSES.pool, name: 'Pool', mode: 'visits' };

/** The production services over a memory platform, with places addressed by name. */
export async function createTestDevice(drafts = [OFFICE], now = '2026-03-02T08:00:00.000+01:00') {
  const { platform, device } = createMemoryPlatform(now);
  const testDevice = Object.assign(device, {
    platform,
    services: createServices(platform),
    restartProcess() {
      testDevice.services = createServices(platform);
    },
    advanceClock(durationMs) {
      device.now = addMilliseconds(device.now, durationMs);
    },
    placeIds: {},
    async addPlace(draft) {
      testDevice.placeIds[draft.name] = (await testDevice.services.places.addPlace(draft)).id;
    },
    sendEvent: (type, placeName = 'Office') =>
      testDevice.services.tracking.handleGeofenceEvent({
        type,
        placeId: testDevice.placeIds[placeName],
      }),
    async recordVisit(durationMs, placeName = 'Office') {
      await testDevice.sendEvent('enter', placeName);
      testDevice.advanceClock(durationMs);
      await testDevice.sendEvent('exit', placeName);
    },
    checkHealth: () => testDevice.services.tracking.checkTrackingHealth(),
    getSnapshot: () => testDevice.services.store.snapshots.getState(),
    readRecords: () => readAllRecords(testDevice.services),
    readReport: () => readReport(testDevice.services),
  });
  for (const draft of drafts) await testDevice.addPlace(draft);
  return testDevice;
}
