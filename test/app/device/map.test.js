import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMap } from '../../../src/device/native/views/createMap';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  MapView: 'MapView',
  PointAnnotation: 'PointAnnotation',
  StyleURL: { Street: 'street', Dark: 'dark' },
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));
jest.useFakeTimers();

const LABEL = 'Map of Şifa Eczanesi';
const onFail = jest.fn();

const queryMap = () => screen.queryByLabelText(LABEL);
const getPin = () => screen.UNSAFE_getByType('PointAnnotation');
const advanceTimers = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function renderMap(props) {
  const Map = createMap('pk.token');
  render(
    <Map
      pin={{ lat: 38.5, lng: 29.4 }}
      label={LABEL}
      onFail={onFail}
      {...props}
    />,
  );
  await advanceTimers(0);
}

test('with no token there is no map, and Mapbox is left alone', () => {
  expect(createMap(null)).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('the map and the telemetry switch wait for the token', async () => {
  let accept;
  setAccessToken.mockReturnValueOnce(
    new Promise(resolve => (accept = resolve)),
  );
  await renderMap();
  expect(queryMap()).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();

  await act(async () => accept());
  expect(queryMap()).toBeOnTheScreen();
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a fixed pin is at [lng, lat] and its map takes no gestures', async () => {
  await renderMap();

  expect(getPin().props).toMatchObject({
    coordinate: [29.4, 38.5],
    draggable: false,
  });
  expect(queryMap().props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test('a movable pin follows a tap and a drag', async () => {
  const onMovePin = jest.fn();
  await renderMap({ onMovePin });
  fireEvent.press(queryMap(), { geometry: { coordinates: [29.1, 38.1] } });
  fireEvent(getPin(), 'dragEnd', { geometry: { coordinates: [29.2, 38.2] } });

  expect(getPin().props.draggable).toBe(true);
  expect(onMovePin.mock.calls).toEqual([
    [{ lat: 38.1, lng: 29.1 }],
    [{ lat: 38.2, lng: 29.2 }],
  ]);
});

test('a map that never loads fails once', async () => {
  await renderMap();
  await advanceTimers(60_000);

  expect(onFail).toHaveBeenCalledTimes(1);
});

test('a token that cannot be set fails with no map mounted', async () => {
  setAccessToken.mockRejectedValueOnce(new Error('native'));
  await renderMap();
  await advanceTimers(60_000);

  expect(queryMap()).toBeNull();
  expect(onFail).toHaveBeenCalledTimes(1);
});

test('a missing tile does not fail a map that loads', async () => {
  await renderMap();
  fireEvent(queryMap(), 'mapLoadingError');
  fireEvent(queryMap(), 'didFinishLoadingMap');
  await advanceTimers(60_000);

  expect(onFail).not.toHaveBeenCalled();
});
