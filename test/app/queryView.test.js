import { act, render, screen } from '@testing-library/react-native';
import { useReducer } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { api } from '../../src/api/api';
import QueryView from '../../src/components/states/QueryView';
import { DeviceContext } from '../../src/device/DeviceContext';
import { DatesProvider, useDates } from '../../src/hooks/useDates';
import { startStore } from '../../src/redux/store';
import AppearanceProvider from '../../src/styles/AppearanceProvider';
import { createTestDevice } from './support/testDevice';

jest.useFakeTimers({ now: Date.parse('2026-10-15T12:00:00Z') });

const HOME = {
  area: { offsets: [{ from: '2020-01-01T00:00:00Z', minutes: 180 }] },
};

let rerenderScreen;

function Today() {
  return <Text>{useDates().today}</Text>;
}

function TestScreen() {
  [, rerenderScreen] = useReducer(count => count + 1, 0);
  return (
    <QueryView query={{ currentData: {} }} staleBar={false}>
      {() => <Today />}
    </QueryView>
  );
}

test('a screen that renders as the area arrives waits for the date formatters', async () => {
  const device = createTestDevice({});
  const { store, stop } = await startStore(device);
  store.dispatch(api.internalActions.onOffline());
  render(
    <DeviceContext value={device}>
      <Provider store={store}>
        <AppearanceProvider>
          <DatesProvider>
            <TestScreen />
          </DatesProvider>
        </AppearanceProvider>
      </Provider>
    </DeviceContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));

  // The store notifies its subscribers of this action on the next frame.
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'home', value: HOME }]),
  );
  act(rerenderScreen);

  expect(await screen.findByText('2026-10-15')).toBeOnTheScreen();
  stop();
});
