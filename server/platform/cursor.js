import { sql } from 'kysely';
import * as v from 'valibot';
import { id, instant } from '@civar/domain/schemas/fields';
import { countRows } from './records.js';
import { createListQuerySchema } from './requests.js';

// A cursor is '<ISO timestamp>_<id>' of the last item on the previous page.
const cursorSchema = v.pipe(
  v.string(),
  v.transform(cursor => cursor.split('_')),
  v.strictTuple([instant, id]),
);

/** Returns a list query schema that also accepts a `before` cursor. */
export const createCursorQuerySchema = filters =>
  createListQuerySchema({ before: v.optional(cursorSchema), ...filters });

/**
 * Runs one page of `select`, newest first by `timeColumn` (such as
 * 'reviews.created_at'), which must be selected. The response's `next` is the
 * `before` value of the following page, or null on the last page.
 */
export async function selectCursorPage(select, timeColumn, query) {
  const { page, per_page, before } = query;
  const [table, timeField] = timeColumn.split('.');
  const idColumn = `${table}.id`;
  const remaining = before
    ? select.where(
        sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${sql.join(before)})`,
      )
    : select.offset((page - 1) * per_page);
  const [rows, total] = await Promise.all([
    remaining
      .orderBy(timeColumn, 'desc')
      .orderBy(idColumn, 'desc')
      .limit(per_page + 1)
      .execute(),
    countRows(select),
  ]);
  const items = rows.slice(0, per_page);
  const lastItem = items.at(-1);
  const next =
    rows.length > per_page
      ? `${lastItem[timeField].toISOString()}_${lastItem.id}`
      : null;
  return { items, page, per_page, total, next };
}
