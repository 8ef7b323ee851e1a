import { createDevice, createPermissionResponse, isAndroid } from '../platform/support/device';
import {
  createEnterPayload,
  createExitPayload,
  createUnknownStatePayload,
  GEOFENCE_TASK_NAME,
  launchApp,
  listEvaluatedUiModules,
  PERIODIC_TASK_NAME,
  readStoredVisits,
  setTime,
  storeOffice,
  toNativeRegion,
} from './support';

const ARRIVED_AT = '2026-03-02T08:00:00.000+01:00';
const LEFT_AT = '2026-03-02T16:00:00.000+01:00';

let device, office, app, consoleError, BackgroundTaskResult;

beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  setTime(ARRIVED_AT);
  device = createDevice();
  office = await storeOffice(device);
  app = launchApp(device);
  ({ BackgroundTaskResult } = jest.requireActual('expo-background-task'));
});

afterEach(() => {
  consoleError.mockRestore();
  jest.useRealTimers();
});

const runGeofenceTask = (payload) => app.runTask(GEOFENCE_TASK_NAME, payload);

function expectOfficeRegistered() {
  expect(device.taskOptions.get(GEOFENCE_TASK_NAME)).toEqual({ regions: [toNativeRegion(office)] });
}

describe('geofence task', () => {
  test('an enter stores the visit and sends the notification before the task finishes', async () => {
    await runGeofenceTask(createEnterPayload(office));

    expect(app.listNotificationTitles()).toEqual(['Arrived at Office']);
    expect(await readStoredVisits(device)).toMatchObject([
      {
        placeId: office.id,
        source: 'auto',
        localDate: '2026-03-02',
        arrivedAt: ARRIVED_AT,
        leftAt: null,
      },
    ]);
    expect(app.native.ExpoLocation.startGeofencingAsync).not.toHaveBeenCalled();
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('no event evaluates a screen, map or Firebase module', async () => {
    await runGeofenceTask(createEnterPayload(office));
    await runGeofenceTask(createExitPayload(office));
    await runGeofenceTask({ error: { message: 'Geofencing not available.' } });
    await jest.runOnlyPendingTimersAsync();

    expect(listEvaluatedUiModules()).toEqual([]);
  });

  test('an exit in a new process closes the visit', async () => {
    await runGeofenceTask(createEnterPayload(office));
    setTime(LEFT_AT);
    app = launchApp(device);
    await runGeofenceTask(createExitPayload(office));

    expect(await readStoredVisits(device)).toMatchObject([
      { arrivedAt: ARRIVED_AT, leftAt: LEFT_AT, departureEstimated: false },
    ]);
    expect(app.listNotificationTitles()).toEqual([]);
  });

  test('17 overlapping enters produce one visit and one notification', async () => {
    await Promise.all(
      Array.from({ length: 17 }, () => runGeofenceTask(createEnterPayload(office))),
    );

    expect(await readStoredVisits(device)).toHaveLength(1);
    expect(app.listNotificationTitles()).toEqual(['Arrived at Office']);
  });

  test('an exit with the region state "unknown" leaves the visit open', async () => {
    await runGeofenceTask(createEnterPayload(office));
    setTime(LEFT_AT);
    await runGeofenceTask(createUnknownStatePayload(office));

    expect(await readStoredVisits(device)).toMatchObject([{ leftAt: null }]);
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('a stale enter for a region with no place stores no visit', async () => {
    await runGeofenceTask(createEnterPayload({ ...office, id: 'removed-region' }));

    expect(await readStoredVisits(device)).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('an error event is logged and registers the regions again', async () => {
    const error = isAndroid
      ? { message: 'Geofencing not available.' }
      : { code: 0, message: 'Error Domain=kCLErrorDomain Code=0' };
    await runGeofenceTask({ error });

    expectOfficeRegistered();
    expect(await readStoredVisits(device)).toEqual([]);
    expect(consoleError.mock.calls).toEqual([[expect.any(String), error]]);
  });

  test('error events with location services off send one pause notification', async () => {
    device.areServicesEnabled = false;
    await runGeofenceTask({ error: { message: 'Geofencing not available.' } });
    await runGeofenceTask({ error: { message: 'Geofencing not available.' } });

    expect(app.listNotificationTitles()).toEqual(['Tracking is paused']);
    expect(app.native.ExpoLocation.startGeofencingAsync).not.toHaveBeenCalled();
  });

  test('a failed notification does not lose the visit', async () => {
    const { scheduleNotificationAsync } = app.native.ExpoNotificationScheduler;
    scheduleNotificationAsync.mockRejectedValue(new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'));
    await runGeofenceTask(createEnterPayload(office));

    expect(await readStoredVisits(device)).toHaveLength(1);
  });

  test('an enter during a read failure is recorded later with its original time', async () => {
    app.native.RNCAsyncStorage.multiGet.mockImplementation((_keys, callback) =>
      callback([{ message: 'Failed to read storage file.' }]),
    );
    await runGeofenceTask(createEnterPayload(office));
    expect(await readStoredVisits(device)).toEqual([]);

    setTime(LEFT_AT);
    await launchApp(device).runTask(PERIODIC_TASK_NAME);
    expect(await readStoredVisits(device)).toMatchObject([{ arrivedAt: ARRIVED_AT }]);
  });
});

describe('periodic task', () => {
  test('is registered with an interval of 240 minutes, and restores dropped geofences', async () => {
    expect(await app.runTask(PERIODIC_TASK_NAME)).toBe(BackgroundTaskResult.Success);

    expect(device.taskOptions.get(PERIODIC_TASK_NAME)).toEqual({ minimumInterval: 240 });
    expectOfficeRegistered();
    expect(consoleError).not.toHaveBeenCalled();
  });

  test('reports a permission downgrade with a notification', async () => {
    device.backgroundPermission = createPermissionResponse('denied');
    await app.runTask(PERIODIC_TASK_NAME);

    expect(app.listNotificationTitles()).toEqual(['Tracking is paused']);
  });

  test('logs a failure and reports it to the OS', async () => {
    const error = new Error('ERR_NO_PERMISSIONS_MODULE');
    app.native.ExpoLocation.getForegroundPermissionsAsync.mockRejectedValue(error);

    expect(await app.runTask(PERIODIC_TASK_NAME)).toBe(BackgroundTaskResult.Failed);
    expect(consoleError).toHaveBeenCalledWith('Periodic task failed', error);
  });

  test('a failed registration is logged and does not stop recording', async () => {
    const error = new Error('ERR_BACKGROUND_TASKS_NOT_CONFIGURED');
    app = launchApp(device, (native) =>
      native.ExpoBackgroundTask.getStatusAsync.mockRejectedValue(error),
    );
    await runGeofenceTask(createEnterPayload(office));

    expect(await readStoredVisits(device)).toHaveLength(1);
    expect(consoleError.mock.calls).toEqual([['registerPeriodicTask failed', error]]);
  });
});
