import { fingerprint } from '../../platform/publicReply.js';
import { listCategories } from '../categories/queries.js';
import { selectCards } from './queries.js';

// The published guide, held in memory one category at a time.

export const categoryRows = (db, outer) =>
  outer.part('categories', scope => {
    scope.dependsOn('categories');
    return listCategories(db);
  });

/** A category's cards, and a version that any change to one of them changes. */
const shelf = (db, outer, { id }) =>
  outer.part(`shelf:${id}`, async scope => {
    scope.dependsOn(`places.category_id:${id}`);
    const cards = await selectCards(db)
      .where('category_id', '=', id)
      .orderBy('name_folded')
      .orderBy('id')
      .execute();
    const json = JSON.stringify(cards);
    return { cards, version: fingerprint(json), byteLength: json.length };
  });

export async function publicCategories(db, scope) {
  const rows = await categoryRows(db, scope);
  return Promise.all(
    rows.map(async category => {
      const { cards, version } = await shelf(db, scope, category);
      return { ...category, place_count: cards.length, version };
    }),
  );
}

const allCards = (db, outer) =>
  outer.part('cards', async scope => {
    const rows = await categoryRows(db, scope);
    const shelves = await Promise.all(rows.map(row => shelf(db, scope, row)));
    return shelves.flatMap(({ cards }) => cards);
  });

/** The cards of the category with this slug, or with no slug of the whole town. */
export async function publicCards(db, scope, slug) {
  if (!slug) {
    return allCards(db, scope);
  }
  const rows = await categoryRows(db, scope);
  const category = rows.find(row => row.slug === slug);
  return category ? (await shelf(db, scope, category)).cards : [];
}
