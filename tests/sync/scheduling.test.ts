import { HOUR_MS, SECOND_MS } from '@/constants/limits';
import { CloudError } from '@/domain/cloudError';
import { getSyncState } from '@/services/sync/status';

import { createTestDevice } from '../support/testDevice';

const CREDENTIALS = { email: 'user@daymark.test', password: 'password' };

let device, backend, syncStartTimes;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const markDate = (localDate) => device.services.visits.markDate(device.placeIds.Office, localDate);
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
const readState = () =>
  getSyncState(device.services.sync.statuses.getState(), device.getSnapshot().state.sync);

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  syncStartTimes = [];
  backend = {
    signIn: jest.fn(async () => 'user'),
    signOut: async () => {},
    verifySession: async () => 'user',
    writeRecord: jest.fn(async () => {}),
    async listDocuments({ collectionName }) {
      if (collectionName === 'places') syncStartTimes.push(Date.now() / SECOND_MS);
      return [];
    },
  };
  device = await createTestDevice();
  device.platform.loadCloudBackend = jest.fn(async () => backend);
  device.restartProcess();
});

afterEach(() => jest.useRealTimers());

async function signInWhileActive() {
  await device.services.setAppActive(true);
  await device.services.account.signIn(CREDENTIALS);
  await advanceTime();
}

test('while signed out, nothing loads the backend or starts a timer', async () => {
  await device.services.setAppActive(true);
  await markDate('2026-02-01');
  await device.services.runPeriodicTask();
  expect([jest.getTimerCount(), readState()]).toEqual([0, 'off']);
  expect(device.platform.loadCloudBackend).not.toHaveBeenCalled();
});

test('in the background, a geofence event starts no sync and the periodic task awaits one', async () => {
  await device.services.account.signIn(CREDENTIALS);
  device.restartProcess();
  device.platform.loadCloudBackend.mockClear();
  await device.sendEvent('enter');
  await advanceTime(HOUR_MS);
  expect(device.platform.loadCloudBackend).not.toHaveBeenCalled();

  await device.services.runPeriodicTask();
  expect([backend.writeRecord.mock.calls.length, jest.getTimerCount()]).toEqual([2, 0]);
});

test('syncs on sign-in, every 60 s in the foreground, and on return to the foreground', async () => {
  await signInWhileActive();
  await advanceTime(130 * SECOND_MS);
  await device.services.setAppActive(false);
  expect(jest.getTimerCount()).toBe(0);
  await advanceTime(870 * SECOND_MS);
  await device.services.setAppActive(true);
  await advanceTime();
  expect(syncStartTimes).toEqual([0, 60, 120, 1000]);
});

test('a burst of local changes causes one sync', async () => {
  await signInWhileActive();
  await markDate('2026-02-01');
  await advanceTime(500);
  await markDate('2026-02-02');
  await advanceTime(30 * SECOND_MS);
  expect(syncStartTimes).toEqual([0, 1.5]);
});

test('requests and changes during a sync share one sync after it', async () => {
  backend.writeRecord.mockImplementationOnce(() => resolveAfter(10 * SECOND_MS));
  await signInWhileActive();
  expect(readState()).toBe('syncing');
  void device.services.sync.syncNow();
  void device.services.sync.syncNow();
  await markDate('2026-02-01');
  await advanceTime(30 * SECOND_MS);
  expect([syncStartTimes, readState()]).toEqual([[0, 10], 'idle']);
});

test('the state follows the network, and its return starts a sync', async () => {
  await signInWhileActive();
  device.setOnline(false);
  await advanceTime(2 * SECOND_MS);
  expect(readState()).toBe('offline');
  device.setOnline(true);
  await advanceTime();
  expect([syncStartTimes, readState()]).toEqual([[0, 2], 'idle']);
});

test.each([
  ['offline', 'offline'],
  ['unexpected', 'error'],
])('a failure with reason %s shows "%s" and retries with backoff', async (reason, state) => {
  backend.writeRecord.mockRejectedValue(new CloudError(reason));
  await signInWhileActive();
  await advanceTime(700 * SECOND_MS);
  expect([syncStartTimes, readState()]).toEqual([[0, 5, 15, 35, 75, 155, 315, 615], state]);
  expect(device.getSnapshot().state.sync.lastSyncAt).toBeNull();

  backend.writeRecord.mockResolvedValue();
  await advanceTime(300 * SECOND_MS);
  expect([syncStartTimes.slice(-2), readState()]).toEqual([[915, 975], 'idle']);
});

test('the return of the network restarts the backoff', async () => {
  device.setOnline(false);
  await signInWhileActive();
  await advanceTime(600 * SECOND_MS);
  backend.writeRecord.mockRejectedValueOnce(new CloudError('offline'));
  device.setOnline(true);
  await advanceTime(10 * SECOND_MS);
  expect([syncStartTimes, readState()]).toEqual([[600, 605], 'idle']);
});

test('a slow sign-in shows "syncing", and an unreachable server "offline"', async () => {
  backend.signIn.mockImplementation(() =>
    resolveAfter(SECOND_MS).then(() => Promise.reject(new CloudError('offline'))),
  );
  const result = device.services.account.signIn(CREDENTIALS).catch(({ reason }) => reason);
  await markDate('2026-02-01');
  expect(readState()).toBe('syncing');
  await advanceTime(SECOND_MS);
  expect([await result, readState()]).toEqual(['offline', 'offline']);
  await device.services.setAppActive(true);
  expect(readState()).toBe('off');
});

test('a sign-out does not wait for a stalled sync, and leaves no timer', async () => {
  backend.writeRecord.mockImplementationOnce(() => resolveAfter(10 * SECOND_MS));
  await signInWhileActive();
  await device.services.account.signOut();
  expect(readState()).toBe('off');
  await advanceTime(10 * SECOND_MS);
  expect([jest.getTimerCount(), readState()]).toEqual([0, 'off']);
});

test('a backend that failed to load is loaded again', async () => {
  device.platform.loadCloudBackend.mockRejectedValueOnce(new Error('Load failed'));
  await expect(device.services.account.signIn(CREDENTIALS)).rejects.toThrow('Load failed');
  await signInWhileActive();
  expect(readState()).toBe('idle');
});
