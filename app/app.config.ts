import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { ExpoConfig } from 'expo/config';

// Expo reads only `app/.env`, but a school keeps its settings in the server's file.
const ENV_FILE_PATH = path.join(__dirname, '../.env');
const environment = {
  ...(existsSync(ENV_FILE_PATH) &&
    parseEnv(readFileSync(ENV_FILE_PATH, 'utf8').trim())),
  ...process.env,
};

const APPLICATION_ID = 'org.noticebook.app';
/** The stores require a higher number for every upload. */
const BUILD_NUMBER = 1;
const LIGHT_BACKGROUND = '#FFF9EE';
const DARK_BACKGROUND = '#0C121D';

const permissionTexts = {
  en: {
    NSCameraUsageDescription:
      'Noticebook uses the camera when you take a photo or video of a student’s learning.',
    NSMicrophoneUsageDescription:
      'Noticebook uses the microphone when you record audio or video of a student’s learning.',
    NSLocalNetworkUsageDescription:
      'Noticebook connects to your school’s server when it is on the same network.',
    NSFaceIDUsageDescription:
      'Noticebook uses Face ID to unlock the app when App lock is on.',
    NSPhotoLibraryUsageDescription:
      'Noticebook reads only the photos and videos that you choose to import as evidence of a student’s learning.',
  },
  es: {
    NSCameraUsageDescription:
      'Noticebook usa la cámara cuando haces una foto o un vídeo del aprendizaje de un estudiante.',
    NSMicrophoneUsageDescription:
      'Noticebook usa el micrófono cuando grabas audio o vídeo del aprendizaje de un estudiante.',
    NSLocalNetworkUsageDescription:
      'Noticebook se conecta al servidor de tu centro cuando está en la misma red.',
    NSFaceIDUsageDescription:
      'Noticebook usa Face ID para desbloquear la aplicación cuando el bloqueo está activado.',
    NSPhotoLibraryUsageDescription:
      'Noticebook solo lee las fotos y los vídeos que eliges importar como evidencia del aprendizaje de un estudiante.',
  },
};

const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSFaceIDUsageDescription: faceIDPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = permissionTexts.en;

/** What the app sends to the school's server, in the terms of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
];

/** Apple's reason codes for the restricted system APIs that the app's libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Noticebook',
  slug: 'noticebook',
  scheme: 'noticebook',
  description: 'Capture evidence of learning, file it and assess it.',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // Expo's template and library manifests request these by default.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
  },
  experiments: { baseUrl: '/app' },
  extra: {
    apiUrl: environment.NOTICEBOOK_API_URL,
    sentryDsn: environment.NOTICEBOOK_SENTRY_DSN,
  },
  plugins: [
    [
      'expo-camera',
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-video',
      { supportsBackgroundPlayback: false, supportsPictureInPicture: false },
    ],
    // The system's picker needs no permission, so none is requested. The App Store
    // still requires the text, because the library links the call that would request it.
    [
      'expo-image-picker',
      { photosPermission, cameraPermission, microphonePermission },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: {
          image: './assets/splash.png',
          backgroundColor: DARK_BACKGROUND,
        },
      },
    ],
    ['./plugins/withAsyncStorageSize', { megabytes: 500 }],
    './plugins/withBackupExclusion',
  ],
};

export default config;
