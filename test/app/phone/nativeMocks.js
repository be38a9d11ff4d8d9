/* global jest */
// Replaces the libraries that have native code, and nothing of the app.

jest.mock('react-native-config', () => ({ MAPBOX_TOKEN: 'pk.token' }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

jest.mock('@react-native-documents/picker', () => ({}));

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  PointAnnotation: 'PointAnnotation',
  StyleURL: {},
  setAccessToken: async token => token,
  setTelemetryEnabled: jest.fn(),
}));

jest.mock('react-native-geolocation-service', () => ({}));

jest.mock('react-native-image-picker', () => ({}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: async () => true,
  resetGenericPassword: async () => true,
}));

jest.mock('react-native-notify-kit', () => {
  const library = require('react-native-notify-kit/jest-mock');
  library.default.getInitialNotification.mockResolvedValue(null);
  return library;
});

// The app reads the phone's language from Intl, which follows the machine's.
jest
  .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
  .mockReturnValue({ locale: 'en-GB' });

// Node 20 has no WebSocket.
global.WebSocket = require('ws');
