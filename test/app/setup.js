/* global jest */
import 'react-native-gesture-handler/jestSetup';
import { NativeModules, ReactNativeVersion } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000, so libraries that check the version would
// take other code paths than on a phone.
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: ReactNativeVersion,
});

// The preset's version calls `jest.now()`, which fails the run if the store's
// last batched notification fires after a test file's teardown.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), 0);
