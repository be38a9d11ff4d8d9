import * as v from 'valibot';
import {
  articleChangesSchema,
  articleFilterEntries,
  articleSchema,
} from '@civar/domain/schemas/article';
import { requireAdmin } from '../../../platform/access.js';
import { requireFound } from '../../../platform/errors.js';
import { deleteRecord } from '../../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../../platform/requests.js';
import {
  PUBLICATION_STATES,
  findManagedArticle,
  listManagedArticles,
} from './queries.js';
import { createArticle, updateArticle } from './service.js';

export function registerManagedArticleRoutes(app, services) {
  const { db, clock } = services;

  app.get(
    '/manage/articles',
    requireAdmin(
      'Draft, scheduled and published articles, last edited first.',
      {
        query: createListQuerySchema({
          ...articleFilterEntries,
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
      await deleteRecord(db, 'articles', params.id);
      return reply.code(204).send();
    },
  );
}
