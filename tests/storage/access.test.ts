import { HOUR_MS } from '@/constants/limits';
import { generateUniformRecords } from '@/dev/sampleData/generateRecords';
import { storeRecords } from '@/dev/sampleData/storeRecords';
import { hasVisits } from '@/services/records/queries';
import { getPartitionKey, INITIALIZED_KEY, PARTITION_KEY_PREFIX } from '@/services/storage/format';

import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  const records = generateUniformRecords(device.now, {
    placeCount: 2,
    yearCount: 10,
    visitCount: 5000,
  });
  await storeRecords(device.services.store, records);
  device.restartProcess();
});

function spyOnStorage() {
  const spies = ['getItem', 'setItem'].map((methodName) =>
    jest.spyOn(device.platform.storage, methodName),
  );
  return {
    listPartitionKeys: () => [
      ...new Set(
        spies
          .flatMap((spy) => spy.mock.calls.map(([key]) => key))
          .filter((key) => key.startsWith(PARTITION_KEY_PREFIX)),
      ),
    ],
    listWrittenValues: () => spies[1].mock.calls.map(([, value]) => value),
  };
}

test('geofence events in cold processes access no partition but that of their month', async () => {
  const { listPartitionKeys } = spyOnStorage();
  for (let eventIndex = 0; eventIndex < 40; eventIndex += 1) {
    device.restartProcess();
    await device.sendEvent(eventIndex % 2 === 0 ? 'enter' : 'exit');
    device.advanceClock(HOUR_MS);
  }
  expect(listPartitionKeys()).toEqual([getPartitionKey('2026-03')]);
});

test('marking a date accesses only its month', async () => {
  const { listPartitionKeys } = spyOnStorage();
  await device.services.visits.markDate(device.placeIds.Office, '2019-05-06');
  expect(listPartitionKeys()).toEqual([getPartitionKey('2019-05')]);
});

test('hasVisits accesses only the latest month of the place', async () => {
  const { listPartitionKeys } = spyOnStorage();
  expect(await hasVisits(device.services.store, device.placeIds.Office)).toBe(false);
  await device.services.visits.markDate(device.placeIds.Office, '2019-05-06');
  expect(await hasVisits(device.services.store, device.placeIds.Office)).toBe(true);
  expect(listPartitionKeys()).toEqual([getPartitionKey('2019-05')]);
});

test('deleting a place with 2,500 visits writes their tombstones and no value over 512 KB', async () => {
  const { listWrittenValues } = spyOnStorage();
  const placeId = (await device.readRecords()).visits[0].placeId;
  await device.services.places.deletePlace(placeId);

  const { visits } = await device.readRecords();
  expect(visits.filter((visit) => visit.deleted).map((visit) => visit.placeId)).toEqual(
    Array(2500).fill(placeId),
  );
  expect(Math.max(...listWrittenValues().map((value) => Buffer.byteLength(value)))).toBeLessThan(
    512 * 1024,
  );
});

test('only the constant marker is short enough for iOS to store inline', () => {
  expect(
    [...device.values].filter(([, value]) => value.length <= 1024).map(([key]) => key),
  ).toEqual([INITIALIZED_KEY]);
});
