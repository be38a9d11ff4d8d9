import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { after, test } from 'node:test';
import { Cache } from '../../server/platform/cache.js';
import { addPlace } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

/** A cache whose one key gives the number of times that it has been built. */
function counted() {
  const feed = Object.assign(new EventEmitter(), { isCurrent: true });
  const cache = new Cache(feed, server.clock);
  let builds = 0;
  const read = async (wait = null) => {
    const entry = await cache.load('reply', outer =>
      outer.loadPart('part', async scope => {
        const build = ++builds;
        await wait;
        scope.addTags('places');
        return build;
      }),
    );
    return entry.value;
  };
  return { feed, read };
}

test('readers share one build until one of its parts changes', async () => {
  const { feed, read } = counted();
  assert.deepEqual(await Promise.all([read(), read(), read()]), [1, 1, 1]);
  feed.emit('change', 'articles');
  assert.equal(await read(), 1);
  feed.emit('change', 'places');
  assert.equal(await read(), 2);
});

test('a slow read does not put old data back after a write', async () => {
  const { feed, read } = counted();
  const slow = read(new Promise(resolve => feed.once('done', resolve)));
  feed.emit('change', 'places');
  const afterWrite = read();
  feed.emit('done');
  assert.deepEqual([await slow, await afterWrite, await read()], [1, 2, 2]);
});

test('nothing kept is served while out of touch, or after it', async () => {
  const { feed, read } = counted();
  await read();
  feed.isCurrent = false;
  assert.deepEqual([await read(), await read()], [2, 3]);
  feed.emit('reset');
  feed.isCurrent = true;
  assert.deepEqual([await read(), await read()], [4, 4]);
});

test('a client that does not accept gzip never gets the cached gzip body', async () => {
  const { body: expected } = await server.api.get('/home');
  const response = await fetch(`${server.url}/api/home`, {
    headers: { 'accept-encoding': 'identity' },
  });
  assert.equal(response.headers.get('content-encoding'), null);
  assert.deepEqual(await response.json(), expected);
});

test('public responses are compressed, and 304 until they change', async () => {
  const { headers } = await server.api.get('/home');
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.equal(headers.get('cache-control'), 'no-cache');
  const revalidate = () =>
    fetch(`${server.url}/api/home`, {
      headers: { 'if-none-match': headers.get('etag') },
    });
  assert.equal((await revalidate()).status, 304);
  await addPlace(server, 'hotel', { name: 'Yeni Otel' });
  assert.equal((await revalidate()).status, 200);
});
