import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { getDurationMs } from '@/domain/visit';

import { OFFICE, POOL } from '../support/testDevice';
import { rejectAsOffline } from './support/emulator';
import { createSyncedDevices, expectConverged, syncInOrder } from './support/syncDevice';

const DATE = '2026-02-10';

let first, second, officeId;

beforeEach(async () => {
  [first, second] = await createSyncedDevices(2, [OFFICE, POOL]);
  officeId = first.placeIds.Office;
});

const renameOffice = (device, name) => device.services.places.updatePlace(officeId, { name });
const findOffice = ({ places }) => places.find(({ id }) => id === officeId);

test('a late upload reaches a device that synced after the edit was made', async () => {
  first.setOnline(false);
  await renameOffice(first, 'Edited offline');
  await first.syncNow();
  expect([first.getSyncState(), first.getDirtyCount()]).toEqual(['offline', 1]);

  second.setClockFromRealTime(HOUR_MS);
  await second.syncNow();
  expect(Object.values(second.getMetadata().cursors)).toHaveLength(1);

  first.setOnline(true);
  await syncInOrder(first, second);
  expect(findOffice(await expectConverged(first, second)).name).toBe('Edited offline');
});

test('an older offline edit does not overwrite a newer one', async () => {
  first.advanceClock(MINUTE_MS);
  await renameOffice(first, 'Older');
  second.advanceClock(HOUR_MS);
  await renameOffice(second, 'Newer');
  await syncInOrder(second, first, second);
  expect(findOffice(await expectConverged(first, second)).name).toBe('Newer');
});

test('a stale write against a tombstone is refused, and the visit stays deleted', async () => {
  await first.services.visits.markDate(officeId, DATE);
  await syncInOrder(first, second);
  await first.services.visits.confirmDate(officeId, DATE);
  second.advanceClock(HOUR_MS);
  await second.services.visits.unmarkDate(officeId, DATE);

  let staleWrite;
  first.interceptOnce('writeRecord', (proceed) => (staleWrite = second.syncNow().then(proceed)));
  await first.syncNow();

  await expect(staleWrite).rejects.toMatchObject({ reason: 'refused' });
  expect((await expectConverged(first, second)).visits).toMatchObject([{ deleted: true }]);
});

test('an edit during its own upload stays dirty, and the next sync uploads it', async () => {
  await renameOffice(first, 'Sent');
  first.interceptOnce('writeRecord', (proceed) => renameOffice(first, 'Edited').then(proceed));
  await first.syncNow();
  expect(findOffice(await first.readCloudRecords()).name).toBe('Sent');
  expect(first.getDirtyCount()).toBe(1);

  await syncInOrder(first, second);
  expect(findOffice(await expectConverged(first, second)).name).toBe('Edited');
});

test('an upload whose response is lost is acknowledged by the next pull', async () => {
  await first.services.visits.markDate(officeId, DATE);
  first.interceptOnce('writeRecord', (proceed) => proceed().then(rejectAsOffline));
  await first.syncNow();
  expect([first.getSyncState(), first.getDirtyCount()]).toEqual(['offline', 1]);

  first.calls = [];
  await first.syncNow();
  expect(first.listCalls('writeRecord')).toEqual([]);
  expect((await expectConverged(first)).visits).toHaveLength(1);
});

test('a second phone past the 16-hour mark does not overwrite the real departure', async () => {
  await first.sendEvent('enter');
  await syncInOrder(first, second);
  first.advanceClock(8 * HOUR_MS);
  await first.sendEvent('exit');

  second.advanceClock(20 * HOUR_MS);
  await second.services.runPeriodicTask();
  expect((await second.readCloudRecords()).visits).toMatchObject([{ leftAt: null }]);

  await syncInOrder(first, second);
  const [visit] = (await expectConverged(first, second)).visits;
  expect([getDurationMs(visit), visit.departureEstimated]).toEqual([8 * HOUR_MS, false]);
});

test('two phones carried together keep both visits and count one', async () => {
  second.advanceClock(MINUTE_MS);
  await first.recordVisit(HOUR_MS, 'Pool');
  await second.recordVisit(HOUR_MS, 'Pool');
  await syncInOrder(first, second, first);

  expect((await expectConverged(first, second)).visits).toHaveLength(2);
  expect([await first.readCounts(), await second.readCounts()]).toEqual([{ Pool: 1 }, { Pool: 1 }]);
});

test('two phones that mark one date produce one record', async () => {
  await first.services.visits.markDate(officeId, DATE);
  second.advanceClock(HOUR_MS);
  await second.services.visits.markDate(officeId, DATE);
  await syncInOrder(first, second, first);
  expect((await expectConverged(first, second)).visits).toHaveLength(1);
});

describe('equal updatedAt', () => {
  test('the version that reached the cloud first wins', async () => {
    await renameOffice(first, 'First');
    await renameOffice(second, 'Second');
    await syncInOrder(first, second, first);
    expect(findOffice(await expectConverged(first, second)).name).toBe('First');
  });

  test('when both devices upload, the last write wins on both', async () => {
    await renameOffice(first, 'First');
    await renameOffice(second, 'Second');
    second.interceptOnce('writeRecord', (proceed) => first.syncNow().then(proceed));
    await syncInOrder(second, first);
    expect(findOffice(await expectConverged(first, second)).name).toBe('Second');
  });

  test('a deletion on a slow clock wins against the 16-hour close that overwrote it', async () => {
    await first.sendEvent('enter');
    await syncInOrder(first, second);
    await second.services.visits.unmarkDate(officeId, '2026-03-02');
    first.advanceClock(17 * HOUR_MS);
    await first.checkHealth();

    first.interceptOnce('writeRecord', (proceed) => second.syncNow().then(proceed));
    await first.syncNow();
    expect((await first.readCloudRecords()).visits).toMatchObject([{ deleted: false }]);

    await syncInOrder(second, first);
    expect((await expectConverged(first, second)).visits).toMatchObject([{ deleted: true }]);
  });
});
