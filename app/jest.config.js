const UNCOMPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a file compiles React Native.
  testTimeout: 300_000,
};
