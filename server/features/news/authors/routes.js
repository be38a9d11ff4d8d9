import {
  authorChangesSchema,
  authorSchema,
} from '@civar/domain/schemas/author';
import { compareNames, matchesQuery } from '@civar/domain/text';
import { allowAnyone, requireAdmin } from '../../../platform/access.js';
import { requireFound } from '../../../platform/errors.js';
import {
  createListQuerySchema,
  idParamsSchema,
  slicePage,
} from '../../../platform/requests.js';
import { loadPublicAuthor, loadPublicAuthors } from './publicAuthors.js';
import { findManagedAuthor, listManagedAuthors } from './queries.js';
import { createAuthor, deleteAuthor, updateAuthor } from './service.js';

/** Returns one A–Z page of the `authors` whose name matches `query.q`. */
const buildAuthorPage = (authors, query) =>
  slicePage(
    authors
      .filter(author => matchesQuery(author.name, query.q))
      .sort((a, b) => compareNames(a.name, b.name) || compareNames(a.id, b.id)),
    query,
  );

export function registerAuthorRoutes(app, services) {
  const { db, createCachedHandler } = services;

  app.get(
    '/authors',
    allowAnyone('Authors from A to Z, with counts and `latest_articles`.', {
      query: createListQuerySchema(),
    }),
    createCachedHandler(async ({ query }, scope) =>
      buildAuthorPage(await loadPublicAuthors(db, scope), query),
    ),
  );

  app.get(
    '/authors/:id',
    allowAnyone('An author, with counts and `latest_articles`.', {
      params: idParamsSchema,
    }),
    createCachedHandler(({ params }, scope) =>
      loadPublicAuthor(db, scope, params.id),
    ),
  );

  app.get(
    '/manage/authors',
    requireAdmin('Authors from A to Z. `article_count` includes drafts.', {
      query: createListQuerySchema(),
    }),
    async ({ query }) => buildAuthorPage(await listManagedAuthors(db), query),
  );

  app.get(
    '/manage/authors/:id',
    requireAdmin('An author. `article_count` includes drafts.', {
      params: idParamsSchema,
    }),
    async ({ params }) => requireFound(await findManagedAuthor(db, params.id)),
  );

  app.post(
    '/authors',
    requireAdmin('Creates an author.', { body: authorSchema }),
    async ({ body }, reply) => {
      const author = await createAuthor(services, body);
      return reply.code(201).send(author);
    },
  );

  app.put(
    '/authors/:id',
    requireAdmin('Changes an author.', {
      params: idParamsSchema,
      body: authorChangesSchema,
    }),
    ({ params, body }) => updateAuthor(services, params.id, body),
  );

  app.delete(
    '/authors/:id',
    requireAdmin('Deletes an author. An author with articles is a 422.', {
      params: idParamsSchema,
    }),
    async ({ params }, reply) => {
      await deleteAuthor(db, params.id);
      return reply.code(204).send();
    },
  );
}
