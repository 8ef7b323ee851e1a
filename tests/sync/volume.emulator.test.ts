import { MINUTE_MS } from '@/constants/limits';
import { CURSOR_MARGIN_MS, PUSH_CONCURRENCY } from '@/constants/sync';
import { generateUniformRecords } from '@/dev/sampleData/generateRecords';
import { storeRecords } from '@/dev/sampleData/storeRecords';
import { PARTITION_KEY_PREFIX, STATE_KEY } from '@/services/storage/format';

import { countUserDocuments, rejectAsOffline, seedDocuments } from './support/emulator';
import { createSyncedDevices, expectConverged } from './support/syncDevice';

const countReadDocuments = (device) =>
  device.listCalls('listDocuments').flatMap(({ result }) => result ?? []).length;

function recordProgress(device) {
  const updates = new Set();
  device.services.sync.statuses.subscribe(({ progress }) => progress && updates.add(progress));
  return updates;
}

async function createDeviceWithCloudHistory(visitCount, yearCount) {
  const [device] = await createSyncedDevices(1, []);
  const records = generateUniformRecords(device.now, { placeCount: 20, yearCount, visitCount });
  await seedDocuments(device.getMetadata().syncUserId, 'places', records.places);
  await seedDocuments(device.getMetadata().syncUserId, 'visits', records.visits);
  return { device, records };
}

test('a new device restores 5,000 visits, and after the margin a sync reads no documents', async () => {
  const { device, records } = await createDeviceWithCloudHistory(5000, 10);
  const progressUpdates = recordProgress(device);
  device.setClockFromRealTime(CURSOR_MARGIN_MS + MINUTE_MS);
  await device.syncNow();

  const { visits } = await device.readLocalRecords();
  expect(visits).toEqual(records.visits.sort((left, right) => left.id.localeCompare(right.id)));
  expect([visits.length, countReadDocuments(device)]).toEqual([5000, 5020]);
  expect([...progressUpdates].at(-1)).toEqual({
    direction: 'download',
    completedCount: 4800,
    totalCount: 5000,
  });
  const valueLengths = device.listCalls('setItem').map(({ args }) => args[1].length);
  expect(Math.max(...valueLengths)).toBeLessThan(512 * 1024);

  device.restartProcess();
  device.calls = [];
  await device.syncNow();
  expect([device.getSyncState(), device.listCalls('listDocuments').length]).toEqual(['idle', 2]);
  expect([countReadDocuments(device), device.listCalls('writeRecord')]).toEqual([0, []]);
  const readKeys = device.listCalls('getItem').map(({ args }) => args[0]);
  expect(readKeys.filter((key) => key.startsWith(PARTITION_KEY_PREFIX))).toEqual([]);
});

test('documents are read again only until a pull starts after their margin', async () => {
  const { device } = await createDeviceWithCloudHistory(10, 1);
  const readCounts = [];
  for (const offsetMs of [0, CURSOR_MARGIN_MS + MINUTE_MS, CURSOR_MARGIN_MS + MINUTE_MS]) {
    device.setClockFromRealTime(offsetMs);
    device.calls = [];
    await device.syncNow();
    readCounts.push(countReadDocuments(device));
  }
  expect(readCounts).toEqual([30, 30, 0]);
});

test('an interrupted restore resumes, also between documents that share a syncedAt', async () => {
  const { device } = await createDeviceWithCloudHistory(700, 1);
  device.setClockFromRealTime(CURSOR_MARGIN_MS + MINUTE_MS);
  device.interceptOnce('listDocuments', rejectAsOffline, () => countReadDocuments(device) > 600);
  await device.syncNow();
  expect((await device.readLocalRecords()).visits).toHaveLength(600);

  device.restartProcess();
  device.calls = [];
  await device.syncNow();
  expect(countReadDocuments(device)).toBe(200);
  expect((await expectConverged(device)).visits).toHaveLength(700);
});

test('a first upload sends places first, bounds its concurrency and acknowledges in batches', async () => {
  const [device] = await createSyncedDevices(1, []);
  await storeRecords(
    device.services.store,
    generateUniformRecords(device.now, { placeCount: 20, yearCount: 1, visitCount: 450 }),
  );
  const progressUpdates = recordProgress(device);
  let pendingCount = 0;
  let maxPendingCount = 0;
  device.interceptors.writeRecord = (proceed) => {
    maxPendingCount = Math.max(maxPendingCount, (pendingCount += 1));
    return proceed().finally(() => (pendingCount -= 1));
  };
  device.calls = [];
  await device.syncNow();

  const collectionNames = device.listCalls('writeRecord').map(({ args }) => args[0].collectionName);
  expect(collectionNames).toEqual([...Array(20).fill('places'), ...Array(450).fill('visits')]);
  expect(maxPendingCount).toBe(PUSH_CONCURRENCY);
  expect(
    device.listCalls('setItem').filter(({ args }) => args[0] === STATE_KEY).length,
  ).toBeLessThan(15);
  expect([...progressUpdates].map(({ completedCount }) => completedCount)).toEqual([
    0, 20, 120, 220, 320, 420,
  ]);
  await expectConverged(device);

  const { syncUserId } = device.getMetadata();
  await device.services.account.deleteAccount(device.credentials.password);
  expect([await countUserDocuments(syncUserId), device.getDirtyCount()]).toEqual([0, 470]);
});
