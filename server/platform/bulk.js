import { sql } from 'kysely';

// PostgreSQL takes at most 65,535 values in one statement.
const BATCH_ROWS = 1000;

/** Hands `rows` to `write` a batch at a time, and joins what it gives back. */
export async function inBatches(rows, write) {
  const written = [];
  for (let at = 0; at < rows.length; at += BATCH_ROWS) {
    written.push(...(await write(rows.slice(at, at + BATCH_ROWS))));
  }
  return written;
}

/** Waits until no other transaction is doing the work of this name. */
export const takeTurn = (trx, name) =>
  sql`SELECT pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);
