import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

export function createPermissionResponse(status, details = {}) {
  const granted = status === 'granted';
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never', ...details };
}

export const createCodedError = (code) => Object.assign(new Error(code), { code });

/** The OS state that outlives a process. It starts with every setting that tracking needs. */
export function createDevice() {
  return {
    foregroundPermission: createPermissionResponse(
      'granted',
      isAndroid
        ? { android: { accuracy: 'fine' } }
        : { ios: { scope: 'always', accuracy: 'full' } },
    ),
    backgroundPermission: createPermissionResponse('granted'),
    areServicesEnabled: true,
    timeZone: 'Europe/Copenhagen',
    storedValues: new Map(),
    /** The options of each task that is registered with expo-task-manager, by task name. */
    taskOptions: new Map(),
  };
}
