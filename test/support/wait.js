import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${getValue}.`);
}

/** Waits until `count` queries in the database of `db` are blocked by locks. */
export const waitForBlockedQueries = (db, count = 1) =>
  waitUntil(async () => {
    const { rows } = await sql`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(db);
    return rows.length >= count;
  });
