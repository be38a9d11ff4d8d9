import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const COMPRESS_FROM_BYTES = 1024;
const CACHED_GZIP_LEVEL = 6;
const UNCACHED_GZIP_LEVEL = 1;

/** Returns a short digest of `data` that is stable across processes. */
export const computeDigest = data =>
  hash('sha1', data, 'base64url').slice(0, 16);

function encodeResponse(content, { type, acceptsGzip, level }) {
  const isSerialized = type !== JSON_TYPE || typeof content === 'string';
  const body = Buffer.from(isSerialized ? content : JSON.stringify(content));
  const isCompressed = acceptsGzip && body.length >= COMPRESS_FROM_BYTES;
  return {
    etag: `W/"${computeDigest(body)}"`,
    // At these sizes, using the thread pool costs more CPU than compressing.
    body: isCompressed ? gzipSync(body, { level }) : body,
    isCompressed,
  };
}

/** Copies the body, because a small Buffer retains a whole 8 or 16 kB slab. */
const toCacheValue = ({ etag, body, isCompressed }) => ({
  etag,
  body: Buffer.alloc(body.length, body),
  isCompressed,
  byteLength: body.length,
});

function sendResponse({ etag, body, isCompressed }, { headers }, reply) {
  reply.header('etag', etag);
  if (headers['if-none-match']?.includes(etag)) {
    return reply.code(304).send();
  }
  if (isCompressed) {
    reply.header('content-encoding', 'gzip');
  }
  return reply.send(body);
}

// Uses the validated query, which omits tracking parameters such as fbclid.
const getLocalizedKey = ({ routeOptions, params, query }, language) =>
  JSON.stringify([
    language,
    routeOptions.url,
    params,
    routeOptions.schema.querystring && query,
  ]);

/**
 * Returns `createCachedHandler(build, options)` for public GET routes. `build`
 * receives `{params, query}` (never the caller) and a cache scope. A string
 * result is sent as it is. The response is cached by URL and content encoding,
 * unless `shouldCache(query)` returns false.
 *
 * With `negotiateLanguage(request)`, `build` also receives `language`, and the
 * response is cached per language.
 */
export const createCachedHandlerFactory =
  cache =>
  (
    build,
    {
      type = JSON_TYPE,
      cacheControl = 'no-cache',
      shouldCache,
      negotiateLanguage,
    } = {},
  ) => {
    const headers = {
      'content-type': type,
      'cache-control': cacheControl,
      'x-content-type-options': 'nosniff',
      vary: negotiateLanguage
        ? 'accept-encoding, accept-language'
        : 'accept-encoding',
    };
    const isCompressible = !type.startsWith('image/');

    return (request, reply) => {
      const { url, params, query } = request;
      const language = negotiateLanguage?.(request);
      const acceptsGzip =
        isCompressible && /gzip/.test(request.headers['accept-encoding']);
      const resourceKey = language ? getLocalizedKey(request, language) : url;
      const key = acceptsGzip ? `gzip:${resourceKey}` : resourceKey;
      const respond = response =>
        sendResponse(response, request, reply.headers(headers));
      const buildResponse = async (scope, level) =>
        encodeResponse(await build({ params, query, language }, scope), {
          type,
          acceptsGzip,
          level,
        });

      if (shouldCache && !shouldCache(query)) {
        return cache
          .buildUncached(scope => buildResponse(scope, UNCACHED_GZIP_LEVEL))
          .then(respond);
      }
      const cached = cache.peek(key);
      if (!cached) {
        return cache
          .load(key, scope =>
            buildResponse(scope, CACHED_GZIP_LEVEL).then(toCacheValue),
          )
          .then(({ value }) => respond(value));
      }
      respond(cached.value);
    };
  };
