import * as fc from 'fast-check';

import { HOUR_MS, MAX_VISIT_DURATION_MS, MINUTE_MS } from '@/constants/limits';
import { toggleDate } from '@/dev/replay/replayTrace';
import { groupDayRecords, summarizeYear } from '@/domain/counts';
import { addDays, createTimestamp, getLocalDate, getYear } from '@/domain/time';
import { getDurationMs, isOpen } from '@/domain/visit';
import { computeMonthStats, getMonthStats, groupByMonth } from '@/services/storage/snapshot';

import { createTestDevice, HOME, OFFICE, POOL } from '../support/testDevice';

const RUN_OPTIONS = { seed: 20_260_302, numRuns: 200 };

const placeName = fc.constantFrom('Office', 'Home', 'Pool');
const createStep = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const step = fc.oneof(
  { weight: 6, arbitrary: createStep('enter', { placeName }) },
  { weight: 4, arbitrary: createStep('exit', { placeName }) },
  {
    weight: 8,
    arbitrary: createStep('advanceClock', {
      durationMs: fc.oneof(
        fc.constantFrom(
          10 * MINUTE_MS,
          12 * HOUR_MS,
          16 * HOUR_MS,
          16 * HOUR_MS + 1,
          200 * HOUR_MS,
        ),
        fc.integer({ min: -5 * MINUTE_MS, max: 20 * MINUTE_MS }),
        fc.integer({ min: -20 * HOUR_MS, max: 40 * HOUR_MS }),
      ),
    }),
  },
  createStep('changeOffset', { utcOffsetMinutes: fc.constantFrom(-480, -210, 0, 60, 345, 840) }),
  createStep('restartProcess'),
  createStep('checkHealth'),
  createStep('setPermission', {
    permissionState: fc.constantFrom('always', 'whenInUse', 'denied'),
  }),
  {
    weight: 2,
    arbitrary: createStep('toggleDate', { placeName, dayOffset: fc.integer({ min: -2, max: 1 }) }),
  },
  createStep('deleteVisit', { visitIndex: fc.nat() }),
  createStep('updatePlace', {
    placeName,
    changes: fc.record(
      {
        active: fc.boolean(),
        mode: fc.constantFrom('days', 'visits'),
        radiusM: fc.integer({ min: 50, max: 1000 }),
      },
      { requiredKeys: [] },
    ),
  }),
);
const steps = fc.array(step, { minLength: 20, maxLength: 120, size: 'max' });

const STEP_HANDLERS = {
  enter: (device, { placeName }) => device.sendEvent('enter', placeName),
  exit: (device, { placeName }) => device.sendEvent('exit', placeName),
  advanceClock: (device, { durationMs }) => device.advanceClock(durationMs),
  changeOffset: (device, { utcOffsetMinutes }) =>
    (device.now = createTimestamp(Date.parse(device.now), utcOffsetMinutes)),
  restartProcess: (device) => device.restartProcess(),
  checkHealth: (device) => device.checkHealth(),
  setPermission: (device, { permissionState }) => (device.access.permissionState = permissionState),
  toggleDate: (device, { placeName, dayOffset }) =>
    toggleDate(
      device.services,
      device.placeIds[placeName],
      addDays(getLocalDate(device.now), dayOffset),
    ),
  updatePlace: (device, { placeName, changes }) =>
    device.services.places.updatePlace(device.placeIds[placeName], changes),
  async deleteVisit(device, { visitIndex }) {
    const visits = await readSortedVisits(device);
    if (visits.length > 0)
      await device.services.visits.deleteVisit(visits[visitIndex % visits.length]);
  },
};

async function readSortedVisits(device) {
  return (await device.readRecords()).visits.sort((left, right) => left.id.localeCompare(right.id));
}

/** Ids derive from the step index, so that two runs of the same steps are comparable. */
async function runSteps(stepList, afterStep = async (_device, _step) => {}) {
  const device = await createTestDevice([], '2025-12-29T08:00:00.000+01:00');
  let idIndex = 0;
  device.platform.createId = () => `00000000-0000-4000-8000-${String(idIndex++).padStart(12, '0')}`;
  device.restartProcess();
  for (const draft of [OFFICE, HOME, POOL]) await device.addPlace(draft);

  for (const [stepIndex, currentStep] of stepList.entries()) {
    idIndex = (stepIndex + 1) * 10;
    await STEP_HANDLERS[currentStep.type](device, currentStep);
    await afterStep(device, currentStep);
  }
  expect(device.errorMessages).toEqual([]);
  return device;
}

async function readOutcome(device) {
  return {
    visits: await readSortedVisits(device),
    report: await device.readReport(),
    notifications: device.notifications,
  };
}

const assertProperty = (predicate) =>
  fc.assert(
    fc.asyncProperty(steps, async (stepList) => void (await predicate(stepList))),
    RUN_OPTIONS,
  );

test('a place has at most one open automatic visit', () =>
  assertProperty((stepList) =>
    runSteps(stepList, async (device) => {
      const { visits } = await device.readRecords();
      const placeIds = visits
        .filter((visit) => !visit.deleted && isOpen(visit))
        .map((visit) => visit.placeId);
      expect(placeIds).toEqual([...new Set(placeIds)]);
    }),
  ));

test('no duration is negative or longer than 16 h', () =>
  assertProperty((stepList) =>
    runSteps(stepList, async (device) => {
      const invalidVisits = (await device.readReport()).visits.filter((visit) =>
        isOpen(visit)
          ? Date.parse(device.now) - Date.parse(visit.arrivedAt) > MAX_VISIT_DURATION_MS
          : getDurationMs(visit) < 0 || getDurationMs(visit) > MAX_VISIT_DURATION_MS,
      );
      expect(invalidVisits).toEqual([]);
    }),
  ));

test('repeating every event changes nothing', () =>
  assertProperty(async (stepList) => {
    const repeatingDevice = await runSteps(stepList, async (device, { type, placeName }) => {
      if (type === 'enter' || type === 'exit') await device.sendEvent(type, placeName);
    });
    expect(await readOutcome(repeatingDevice)).toEqual(await readOutcome(await runSteps(stepList)));
  }));

test('restarting after every step changes nothing', () =>
  assertProperty(async (stepList) => {
    const restartingDevice = await runSteps(stepList, async (device) => device.restartProcess());
    expect(await readOutcome(restartingDevice)).toEqual(
      await readOutcome(await runSteps(stepList)),
    );
  }));

test('byMonth sums to count, which in days mode is the number of distinct dates', () =>
  assertProperty(async (stepList) => {
    const device = await runSteps(stepList);
    const { state, visits } = await device.readRecords();
    const dayRecords = groupDayRecords(state.places, visits, device.now);
    for (const place of state.places) {
      for (const year of [2025, 2026]) {
        const { count, byMonth } = summarizeYear(place.id, year, dayRecords);
        const dates = visits
          .filter(
            (visit) =>
              !visit.deleted && visit.placeId === place.id && getYear(visit.localDate) === year,
          )
          .map((visit) => visit.localDate);
        expect(byMonth.reduce((sum, monthCount) => sum + monthCount)).toBe(count);
        expect(count).toBeGreaterThanOrEqual(new Set(dates).size);
        expect(count).toBeLessThanOrEqual(
          place.mode === 'days' ? new Set(dates).size : dates.length,
        );
      }
    }
  }));

test('a deleted automatic visit never returns', () =>
  assertProperty((stepList) => {
    const deletedIds = new Set();
    return runSteps(stepList, async (device) => {
      const visits = (await device.readRecords()).visits.filter(({ source }) => source === 'auto');
      expect(visits.filter((visit) => deletedIds.has(visit.id) && !visit.deleted)).toEqual([]);
      visits.filter((visit) => visit.deleted).forEach((visit) => deletedIds.add(visit.id));
    });
  }));

test('the month statistics of a freshly opened store equal a full scan', () =>
  assertProperty(async (stepList) => {
    const device = await runSteps(stepList);
    await device.services.places.deletePlace(device.placeIds.Pool);
    const { state, visits } = await device.readRecords();
    device.restartProcess();
    await device.services.store.open();
    for (const [month, monthVisits] of groupByMonth(visits)) {
      expect(getMonthStats(device.getSnapshot(), month)).toEqual(
        computeMonthStats(monthVisits, state.places),
      );
    }
  }));
