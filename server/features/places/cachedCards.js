import { computeDigest } from '../../platform/cachedHandler.js';
import { listCategories } from '../categories/queries.js';
import { selectCards } from './queries.js';

// Published place cards, cached per category.

export const loadCategoryRows = (db, parentScope) =>
  parentScope.loadPart('categories', scope => {
    scope.addTags('categories');
    return listCategories(db);
  });

/** Returns a category's `cards` and a `version` digest of them. */
const loadCategoryCards = (db, parentScope, { id }) =>
  parentScope.loadPart(`cards:${id}`, async scope => {
    scope.addTags(`places.category_id:${id}`);
    const cards = await selectCards(db)
      .where('category_id', '=', id)
      .orderBy('name_folded')
      .orderBy('id')
      .execute();
    const json = JSON.stringify(cards);
    return { cards, version: computeDigest(json), byteLength: json.length };
  });

export async function loadPublicCategories(db, scope) {
  const rows = await loadCategoryRows(db, scope);
  return Promise.all(
    rows.map(async category => {
      const { cards, version } = await loadCategoryCards(db, scope, category);
      return { ...category, place_count: cards.length, version };
    }),
  );
}

const loadAllCards = (db, parentScope) =>
  parentScope.loadPart('cards', async scope => {
    const rows = await loadCategoryRows(db, scope);
    const cardLists = await Promise.all(
      rows.map(row => loadCategoryCards(db, scope, row)),
    );
    return cardLists.flatMap(({ cards }) => cards);
  });

/** Returns the cards of the category `slug`, or all cards without `slug`. */
export async function loadPublicCards(db, scope, slug) {
  if (!slug) {
    return loadAllCards(db, scope);
  }
  const rows = await loadCategoryRows(db, scope);
  const category = rows.find(row => row.slug === slug);
  return category ? (await loadCategoryCards(db, scope, category)).cards : [];
}
