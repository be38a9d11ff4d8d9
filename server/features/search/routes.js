import * as v from 'valibot';
import { line } from '@civar/domain/schemas/fields';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@civar/domain/search';
import { allowAnyone } from '../../platform/access.js';
import { searchGuide } from './search.js';

// Longer queries rarely repeat, and would evict the responses that do.
const MAX_CACHED_QUERY_LENGTH = 6;

export function registerSearchRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/search',
    allowAnyone(
      'Up to 20 published `places`, `events` and `articles`, name matches first. Other matches have a `match_excerpt`. With no results, `suggestion` may hold a respelled query.',
      {
        query: v.object({ q: line(MAX_QUERY_LENGTH, MIN_QUERY_LENGTH) }),
        config: { rateLimit: {} },
      },
    ),
    createCachedHandler(({ query }, scope) => searchGuide(db, scope, query.q), {
      shouldCache: query => query.q.length <= MAX_CACHED_QUERY_LENGTH,
    }),
  );
}
