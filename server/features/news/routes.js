import * as v from 'valibot';
import {
  ARTICLE_TYPES,
  articleChangesSchema,
  articleSchema,
} from '@civar/domain/schemas/article';
import { id } from '@civar/domain/schemas/fields';
import { allowAnyone, requireAdmin } from '../../platform/access.js';
import { createCursorQuerySchema } from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../platform/requests.js';
import { loadPublicArticle } from './articleDetail.js';
import { loadArticlePage } from './articleLists.js';
import {
  PUBLICATION_STATES,
  findManagedArticle,
  listManagedArticles,
} from './manage/queries.js';
import {
  createArticle,
  deleteArticle,
  updateArticle,
} from './manage/service.js';

const FILTERS = {
  type: v.optional(v.picklist(ARTICLE_TYPES)),
  author_id: v.optional(id),
  place_id: v.optional(id),
};

export function registerArticleRoutes(app, services) {
  const { db, clock, createCachedHandler } = services;

  app.get(
    '/articles',
    allowAnyone(
      'Published articles, newest first, with `excerpt` and `reading_minutes` in place of the body. `q` matches as in `GET /search`.',
      { query: createCursorQuerySchema(FILTERS) },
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

  app.get(
    '/manage/articles',
    requireAdmin(
      'Draft, scheduled and published articles, last edited first.',
      {
        query: createListQuerySchema({
          ...FILTERS,
          status: v.optional(v.picklist(PUBLICATION_STATES)),
        }),
      },
    ),
    ({ query }) => listManagedArticles(db, query, clock.now()),
  );

  app.get(
    '/manage/articles/:id',
    requireAdmin('An article in any state, with its editable fields.', {
      params: idParamsSchema,
    }),
    async ({ params }) => requireFound(await findManagedArticle(db, params.id)),
  );

  app.post(
    '/articles',
    requireAdmin(
      'Creates an article, by default a draft. `published_at` defaults to the time of publishing; a later one schedules it. `notify_readers` sends one notification when it becomes public.',
      { body: articleSchema },
    ),
    async ({ body }, reply) => {
      const article = await createArticle(services, body);
      return reply.code(201).send(article);
    },
  );

  app.put(
    '/articles/:id',
    requireAdmin(
      'Changes an article. A new title, body or cover on a public article sets `revised_at`.',
      { params: idParamsSchema, body: articleChangesSchema },
    ),
    ({ params, body }) => updateArticle(services, params.id, body),
  );

  app.delete(
    '/articles/:id',
    requireAdmin('Deletes an article.', { params: idParamsSchema }),
    async ({ params }, reply) => {
      requireFound(await deleteArticle(db, params.id));
      return reply.code(204).send();
    },
  );
}
