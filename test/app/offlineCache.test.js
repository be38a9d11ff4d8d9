import { once } from 'node:events';
import { createServer } from 'node:http';
import { api, selectOnline } from '../../src/api/api';
import { selectPersistableEntries } from '../../src/redux/persistence/policy';
import { clearSession } from '../../src/redux/slices/session';
import { startStore } from '../../src/redux/store';
import { createTestDevice } from './support/testDevice';

jest.useFakeTimers({ advanceTimers: true });

const HOME = { categories: [{ id: 'c' }], latest_articles: [{ id: 'a' }] };
const PUBLIC_RESPONSES = [
  ['article', 'a', { id: 'a' }],
  ['categoryPlaces', { id: 'c' }, { items: [] }],
  ['home', undefined, HOME],
  ['place', 'p', { id: 'p' }],
  ['roster', {}, { items: [] }],
];

let respond;
let setOnline;
let server;
let store;
let stopStore;

beforeEach(async () => {
  server = createServer((_request, response) => respond(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const device = createTestDevice({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
  });
  device.connectivity = {
    subscribe(listener) {
      setOnline = listener;
      return () => {};
    },
  };
  ({ store, stop: stopStore } = await startStore(device));
  for (const response of PUBLIC_RESPONSES) {
    await store.dispatch(api.util.upsertQueryData(...response));
  }
});

afterEach(() => {
  stopStore();
  server.close().closeAllConnections();
});

const listPersistableResponses = () =>
  selectPersistableEntries(store.getState())
    .map(({ entry }) => [entry.endpointName, entry.originalArgs, entry.data])
    .sort();

test('invalidation keeps the offline data that no screen shows', () => {
  store.dispatch(api.util.invalidateTags(['Home', 'News', 'Place']));
  expect(listPersistableResponses()).toEqual(PUBLIC_RESPONSES);
});

test('signing out keeps only the public offline data', async () => {
  await store.dispatch(api.util.upsertQueryData('myEvents', undefined, []));
  await store.dispatch(clearSession());
  expect(listPersistableResponses()).toEqual(PUBLIC_RESPONSES);
});

test('signing out while offline leaves the app offline', async () => {
  setOnline(false);
  await store.dispatch(clearSession());
  expect(selectOnline(store.getState())).toBe(false);
});

test.each([
  [200, '<h1>Under maintenance</h1>'],
  [200, '{"categories": [{"i'],
  [200, ''],
  [404, '404 page not found'],
])('a proxy response (%i %j) keeps the cached Home', async (status, body) => {
  respond = response => response.writeHead(status).end(body);
  await store.dispatch(
    api.endpoints.home.initiate(undefined, { forceRefetch: true }),
  );
  expect(listPersistableResponses()).toEqual(PUBLIC_RESPONSES);
});
