import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { PNG } from 'pngjs';

import { usageDescriptionText } from '@/constants/text/usageDescriptions';
import { SAMPLE_STORE_VARIABLES } from '@/scripts/sampleStoreVariables';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

const STORE_BUILD = { ...SAMPLE_STORE_VARIABLES, EAS_BUILD_PROFILE: 'production' };

const readRepositoryFile = (filePath) => readFileSync(path.join(REPOSITORY_ROOT, filePath));

/** Runs the real CLI with `variables` only: neither `.env` files nor the caller's settings. */
function introspectConfig(variables) {
  const { status, stdout, stderr } = spawnSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: REPOSITORY_ROOT,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        TMPDIR: process.env.TMPDIR,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...variables,
      },
    },
  );
  if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, gradleProperties: android.gradleProperties, ...android.manifest };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getMapsKeys({ manifest, infoPlist }) {
  const entry = manifest.application[0]['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return { android: entry?.$['android:value'], ios: infoPlist.GMSApiKey };
}

describe('a store build', () => {
  let result;

  beforeAll(() => {
    result = introspectConfig(STORE_BUILD);
  });

  test('declares background location and the periodic task on iOS, with its own usage texts', () => {
    expect(result.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    expect(result.infoPlist).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      NSLocationWhenInUseUsageDescription: usageDescriptionText.locationWhenInUse,
      NSLocationAlwaysAndWhenInUseUsageDescription: usageDescriptionText.locationAlways,
      NSLocationAlwaysUsageDescription: usageDescriptionText.locationAlways,
      NSMotionUsageDescription: usageDescriptionText.motion,
    });
  });

  test('declares background location, the boot permission and nothing unused on Android', () => {
    expect(listPermissions(result.manifest, { isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('blocks the foreground-service, overlay and external-storage permissions', () => {
    expect(listPermissions(result.manifest, { isRemoved: true })).toEqual([
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has no push entitlement', () => {
    expect(result.entitlements).toEqual({});
  });

  test('raises AsyncStorage to at least 64 MB on Android', () => {
    const { value } = result.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    expect(Number(value)).toBeGreaterThanOrEqual(64);
  });

  test('includes AsyncStorage in device backups', () => {
    expect(result.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(result.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('takes the Maps keys from the environment', () => {
    expect(getMapsKeys(result)).toEqual({ android: 'android-maps-key', ios: 'ios-maps-key' });
    expect(result.config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
  });

  test('refers to square images, with an alpha channel only where the platform needs one', () => {
    const { icon, android, plugins } = result.config;
    const pluginOptions = Object.fromEntries(plugins.filter(Array.isArray));
    for (const [filePath, size, hasAlpha] of [
      [icon, 1024, false],
      [android.adaptiveIcon.backgroundImage, 1024, false],
      [android.adaptiveIcon.foregroundImage, 1024, true],
      [android.adaptiveIcon.monochromeImage, 1024, true],
      [pluginOptions['expo-notifications'].icon, 96, true],
      [pluginOptions['expo-splash-screen'].image, 512, true],
    ]) {
      const { width, height, alpha } = PNG.sync.read(readRepositoryFile(filePath));
      expect([filePath, width, height, alpha]).toEqual([filePath, size, size, hasAlpha]);
    }
  });
});

describe('environment variables', () => {
  test('a store build with none fails and names each one', () => {
    expect(() => introspectConfig({ EAS_BUILD_PROFILE: 'production' })).toThrow(
      `not set: ${Object.keys(SAMPLE_STORE_VARIABLES).join(', ')}.`,
    );
  });

  test("a store build rejects a blank value, and needs only its own platform's Maps key", () => {
    expect(() =>
      introspectConfig({
        ...STORE_BUILD,
        EAS_BUILD_PLATFORM: 'android',
        GOOGLE_MAPS_ANDROID_API_KEY: ' ',
        GOOGLE_MAPS_IOS_API_KEY: '',
      }),
    ).toThrow('not set: GOOGLE_MAPS_ANDROID_API_KEY.');
  });

  test('a store build rejects an emulator project', () => {
    expect(() =>
      introspectConfig({ ...STORE_BUILD, EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-daymark' }),
    ).toThrow(/EXPO_PUBLIC_FIREBASE_PROJECT_ID .* received demo-daymark/);
  });

  test('a development build needs none, and reports which Maps key it lacks', () => {
    const result = introspectConfig({
      EAS_BUILD_PROFILE: 'development',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    });
    expect(getMapsKeys(result)).toEqual({ android: undefined, ios: 'ios-maps-key' });
    expect(result.config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: true });
  });

  test('.env.example lists exactly the variables of a store build', () => {
    const exampleVariables = parseEnv(readRepositoryFile('.env.example').toString());
    expect(Object.keys(exampleVariables).sort()).toEqual(
      Object.keys(SAMPLE_STORE_VARIABLES).sort(),
    );
  });
});
