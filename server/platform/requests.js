import * as v from 'valibot';
import { id, integerFrom, line } from '@civar/domain/schemas/fields';
import { validate } from '@civar/domain/schemas/validate';
import { invalid, notFound } from './errors.js';

/** Lets routes declare valibot schemas. A malformed id names nothing: 404. */
export const valibotCompiler =
  ({ schema, httpPart }) =>
  input => {
    const { value, fields } = validate(schema, input);
    if (!fields) {
      return { value };
    }
    return { error: httpPart === 'params' ? notFound() : invalid(fields) };
  };

export const byId = v.object({ id });

/** A number as a query string carries it. */
export const numeric = schema =>
  v.pipe(v.string(), v.decimal(), v.transform(Number), schema);

/** The query of a list: `q`, `page`, `per_page` and its own `filters`. */
export const listQuery = filters =>
  v.object({
    q: v.optional(line(100)),
    page: v.optional(numeric(integerFrom(1, 100_000)), '1'),
    per_page: v.optional(numeric(integerFrom(1, 500)), '20'),
    ...filters,
  });

/** One page of rows that are in memory, at least as far as that page. */
export const pageOf = (rows, { page, per_page }, total = rows.length) => ({
  items: rows.slice((page - 1) * per_page, page * per_page),
  page,
  per_page,
  total,
});
