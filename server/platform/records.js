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

/** Returns SQL for `now`, or the previous `updated_at` plus 1 ms if later. */
export const getNextUpdatedAt = now =>
  sql`greatest(${now}, updated_at + interval '1 millisecond')`;

export async function countRows(select) {
  const { total } = await select
    .clearSelect()
    .clearOrderBy()
    .select(eb => eb.fn.countAll().as('total'))
    .executeTakeFirst();
  return total;
}

/** Runs one page of the ordered query `select` and returns a list response. */
export async function selectPage(select, { page, per_page }) {
  const [items, total] = await Promise.all([
    select
      .limit(per_page)
      .offset((page - 1) * per_page)
      .execute(),
    countRows(select),
  ]);
  return { items, page, per_page, total };
}
