import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { Cache } from '../../server/platform/cache.js';
import { addPlace } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

/** Creates a cache with one entry, whose value is the loader's call count. */
function createCountingCache() {
  const feed = Object.assign(new EventEmitter(), { isCurrent: true });
  const cache = new Cache(feed, server.clock);
  let loadCount = 0;

  /** A load started by this call finishes only after `barrier` resolves. */
  async function readValue(barrier) {
    const entry = await cache.load('response', outerScope =>
      outerScope.loadPart('part', async scope => {
        const value = ++loadCount;
        await barrier;
        scope.addTags('places');
        return value;
      }),
    );
    return entry.value;
  }
  return { feed, readValue };
}

async function revalidateHome(cachedResponse) {
  const response = await fetch(`${server.url}/api/home`, {
    headers: { 'if-none-match': cachedResponse.headers.get('etag') },
  });
  return response.status;
}

test('concurrent reads share one load', async () => {
  const { readValue } = createCountingCache();
  assert.deepEqual(
    await Promise.all([readValue(), readValue(), readValue()]),
    [1, 1, 1],
  );
});

test('a change to an unrelated tag keeps the entry', async () => {
  const { feed, readValue } = createCountingCache();
  await readValue();
  feed.emit('change', 'articles');
  assert.equal(await readValue(), 1);
});

test("a change to a part's tag invalidates the entry", async () => {
  const { feed, readValue } = createCountingCache();
  await readValue();
  feed.emit('change', 'places');
  assert.equal(await readValue(), 2);
});

test('a load that overlaps a write does not cache stale data', async () => {
  const { feed, readValue } = createCountingCache();
  const slowRead = readValue(once(feed, 'done'));
  feed.emit('change', 'places');
  const readAfterWrite = readValue();
  feed.emit('done');
  assert.deepEqual(
    [await slowRead, await readAfterWrite, await readValue()],
    [1, 2, 2],
  );
});

test('the cache is bypassed while the change feed is disconnected', async () => {
  const { feed, readValue } = createCountingCache();
  await readValue();
  feed.isCurrent = false;
  assert.deepEqual([await readValue(), await readValue()], [2, 3]);
});

test('the cache restarts empty when the change feed reconnects', async () => {
  const { feed, readValue } = createCountingCache();
  await readValue();
  feed.isCurrent = false;
  await readValue();
  feed.emit('reset');
  feed.isCurrent = true;
  assert.deepEqual([await readValue(), await readValue()], [3, 3]);
});

test('a client that does not accept gzip never gets the cached gzip body', async () => {
  const { body: expected } = await server.api.get('/home');
  const response = await fetch(`${server.url}/api/home`, {
    headers: { 'accept-encoding': 'identity' },
  });
  assert.equal(response.headers.get('content-encoding'), null);
  assert.deepEqual(await response.json(), expected);
});

test('a public response is compressed', async () => {
  const { headers } = await server.api.get('/home');
  assert.equal(headers.get('content-encoding'), 'gzip');
});

test('a public response requires revalidation', async () => {
  const { headers } = await server.api.get('/home');
  assert.equal(headers.get('cache-control'), 'no-cache');
});

test('revalidating an unchanged response returns a 304', async () => {
  const cachedResponse = await server.api.get('/home');
  assert.equal(await revalidateHome(cachedResponse), 304);
});

test('revalidating a changed response returns a 200', async () => {
  const cachedResponse = await server.api.get('/home');
  await addPlace(server, 'hotel', { name: 'Yeni Otel' });
  assert.equal(await revalidateHome(cachedResponse), 200);
});
