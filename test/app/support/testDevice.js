/* global jest */
import { RefreshControl, View } from 'react-native';
import { createMemoryStorage } from './memoryStorage';
import { createMemoryTokens } from './memoryTokens';

const subscribe = () => () => {};
const createAsyncMock = value => jest.fn(async () => value);

/** Returns a `device` for rendering `App`: online, in English, light theme. */
export const createTestDevice = ({ serverUrl, tokens }) => ({
  serverUrl,
  platform: 'ios',
  storage: createMemoryStorage(),
  tokens: createMemoryTokens(tokens),
  connectivity: { subscribe },
  system: {
    subscribe,
    getLanguage: () => 'en-GB',
    getScheme: () => 'light',
    overrideScheme: jest.fn(),
  },
  links: { subscribe, getInitialUrl: createAsyncMock(null) },
  push: {
    onMessage: subscribe,
    requestPermission: createAsyncMock('denied'),
    register: createAsyncMock('device-token'),
    unregister: createAsyncMock(),
  },
  notifier: {
    subscribeToPresses: subscribe,
    getSettings: createAsyncMock({ permission: 'denied' }),
    listScheduledKeys: createAsyncMock([]),
    cancelAll: createAsyncMock(),
  },
  views: { Gradient: View, RefreshControl, Map: null },
});
