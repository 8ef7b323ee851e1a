import { v4 as createUuid } from 'uuid';

import type { LocationAccess } from '@/domain/health';
import { addMilliseconds, type Timestamp } from '@/domain/time';
import type { KeyValueStorage, NotificationContent } from '@/types/device';
import type { Region } from '@/types/location';
import type { ServicePlatform } from '@/types/platform';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** The mutable state behind a memory platform: callers set its inputs and inspect its outputs. */
interface MemoryDevice {
  now: Timestamp;
  access: LocationAccess;
  values: Map<string, string>;
  regions: readonly Region[];
  notifications: NotificationContent[];
  reminderDelayMs: number | null;
  errorMessages: string[];
  setOnline(isOnline: boolean): void;
}

/** A headless platform that starts healthy and emits no geofence event by itself. */
export function createMemoryPlatform(now: Timestamp, overrides: Partial<ServicePlatform> = {}) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const device: MemoryDevice = {
    now,
    access: {
      permissionState: 'always',
      isPrecise: true,
      areServicesEnabled: true,
      isBackgroundRefreshEnabled: true,
    },
    values: new Map(),
    regions: [],
    notifications: [],
    reminderDelayMs: null,
    errorMessages: [],
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
  };

  const platform: ServicePlatform = {
    // Adding 0 ms normalises the timestamp to the format of the real clock.
    clock: { getNow: () => addMilliseconds(device.now, 0) },
    storage: createMemoryStorage(device.values),
    location: {
      revokesUnusedPermissions: true,
      getAccess: async () => ({ ...device.access }),
      requestForegroundPermission: async () => device.access.permissionState !== 'denied',
      requestBackgroundPermission: async () => {},
      openSettings: async () => {},
      startGeofencing: async (regions) => void (device.regions = regions),
      stopGeofencing: async () => void (device.regions = []),
      getCurrentPosition: async () => ({ latitude: 0, longitude: 0 }),
    },
    notifier: {
      requestPermission: async () => true,
      showNotification: async (content) => void device.notifications.push(content),
      scheduleReminder: async (_content, delayMs) => void (device.reminderDelayMs = delayMs),
    },
    network: {
      isOnline: async () => isOnline,
      subscribe(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    createId: () => createUuid(),
    logError: (message) => device.errorMessages.push(message),
    ...overrides,
  };

  return { platform, device };
}
