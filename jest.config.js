// Name prefixes of the packages that ship ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/__tests__/**/*.test.js'],
  testTimeout: 60_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
