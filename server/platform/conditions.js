import { sql } from 'kysely';
import { tokenizeQuery } from '@civar/domain/text';

/** Unlike IN, accepts empty `values` and binds them as one parameter. */
export const equalsAny = (column, values) =>
  sql`${sql.ref(column)} = ANY(${values})`;

/** Requires each word of `query` in at least one of `foldedColumns`. */
export const containsAllWords =
  (foldedColumns, query = '') =>
  eb =>
    eb.and(
      tokenizeQuery(query).map(word =>
        eb.or(
          foldedColumns.map(
            column => sql`strpos(${sql.ref(column)}, ${word}) > 0`,
          ),
        ),
      ),
    );
