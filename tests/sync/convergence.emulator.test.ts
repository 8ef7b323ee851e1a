import * as fc from 'fast-check';
import { v5 as createUuidV5 } from 'uuid';

import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { listLivePlaces } from '@/domain/place';
import { createTimestamp } from '@/domain/time';
import { runPendingCascade } from '@/services/records/cascade';
import { STATE_KEY } from '@/services/storage/format';

import { HOME, OFFICE, POOL } from '../support/testDevice';
import { rejectAsOffline } from './support/emulator';
import { createSyncedDevices, expectConverged, syncInOrder } from './support/syncDevice';

const RUN_OPTIONS = {
  seed: Number(process.env.SYNC_SEED ?? 20_260_302),
  numRuns: Number(process.env.SYNC_RUN_COUNT ?? 20),
  endOnFailure: true,
};
const DEVICE_COUNT = 3;
const FAULT_METHODS = ['listDocuments', 'writeRecord', 'setItem'];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  editName: fc.constantFrom(
    ...[
      'markDate',
      'markDate',
      'unmarkDate',
      'confirmDate',
      'deleteVisit',
      'enterPlace',
      'enterPlace',
    ],
    ...['exitPlace', 'resizePlace', 'togglePlace', 'addPlace', 'deletePlace', 'checkHealth'],
  ),
  targetIndex: fc.nat(50),
  localDate: fc.constantFrom('2025-12-31', '2026-01-01'),
  // Zero produces equal values of updatedAt.
  elapsedMs: fc.constantFrom(0, 0, 0, MINUTE_MS, HOUR_MS, 17 * HOUR_MS),
  syncMode: fc.constantFrom('none', 'none', 'single', 'concurrent', 'offline', 'failure', 'kill'),
  faultCallIndex: fc.nat(6),
  isFaultAfterEffect: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  skewsMs: fc.array(fc.constantFrom(0, 0, 4 * MINUTE_MS, -HOUR_MS, 30 * HOUR_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  // Behind the server's clock every pull is a full one; ahead of it, no document is read twice.
  startTime: fc.constantFrom('2026-03-02T08:00:00Z', '2090-03-02T08:00:00Z'),
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
});

async function applyEdit(device, { editName, targetIndex, localDate }) {
  const { places, visits, tracking } = device.services;
  const records = await device.readLocalRecords();
  const selectTarget = (candidates) => candidates[targetIndex % candidates.length];
  const place = selectTarget(listLivePlaces(records.places));
  const visit = selectTarget(records.visits);
  const edits = {
    addPlace: () => places.addPlace({ ...HOME, name: `Place ${targetIndex}` }),
    resizePlace: () => places.updatePlace(place.id, { radiusM: 100 + targetIndex }),
    togglePlace: () => places.updatePlace(place.id, { active: !place.active }),
    deletePlace: () => places.deletePlace(place.id),
    markDate: () => visits.markDate(place.id, localDate),
    unmarkDate: () => visits.unmarkDate(place.id, localDate),
    confirmDate: () => visits.confirmDate(place.id, localDate),
    deleteVisit: () => visit && visits.deleteVisit(visit),
    enterPlace: () => tracking.handleGeofenceEvent({ type: 'enter', placeId: place.id }),
    exitPlace: () => tracking.handleGeofenceEvent({ type: 'exit', placeId: place.id }),
    checkHealth: device.checkHealth,
  };
  await edits[place ? editName : 'addPlace']();
}

/** Fails one request or storage write of a sync, or kills the process at it. */
async function syncWithFault(device, { syncMode, faultCallIndex, isFaultAfterEffect }) {
  const effects = [];
  let callIndex = -1;
  await new Promise((resolve) => {
    async function injectFault(proceed) {
      const isFaulty = (callIndex += 1) === faultCallIndex;
      const effect = !isFaulty || isFaultAfterEffect ? proceed() : Promise.resolve();
      effects.push(effect);
      if (!isFaulty) return effect;
      await effect;
      if (syncMode === 'kill') resolve(device.restartProcess());
      return rejectAsOffline();
    }
    device.interceptors = Object.fromEntries(FAULT_METHODS.map((name) => [name, injectFault]));
    device.syncNow().then(resolve);
  });
  device.interceptors = {};
  await Promise.allSettled(effects);
}

/** Collects every version that a device commits as dirty, independently of the sync code. */
function recordEdits(device, versionsById) {
  const { setItem } = device.platform.storage;
  device.platform.storage.setItem = (key, value) => {
    const { places = [], journal = [] } = key === STATE_KEY ? JSON.parse(value).data : {};
    for (const { isDirty, ...record } of [...places, ...journal]) {
      if (isDirty) versionsById.set(record.id, [...(versionsById.get(record.id) ?? []), record]);
    }
    return setItem(key, value);
  };
}

async function runScenario({ skewsMs, startTime, steps }) {
  const devices = await createSyncedDevices(DEVICE_COUNT, []);
  const versionsById = new Map();
  let idCount = 0;
  for (const device of devices) {
    device.platform.createId = () => createUuidV5(String((idCount += 1)), createUuidV5.URL);
    recordEdits(device, versionsById);
    device.restartProcess();
  }
  await devices[0].addPlace(OFFICE);
  await devices[0].addPlace(POOL);
  await syncInOrder(...devices);

  let epochMs = Date.parse(startTime);
  for (const step of steps) {
    epochMs += step.elapsedMs;
    devices.forEach(
      (device, index) => (device.now = createTimestamp(epochMs + skewsMs[index], 60)),
    );
    const device = devices[step.deviceIndex];
    device.setOnline(step.syncMode !== 'offline');
    await applyEdit(device, step);
    if (step.syncMode === 'concurrent') await Promise.all(devices.map(({ syncNow }) => syncNow()));
    else if (['failure', 'kill'].includes(step.syncMode)) await syncWithFault(device, step);
    else if (step.syncMode !== 'none') await device.syncNow();
  }

  for (const device of devices) {
    device.now = createTimestamp(epochMs, 60);
    device.setOnline(true);
    await runPendingCascade(device.services.store, device.platform.clock);
  }
  // A deactivation pulled in the second round can end a visit, which the third round distributes.
  await syncInOrder(...devices, ...devices, ...devices);

  const { places, visits } = await expectConverged(...devices);
  const expectedCounts = await devices[0].readCounts();
  for (const device of devices) expect(await device.readCounts()).toEqual(expectedCounts);

  const records = [...places, ...visits];
  expect(records.map(({ id }) => id).sort()).toEqual([...versionsById.keys()].sort());
  for (const record of records) {
    const versions = versionsById.get(record.id);
    const latestUpdatedAt = versions
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    const latestVersions = versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt);
    expect(latestVersions).toContainEqual(record);
    expect(record.deleted).toBe(latestVersions.some(({ deleted }) => deleted));
  }
}

test(
  'three devices converge on the latest edits despite outages, kills and skewed clocks',
  () => fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), RUN_OPTIONS),
  RUN_OPTIONS.numRuns * 20_000,
);
