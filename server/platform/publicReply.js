import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const JSON_TYPE = 'application/json; charset=utf-8';
const COMPRESS_FROM_BYTES = 1024;

/** A short digest that is the same in every process. */
export const fingerprint = data => hash('sha1', data, 'base64url').slice(0, 16);

function pack(content, type) {
  const body = Buffer.from(
    type === JSON_TYPE ? JSON.stringify(content) : content,
  );
  const compresses =
    body.length >= COMPRESS_FROM_BYTES && !type.startsWith('image/');
  return {
    body,
    compresses,
    etag: `W/"${fingerprint(body)}"`,
    // Leaves room for the compressed copy, which is made when first asked for.
    byteLength: Math.ceil(body.length * (compresses ? 1.3 : 1)),
  };
}

function send(packed, { headers }, reply) {
  reply.header('etag', packed.etag);
  if (headers['if-none-match']?.includes(packed.etag)) {
    return reply.code(304).send();
  }
  if (packed.compresses && headers['accept-encoding']?.includes('gzip')) {
    // Copied, as zlib's result holds on to a whole 16 kB chunk.
    packed.gzip ??= Buffer.from(gzipSync(packed.body));
    return reply.header('content-encoding', 'gzip').send(packed.gzip);
  }
  return reply.send(packed.body);
}

/**
 * Makes the handler of a GET whose reply is the same for everyone. `build` gets
 * `{params, query}`, never the caller, and a cache scope. Its reply is kept
 * ready under the request's address unless `keep(query)` is false.
 */
export const publicReplyFrom =
  cache =>
  (build, { type = JSON_TYPE, cacheControl = 'no-cache', keep } = {}) => {
    const headers = {
      'content-type': type,
      'cache-control': cacheControl,
      'x-content-type-options': 'nosniff',
      vary: 'accept-encoding',
    };

    return (request, reply) => {
      const { url, params, query } = request;
      const answer = packed => send(packed, request, reply.headers(headers));
      const make = async scope =>
        pack(await build({ params, query }, scope), type);

      if (keep && !keep(query)) {
        return cache.once(make).then(answer);
      }
      const ready = cache.peek(url);
      if (!ready) {
        return cache.load(url, make).then(({ value }) => answer(value));
      }
      answer(ready.value);
    };
  };
