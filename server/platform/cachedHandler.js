import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const COMPRESS_FROM_BYTES = 1024;

/** Returns a short digest of `data` that is stable across processes. */
export const computeDigest = data =>
  hash('sha1', data, 'base64url').slice(0, 16);

function serializeResponse(content, type) {
  const body = Buffer.from(
    type === JSON_TYPE ? JSON.stringify(content) : content,
  );
  const compresses =
    body.length >= COMPRESS_FROM_BYTES && !type.startsWith('image/');
  return {
    body,
    compresses,
    etag: `W/"${computeDigest(body)}"`,
    // Includes an estimate for the gzip copy, which is created on first use.
    byteLength: Math.ceil(body.length * (compresses ? 1.3 : 1)),
  };
}

function sendResponse(response, { headers }, reply) {
  reply.header('etag', response.etag);
  if (headers['if-none-match']?.includes(response.etag)) {
    return reply.code(304).send();
  }
  if (response.compresses && headers['accept-encoding']?.includes('gzip')) {
    // Copied because zlib's buffer retains a whole 16 kB chunk.
    response.gzip ??= Buffer.from(gzipSync(response.body));
    return reply.header('content-encoding', 'gzip').send(response.gzip);
  }
  return reply.send(response.body);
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
 * receives `{params, query}` (never the caller) and a cache scope. The response
 * is cached by URL unless `shouldCache(query)` returns false.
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

    return (request, reply) => {
      const { url, params, query } = request;
      const language = negotiateLanguage?.(request);
      const key = language ? getLocalizedKey(request, language) : url;
      const respond = response =>
        sendResponse(response, request, reply.headers(headers));
      const buildResponse = async scope =>
        serializeResponse(
          await build({ params, query, language }, scope),
          type,
        );

      if (shouldCache && !shouldCache(query)) {
        return cache.buildUncached(buildResponse).then(respond);
      }
      const cached = cache.peek(key);
      if (!cached) {
        return cache
          .load(key, buildResponse)
          .then(({ value }) => respond(value));
      }
      respond(cached.value);
    };
  };
