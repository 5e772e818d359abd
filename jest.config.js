const path = require('node:path');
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

// These directories import nothing from React Native, so their tests run once.
const PLATFORM_INDEPENDENT_PATTERN = '<rootDir>/src/(rules|database|store)/';

function createSharedConfig(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': path.join(__dirname, 'src/$1') },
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
    transform: { ...sharedConfig.transform, ...preset.transform },
    moduleNameMapper: { ...sharedConfig.moduleNameMapper, ...preset.moduleNameMapper },
    testPathIgnorePatterns: [PLATFORM_INDEPENDENT_PATTERN],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...createSharedConfig('ios'),
      displayName: 'logic',
      testMatch: [`${PLATFORM_INDEPENDENT_PATTERN}**/*.test.ts`],
    },
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
};
