import { articleFilterEntries } from '@civar/domain/schemas/article';
import { allowAnyone } from '../../platform/access.js';
import { createCursorQuerySchema } from '../../platform/cursor.js';
import { idParamsSchema } from '../../platform/requests.js';
import { loadPublicArticle } from './articleDetail.js';
import { loadArticlePage } from './articleLists.js';

export function registerArticleRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/articles',
    allowAnyone(
      'Published articles, newest first, with `excerpt` and `reading_minutes` in place of the body. `q` matches as in `GET /search`.',
      { query: createCursorQuerySchema(articleFilterEntries) },
    ),
    createCachedHandler(({ query }, scope) =>
      loadArticlePage(db, scope, query),
    ),
  );

  app.get(
    '/articles/:id',
    allowAnyone(
      'A published article with its `author`, published `places` and `more_from_author`.',
      { params: idParamsSchema },
    ),
    createCachedHandler(({ params }, scope) =>
      loadPublicArticle(db, scope, params.id),
    ),
  );
}
