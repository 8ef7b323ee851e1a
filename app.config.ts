// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { lightColors } from './constants/colors';
import { usageDescriptionText } from './constants/text/usageDescriptions';
import { version } from './package.json';

const APPLICATION_ID = 'com.daymark.app';

const MAPS_KEY_VARIABLES = {
  android: 'GOOGLE_MAPS_ANDROID_API_KEY',
  ios: 'GOOGLE_MAPS_IOS_API_KEY',
};

const PUBLIC_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_STORE_URL',
  'EXPO_PUBLIC_PRIVACY_POLICY_URL',
  'EXPO_PUBLIC_SUPPORT_URL',
];

const environment = process.env;
const readVariable = (name: string) => environment[name]?.trim() || undefined;

/** A build for one platform does not need the Maps key of the other. */
function assertStoreVariables(buildPlatform: string | undefined): void {
  const mapsKeyNames = Object.entries(MAPS_KEY_VARIABLES)
    .filter(([platform]) => !buildPlatform || platform === buildPlatform)
    .map(([, name]) => name);
  const missingNames = [...PUBLIC_VARIABLES, ...mapsKeyNames].filter((name) => !readVariable(name));
  if (missingNames.length > 0) {
    throw new Error(
      `EAS_BUILD_PROFILE=production requires environment variables that are not set: ${missingNames.join(', ')}. See docs/release.md.`,
    );
  }
  // Firebase reserves this prefix for projects that exist only in the emulators.
  const projectId = readVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  if (projectId?.startsWith('demo-')) {
    throw new Error(
      `EXPO_PUBLIC_FIREBASE_PROJECT_ID must name a real project, received ${projectId}`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  if (readVariable('EAS_BUILD_PROFILE') === 'production') {
    assertStoreVariables(readVariable('EAS_BUILD_PLATFORM'));
  }
  const androidGoogleMapsApiKey = readVariable(MAPS_KEY_VARIABLES.android);
  const iosGoogleMapsApiKey = readVariable(MAPS_KEY_VARIABLES.ios);

  return {
    name: 'Daymark',
    slug: 'daymark',
    scheme: 'daymark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightColors.primary,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Without an account, the device backup is the only other copy of the records.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        // A themed icon uses only the alpha channel, and the foreground has a single colour.
        monochromeImage: './assets/adaptive-icon-foreground.png',
      },
      // Each geofence event is a persisted job, and scheduling one crashes without this.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // Unused; blocking them keeps the template and library manifests from adding them.
      blockedPermissions: [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      './plugins/withoutPushEntitlement.ts',
      ['./plugins/withAsyncStorageSize.ts', { sizeMb: 64 }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: usageDescriptionText.locationWhenInUse,
          locationAlwaysAndWhenInUsePermission: usageDescriptionText.locationAlways,
          locationAlwaysPermission: usageDescriptionText.locationAlways,
          // Never requested, but the library links Core Motion, so the upload needs a text.
          motionUsagePermission: usageDescriptionText.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          // Defaults to `isAndroidBackgroundLocationEnabled`; geofencing needs no service.
          isAndroidForegroundServiceEnabled: false,
        },
      ],
      'expo-background-task',
      'expo-localization',
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: lightColors.primary },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          // Android clips the image to a circle of 192 dp.
          imageWidth: 128,
          // The screen backgrounds of the light and dark themes.
          backgroundColor: '#FFFBFE',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#1C1B1F' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      hasGoogleMapsKey: {
        android: androidGoogleMapsApiKey !== undefined,
        ios: iosGoogleMapsApiKey !== undefined,
      },
    },
  };
}
