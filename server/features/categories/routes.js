import {
  categoryChangesSchema,
  categoryOrderSchema,
  categorySchema,
} from '@civar/domain/schemas/category';
import { matchesQuery } from '@civar/domain/text';
import { allowAnyone, requireAdmin } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import {
  createListQuerySchema,
  idParamsSchema,
  slicePage,
} from '../../platform/requests.js';
import { loadPublicCategories } from '../places/cachedCards.js';
import { listCategories, selectManagedCategories } from './queries.js';
import {
  updateCategory,
  createCategory,
  deleteCategory,
  reorderCategories,
} from './service.js';

const buildCategoryPage = (categories, query) =>
  slicePage(
    categories.filter(({ name }) => matchesQuery(name, query.q)),
    query,
  );

export function registerCategoryRoutes(app, services) {
  const { db, createCachedHandler } = services;

  app.get(
    '/categories',
    allowAnyone('Categories in order, with `place_count` and `version`.', {
      query: createListQuerySchema(),
    }),
    createCachedHandler(async ({ query }, scope) =>
      buildCategoryPage(await loadPublicCategories(db, scope), query),
    ),
  );

  app.get(
    '/manage/categories',
    requireAdmin('Categories in order. `place_count` covers every status.', {
      query: createListQuerySchema(),
    }),
    async ({ query }) =>
      buildCategoryPage(await selectManagedCategories(db).execute(), query),
  );

  app.get(
    '/manage/categories/:id',
    requireAdmin('A category.', { params: idParamsSchema }),
    async ({ params }) =>
      requireFound(
        await selectManagedCategories(db)
          .where('id', '=', params.id)
          .executeTakeFirst(),
      ),
  );

  app.post(
    '/categories',
    requireAdmin(
      'Creates a category. By default `slug` follows the name, `reviews_enabled` follows the kind, and it sorts last. Without a `slug`, the name must be unused.',
      { body: categorySchema },
    ),
    async ({ body }, reply) => {
      const category = await createCategory(services, body);
      return reply.code(201).send(category);
    },
  );

  app.put(
    '/categories/order',
    requireAdmin('Sets each `sort` to the position of its category in `ids`.', {
      body: categoryOrderSchema,
    }),
    async ({ body }) => {
      await reorderCategories(services, body.ids);
      return { ids: (await listCategories(db)).map(({ id }) => id) };
    },
  );

  app.put(
    '/categories/:id',
    requireAdmin(
      'Changes a category. `kind` is fixed while its places have unfinished shifts.',
      { params: idParamsSchema, body: categoryChangesSchema },
    ),
    ({ params, body }) => updateCategory(services, params.id, body),
  );

  app.delete(
    '/categories/:id',
    requireAdmin('Deletes a category that holds no places.', {
      params: idParamsSchema,
    }),
    async ({ params }, reply) => {
      await deleteCategory(db, params.id);
      return reply.code(204).send();
    },
  );
}
