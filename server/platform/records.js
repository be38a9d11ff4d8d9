import { sql } from 'kysely';
import { requireFound } from './errors.js';

/** Returns SQL for `now`, or the previous `updated_at` plus 1 ms if later. */
export const getNextUpdatedAt = now =>
  sql`greatest(${now}, updated_at + interval '1 millisecond')`;

/** Returns an UPDATE of one record that also advances its `updated_at`. */
export const buildRecordUpdate = (db, table, id, changes, now) =>
  db
    .updateTable(table)
    .set({ ...changes, updated_at: getNextUpdatedAt(now) })
    .where('id', '=', id);

/** Deletes a record, or throws a 404 if it is missing. */
export async function deleteRecord(db, table, id) {
  requireFound(
    await db
      .deleteFrom(table)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst(),
  );
}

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
