// These ship ES modules or Flow to React Native, so Babel must transform them too.
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
];

/** Runs the tests in `directory` with the module variants of `platform`. */
const createProject = (platform, directory) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: [`<rootDir>/${directory}`],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  clearMocks: true,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  // On two cores the default is one worker.
  maxWorkers: 2,
  // With a cold cache, a test's first render waits for Babel.
  testTimeout: 180_000,
  projects: [
    createProject('ios', 'test/app'),
    createProject('android', 'test/app/phone'),
  ],
};
