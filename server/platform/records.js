import { sql } from 'kysely';
import { toMs } from '@civar/domain/areaTime';
import { ApiError, found } from './errors.js';

/**
 * Locks a record for the rest of a transaction and gives it. `seenAt` is the
 * `updated_at` that a PUT carried: if it is no longer current, that is a 409.
 */
export async function lockRecord(trx, table, id, seenAt) {
  const record = found(
    await trx
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (seenAt && toMs(seenAt) !== toMs(record.updated_at)) {
    throw new ApiError(409, 'conflict', 'Someone else has changed this.');
  }
  return record;
}

/** The next `updated_at`: now, and later than the last even within 1 ms. */
export const touchedAt = now =>
  sql`greatest(${now}, updated_at + interval '1 millisecond')`;

/** One page of an ordered select, as a list reply. */
export async function selectPage(select, { page, per_page }) {
  const [items, { total }] = await Promise.all([
    select
      .limit(per_page)
      .offset((page - 1) * per_page)
      .execute(),
    select
      .clearSelect()
      .clearOrderBy()
      .select(eb => eb.fn.countAll().as('total'))
      .executeTakeFirst(),
  ]);
  return { items, page, per_page, total };
}
