import { isDeepStrictEqual } from 'node:util';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';

import { createTestDevice, HOME, OFFICE, POOL } from '../support/testDevice';

const createEvent = (delayMs, type, placeName) => ({
  name: `${type} ${placeName}`,
  delayMs,
  run: (device) => device.sendEvent(type, placeName),
});

const createDateEdit = (methodName, localDate) => ({
  name: `${methodName} ${localDate}`,
  run: ({ services, placeIds }) => services.visits[methodName](placeIds.Office, localDate),
});

const WORKDAY = [
  createEvent(14 * HOUR_MS, 'enter', 'Office'),
  createEvent(8 * HOUR_MS, 'exit', 'Office'),
  createEvent(HOUR_MS, 'enter', 'Pool'),
  createEvent(HOUR_MS, 'exit', 'Pool'),
];

/** Crosses a month boundary and several checkpoints, and uses every operation that writes. */
const OPERATIONS = [
  { name: 'addPlace', run: (device) => device.addPlace(HOME) },
  ...Array(6).fill(WORKDAY).flat(),
  createEvent(5 * MINUTE_MS, 'enter', 'Pool'),
  createEvent(DAY_MS, 'enter', 'Pool'),
  { name: 'checkTrackingHealth', delayMs: DAY_MS, run: (device) => device.checkHealth() },
  createDateEdit('markDate', '2025-11-03'),
  createDateEdit('markDate', '2026-01-05'),
  createDateEdit('unmarkDate', '2026-01-30'),
  createDateEdit('confirmDate', '2026-01-31'),
  {
    name: 'deleteVisit',
    async run(device) {
      const { visits } = await device.readRecords();
      await device.services.visits.deleteVisit(
        visits.find((visit) => visit.localDate === '2025-11-03'),
      );
    },
  },
  {
    name: 'updatePlace',
    run: ({ services, placeIds }) => services.places.updatePlace(placeIds.Office, { radiusM: 300 }),
  },
  createEvent(HOUR_MS, 'enter', 'Office'),
  {
    name: 'relocatePlace',
    delayMs: HOUR_MS,
    run: ({ services, placeIds }) =>
      services.places.relocatePlace(placeIds.Office, { ...OFFICE, name: 'New office' }),
  },
  {
    name: 'deletePlace',
    run: ({ services, placeIds }) => services.places.deletePlace(placeIds.Pool),
  },
];

const FAULTS = {
  'a kill before the write': { isPersisted: false, isFatal: true },
  'a kill after the write': { isPersisted: true, isFatal: true },
  'a rejected write': { isPersisted: false, isFatal: false },
  'a write that persists and then rejects': { isPersisted: true, isFatal: false },
};

/** Resolves to whether the operation was acknowledged, and whether it reached `writeIndex`. */
async function runWithFault(device, operation, writeIndex, { isPersisted, isFatal }) {
  const { storage } = device.platform;
  const { setItem } = storage;
  let writeCount = 0;
  const killed = new Promise((resolve) => {
    storage.setItem = async (key, value) => {
      const isFaulty = writeCount++ === writeIndex;
      if (!isFaulty || isPersisted) await setItem(key, value);
      if (!isFaulty) return;
      if (!isFatal) throw new Error(`Injected write failure: key=${key}`);
      resolve(false);
      await new Promise(() => {});
    };
  });
  const isAcknowledged = await Promise.race([
    killed,
    operation.run(device).then(
      () => true,
      () => false,
    ),
  ]);
  storage.setItem = setItem;
  if (isFatal) device.restartProcess();
  return { isAcknowledged, wasInjected: writeCount > writeIndex };
}

/** Opens the app, then describes every record without its random id. */
async function readOutcome(device) {
  await device.services.setAppActive(true);
  await device.services.setAppActive(false);
  const { state, visits } = await device.readRecords();
  const getPlaceName = (placeId) => state.places.find(({ id }) => id === placeId).name;
  return {
    places: state.places.map((place) => ({ ...place, id: undefined })),
    visits: visits
      .map((visit) =>
        JSON.stringify(
          { ...visit, id: undefined, placeId: getPlaceName(visit.placeId) },
          Object.keys(visit).sort(),
        ),
      )
      .sort(),
  };
}

async function runOperations(device, operations) {
  for (const { delayMs = 0, run } of operations) {
    device.advanceClock(delayMs);
    await run(device);
  }
}

async function createDeviceBefore(operationIndex) {
  const device = await createTestDevice([OFFICE, POOL], '2026-01-28T18:00:00.000+01:00');
  await runOperations(device, OPERATIONS.slice(0, operationIndex));
  device.advanceClock(OPERATIONS[operationIndex].delayMs ?? 0);
  return device;
}

describe.each(Object.entries(FAULTS))('%s', (_faultName, fault) => {
  test.each(OPERATIONS.map((operation, index) => [index, operation.name]))(
    'at each write of operation %i (%s) loses and duplicates nothing',
    async (operationIndex) => {
      const [operation, ...laterOperations] = OPERATIONS.slice(operationIndex);
      const outcomeBefore = await readOutcome(await createDeviceBefore(operationIndex));
      const referenceDevice = await createDeviceBefore(operationIndex);
      await operation.run(referenceDevice);
      const outcomeAfter = await readOutcome(referenceDevice);
      await runOperations(referenceDevice, laterOperations);
      const finalOutcome = await readOutcome(referenceDevice);

      for (let writeIndex = 0; ; writeIndex += 1) {
        const device = await createDeviceBefore(operationIndex);
        const { isAcknowledged, wasInjected } = await runWithFault(
          device,
          operation,
          writeIndex,
          fault,
        );
        if (!wasInjected) return expect(writeIndex).toBeGreaterThan(0);

        const outcome = await readOutcome(device);
        expect(isAcknowledged ? [outcomeAfter] : [outcomeBefore, outcomeAfter]).toContainEqual(
          outcome,
        );

        if (!isDeepStrictEqual(outcome, outcomeAfter)) await operation.run(device);
        await runOperations(device, laterOperations);
        device.restartProcess();
        expect(await readOutcome(device)).toEqual(finalOutcome);
      }
    },
  );
});
