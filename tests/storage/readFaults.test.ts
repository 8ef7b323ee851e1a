import { HOUR_MS } from '@/constants/limits';
import {
  DEFERRED_KEY_PREFIX,
  getPartitionKey,
  QUARANTINE_KEY_PREFIX,
  STATE_KEY,
} from '@/services/storage/format';

import { createTestDevice } from '../support/testDevice';

const PARTITION_KEY = getPartitionKey('2026-03');

const rejectRead = () => Promise.reject(new Error('Injected read failure'));

/** Each maps the attempt index and the stored value to the result of `getItem`. */
const READ_FAULTS = {
  rejects: rejectRead,
  'rejects once and then returns null': (attemptIndex) =>
    attemptIndex === 0 ? rejectRead() : null,
  'returns truncated JSON': (_attemptIndex, value) => value.slice(0, 200),
  'returns JSON that lacks a field': (_attemptIndex, value) =>
    value.replace('"deleted":false,', ''),
  'returns another shape': () => '{"version":1,"data":[{"id":7}]}',
  'returns a newer format version': (_attemptIndex, value) =>
    value.replace('"version":1', '"version":2'),
};

async function recordWorkdays(device, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await device.recordVisit(8 * HOUR_MS);
    device.advanceClock(16 * HOUR_MS);
  }
}

async function createDeviceWithPartition() {
  const device = await createTestDevice();
  await recordWorkdays(device, 10);
  device.restartProcess();
  return device;
}

function injectReadFault(device, faultyKey, readFaultyValue) {
  let attemptIndex = 0;
  return jest.spyOn(device.platform.storage, 'getItem').mockImplementation(async (key) => {
    const value = device.values.get(key) ?? null;
    return key === faultyKey ? readFaultyValue(attemptIndex++, value) : value;
  });
}

const listValues = (device, keyPrefix) =>
  [...device.values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value);

async function expectCompleteWorkdays(device, dayCount) {
  const { visits, counts } = await device.readReport();
  expect(counts).toEqual({ 2026: { Office: dayCount } });
  expect(visits.map((visit) => visit.leftAt.slice(11, 16))).toEqual(Array(dayCount).fill('16:00'));
}

describe.each(Object.entries(READ_FAULTS))('a read that %s', (_faultName, readFaultyValue) => {
  test('leaves the partition unchanged, is reported, and new events are stored', async () => {
    const device = await createDeviceWithPartition();
    const storedValue = device.values.get(PARTITION_KEY);
    const fault = injectReadFault(device, PARTITION_KEY, readFaultyValue);

    await recordWorkdays(device, 8);
    device.restartProcess();
    await recordWorkdays(device, 8);
    await device.services.store.open();
    expect(device.getSnapshot().unreadableMonths).toEqual(['2026-03']);
    await expect(
      device.services.visits.markDate(device.placeIds.Office, '2026-03-01'),
    ).rejects.toThrow(PARTITION_KEY);
    expect(device.values.get(PARTITION_KEY)).toBe(storedValue);

    fault.mockRestore();
    await device.services.store.open();
    expect(device.getSnapshot().unreadableMonths).toEqual([]);
    await expectCompleteWorkdays(device, 26);
  });

  test('leaves the state unchanged, is reported, and new events are deferred', async () => {
    const device = await createDeviceWithPartition();
    const storedValues = Object.fromEntries(device.values);
    const fault = injectReadFault(device, STATE_KEY, readFaultyValue);

    await recordWorkdays(device, 1);
    device.restartProcess();
    await recordWorkdays(device, 1);
    await expect(device.services.updateSettings({ themePreference: 'dark' })).rejects.toThrow(
      STATE_KEY,
    );
    expect(device.getSnapshot().status).toBe('unreadable');
    expect(Object.fromEntries(device.values)).toMatchObject(storedValues);

    fault.mockRestore();
    device.restartProcess();
    await recordWorkdays(device, 1);
    await expectCompleteWorkdays(device, 13);
    expect(listValues(device, DEFERRED_KEY_PREFIX)).toEqual([]);
  });
});

describe('repairStorage', () => {
  test('changes no record when every value has become readable', async () => {
    const device = await createDeviceWithPartition();
    const fault = injectReadFault(device, PARTITION_KEY, rejectRead);
    await device.services.store.open();
    fault.mockRestore();

    await device.services.repairStorage();
    await expectCompleteWorkdays(device, 10);
  });

  test.each([
    { key: PARTITION_KEY, survivingDayCount: 2 },
    { key: STATE_KEY, survivingDayCount: 8 },
  ])('quarantines $key and keeps the records outside it', async ({ key, survivingDayCount }) => {
    const device = await createDeviceWithPartition();
    await device.services.store.transact((transaction) =>
      transaction.updateState({ sync: { ...transaction.state.sync, cursors: { visits: 1 } } }),
    );
    device.restartProcess();
    device.values.set(key, 'corrupt');
    await recordWorkdays(device, 1);
    await device.services.store.open().catch(() => {});

    await device.services.repairStorage();
    expect(device.getSnapshot()).toMatchObject({ status: 'ready', unreadableMonths: [] });
    expect(device.getSnapshot().state.sync.cursors).toEqual({});
    expect(listValues(device, QUARANTINE_KEY_PREFIX)).toEqual(['corrupt']);
    device.restartProcess();
    await expectCompleteWorkdays(device, survivingDayCount + 1);
  });
});
