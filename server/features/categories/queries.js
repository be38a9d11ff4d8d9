import { countRows } from '../../platform/records.js';

const selectCategories = db =>
  db.selectFrom('categories').selectAll().orderBy('sort').orderBy('slug');

export const listCategories = db => selectCategories(db).execute();

/** `place_count` includes unpublished places. */
export const selectManagedCategories = db =>
  selectCategories(db).select(eb =>
    eb
      .selectFrom('places')
      .select(eb.fn.countAll().as('count'))
      .whereRef('category_id', '=', 'categories.id')
      .as('place_count'),
  );

export const countCategories = async ({ db }) => ({
  category_count: await countRows(selectCategories(db)),
});
