import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase/firestore/lite';

import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { CloudError } from '@/domain/cloudError';
import { listDates } from '@/domain/time';
import { createManualVisit } from '@/domain/visit';
import { getPartitionKey } from '@/services/storage/format';

import { OFFICE } from '../support/testDevice';
import { isVisitPath, seedDocuments } from './support/emulator';
import { createSyncedDevices, expectConverged, syncInOrder } from './support/syncDevice';

let first, second, userId, officeId;

beforeEach(async () => {
  [first, second] = await createSyncedDevices(2, [OFFICE]);
  userId = first.getMetadata().syncUserId;
  officeId = first.placeIds.Office;
});

async function markDates(device, firstDate, lastDate = firstDate) {
  for (const date of listDates(firstDate, lastDate))
    await device.services.visits.markDate(officeId, date);
}

const createVisit = (localDate) => createManualVisit(officeId, localDate, first.now);

test('a commit that becomes visible after a later one is still pulled', async () => {
  first.setClockFromRealTime(0);
  await seedDocuments(userId, 'visits', [createVisit('2026-02-01')]);
  await first.syncNow();
  const syncedAt = Timestamp.fromMillis(Date.now() - MINUTE_MS);
  await seedDocuments(userId, 'visits', [{ ...createVisit('2026-02-02'), syncedAt }]);
  await first.syncNow();
  expect(await first.readCounts()).toEqual({ Office: 2 });
});

test('an invalid document is skipped and reported once, until a valid version replaces it', async () => {
  const invalidVisit = { ...createVisit('2026-02-01'), source: 'guess' };
  await seedDocuments(userId, 'visits', [
    invalidVisit,
    { id: randomUUID(), syncedAt: 'yesterday' },
    createVisit('2026-02-02'),
  ]);
  await syncInOrder(first, first);
  expect([first.getSyncState(), await first.readCounts()]).toEqual(['idle', { Office: 1 }]);
  expect(first.getMetadata().invalidDocumentIds).toEqual([invalidVisit.id]);
  expect(first.errorMessages).toEqual([`Invalid document skipped: path=visits/${invalidVisit.id}`]);

  await seedDocuments(userId, 'visits', [createVisit('2026-02-01')]);
  await first.syncNow();
  expect(first.getMetadata().invalidDocumentIds).toEqual([]);
});

test('a refused record is sent three times, stays dirty and blocks no other', async () => {
  await markDates(first, '2026-02-01', '2026-02-20');
  const isRefused = ({ localDate }) => localDate === '2026-02-01';
  first.interceptors.writeRecord = (proceed, _path, record) =>
    isRefused(record) ? Promise.reject(new CloudError('refused')) : proceed();
  await syncInOrder(first, second);

  expect(first.listCalls('writeRecord').filter(({ args }) => isRefused(args[1]))).toHaveLength(3);
  expect([first.getSyncState(), first.getDirtyCount()]).toEqual(['error', 1]);
  expect(await second.readCounts()).toEqual({ Office: 19 });
});

test('a page that cannot be stored is pulled again', async () => {
  await markDates(second, '2026-02-01');
  first.setClockFromRealTime(HOUR_MS);
  first.interceptOnce(
    'setItem',
    () => Promise.reject(new Error('Disk full')),
    (_key, value) => value.includes('2026-02-01'),
  );
  await syncInOrder(second, first);
  expect([first.getSyncState(), await first.readCounts()]).toEqual(['error', {}]);

  await first.syncNow();
  await expectConverged(first, second);
});

test('a network monitor that rejects does not prevent a sync', async () => {
  first.platform.network.isOnline = () => Promise.reject(new Error('No network service'));
  await markDates(first, '2026-02-01');
  await first.syncNow();
  expect((await expectConverged(first)).visits).toHaveLength(1);
});

describe('an unreadable month', () => {
  const JANUARY_KEY = getPartitionKey('2026-01');
  let januaryValue;

  beforeEach(async () => {
    first.setClockFromRealTime(HOUR_MS);
    await markDates(first, '2026-01-01', '2026-01-08');
    await syncInOrder(first, first, second);
    // These reach the partition while they are dirty.
    await markDates(first, '2026-01-09', '2026-01-16');
    januaryValue = first.values.get(JANUARY_KEY);
    first.values.set(JANUARY_KEY, 'corrupt');
    first.restartProcess();
  });

  test('blocks no other record, and loses nothing once it is readable', async () => {
    await markDates(second, '2026-01-31', '2026-02-01');
    await markDates(first, '2026-02-02');
    await syncInOrder(second, first, second);

    expect(first.getStatus().failure).toBe('unreadableMonths');
    expect(first.values.get(JANUARY_KEY)).toBe('corrupt');
    expect(first.getSnapshot().visitsByMonth['2026-02']).toHaveLength(2);
    expect(await second.readCounts()).toEqual({ Office: 11 });

    first.values.set(JANUARY_KEY, januaryValue);
    await syncInOrder(first, second);
    expect((await expectConverged(first, second)).visits).toHaveLength(19);
  });

  test('does not prevent the upload of a visit that is recorded in it', async () => {
    first.now = '2026-01-20T08:00:00.000+01:00';
    await first.recordVisit(HOUR_MS);
    await syncInOrder(first, second);
    expect(await second.readCounts()).toEqual({ Office: 9 });
  });

  test('reaches a different account once it is readable', async () => {
    const [otherDevice] = await createSyncedDevices(1, []);
    await first.services.account.signOut();
    await first.services.account.signIn(otherDevice.credentials);
    await first.services.account.addLocalRecords();
    await first.syncNow();
    expect(first.getSyncState()).toBe('error');

    first.values.set(JANUARY_KEY, januaryValue);
    await first.syncNow();
    expect((await expectConverged(first)).visits).toHaveLength(16);
  });

  test('is restored from the cloud after a repair, also one during a pull', async () => {
    await first.services.store.loadMonths(['2026-01']);
    await markDates(second, '2026-02-01');
    first.interceptOnce(
      'listDocuments',
      (proceed) => first.services.repairStorage().then(proceed),
      isVisitPath,
    );
    await syncInOrder(second, first, first);
    expect((await expectConverged(first, second)).visits).toHaveLength(9);
  });
});
