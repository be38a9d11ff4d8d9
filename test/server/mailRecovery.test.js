import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createDeployment } from '../support/deployment.js';
import { startTestServer } from '../support/server.js';
import { startSmtpServer } from '../support/smtp.js';
import { waitUntil } from '../support/wait.js';

const EMAIL = 'deniz@example.com';

const requestCode = async server =>
  (await server.api.post('/auth/request-code', { email: EMAIL })).body;

const waitForOutput = (server, text) =>
  waitUntil(() => server.getOutput().includes(text));

async function assertCodeArrives(server, smtp, challenge) {
  const { code } = await smtp.receiveMessage(EMAIL);
  const response = await server.api.post('/auth/verify-code', {
    ...challenge,
    code,
  });
  assert.equal(response.status, 200);
}

/**
 * Requests a code while the port of `smtp` accepts a connection but sends no
 * greeting. Returns when the mail job is running, with the port closed again.
 */
async function startStalledMailJob(server, smtp) {
  await smtp.stop();
  const listener = createServer().listen(smtp.port, '127.0.0.1');
  await once(listener, 'listening');
  const [[socket], challenge] = await Promise.all([
    once(listener, 'connection'),
    requestCode(server),
  ]);
  listener.close();
  return { socket, challenge };
}

async function restartSmtpServer(t, { port }) {
  const smtp = await startSmtpServer(port);
  t.after(smtp.stop);
  return smtp;
}

test('mail requested during an SMTP outage is sent when it ends', async t => {
  const { smtp, startProcess } = await createDeployment(t);
  const server = await startProcess();
  await smtp.stop();
  const challenge = await requestCode(server);
  await waitForOutput(server, 'ECONNREFUSED');

  await assertCodeArrives(server, await restartSmtpServer(t, smtp), challenge);
});

test('mail locked by a killed process is sent after the lock timeout', async t => {
  const { db, smtp, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const { socket, challenge } = await startStalledMailJob(server, smtp);

  await server.sendSignal('SIGKILL');
  socket.destroy();
  await sql`
    UPDATE graphile_worker._private_jobs
    SET locked_at = locked_at - interval '1 minute'
  `.execute(db);

  const restartedSmtp = await restartSmtpServer(t, smtp);
  await assertCodeArrives(await startProcess(), restartedSmtp, challenge);
});

test('mail is sent again after a job ends during a database outage', async t => {
  const { proxy, smtp, startProcess } = await createDeployment(t);
  const server = await startProcess();
  const { socket } = await startStalledMailJob(server, smtp);

  proxy.startOutage();
  socket.destroy();
  await waitForOutput(server, 'Failed to fail jobs');
  proxy.endOutage();

  const restartedSmtp = await restartSmtpServer(t, smtp);
  await assertCodeArrives(server, restartedSmtp, await requestCode(server));
});

test('the retry delay of a failed job is capped at 30 seconds', async t => {
  const server = await startTestServer();
  t.after(server.stop);
  await sql`SELECT FROM graphile_worker.reschedule_jobs(
    ARRAY[(graphile_worker.add_job('unhandled')).id],
    run_at => now() + interval '1 hour',
    attempts => 8
  )`.execute(server.db);

  await server.runPeriodicJobs();

  const { rows } = await sql`
    SELECT run_at <= now() + interval '30 seconds' AS is_capped
    FROM graphile_worker.jobs
  `.execute(server.db);
  assert.deepEqual(rows, [{ is_capped: true }]);
});
