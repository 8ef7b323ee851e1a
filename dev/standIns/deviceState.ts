import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationAccess } from '@/domain/health';
import type { Coordinates } from '@/domain/place';
import type { Region } from '@/types/location';

/** Each value of the `device` URL parameter is a phone with its own storage and settings. */
export const deviceName = new URLSearchParams(window.location.search).get('device') ?? '1';

export const INITIAL_POSITION: Coordinates = { latitude: 55.6727, longitude: 12.5646 };

/** Everything that belongs to the simulated phone and outlives the app's process. */
export interface DeviceState {
  /** Null while the clock follows real time. */
  clockAnchor: { simulatedMs: number; realMs: number } | null;
  timeZone: string;
  position: Coordinates;
  access: LocationAccess;
  regions: readonly Region[];
  dropsGeofenceEvents: boolean;
  /** Null until the app has asked. */
  areNotificationsAllowed: boolean | null;
  isOnline: boolean;
  geocoderMode: 'fixed' | 'slow' | 'empty' | 'error';
  doesPositionTimeOut: boolean;
  storageFault: 'none' | 'writes' | 'partitionReads' | 'allReads';
  screenSize: 'regular' | 'small';
}

export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      clockAnchor: null,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      position: INITIAL_POSITION,
      access: {
        permissionState: 'unknown',
        isPrecise: true,
        areServicesEnabled: true,
        isBackgroundRefreshEnabled: true,
      },
      regions: [],
      dropsGeofenceEvents: false,
      areNotificationsAllowed: null,
      isOnline: true,
      geocoderMode: 'fixed',
      doesPositionTimeOut: false,
      storageFault: 'none',
      screenSize: 'regular',
    }),
    { name: `daymark-simulator-${deviceName}` },
  ),
);

export const { getState: getDeviceState, setState: setDeviceState } = useDeviceState;
