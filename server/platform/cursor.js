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
 * Returns `{items, next}` for one page of `select`, newest first by
 * `timeColumn` (such as 'reviews.created_at'), which must be selected. `next`
 * is the `before` value of the following page, or null on the last page.
 */
export async function selectCursorRows(select, timeColumn, range) {
  const { per_page, before, offset = 0 } = range;
  const [table, timeField] = timeColumn.split('.');
  const idColumn = `${table}.id`;
  const remaining = before
    ? select.where(
        sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${sql.join(before)})`,
      )
    : select;
  const rows = await remaining
    .orderBy(timeColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .offset(offset)
    .limit(per_page + 1)
    .execute();
  const items = rows.slice(0, per_page);
  const lastItem = items.at(-1);
  const next =
    rows.length > per_page
      ? `${lastItem[timeField].toISOString()}_${lastItem.id}`
      : null;
  return { items, next };
}

/** Runs `selectCursorRows` for a list `query` and returns a list response. */
export async function selectCursorPage(select, timeColumn, query) {
  const { page, per_page, before } = query;
  const offset = before ? 0 : (page - 1) * per_page;
  const [{ items, next }, total] = await Promise.all([
    selectCursorRows(select, timeColumn, { per_page, before, offset }),
    countRows(select),
  ]);
  return { items, page, per_page, total, next };
}
