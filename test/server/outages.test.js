import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../server/platform/database.js';
import { createDeployment } from '../support/deployment.js';
import { addAdmin } from '../support/factories/members.js';
import { addAuthor } from '../support/factories/news.js';
import { waitUntil } from '../support/wait.js';

const CLIENT_COUNT = 8;

/** Creates and lists authors from parallel clients until `stop` is called. */
function startLoad({ api }) {
  const acknowledgedIds = [];
  const statuses = [];
  let isRunning = true;

  async function runClient() {
    while (isRunning) {
      const write = await api.post('/authors', { name: 'Elif Karaca' });
      if (write.status === 201) {
        acknowledgedIds.push(write.body.id);
      }
      const transaction = await api.put('/me', { display_name: 'Editör' });
      const read = await api.get('/authors');
      statuses.push(write.status, transaction.status, read.status);
    }
  }
  const clients = Promise.allSettled(
    Array.from({ length: CLIENT_COUNT }, runClient),
  );

  return {
    acknowledgedIds,
    statuses,
    /** Waits for 30 more responses with `status`. */
    waitForStatus(status) {
      const startIndex = statuses.length;
      return waitUntil(
        () =>
          statuses.slice(startIndex).filter(value => value === status).length >=
          30,
      );
    },
    stop() {
      isRunning = false;
      return clients;
    },
  };
}

async function listLostIds(db, acknowledgedIds) {
  const rows = await db.selectFrom('authors').select('id').execute();
  const storedIds = new Set(rows.map(({ id }) => id));
  return acknowledgedIds.filter(id => !storedIds.has(id));
}

test('a server under load through three database outages', async t => {
  const { db, proxy, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const load = startLoad(await addAdmin(server));
  await load.waitForStatus(201);
  for (let outageCount = 0; outageCount < 3; outageCount++) {
    proxy.startOutage();
    await load.waitForStatus(503);
    proxy.endOutage();
    await load.waitForStatus(201);
  }
  await load.stop();

  await t.test('fails only with 503', () => {
    assert.deepEqual(new Set(load.statuses), new Set([200, 201, 503]));
  });

  await t.test('loses no acknowledged write', async () => {
    assert.deepEqual(await listLostIds(db, load.acknowledgedIds), []);
  });

  await t.test('prints no Node warning', () => {
    assert.equal(server.getOutput().match(/\w*Warning: .*/), null);
  });
});

test('a process killed during writes loses no acknowledged write', async t => {
  const { db, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const load = startLoad(await addAdmin(server));
  await load.waitForStatus(201);

  await server.sendSignal('SIGKILL');
  await load.stop();

  assert.deepEqual(await listLostIds(db, load.acknowledgedIds), []);
});

test('a response cached before an outage is not served after it', async t => {
  const { proxy, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const listAuthors = () => server.api.get('/authors');
  await listAuthors();

  proxy.startOutage();
  await addAuthor(server);
  await waitUntil(async () => (await listAuthors()).status === 503);
  proxy.endOutage();
  await waitUntil(async () => (await listAuthors()).status === 200);

  assert.equal((await listAuthors()).body.total, 1);
});

test('the pool replaces a connection whose query timed out', async t => {
  const { proxy } = await createDeployment(t);
  const db = openDatabase(proxy.url, { max: 1, query_timeout: 2000 });
  t.after(() => db.destroy());
  const runQuery = () => sql`SELECT 1 AS value`.execute(db);
  await runQuery();

  proxy.stallConnections();
  await assert.rejects(runQuery, /timeout/);

  assert.deepEqual((await runQuery()).rows, [{ value: 1 }]);
});
