const preset = require('@react-native/jest-preset');

// Packages that publish ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@redux-saga',
  'd3-[^/]+',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'redux-saga',
  'standard-navigation',
  'uuid',
];

const createAppProject = (platformName, testMatch) => ({
  displayName: platformName,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platformName},
  roots: ['<rootDir>/src', '<rootDir>/testing', '<rootDir>/dev'],
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setUpJest.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  // The first test of a screen file also transforms React Native's components.
  testTimeout: 60000,
  // A worker's heap grows with each file, and freeing 2 GB outlasts the 500 ms that Jest allows a worker to exit.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createAppProject('ios', ['**/*.test.js']),
    createAppProject('android', ['**/*.screens.test.js']),
    {
      displayName: 'scripts',
      testEnvironment: 'node',
      roots: ['<rootDir>/scripts'],
      testMatch: ['**/*.test.js'],
    },
  ],
};
