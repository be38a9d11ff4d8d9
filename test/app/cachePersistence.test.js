import { api } from '../../src/api/api';
import { startStore } from '../../src/redux/store';
import { createMemoryStorage } from './support/memoryStorage';

jest.useFakeTimers();

const HOME = { categories: [], duty_shifts: [] };

const launchStore = storage =>
  startStore({
    serverUrl: 'https://civar.example',
    storage,
    tokens: { read: async () => null },
    connectivity: { subscribe: () => () => {} },
  });

/** Runs the app's store once, caching each `[endpointName, arg, data]`. */
async function cacheResponses(storage, responses) {
  const { store, stop } = await launchStore(storage);
  for (const response of responses) {
    await store.dispatch(api.util.upsertQueryData(...response));
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.advanceTimersByTimeAsync(1000);
  stop();
}

async function listRestoredKeys(storage) {
  const { store, stop } = await launchStore(storage);
  stop();
  return Object.keys(store.getState().api.queries);
}

test('only the 150 most recently fetched place details are persisted', async () => {
  const storage = createMemoryStorage();
  await cacheResponses(
    storage,
    Array.from({ length: 151 }, (_, index) => ['place', index, { index }]),
  );
  const keys = await listRestoredKeys(storage);
  expect(keys).toHaveLength(150);
  expect(keys).not.toContain('place(0)');
});

test('on a full disk, place details are evicted to make room for Home', async () => {
  const storage = createMemoryStorage({ capacity: 10_000 });
  const padding = 'x'.repeat(6000);
  await cacheResponses(storage, [['place', 1, { padding }]]);
  expect(await listRestoredKeys(storage)).toEqual(['place(1)']);
  await cacheResponses(storage, [['home', undefined, { ...HOME, padding }]]);
  expect(await listRestoredKeys(storage)).toEqual(['home(undefined)']);
});

test('the store starts with an empty cache when storage cannot be read', async () => {
  const storage = createMemoryStorage();
  await cacheResponses(storage, [['home', undefined, HOME]]);
  storage.getAllKeys = () => Promise.reject(new Error('I/O error'));
  expect(await listRestoredKeys(storage)).toEqual([]);
});
