import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from '../../../src/device/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

function listen() {
  const heard = [];
  const stop = createConnectivity('https://civar.test').subscribe(online =>
    heard.push(online),
  );
  const [report] = NetInfo.addEventListener.mock.lastCall;
  return { heard, report, stop };
}

test('reachability is asked of our own server', () => {
  listen();

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://civar.test/api/ping',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'connected %p and reachable %p is online: %p',
  (isConnected, isInternetReachable, online) => {
    const { heard, report } = listen();
    report({ isConnected, isInternetReachable });

    expect(heard).toEqual([online]);
  },
);

test('only changes are passed on', () => {
  const { heard, report } = listen();
  for (const isInternetReachable of [null, true, false, false, true]) {
    report({ isConnected: true, isInternetReachable });
  }

  expect(heard).toEqual([true, false, true]);
});

test('a return to the foreground restarts the reachability probe', () => {
  listen();
  ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(remove);
  listen().stop();

  expect(remove).toHaveBeenCalled();
});
