import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

const API_SETTING = { EXPO_PUBLIC_API_URL: 'https://api.example.com' };

/** Applies every config plugin, as a native build does. */
function runIntrospection(settings) {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  return spawnSync(process.execPath, cliArguments, { env, encoding: 'utf8' });
}

const readConfig = (settings) => JSON.parse(runIntrospection(settings).stdout);

/** Gradle merges these into the app's manifest. */
function listModulePermissions() {
  const { dependencies } = require('../../package.json');
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]+name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

test('a build without EXPO_PUBLIC_API_URL fails with one line', () => {
  expect(runIntrospection({})).toMatchObject({
    status: 1,
    stderr: `EXPO_PUBLIC_API_URL must be the API's https:// URL, got "".\n`,
  });
});

describe('a build with only the API address', () => {
  let native;
  beforeAll(() => {
    native = readConfig(API_SETTING)._internal.modResults;
  });

  test('raises the size cap of AsyncStorage on Android', () => {
    expect(native.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('explains only the camera and photos on iOS', () => {
    const usageKeys = Object.keys(native.ios.infoPlist).filter((key) => /Usage/.test(key));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('lays out left to right on Android, where mirrored boxes would measure the wrong skin', () => {
    expect(native.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('has no iOS entitlement', () => {
    expect(native.ios.entitlements).toEqual({});
  });

  test('keeps only the Android permissions in use', () => {
    const entries = native.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set(listModulePermissions());
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('a build with every setting', () => {
  let config;
  beforeAll(() => {
    config = readConfig({
      ...API_SETTING,
      APPLE_SIGN_IN_ENABLED: 'true',
      GOOGLE_WEB_CLIENT_ID: 'client-id',
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
      SENTRY_ORG: 'organization',
      SENTRY_PROJECT: 'project',
    });
  });

  test('has the Sign in with Apple entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  test('passes the sign-in settings to the app', () => {
    expect(config.extra).toEqual({ isAppleSignInEnabled: true, googleWebClientId: 'client-id' });
  });

  test('applies the Sentry plugin', () => {
    expect(config._internal.pluginHistory).toHaveProperty(['@sentry/react-native']);
  });
});
