// These ship ES modules or Flow to React Native, so Babel must read them too.
const UNCOMPILED = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  clearMocks: true,
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
};
