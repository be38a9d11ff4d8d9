import { toJsonSchema } from '@valibot/to-json-schema';

function overrideSchema({ valibotSchema }) {
  if (valibotSchema.type === 'non_optional') {
    return convertSchema(valibotSchema.wrapped);
  }
  // A cursor is sent as a string and then parsed into a tuple.
  return valibotSchema.type === 'strict_tuple' ? { type: 'string' } : undefined;
}

const convertSchema = schema =>
  schema && toJsonSchema(schema, { errorMode: 'ignore', overrideSchema });

/** Flattens a JSON schema of the form `anyOf: [schema, null]`. */
export const unwrapNullable = ({ anyOf, ...schema }) =>
  anyOf ? { ...schema, ...unwrapNullable(anyOf[0]), isNullable: true } : schema;

/**
 * Describes each route of `app`, with its inputs as JSON schemas. The HEAD
 * routes that Fastify derives from GET routes are omitted.
 */
export function listRoutes({ routeTable }) {
  const hasGetRoute = url =>
    routeTable.some(route => route.method === 'GET' && route.url === url);
  return routeTable
    .filter(({ method, url }) => method !== 'HEAD' || !hasGetRoute(url))
    .map(({ method, url, config, schema = {} }) => ({
      name: `${method} ${url}`,
      method,
      url,
      access: config.access,
      summary: config.summary,
      params: convertSchema(schema.params),
      query: convertSchema(schema.querystring),
      body: convertSchema(schema.body),
    }));
}
