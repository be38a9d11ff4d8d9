import { matchesQuery } from '@civar/domain/text';
import { allowAnyone } from '../../platform/access.js';
import { createListQuerySchema, slicePage } from '../../platform/requests.js';
import { loadPublicCategories } from '../places/cachedCards.js';

export function registerCategoryRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/categories',
    allowAnyone('Categories in order, with `place_count` and `version`.', {
      query: createListQuerySchema(),
    }),
    createCachedHandler(async ({ query }, scope) => {
      const categories = await loadPublicCategories(db, scope);
      return slicePage(
        categories.filter(({ name }) => matchesQuery(name, query.q)),
        query,
      );
    }),
  );
}
