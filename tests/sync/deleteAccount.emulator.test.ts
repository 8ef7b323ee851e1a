import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS } from '@/constants/limits';

import { HOME, OFFICE } from '../support/testDevice';
import { countUserDocuments, isVisitPath, rejectAsOffline } from './support/emulator';
import {
  createCredentials,
  createSyncedDevices,
  expectConverged,
  syncInOrder,
} from './support/syncDevice';

let device, secondDevice, userId;

beforeEach(async () => {
  [device, secondDevice] = await createSyncedDevices(2, [OFFICE]);
  userId = device.getMetadata().syncUserId;
  await device.recordVisit(HOUR_MS);
  // Only the cloud and the second device hold this visit.
  await secondDevice.services.visits.markDate(device.placeIds.Office, '2026-02-10');
  await syncInOrder(device, secondDevice);
});

const deleteAccount = (password = device.credentials.password) =>
  device.services.account.deleteAccount(password);

async function interruptDeletion() {
  device.interceptOnce(
    'deleteDocuments',
    (proceed) => proceed().then(rejectAsOffline),
    isVisitPath,
  );
  await expect(deleteAccount()).rejects.toMatchObject({ reason: 'offline' });
  device.restartProcess();
}

test('delete account: the documents and the user are deleted, and local records stay', async () => {
  await deleteAccount();
  expect(await countUserDocuments(userId)).toBe(0);
  expect([device.getSyncState(), await device.readCounts()]).toEqual(['off', { Office: 2 }]);
  await expect(device.services.account.signIn(device.credentials)).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
});

test('the records of a deleted account can be added to a new one', async () => {
  await deleteAccount();
  await device.services.account.createAccount(device.credentials);
  await device.services.account.addLocalRecords();
  await device.syncNow();
  expect((await expectConverged(device)).visits).toHaveLength(2);
});

test('a wrong password deletes nothing and does not suspend sync', async () => {
  await expect(deleteAccount('wrong')).rejects.toMatchObject({ reason: 'invalidCredentials' });
  await device.syncNow();
  await expectConverged(device, secondDevice);
});

test('an interrupted deletion uploads nothing after a restart, and can be finished', async () => {
  await interruptDeletion();
  await device.services.runPeriodicTask();
  expect([device.getSyncState(), await countUserDocuments(userId)]).toEqual(['error', 0]);

  await deleteAccount();
  expect(await secondDevice.backend.verifySession()).toBeNull();
  expect([device.getSyncState(), await device.readCounts()]).toEqual(['off', { Office: 2 }]);
});

test('cancelling an interrupted deletion restores every document', async () => {
  await interruptDeletion();
  await device.services.account.cancelDeletion();
  await device.syncNow();
  expect((await expectConverged(device, secondDevice)).visits).toHaveLength(2);
});

test('a deletion whose last response is lost ends signed out at the next sync', async () => {
  device.interceptOnce('deleteUser', (proceed) => proceed().then(rejectAsOffline));
  await expect(deleteAccount()).rejects.toMatchObject({ reason: 'offline' });
  await device.syncNow();
  expect([device.getMetadata().syncUserId, await countUserDocuments(userId)]).toEqual([null, 0]);
});

test('a deletion waits for a slow upload of the same device', async () => {
  await device.addPlace(HOME);
  let deletion;
  let deleteCallCount;
  device.interceptOnce('writeRecord', async (proceed) => {
    deletion = deleteAccount();
    while (device.getMetadata().accountIssue === null) await sleep(10);
    await sleep(300);
    deleteCallCount = device.listCalls('deleteDocuments').length;
    return proceed();
  });
  await device.syncNow();
  await deletion;
  expect([deleteCallCount, await countUserDocuments(userId)]).toEqual([0, 0]);
});

test('a document that another device uploads during the deletion is deleted too', async () => {
  await secondDevice.addPlace(HOME);
  device.interceptOnce(
    'deleteDocuments',
    (proceed) => secondDevice.syncNow().then(proceed),
    isVisitPath,
  );
  await deleteAccount();
  expect([secondDevice.getDirtyCount(), await countUserDocuments(userId)]).toEqual([0, 0]);
});

test('a device in mid-sync uploads nothing to the deleted account, and keeps its records', async () => {
  await secondDevice.addPlace(HOME);
  secondDevice.interceptOnce('listDocuments', (proceed) => deleteAccount().then(proceed));
  await secondDevice.syncNow();

  expect(await countUserDocuments(userId)).toBe(0);
  expect(secondDevice.getMetadata()).toMatchObject({
    syncUserId: null,
    accountIssue: 'sessionExpired',
  });
  expect((await secondDevice.readLocalRecords()).places).toHaveLength(2);
});

test('deleting an account whose merge choice is pending leaves the link to the first', async () => {
  const otherCredentials = createCredentials();
  await device.services.account.signOut();
  await device.services.account.createAccount(otherCredentials);
  await deleteAccount(otherCredentials.password);
  expect(device.getMetadata()).toMatchObject({ syncUserId: null, linkedUserId: userId });
  expect([device.getDirtyCount(), await countUserDocuments(userId)]).toEqual([0, 3]);
});
