import { Platform } from 'react-native';

import { getAccessProblem } from '@/domain/health';

import {
  createCodedError,
  createDevice,
  createPermissionResponse,
  isAndroid,
} from './support/device';
import { startProcess } from './support/nativeModules';

const OFFICE = { id: 'office', name: 'Office', latitude: 55.68, longitude: 12.59, radiusM: 150 };

/** State, foreground status, foreground details, background status, expected problem. */
const PERMISSION_CASES = Platform.select({
  ios: [
    ['not asked', 'undetermined', { scope: 'none', accuracy: 'full' }, 'undetermined', 'unknown'],
    ['always', 'granted', { scope: 'always', accuracy: 'full' }, 'granted', null],
    ['while using', 'granted', { scope: 'whenInUse', accuracy: 'full' }, 'denied', 'whenInUse'],
    [
      'while using after a restart, or allow once',
      'granted',
      { scope: 'whenInUse', accuracy: 'full' },
      'undetermined',
      'whenInUse',
    ],
    ['denied or restricted', 'denied', { scope: 'none', accuracy: 'full' }, 'denied', 'denied'],
    ['approximate', 'granted', { scope: 'always', accuracy: 'reduced' }, 'granted', 'approximate'],
  ],
  android: [
    ['not asked', 'undetermined', { accuracy: 'none' }, 'undetermined', 'unknown'],
    ['always, or granted on Android 9', 'granted', { accuracy: 'fine' }, 'granted', null],
    ['while using or only this time', 'granted', { accuracy: 'fine' }, 'undetermined', 'whenInUse'],
    ['background refused', 'granted', { accuracy: 'fine' }, 'denied', 'whenInUse'],
    ['denied or expired', 'denied', { accuracy: 'none' }, 'undetermined', 'denied'],
    ['both revoked', 'denied', { accuracy: 'none' }, 'denied', 'denied'],
    ['approximate', 'granted', { accuracy: 'coarse' }, 'granted', 'approximate'],
  ],
});

let device, native, location;

beforeEach(() => {
  device = createDevice();
  native = startProcess(device);
  ({ location } = jest.requireActual('@/platform/location'));
});

describe('getAccess', () => {
  test.each(PERMISSION_CASES)(
    'maps the permission state "%s" without prompting',
    async (_state, foregroundStatus, details, backgroundStatus, expectedProblem) => {
      device.foregroundPermission = createPermissionResponse(foregroundStatus, {
        [Platform.OS]: details,
      });
      device.backgroundPermission = createPermissionResponse(backgroundStatus);

      expect(getAccessProblem(await location.getAccess())).toBe(expectedProblem);
      expect(native.ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
      expect(native.ExpoLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    },
  );

  test('reports disabled location services, for which iOS also denies the permission', async () => {
    device.areServicesEnabled = false;
    if (!isAndroid) {
      device.foregroundPermission = device.backgroundPermission =
        createPermissionResponse('denied');
    }
    expect(getAccessProblem(await location.getAccess())).toBe('servicesOff');
  });

  test.each([
    ['denied', 1],
    ['restricted', 2],
  ])('Background App Refresh that is %s is a problem on iOS only', async (_name, status) => {
    native.ExpoBackgroundFetch.getStatusAsync.mockResolvedValue(status);
    expect(getAccessProblem(await location.getAccess())).toBe(
      isAndroid ? null : 'backgroundRefreshOff',
    );
  });
});

describe('permissions', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('a foreground request that is %s resolves to %s', async (status, expectedResult) => {
    device.foregroundPermission = createPermissionResponse(status);
    expect(await location.requestForegroundPermission()).toBe(expectedResult);
    expect(native.ExpoLocation.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a denied background request resolves', async () => {
    device.backgroundPermission = createPermissionResponse('denied');
    await location.requestBackgroundPermission();
    expect(native.ExpoLocation.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('only Android revokes unused permissions', () => {
    expect(location.revokesUnusedPermissions).toBe(isAndroid);
  });

  test.each([
    ['app', []],
    ['locationServices', isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS', {}]] : []],
  ])('openSettings(%j) opens exactly one page', async (page, expectedIntents) => {
    await location.openSettings(page);
    const { Linking } = jest.requireActual('react-native');
    expect(native.ExpoIntentLauncher.startActivity.mock.calls).toEqual(expectedIntents);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1 - expectedIntents.length);
  });
});

describe('geofencing', () => {
  test('a second start replaces the regions, and passes only their id and geometry', async () => {
    await location.startGeofencing([{ ...OFFICE, id: 'home' }]);
    await location.startGeofencing([OFFICE]);
    expect([...device.taskOptions.values()]).toEqual([
      { regions: [{ identifier: 'office', latitude: 55.68, longitude: 12.59, radius: 150 }] },
    ]);
  });

  test('without the background permission, start rejects and stop unregisters', async () => {
    await location.startGeofencing([OFFICE]);
    device.backgroundPermission = createPermissionResponse('denied');

    await expect(location.startGeofencing([OFFICE])).rejects.toThrow(/BACKGROUND/);
    await location.stopGeofencing();
    expect(device.taskOptions.size).toBe(0);
  });

  test('stop resolves when geofencing is not started', async () => {
    await expect(location.stopGeofencing()).resolves.toBeUndefined();
  });
});

describe('getCurrentPosition', () => {
  test('requests high accuracy and returns only the coordinates', async () => {
    const { Accuracy } = jest.requireActual('expo-location');
    const { getCurrentPositionAsync } = native.ExpoLocation;
    getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 55.68, longitude: 12.59, altitude: 4, accuracy: 12 },
    });
    expect(await location.getCurrentPosition()).toEqual({ latitude: 55.68, longitude: 12.59 });
    expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.High });
  });

  test('rejects when the OS has no position', async () => {
    const code = isAndroid ? 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE' : 'ERR_LOCATION_UNAVAILABLE';
    native.ExpoLocation.getCurrentPositionAsync.mockRejectedValue(createCodedError(code));
    await expect(location.getCurrentPosition()).rejects.toMatchObject({ code });
  });
});
