/* global jest */
import './nativeMocks';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { getGenericPassword } from 'react-native-keychain';
import { Provider } from 'react-redux';
import Tabs from '../../../src/navigation/Tabs';

const POLL_INTERVAL_MS = 10;
// A response can mount a component that sends another request.
const IDLE_POLL_COUNT = 4;

const REAL_TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

// Responses from a real server arrive outside `act`.
global.IS_REACT_ACT_ENVIRONMENT = false;

let RootComponent;
let navigation;

function loadEntryPoint(serverUrl) {
  Config.SERVER_URL = serverUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

/** Starts `Date` at `now` (epoch ms). Timers stay real, as the server is real. */
export const startClock = now =>
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: REAL_TIMER_APIS });

export const getStore = () => screen.UNSAFE_getByType(Provider).props.store;

const hasPendingRequest = ({ api: { queries, mutations } }) =>
  Object.values({ ...queries, ...mutations }).some(
    ({ status }) => status === 'pending',
  );

export async function waitForRequests() {
  const store = getStore();
  let idleCount = 0;
  while (idleCount < IDLE_POLL_COUNT) {
    await sleep(POLL_INTERVAL_MS);
    idleCount = hasPendingRequest(store.getState()) ? 0 : idleCount + 1;
  }
}

/** Renders what index.js registers, with empty storage and optional `tokens`. */
export async function launchApp(serverUrl, tokens) {
  RootComponent ??= loadEntryPoint(serverUrl);
  await createAsyncStorage('civar').clear();
  getGenericPassword.mockResolvedValue(
    tokens ? { password: JSON.stringify(tokens) } : false,
  );
  render(<RootComponent />);
  await screen.findByLabelText('Home', {}, { timeout: 30_000 });
  navigation = screen.UNSAFE_getByType(Tabs).props.navigation;
  await waitForRequests();
}

/** Shows the screen `name` over About, which is cheaper to render than the tabs. */
export async function openScreen(name, params) {
  navigation.reset({ routes: [{ name: 'About' }, { name, params }] });
  await waitForRequests();
}

/** Presses the last control that has the accessibility `label`. */
export async function pressButton(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await waitForRequests();
}
