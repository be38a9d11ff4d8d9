// These ship ES modules or Flow to React Native, so Babel must read them too.
const UNCOMPILED = [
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
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: [
    createProject('ios', 'test/app'),
    createProject('android', 'test/app/phone'),
  ],
};
