import * as v from 'valibot';
import { id, integerFrom, line } from '@civar/domain/schemas/fields';
import { validate } from '@civar/domain/schemas/validate';
import { createValidationError, createNotFoundError } from './errors.js';

/** Treats an empty JSON body as absent: many clients always send its type. */
export function registerJsonParser(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

const omitEmptyValues = query =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Fastify validator compiler for valibot. Invalid path parameters give a 404. */
export const compileValibotValidator =
  ({ schema, httpPart }) =>
  input => {
    // Valibot's object schemas also accept an array.
    if (Array.isArray(input)) {
      return { error: createValidationError({ body: 'invalid' }) };
    }
    const { value, fields } = validate(
      schema,
      httpPart === 'querystring' ? omitEmptyValues(input) : input,
    );
    if (!fields) {
      return { value };
    }
    return {
      error:
        httpPart === 'params'
          ? createNotFoundError()
          : createValidationError(fields),
    };
  };

export const idParamsSchema = v.object({ id });

/** Parses a query string value as a number, then applies `schema`. */
export const createNumericParamSchema = schema =>
  v.pipe(v.string(), v.decimal(), v.transform(Number), schema);

/** Returns a query schema with `q`, `page`, `per_page` and `filters`. */
export const createListQuerySchema = filters =>
  v.object({
    q: v.optional(line(100)),
    page: v.optional(createNumericParamSchema(integerFrom(1, 100_000)), '1'),
    per_page: v.optional(createNumericParamSchema(integerFrom(1, 500)), '20'),
    ...filters,
  });

/** Returns one page of `rows` as a list response. */
export const slicePage = (rows, { page, per_page }, total = rows.length) => ({
  items: rows.slice((page - 1) * per_page, page * per_page),
  page,
  per_page,
  total,
});
