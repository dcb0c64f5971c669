import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import appPackage from '../../app/package.json';
import withBackupExclusion from '../../app/plugins/withBackupExclusion';

const appDirectory = path.resolve(import.meta.dirname, '../../app');
const apiUrl = 'https://school.example';
const sentryDsn = 'https://key@sentry.example/1';

let config, infoPlist, manifest, gradleProperties;

function readImageMetadata(imagePath) {
  return sharp(path.join(appDirectory, imagePath)).metadata();
}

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

test('has a 1024-pixel icon without transparency, as the App Store requires', async () => {
  expect(await readImageMetadata(config.icon)).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('has an adaptive icon whose foreground is transparent', async () => {
  expect(
    await readImageMetadata(config.android.adaptiveIcon.foregroundImage),
  ).toMatchObject({ width: 1024, height: 1024, hasAlpha: true });
});

test('has a splash screen in the page color of each theme', async () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  expect(splash).toMatchObject({
    backgroundColor: '#FFF9EE',
    dark: { backgroundColor: '#0C121D', image: splash.image },
  });
  expect(await readImageMetadata(splash.image)).toMatchObject({
    hasAlpha: true,
  });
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
      // Never requested, but the App Store rejects an upload without it (ITMS-90683).
      NSPhotoLibraryUsageDescription: expect.stringContaining('import'),
    });
  });

  test('declares in its privacy manifest that it does not track', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  test('translates every permission text into Spanish', () => {
    expect(Object.keys(config.locales.es.ios)).toEqual(
      Object.keys(config.locales.en.ios),
    );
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
  /** Gradle merges each library's manifest into the app's, which introspection does not show. */
  function listLibraryPermissions() {
    return Object.keys(appPackage.dependencies)
      .map(name =>
        path.join(
          appDirectory,
          '../node_modules',
          name,
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .filter(manifestPath => existsSync(manifestPath))
      .flatMap(
        manifestPath =>
          readFileSync(manifestPath, 'utf8').match(
            /android\.permission\.\w+/g,
          ) ?? [],
      );
  }

  test('requests only the permissions that the app uses, including those of libraries', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove')
        permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect(
      [...permissions]
        .map(name => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture, which hides the app switcher's preview, throws at launch without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('opens links with the scheme of the app', () => {
    const schemes = manifest.application[0].activity[0]['intent-filter']
      .flatMap(filter => filter.data ?? [])
      .map(data => data.$['android:scheme']);
    expect(schemes).toEqual(['noticebook']);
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
