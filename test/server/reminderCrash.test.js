import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { HOUR } from '@civar/domain/areaTime';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { startTestServer } from '../support/server.js';

const FOLLOWER_COUNT = 5000;
const SERVER_PROCESS = new URL('../support/serverProcess.js', import.meta.url);

/** Returns the followers' ids in the order in which they are notified. */
async function addFollowers(server, event) {
  const { rows } = await sql`
    INSERT INTO profiles (email)
    SELECT n || '@example.com' FROM generate_series(1, ${FOLLOWER_COUNT}) AS n
    RETURNING id
  `.execute(server.db);
  await addAttendance(server, event, rows, { following: true });
  return rows.map(({ id }) => id).sort();
}

async function waitForBlockedInsert(db, signal) {
  const blockedInserts = sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
      AND query LIKE 'insert into "notifications"%'
  `;
  while ((await blockedInserts.execute(db)).rows.length === 0) {
    await sleep(50, undefined, { signal });
  }
}

/** Starts a server at `now`, and kills it when its insert reaches `userId`. */
const killServerDuringSend = ({ db, settings }, now, userId, signal) =>
  db.transaction().execute(async trx => {
    await sql`SELECT FROM profiles WHERE id = ${userId} FOR UPDATE`.execute(
      trx,
    );
    const child = fork(SERVER_PROCESS, [
      settings.DATABASE_URL,
      now.toISOString(),
    ]);
    const exit = once(child, 'exit');
    await waitForBlockedInsert(db, signal).finally(() => child.kill('SIGKILL'));
    await exit;
  });

test(
  'a server killed while reminding 5,000 followers sends each one reminder after a restart',
  { timeout: 120_000 },
  async t => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const dueAt = new Date(+server.clock.now() + HOUR);
    const event = await addEvent(server, { starts_at: +dueAt + HOUR });
    const userIds = await addFollowers(server, event);

    await killServerDuringSend(
      server,
      dueAt,
      userIds[FOLLOWER_COUNT / 2],
      t.signal,
    );
    const restartedServer = await startTestServer({
      env: { DATABASE_URL: server.settings.DATABASE_URL },
      clock: { now: () => dueAt },
    });
    await restartedServer.runPeriodicJobs();
    await restartedServer.stop();

    const rows = await server.db
      .selectFrom('notifications')
      .select('user_id')
      .orderBy('user_id')
      .execute();
    assert.deepEqual(
      rows.map(row => row.user_id),
      userIds,
    );
  },
);
