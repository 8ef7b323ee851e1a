import { HOUR_MS, MINUTE_MS } from '@/constants/limits';

import { HOME, OFFICE } from '../support/testDevice';
import { isVisitPath, rejectAsOffline } from './support/emulator';
import {
  createCredentials,
  createSyncDevice,
  createSyncedDevices,
  expectConverged,
  syncInOrder,
} from './support/syncDevice';

const listRegionNames = (device) => device.regions.map(({ name }) => name).sort();

test('more than 20 places: all are kept, and the 20 oldest active ones are monitored', async () => {
  const devices = await createSyncedDevices(2, []);
  const names = Array.from({ length: 24 }, (_, placeIndex) => `Place ${10 + placeIndex}`);
  for (const [placeIndex, name] of names.entries()) {
    devices.forEach((device) => device.advanceClock(MINUTE_MS));
    await devices[placeIndex % 2].addPlace({ ...OFFICE, name, active: placeIndex > 0 });
  }
  await syncInOrder(...devices, devices[0]);

  expect((await expectConverged(...devices)).places).toHaveLength(24);
  expect(devices.map(listRegionNames)).toEqual([names.slice(1, 21), names.slice(1, 21)]);
});

test('a place deleted elsewhere is unregistered, and its live visits are not counted', async () => {
  const [first, second] = await createSyncedDevices(2, [OFFICE, HOME]);
  await second.recordVisit(HOUR_MS);
  await first.services.places.deletePlace(first.placeIds.Office);
  await syncInOrder(first, second, first);

  expect((await expectConverged(first, second)).visits).toMatchObject([{ deleted: false }]);
  expect(listRegionNames(second)).toEqual(['Home']);
  expect([await first.readCounts(), await second.readCounts()]).toEqual([{}, {}]);
});

test('a place deactivated elsewhere is unregistered, and the visit to it ends', async () => {
  const [first, second] = await createSyncedDevices(2, [OFFICE, HOME]);
  await second.sendEvent('enter');
  second.advanceClock(HOUR_MS);
  await first.services.places.updatePlace(first.placeIds.Office, { active: false });
  await syncInOrder(first, second, first);

  expect(listRegionNames(second)).toEqual(['Home']);
  const { visits } = await expectConverged(first, second);
  expect(visits).toMatchObject([{ leftAt: second.now, departureEstimated: true }]);
});

test('a pulled place is registered even if the pull of the visits fails', async () => {
  const [first, second] = await createSyncedDevices(2, []);
  await first.addPlace(OFFICE);
  second.interceptOnce('listDocuments', rejectAsOffline, isVisitPath);
  await syncInOrder(first, second);
  expect([second.getSyncState(), listRegionNames(second)]).toEqual(['offline', ['Office']]);
});

test('a sync that changes no place registers no geofence', async () => {
  const [first, second] = await createSyncedDevices(2, [OFFICE]);
  const startGeofencing = jest.spyOn(second.platform.location, 'startGeofencing');
  await first.recordVisit(HOUR_MS);
  await syncInOrder(first, second);
  expect(await second.readCounts()).toEqual({ Office: 1 });
  expect(startGeofencing).not.toHaveBeenCalled();
});

test('first sign-in: local and cloud records merge', async () => {
  const [first] = await createSyncedDevices(1, [OFFICE]);
  await first.recordVisit(HOUR_MS);
  const second = await createSyncDevice([HOME]);
  await second.recordVisit(HOUR_MS, 'Home');

  expect(await second.services.account.signIn(first.credentials)).toEqual({
    isMergeChoicePending: false,
  });
  await syncInOrder(first, second, first);
  await expectConverged(first, second);
  expect(await first.readCounts()).toEqual({ Office: 1, Home: 1 });
});

test('sign-out: local records are kept, and the dirty ones upload after the next sign-in', async () => {
  const [device] = await createSyncedDevices(1, [OFFICE]);
  await device.recordVisit(HOUR_MS);
  const expectedRecords = await device.readLocalRecords();
  await device.services.account.signOut();
  expect(await device.backend.verifySession()).toBeNull();

  device.restartProcess();
  await device.syncNow();
  expect([device.getSyncState(), device.getDirtyCount()]).toEqual(['off', 1]);

  await device.services.account.signIn(device.credentials);
  await device.syncNow();
  expect(await expectConverged(device)).toEqual(expectedRecords);
});

test('a sign-out during an upload reports no error and keeps the record dirty', async () => {
  const [device] = await createSyncedDevices(1, [OFFICE]);
  await device.recordVisit(HOUR_MS);
  device.interceptOnce('writeRecord', (proceed) => device.services.account.signOut().then(proceed));
  await device.syncNow();
  expect([device.getSyncState(), device.getDirtyCount(), device.errorMessages]).toEqual([
    'off',
    1,
    [],
  ]);
});

describe('sign-in to a different account', () => {
  let device, sameAccountDevice, otherAccountDevice;

  beforeEach(async () => {
    [device, sameAccountDevice] = await createSyncedDevices(2, [OFFICE]);
    [otherAccountDevice] = await createSyncedDevices(1, [HOME]);
    await device.recordVisit(HOUR_MS);
    await otherAccountDevice.recordVisit(HOUR_MS, 'Home');
    await syncInOrder(device, sameAccountDevice, otherAccountDevice);
  });

  async function switchAccount(credentials = otherAccountDevice.credentials) {
    await device.services.account.signOut();
    return device.services.account.signIn(credentials);
  }

  test('transfers nothing until the user chooses, also after a restart', async () => {
    await device.services.visits.markDate(device.placeIds.Office, '2026-02-10');
    expect(await switchAccount()).toEqual({ isMergeChoicePending: true });
    await device.syncNow();
    device.restartProcess();
    await device.services.runPeriodicTask();

    expect([device.getSyncState(), await device.readCounts()]).toEqual(['off', { Office: 2 }]);
    await expectConverged(otherAccountDevice);
    expect(await switchAccount(device.credentials)).toEqual({ isMergeChoicePending: false });
  });

  test('"add" uploads the records that the first account had acknowledged, after a kill too', async () => {
    await switchAccount();
    await device.services.account.addLocalRecords();
    device.restartProcess();
    await syncInOrder(device, otherAccountDevice);

    await expectConverged(device, otherAccountDevice);
    expect(await otherAccountDevice.readCounts()).toEqual({ Office: 1, Home: 1 });
  });

  test('"replace" swaps the local records and geofences, and changes neither account', async () => {
    await switchAccount();
    await device.services.account.replaceLocalRecords();
    expect(device.regions).toEqual([]);
    await device.syncNow();

    await expectConverged(device, otherAccountDevice);
    await expectConverged(sameAccountDevice);
    expect([await device.readCounts(), listRegionNames(device)]).toEqual([{ Home: 1 }, ['Home']]);
  });

  test('discards a page of the first account that arrives after the switch', async () => {
    device.interceptOnce('listDocuments', async (proceed) => {
      const page = await proceed();
      expect(page).toHaveLength(1);
      await switchAccount();
      await device.services.account.replaceLocalRecords();
      return page;
    });
    await syncInOrder(device, device);
    await expectConverged(device, otherAccountDevice);
  });

  test('discards an acknowledgement of the first account that arrives after the switch', async () => {
    await device.services.places.updatePlace(device.placeIds.Office, { name: 'Renamed' });
    device.interceptOnce('writeRecord', async (proceed) => {
      await proceed();
      await switchAccount();
      await device.services.account.addLocalRecords();
    });
    await syncInOrder(device, device, otherAccountDevice);
    expect(await otherAccountDevice.readCounts()).toEqual({ Renamed: 1, Home: 1 });
  });

  test('needs no choice on a phone without records', async () => {
    const [emptyDevice] = await createSyncedDevices(1, []);
    await emptyDevice.services.account.signOut();
    expect(await emptyDevice.services.account.createAccount(createCredentials())).toEqual({
      isMergeChoicePending: false,
    });
  });
});
