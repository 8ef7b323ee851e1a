import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createMemoryPlatform, createMemoryStorage } from '@/dev/standIns/memoryPlatform';
import { createServices } from '@/services/createServices';

import { isAndroid } from '../platform/support/device';
import { startProcess } from '../platform/support/nativeModules';

// Literals, since a registration that an earlier release persisted uses these names.
export const GEOFENCE_TASK_NAME = 'daymark.geofence';
export const PERIODIC_TASK_NAME = 'daymark.periodic';

/** productionBackend.ts is exempt: it holds only the settings and the `import()` call. */
const UI_OR_FIREBASE_MODULE =
  /^(ProductionApp|(app|components|hooks)\/|platform\/(map|firebase\/(?!productionBackend))|node_modules\/(@?firebase|@react-navigation|react-native-))/;

/** Services over the storage of `device` that share no state with the entry under test. */
function openStorage(device) {
  const storage = createMemoryStorage(device.storedValues);
  return createServices(
    createMemoryPlatform('2026-03-02T07:00:00.000+01:00', { storage }).platform,
  );
}

export async function storeOffice(device) {
  const services = openStorage(device);
  await services.updateSettings({ hasCompletedIntro: true });
  return services.places.addPlace({
    name: 'Office',
    address: 'Havnegade 12',
    latitude: 55.68,
    longitude: 12.59,
    radiusM: 150,
    mode: 'days',
    notifyOnArrival: true,
    active: true,
  });
}

export async function readStoredVisits(device) {
  const { store } = openStorage(device);
  await store.loadMonths(['2026-03']);
  return store.snapshots.getState().visitsByMonth['2026-03'];
}

/** Freezes `Date`. Microtasks and `setImmediate`, which the storage mock uses, stay real. */
export function setTime(timestamp) {
  jest.useFakeTimers({
    now: Date.parse(timestamp),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

export function toNativeRegion({ id, latitude, longitude, radiusM }) {
  return { identifier: id, latitude, longitude, radius: radiusM };
}

const createRegionPayload = (place, eventType, state) => ({
  data: { eventType, region: { ...toNativeRegion(place), state } },
});
export const createEnterPayload = (place) => createRegionPayload(place, 1, 1);
export const createExitPayload = (place) => createRegionPayload(place, 2, 2);
export const createUnknownStatePayload = (place) => createRegionPayload(place, 2, 0);

/** The screen, map and Firebase modules that have been evaluated since the last `launchApp`. */
export function listEvaluatedUiModules() {
  return Object.keys(require.cache)
    .map((modulePath) => path.relative(path.join(__dirname, '../..'), modulePath))
    .filter((modulePath) => UI_OR_FIREBASE_MODULE.test(modulePath));
}

/** Evaluates the production entry in a new process. Mounts no component. */
export function launchApp(device, configureMocks = (_native) => {}) {
  const native = startProcess(device);
  const { ExpoTaskManager, ExpoNotificationScheduler } = native;
  const resolversByEventId = new Map();
  ExpoTaskManager.notifyTaskFinishedAsync.mockImplementation(
    async (_taskName, { eventId, result }) => resolversByEventId.get(eventId)(result),
  );
  const registerComponent = jest.spyOn(
    jest.requireActual('react-native').AppRegistry,
    'registerComponent',
  );
  configureMocks(native);
  jest.requireActual('@/index');

  return {
    native,
    registerComponent,

    /** Resolves to the task's result at the moment the OS is told that the task has finished. */
    runTask: (taskName, { data = {}, error = null } = {}) =>
      new Promise((resolve) => {
        const eventId = randomUUID();
        resolversByEventId.set(eventId, resolve);
        const executionInfo = { eventId, taskName, ...(!isAndroid && { appState: 'background' }) };
        ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { data, error, executionInfo });
      }),

    listNotificationTitles: () =>
      ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls.map(([, { title }]) => title),
  };
}
