import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { getTrackingProblem } from '@/domain/health';

import { createTestDevice, HOME, OFFICE } from '../support/testDevice';

const getHealth = (device) => device.getSnapshot().state.health;
const listStatusNotifications = (device) =>
  device.notifications.filter(({ channel }) => channel === 'status');

test.each([
  ['whenInUse', { permissionState: 'whenInUse' }],
  ['denied', { permissionState: 'denied' }],
  ['approximate', { isPrecise: false }],
  ['servicesOff', { areServicesEnabled: false, permissionState: 'denied' }],
  ['backgroundRefreshOff', { isBackgroundRefreshEnabled: false }],
])(
  'the problem %s pauses tracking, notifies once and registers nothing',
  async (problem, changes) => {
    const device = await createTestDevice();
    const startGeofencing = jest.spyOn(device.platform.location, 'startGeofencing');
    Object.assign(device.access, changes);
    for (let runIndex = 0; runIndex < 2; runIndex += 1) {
      device.advanceClock(DAY_MS);
      device.restartProcess();
      await device.services.runPeriodicTask();
    }

    expect(getTrackingProblem(getHealth(device))).toBe(problem);
    expect((await device.readReport()).pausedDates).toEqual([
      '2026-03-02',
      '2026-03-03',
      '2026-03-04',
    ]);
    expect(listStatusNotifications(device)).toHaveLength(1);
    expect(startGeofencing).not.toHaveBeenCalled();
  },
);

test('a downgrade found in the foreground sends no notification', async () => {
  const device = await createTestDevice();
  device.access.permissionState = 'denied';
  await device.services.tracking.setAppActive(true);
  expect(getTrackingProblem(getHealth(device))).toBe('denied');
  expect(device.notifications).toEqual([]);
});

test('tracking that was never healthy has no pause', async () => {
  const device = await createTestDevice([]);
  device.access.permissionState = 'denied';
  await device.addPlace(OFFICE);
  device.advanceClock(30 * DAY_MS);
  device.access.permissionState = 'always';
  await device.checkHealth();
  expect((await device.readReport()).pausedDates).toEqual([]);
  expect(device.regions).toHaveLength(1);
});

test('a failed registration saves the place and pauses until a registration succeeds', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.platform.location, 'startGeofencing')
    .mockRejectedValueOnce(new Error('Injected'));
  await device.addPlace(HOME);
  device.advanceClock(DAY_MS);
  await device.sendEvent('enter');
  expect(getTrackingProblem(getHealth(device))).toBe('registrationFailed');

  await device.services.tracking.handleGeofenceEvent({ type: 'error' });
  expect(getTrackingProblem(getHealth(device))).toBeNull();
  expect(device.regions).toHaveLength(2);
  expect((await device.readReport()).pausedDates).toEqual(['2026-03-02', '2026-03-03']);
});

test('a transition never registers geofences', async () => {
  const device = await createTestDevice();
  const startGeofencing = jest.spyOn(device.platform.location, 'startGeofencing');
  await device.recordVisit(HOUR_MS);
  expect(startGeofencing).not.toHaveBeenCalled();
});

test.each([
  { gapMs: 7 * DAY_MS, active: true, expectedPauses: [] },
  { gapMs: 7 * DAY_MS + 1, active: false, expectedPauses: [] },
  {
    gapMs: 7 * DAY_MS + 1,
    active: true,
    expectedPauses: [{ firstDate: '2026-03-02', lastDate: '2026-03-09', isSuspected: true }],
  },
])('a gap of $gapMs ms with active=$active', async ({ gapMs, active, expectedPauses }) => {
  const device = await createTestDevice([{ ...OFFICE, active }]);
  device.advanceClock(gapMs);
  await device.addPlace(HOME);
  expect(getHealth(device).endedPauses).toEqual(expectedPauses);
});

test('a pause makes only the departure of the visit that it overlaps estimated', async () => {
  const device = await createTestDevice();
  await device.sendEvent('enter');
  for (const isPrecise of [false, true]) {
    device.advanceClock(HOUR_MS);
    device.access.isPrecise = isPrecise;
    await device.checkHealth();
  }
  await device.sendEvent('exit');
  device.advanceClock(HOUR_MS);
  await device.recordVisit(HOUR_MS);
  expect((await device.readReport()).visits.map((visit) => visit.departureEstimated)).toEqual([
    true,
    false,
  ]);
});

test('daily pauses are stored as one range', async () => {
  const device = await createTestDevice();
  for (let readingIndex = 1; readingIndex <= 20; readingIndex += 1) {
    device.advanceClock(12 * HOUR_MS);
    device.access.areServicesEnabled = readingIndex % 2 === 0;
    await device.checkHealth();
  }
  expect(getHealth(device).endedPauses).toEqual([
    { firstDate: '2026-03-02', lastDate: '2026-03-12', isSuspected: false },
  ]);
});

test.each([
  ['notifier', 'showNotification'],
  ['location', 'getAccess'],
])('a failure of %s.%s loses no visit', async (adapterName, methodName) => {
  const device = await createTestDevice();
  jest.spyOn(device.platform[adapterName], methodName).mockRejectedValue(new Error('Injected'));
  await device.sendEvent('enter');
  expect((await device.readReport()).counts).toEqual({ 2026: { Office: 1 } });
});

test('opening the app schedules the unused-app reminder, and the periodic task does not', async () => {
  const device = await createTestDevice();
  await device.services.runPeriodicTask();
  expect(device.reminderDelayMs).toBeNull();
  await device.services.tracking.setAppActive(true);
  expect(device.reminderDelayMs).toBe(60 * DAY_MS);
});
