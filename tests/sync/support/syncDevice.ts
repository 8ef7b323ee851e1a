import { randomUUID } from 'node:crypto';

import { createEmulatorBackend } from '@/dev/firebase/emulatorBackend';
import { groupDayRecords } from '@/domain/counts';
import { createTimestamp } from '@/domain/time';
import { createServices } from '@/services/createServices';
import { getSyncState } from '@/services/sync/status';
import { countDirtyRecords } from '@/services/sync/uploadQueue';

import { createTestDevice } from '../../support/testDevice';

export const createCredentials = () => ({
  email: `${randomUUID()}@daymark.test`,
  password: randomUUID(),
});

function interceptMethods(target, interceptCall) {
  return Object.fromEntries(
    Object.keys(target).map((name) => [
      name,
      (...args) => interceptCall(name, args, () => target[name](...args)),
    ]),
  );
}

const normalizeRecords = (records) =>
  records
    .map(({ isDirty, ...record }) => record)
    .sort((left, right) => left.id.localeCompare(right.id));

/**
 * A test device on the real Firebase adapter. It is never active, so it syncs only on request.
 * `interceptors[methodName] = (proceed, ...args) => ...` wraps a backend or storage method.
 */
export async function createSyncDevice(drafts = []) {
  const device = await createTestDevice(drafts);
  const backend = createEmulatorBackend(randomUUID());
  let processId = 0;

  Object.assign(device, {
    backend,
    interceptors: {},
    calls: [],

    /** The previous process never resumes from a pending or later call, as after a kill. */
    restartProcess() {
      const ownProcessId = (processId += 1);
      const blockIfKilled = () => ownProcessId === processId || new Promise(() => {});
      async function interceptCall(name, args, proceed) {
        await blockIfKilled();
        const call = { name, args };
        device.calls.push(call);
        try {
          call.result = await (device.interceptors[name]?.(proceed, ...args) ?? proceed());
          return call.result;
        } finally {
          await blockIfKilled();
        }
      }
      device.services = createServices({
        ...device.platform,
        storage: interceptMethods(device.platform.storage, interceptCall),
        loadCloudBackend: async () => interceptMethods(backend, interceptCall),
      });
    },

    /** Intercepts the first call of `name` whose arguments satisfy `isMatch`. */
    interceptOnce(name, interceptor, isMatch = () => true) {
      device.interceptors[name] = (proceed, ...args) => {
        if (!isMatch(...args)) return proceed();
        delete device.interceptors[name];
        return interceptor(proceed, ...args);
      };
    },
    listCalls: (name) => device.calls.filter((call) => call.name === name),

    /** The cursor margin compares the device's clock with the server's. */
    setClockFromRealTime(offsetMs) {
      device.now = createTimestamp(Date.now() + offsetMs, 60);
    },

    syncNow: () => device.services.sync.syncNow(),
    getMetadata: () => device.getSnapshot().state.sync,
    getStatus: () => device.services.sync.statuses.getState(),
    getSyncState: () => getSyncState(device.getStatus(), device.getMetadata()),
    getDirtyCount: () => countDirtyRecords(device.getSnapshot()),

    /** Tombstones included, ordered by id. */
    async readLocalRecords() {
      const { state, visits } = await device.readRecords();
      return { places: normalizeRecords(state.places), visits: normalizeRecords(visits) };
    },

    async readCloudRecords() {
      const userId = await backend.verifySession();
      const readCollection = async (collectionName) => {
        const documents = await backend.listDocuments(
          { userId, collectionName },
          { syncedAtUs: 0 },
          5000,
        );
        return normalizeRecords(documents.map(({ data }) => data));
      };
      return { places: await readCollection('places'), visits: await readCollection('visits') };
    },

    /** The count of each place that has one, by name, over all years. */
    async readCounts() {
      const { places, visits } = await device.readLocalRecords();
      const counts = {};
      for (const { place, countedVisits } of groupDayRecords(places, visits, device.now)) {
        counts[place.name] = (counts[place.name] ?? 0) + countedVisits.length;
      }
      return counts;
    },
  });
  device.restartProcess();
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

/** Devices that are signed in to one new account and all hold the places of `drafts`. */
export async function createSyncedDevices(deviceCount, drafts) {
  const credentials = createCredentials();
  const devices = [];
  for (let deviceIndex = 0; deviceIndex < deviceCount; deviceIndex += 1) {
    const device = await createSyncDevice(deviceIndex === 0 ? drafts : []);
    await device.services.account[deviceIndex === 0 ? 'createAccount' : 'signIn'](credentials);
    await device.syncNow();
    devices.push(Object.assign(device, { credentials }));
    device.placeIds = devices[0].placeIds;
  }
  return devices;
}

/** Asserts that `devices` are idle and hold exactly the cloud's records, and returns those. */
export async function expectConverged(...devices) {
  const cloudRecords = await devices[0].readCloudRecords();
  for (const device of devices) {
    expect(await device.readLocalRecords()).toEqual(cloudRecords);
    expect([device.getSyncState(), device.getDirtyCount()]).toEqual(['idle', 0]);
  }
  return cloudRecords;
}
