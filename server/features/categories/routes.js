import { matchesQuery } from '@civar/domain/text';
import { anyone } from '../../platform/access.js';
import { listQuery, pageOf } from '../../platform/requests.js';
import { publicCategories } from '../places/guide.js';

export function categoryRoutes(app, { db, publicReply }) {
  app.get(
    '/categories',
    anyone('Categories in order, with `place_count` and `version`.', {
      query: listQuery(),
    }),
    publicReply(async ({ query }, scope) => {
      const categories = await publicCategories(db, scope);
      return pageOf(
        categories.filter(({ name }) => matchesQuery(name, query.q)),
        query,
      );
    }),
  );
}
