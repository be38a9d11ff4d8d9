import { sql } from 'kysely';
import { toMs } from '@civar/domain/areaTime';
import { ApiError, requireFound } from './errors.js';

/**
 * Locks and returns a record. Throws a 404 if it is missing, or a 409 if
 * `expectedUpdatedAt` is set and differs from its `updated_at`.
 */
export async function lockRecord(trx, table, id, expectedUpdatedAt) {
  const record = requireFound(
    await trx
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (
    expectedUpdatedAt &&
    toMs(expectedUpdatedAt) !== toMs(record.updated_at)
  ) {
    throw new ApiError(409, 'conflict', 'updated_at is no longer current.');
  }
  return record;
}

/** Acquires the advisory lock `name` until `trx` ends. */
export const acquireAdvisoryLock = (trx, name) =>
  sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
