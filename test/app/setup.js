/* global jest */
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's version calls `jest.now()`, which fails the run if the store's
// last batched notification fires after a test file's teardown.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), 0);

// The preset's version calls Jest, which fails the run if a frame that Redux
// requested fires after the test file has ended.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()));
