import * as BackgroundFetch from 'expo-background-fetch';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PermissionState } from '@/domain/health';
import type { LocationProvider } from '@/types/location';

import { startGeofencing, stopGeofencing } from './geofencing';

/** For "while using", `background.status` is denied or undetermined depending on past requests. */
function getPermissionState(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse,
): PermissionState {
  if (foreground.granted) return background.granted ? 'always' : 'whenInUse';
  return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'unknown' : 'denied';
}

export const location: LocationProvider = {
  revokesUnusedPermissions: Platform.OS === 'android',
  startGeofencing,
  stopGeofencing,

  async getAccess() {
    const [foreground, background, areServicesEnabled, refreshStatus] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
      // The status of its successor, expo-background-task, is a constant on a device.
      BackgroundFetch.getStatusAsync(),
    ]);
    return {
      permissionState: getPermissionState(foreground, background),
      isPrecise:
        foreground.granted &&
        (foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine'),
      areServicesEnabled,
      isBackgroundRefreshEnabled: refreshStatus === BackgroundFetch.BackgroundFetchStatus.Available,
    };
  },

  async requestForegroundPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async openSettings(page) {
    // iOS has no public URL for its Location Services page.
    if (page === 'locationServices' && Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await Linking.openSettings();
    }
  },

  async getCurrentPosition() {
    // The default accuracy of about 100 m could centre a small region outside the building.
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
