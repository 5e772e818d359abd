const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Packages that ship untranspiled code or only ES modules, as prefixes of their names.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@gorhom',
  '@shopify/flash-list',
  '@formatjs',
  'd3-',
  'internmap',
];

const SERVER_CONFIG = {
  globalSetup: '<rootDir>/testing/jest/globalSetup.js',
  globalTeardown: '<rootDir>/testing/jest/globalTeardown.js',
  setupFilesAfterEnv: ['<rootDir>/testing/jest/closeDevices.ts'],
};

function createSharedConfig(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@testing/(.*)$': '<rootDir>/testing/$1' },
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

function createPlatformProject(platform, { watchPlugins, ...preset }) {
  const sharedConfig = createSharedConfig(platform);
  return {
    ...preset,
    ...sharedConfig,
    ...SERVER_CONFIG,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/testing/jest/keepNodeFetch.js', ...preset.setupFiles],
    setupFilesAfterEnv: [
      ...SERVER_CONFIG.setupFilesAfterEnv,
      '<rootDir>/testing/jest/mockNativeModules.ts',
    ],
    transform: { ...sharedConfig.transform, ...preset.transform },
    moduleNameMapper: { ...sharedConfig.moduleNameMapper, ...preset.moduleNameMapper },
    // These directories import nothing from React Native, so their tests run once, on Node.
    testPathIgnorePatterns: ['<rootDir>/src/(rules|database|store)/'],
  };
}

module.exports = {
  // With a cold cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
  projects: [
    {
      ...createSharedConfig('ios'),
      displayName: 'logic',
      testMatch: ['<rootDir>/src/{rules,database}/**/*.test.ts'],
    },
    {
      ...createSharedConfig('ios'),
      ...SERVER_CONFIG,
      displayName: 'store',
      testMatch: ['<rootDir>/src/store/**/*.test.ts'],
    },
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
};
