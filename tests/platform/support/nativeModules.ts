import { randomUUID } from 'node:crypto';

import { createCodedError, createDevice, createPermissionResponse, isAndroid } from './device';

// Mocks of the native side only, modelled on the Swift and Kotlin sources of the installed
// versions. The JavaScript of each library runs unchanged.

/** jest-expo mocks these too, but no build of the app contains them. */
const ABSENT_MODULE_NAMES = ['ExpoGo', 'ExpoUpdates'];

function createExpoModuleMocks(device) {
  function assertBackgroundPermission() {
    if (device.backgroundPermission.granted) return;
    throw createCodedError(
      isAndroid
        ? 'ERR_LOCATION_BACKGROUND_UNAUTHORIZED'
        : 'ERR_DENIED_BACKGROUND_LOCATION_PERMISSION',
    );
  }

  async function unregisterTaskAsync(taskName) {
    if (!device.taskOptions.delete(taskName))
      throw new Error(`Task not found: taskName=${taskName}`);
  }

  return {
    ExpoLocation: {
      getForegroundPermissionsAsync: async () => device.foregroundPermission,
      requestForegroundPermissionsAsync: async () => device.foregroundPermission,
      getBackgroundPermissionsAsync: async () => device.backgroundPermission,
      requestBackgroundPermissionsAsync: async () => device.backgroundPermission,
      hasServicesEnabledAsync: async () => device.areServicesEnabled,
      getCurrentPositionAsync: () => new Promise(() => {}),
      geocodeAsync: async () => [],
      reverseGeocodeAsync: async () => [],
      async startGeofencingAsync(taskName, options) {
        assertBackgroundPermission();
        device.taskOptions.set(taskName, options);
      },
      async stopGeofencingAsync(taskName) {
        if (isAndroid) assertBackgroundPermission();
        await unregisterTaskAsync(taskName);
      },
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async (taskName) => device.taskOptions.has(taskName),
      unregisterTaskAsync,
      notifyTaskFinishedAsync: async () => {},
    },
    ExpoBackgroundFetch: { getStatusAsync: async () => 3 },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (taskName, options) =>
        void device.taskOptions.set(taskName, options),
    },
    ExpoNotificationScheduler: { scheduleNotificationAsync: async (identifier) => identifier },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationPermissionsModule: {
      requestPermissionsAsync: async () => createPermissionResponse('granted'),
    },
    ExpoNotificationsHandlerModule: { handleNotificationAsync: async () => {} },
    ExpoLocalization: {
      getCalendars: () => [{ timeZone: device.timeZone, firstWeekday: 2, uses24hourClock: true }],
      getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }],
    },
    ExpoNetwork: {
      getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
    },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoCrypto: { randomUUID: () => randomUUID() },
    ExpoIntentLauncher: { startActivity: async () => ({ resultCode: 0 }) },
    ExpoSharing: { shareAsync: async () => {} },
    ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: () => {} },
  };
}

/** Each call completes in a later macrotask, so a write that nobody awaits is observably late. */
function createAsyncStorageMock({ storedValues }) {
  const createMethod = (operation) =>
    jest.fn((...methodArguments) => {
      const callback = methodArguments.pop();
      setImmediate(() => callback(null, operation(...methodArguments)));
    });
  return {
    multiGet: createMethod((keys) => keys.map((key) => [key, storedValues.get(key) ?? null])),
    multiSet: createMethod((pairs) =>
      pairs.forEach(([key, value]) => storedValues.set(key, value)),
    ),
    multiRemove: createMethod((keys) => keys.forEach((key) => storedValues.delete(key))),
    getAllKeys: createMethod(() => [...storedValues.keys()]),
  };
}

/**
 * Empties the module registry, as a new process does, and returns the native module mocks by name.
 * Import the code under test afterwards, with `jest.requireActual`.
 */
export function startProcess(device = createDevice()) {
  jest.resetModules();
  const expoModulesCore = jest.requireMock('expo-modules-core');
  const nativeModules = { RNCAsyncStorage: createAsyncStorageMock(device) };
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = nativeModules.RNCAsyncStorage;

  for (const [moduleName, members] of Object.entries(createExpoModuleMocks(device))) {
    const nativeModule = new expoModulesCore.NativeModule();
    nativeModule.__expo_module_name__ = moduleName;
    for (const [memberName, member] of Object.entries(members)) {
      nativeModule[memberName] = typeof member === 'function' ? jest.fn(member) : member;
    }
    nativeModules[moduleName] = nativeModule;
  }

  for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findPresetMock = expoModulesCore[lookupName];
    expoModulesCore[lookupName] = (moduleName) =>
      ABSENT_MODULE_NAMES.includes(moduleName)
        ? null
        : (nativeModules[moduleName] ?? findPresetMock(moduleName));
  }
  return nativeModules;
}
