import { MINUTE } from '@civar/domain/areaTime';
import { selectSort, updatePosition } from '../../src/redux/slices/location';
import { originPlaceChanged } from '../../src/redux/slices/prefs';
import { startStore } from '../../src/redux/store';
import { createTestDevice } from './support/testDevice';

jest.useFakeTimers();

const POSITION = { lat: 37.9, lng: 29.1, accuracy: 10 };

const locate = jest.fn();
let store;
let stopStore;

beforeEach(async () => {
  const device = { ...createTestDevice({}), location: { locate } };
  ({ store, stop: stopStore } = await startStore(device));
});
afterEach(() => stopStore());

/** Finds POSITION, times out `delayMs` later, and returns the stored position. */
async function getPositionAfterTimeout(delayMs) {
  locate.mockResolvedValue({ status: 'found', position: POSITION });
  await store.dispatch(updatePosition({ ask: true }));
  jest.advanceTimersByTime(delayMs);
  locate.mockResolvedValue({ status: 'timeout' });
  await store.dispatch(updatePosition({ ask: false }));
  return store.getState().location.position;
}

test('a timeout keeps a recent position', async () => {
  expect(await getPositionAfterTimeout(5 * MINUTE)).toEqual(POSITION);
});

test('a timeout discards a position older than 15 minutes', async () => {
  expect(await getPositionAfterTimeout(16 * MINUTE)).toBeNull();
});

test('an unchanged position keeps its identity', async () => {
  locate.mockResolvedValue({ status: 'found', position: POSITION });
  await store.dispatch(updatePosition({ ask: true }));
  locate.mockResolvedValue({ status: 'found', position: { ...POSITION } });
  await store.dispatch(updatePosition({ ask: false }));
  expect(store.getState().location.position).toBe(POSITION);
});

test('lists sort by name if the origin place is no longer in the guide', () => {
  store.dispatch(originPlaceChanged('deleted-place'));
  expect(selectSort(store.getState())).toBe('name');
});
