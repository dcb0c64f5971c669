import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import withBackupExclusion from '../../app/plugins/withBackupExclusion';

const appDirectory = path.resolve(import.meta.dirname, '../../app');
const apiUrl = 'https://school.example';
const sentryDsn = 'https://key@sentry.example/1';

let config, infoPlist, manifest, gradleProperties;

beforeAll(() => {
  const output = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: appDirectory,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        NOTICEBOOK_API_URL: apiUrl,
        NOTICEBOOK_SENTRY_DSN: sentryDsn,
      },
    },
  );
  config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
});

test('declares the name, identifiers and link scheme', () => {
  expect(config).toMatchObject({
    name: 'Noticebook',
    scheme: 'noticebook',
    ios: { bundleIdentifier: 'org.noticebook.app' },
    android: { package: 'org.noticebook.app' },
  });
});

test('supports rotation, tablets and both color schemes', () => {
  expect(config).toMatchObject({
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: { supportsTablet: true },
  });
});

test('builds the browser app as a single page under /app', () => {
  expect(config).toMatchObject({
    web: { output: 'single' },
    experiments: { baseUrl: '/app' },
  });
});

test('reads the API URL and Sentry DSN from the environment', () => {
  expect(config.extra).toMatchObject({ apiUrl, sentryDsn });
});

test('references only images that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(
    imagePaths.filter(
      imagePath => !existsSync(path.join(appDirectory, imagePath)),
    ),
  ).toEqual([]);
});

describe('iOS', () => {
  test('explains exactly the permissions that the app uses', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photo or video'),
      NSMicrophoneUsageDescription: expect.stringContaining('audio or video'),
      NSLocalNetworkUsageDescription: expect.stringContaining('server'),
      NSFaceIDUsageDescription: expect.stringContaining('App lock'),
    });
  });

  test('has no background modes', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('forbids arbitrary cleartext requests', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('iOS backups', () => {
  async function applyToAppDelegate(contents) {
    const { mods } = withBackupExclusion({});
    const { modResults } = await mods.ios.appDelegate({
      modRequest: {},
      modResults: { contents },
    });
    return modResults.contents;
  }

  test('exclude AsyncStorage', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('exclude the documents directory before React Native starts', async () => {
    const template = execFileSync(
      'tar',
      [
        '-xzOf',
        '../node_modules/expo/template.tgz',
        'package/ios/HelloWorld/AppDelegate.swift',
      ],
      { cwd: appDirectory, encoding: 'utf8' },
    );

    expect(await applyToAppDelegate(template)).toMatch(
      /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true.+startReactNative/s,
    );
  });

  test('fail the build if the exclusion cannot be inserted', async () => {
    await expect(applyToAppDelegate('class AppDelegate {}')).rejects.toThrow(
      'Failed to match',
    );
  });
});

describe('Android', () => {
  test('removes the gallery permissions that libraries request', () => {
    const removedNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(removedNames).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('declares no background service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('disables backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the AsyncStorage limit to 500 MB', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '500',
    });
  });
});
