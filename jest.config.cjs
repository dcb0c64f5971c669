// Keeps Node's fetch, which Expo would replace with a native module that Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that publish only ES modules or untranspiled source for React Native. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform, preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/app/src', '<rootDir>/domain/src'],
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    transform: {
      [SCRIPT_PATTERN]: [
        transformer,
        { ...babelOptions, presets: ['expo/internal/babel-preset'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/app/src/$1',
      // The Node builds: axios then sends real HTTP requests.
      '^axios$': require.resolve('axios'),
      '^uuid$': require.resolve('uuid'),
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/app/registerDoubles.ts',
      '<rootDir>/test/support/app/setup.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('ios', require('jest-expo/ios/jest-preset')),
    createProject('android', require('jest-expo/android/jest-preset')),
  ],
  globalSetup: './test/support/app/globalSetup.cjs',
  globalTeardown: './test/support/app/globalTeardown.cjs',
  testTimeout: 60_000,
  maxWorkers: '100%',
  // A worker retains each test file's modules, and slows down as its heap grows.
  workerIdleMemoryLimit: '1500MB',
};
