import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';

/** Name prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?firebase',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'is-network-error',
  'p-limit',
  'p-retry',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

/** `watchPlugins`, `maxWorkers` and `passWithNoTests` are global options, which a project cannot set. */
function createProject({ watchPlugins, maxWorkers, passWithNoTests, ...preset }) {
  return {
    ...preset,
    testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
    resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
    setupFiles: [...preset.setupFiles, `${SUPPORT_DIRECTORY}/setup.js`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(firebase-admin|firebase-functions|@firebase/auth|@firebase/firestore|@react-native/babel-preset)/',
    ],
  };
}

const acceptanceOptions = {
  testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/tests/support/emulator/global-setup.ts',
};

export const reactNativeProjects = [
  {
    ...createProject(iosPreset),
    displayName: 'mobile',
    testMatch: ['<rootDir>/{mobile/src,tests/reliability}/**/*.test.{ts,tsx}'],
  },
  {
    ...createProject(iosPreset),
    ...acceptanceOptions,
    displayName: 'acceptance-ios',
    // The scenarios do not depend on the platform, so they run under the Android preset only.
    testPathIgnorePatterns: ['<rootDir>/tests/acceptance/scenarios/'],
  },
  { ...createProject(androidPreset), ...acceptanceOptions, displayName: 'acceptance-android' },
];
