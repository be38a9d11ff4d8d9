import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { generateEmail } from '../support/auth.js';
import { createTestClient } from '../support/client.js';
import { createDeployment } from '../support/deployment.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addDevice } from '../support/factories/notifications.js';
import { connectDevice, openSocket } from '../support/pushSocket.js';
import { waitForBlockedQueries, waitUntil } from '../support/wait.js';

const MIGRATIONS_DIRECTORY = new URL(
  '../../server/migrations',
  import.meta.url,
);

test('two processes started together on an empty database', async t => {
  const { db, startProcess } = await createDeployment(t);
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const admin = await addAdmin(first);

  await t.test('run each migration once', async () => {
    const rows = await db.selectFrom('migrations').select('name').execute();
    assert.deepEqual(
      rows.map(({ name }) => `${name}.sql`).sort(),
      (await readdir(MIGRATIONS_DIRECTORY)).sort(),
    );
  });

  await t.test('share sessions', async () => {
    const { api, tokens } = await addMember(first);
    const secondApi = createTestClient(second.url, tokens.access_token);
    assert.equal((await secondApi.get('/me')).status, 200);
    await api.post('/auth/sign-out');
    assert.equal((await secondApi.get('/me')).status, 401);
  });

  await t.test('share the limit on code requests', async () => {
    const body = { email: generateEmail() };
    const statuses = [];
    for (const { api } of [first, second, first, second, first, second]) {
      statuses.push((await api.post('/auth/request-code', body)).status);
    }
    assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429]);
  });

  await t.test("invalidate each other's caches", async () => {
    const countAuthors = async () =>
      (await second.api.get('/authors')).body.total;
    assert.equal(await countAuthors(), 0);
    await admin.api.post('/authors', { name: 'Elif Karaca' });
    assert.equal(await waitUntil(countAuthors), 1);
  });

  await t.test("push to each other's sockets", async () => {
    const token = await addDevice(await addMember(first));
    const socket = await connectDevice(second, token);
    await admin.api.post('/broadcasts', {
      topic: 'system',
      title: 'Water cut',
      body: 'From 10:00.',
    });
    assert.equal(await socket.readTitle(), 'Water cut');
  });
});

test('SIGTERM closes push sockets and completes a request in progress', async t => {
  const { db, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const admin = await addAdmin(server);
  const socket = await openSocket(server);

  const { response, exitCode } = await db.transaction().execute(async trx => {
    await sql`LOCK authors IN SHARE MODE`.execute(trx);
    const blockedResponse = admin.api.post('/authors', { name: 'Elif Karaca' });
    await waitForBlockedQueries(db);
    const pendingExitCode = server.sendSignal('SIGTERM');
    await socket.closeCode;
    return { response: blockedResponse, exitCode: pendingExitCode };
  });

  assert.equal((await response).status, 201);
  assert.equal(await exitCode, 0);
});

test('SIGTERM exits cleanly although a client never finishes its request', async t => {
  const server = await (await createDeployment(t)).startProcess();
  const { hostname, port } = new URL(server.url);
  const socket = connect(port, hostname);
  socket.write(
    'POST /api/auth/sign-in HTTP/1.1\r\nHost: civar.example\r\nExpect: 100-continue\r\n' +
      'Content-Type: application/json\r\nContent-Length: 10\r\n\r\n',
  );
  await once(socket, 'data');

  assert.equal(await server.sendSignal('SIGTERM'), 0);
});

test('SIGTERM exits cleanly during a database outage', async t => {
  const { proxy, startProcess } = await createDeployment(t);
  const server = await startProcess();
  proxy.startOutage();

  assert.equal(await server.sendSignal('SIGTERM'), 0);
});
