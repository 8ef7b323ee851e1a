import { createDevice, isAndroid } from '../platform/support/device';
import {
  createEnterPayload,
  GEOFENCE_TASK_NAME,
  launchApp,
  listEvaluatedUiModules,
  setTime,
  storeOffice,
} from './support';

// react-native-maps fails at import without its native module.
jest.mock('react-native-maps', () => ({}));

let device, office, app, testingLibrary, AppState;

beforeEach(async () => {
  device = createDevice();
  office = await storeOffice(device);
  app = launchApp(device);
  testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  testingLibrary.configure({ asyncUtilTimeout: 10_000 });
  ({ AppState } = jest.requireActual('react-native'));
  // Last, because importing the testing library resets the options of the fake timers.
  setTime('2026-03-02T08:12:00.000+01:00');
});

afterEach(async () => {
  await testingLibrary.cleanupAsync();
  jest.useRealTimers();
});

function renderRoot(appState) {
  AppState.currentState = appState;
  const [, getRootComponent] = app.registerComponent.mock.lastCall;
  return testingLibrary.renderAsync(jest.requireActual('react').createElement(getRootComponent()));
}

function setAppState(appState) {
  AppState.currentState = appState;
  return testingLibrary.act(async () => {
    for (const [eventName, listener] of [...AppState.addEventListener.mock.calls]) {
      if (eventName === 'change') listener(appState);
    }
  });
}

test('a foreground launch keeps the splash until the screens are ready', async () => {
  const { preventAutoHideAsync, hide } = app.native.ExpoSplashScreen;
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  const screen = await renderRoot('active');
  await screen.findAllByText('Overview');
  expect(hide).toHaveBeenCalledTimes(1);
  await testingLibrary.waitFor(() => expect(device.taskOptions.has(GEOFENCE_TASK_NAME)).toBe(true));
});

test('the screens show a visit that the geofence task records', async () => {
  const screen = await renderRoot('active');
  await screen.findByText('No records yet');

  await testingLibrary.act(() => app.runTask(GEOFENCE_TASK_NAME, createEnterPayload(office)));
  expect(await screen.findByText(/Office since 08:12/)).toBeTruthy();
});

if (isAndroid) {
  test('an activity mounts the screens although a headless start left the state "background"', async () => {
    const screen = await renderRoot('background');
    expect(await screen.findByText('No records yet')).toBeTruthy();
  });
} else {
  test('a background launch mounts the root but evaluates the screens only in the foreground', async () => {
    const screen = await renderRoot('background');
    await testingLibrary.act(() => app.runTask(GEOFENCE_TASK_NAME, createEnterPayload(office)));
    expect(app.listNotificationTitles()).toEqual(['Arrived at Office']);
    expect(listEvaluatedUiModules()).toEqual([]);

    await setAppState('active');
    await screen.findByText(/Office since 08:12/);
    expect(listEvaluatedUiModules()).toContain('app/App.tsx');

    await setAppState('background');
    expect(screen.getByText(/Office since 08:12/)).toBeTruthy();
  });
}
