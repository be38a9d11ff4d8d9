import { filterAndSortPlaces } from '@civar/domain/places';
import { computeDigest } from '../../platform/cachedHandler.js';
import { listCategories } from '../categories/queries.js';
import { readRatingsJson, selectCards } from './queries.js';

// Published place cards, cached per category. Ratings change far more often
// than the other columns, so they are cached separately and merged in.

const REFERENCE_BYTES = 8;

// Pre-sorted input makes every later sort by name linear.
const sortByName = cards => filterAndSortPlaces(cards, { sort: 'name' }).items;

/** A cache value for cards whose size another entry already accounts for. */
const createCardList = cards => ({
  cards,
  byteLength: cards.length * REFERENCE_BYTES,
});

export const loadCategoryRows = (db, parentScope) =>
  parentScope.loadPart('categories', scope => {
    scope.addTags('categories');
    return listCategories(db);
  });

/**
 * Returns `cards` with possibly stale ratings, a `digest` without them, and the
 * distinct first characters of their ids as `idPrefixes`.
 */
const loadDetails = (db, parentScope, { id }) =>
  parentScope.loadPart(`cardDetails:${id}`, async scope => {
    scope.addTags(`place_details.category_id:${id}`);
    const cards = sortByName(
      await selectCards(db).where('category_id', '=', id).execute(),
    );
    const json = JSON.stringify(
      cards.map(card => ({ ...card, rating_avg: 0, rating_count: 0 })),
    );
    return {
      cards,
      idPrefixes: [...new Set(cards.map(card => card.id[0]))],
      digest: computeDigest(json),
      byteLength: json.length,
    };
  });

/** Ratings are sharded by id prefix, so a review reloads a sixteenth of them. */
const loadRatingShard = (db, parentScope, { id }, idPrefix) =>
  parentScope.loadPart(`ratings:${id}:${idPrefix}`, async scope => {
    scope.addTags(`place_ratings:${id}:${idPrefix}`);
    const json = await readRatingsJson(db, id, idPrefix);
    return { json, digest: computeDigest(json), byteLength: json.length };
  });

async function loadDetailsAndRatings(db, scope, category) {
  const details = await loadDetails(db, scope, category);
  const ratingShards = await Promise.all(
    details.idPrefixes.map(idPrefix =>
      loadRatingShard(db, scope, category, idPrefix),
    ),
  );
  return { details, ratingShards };
}

/** Unchanged cards keep their identity, so their memoized values stay valid. */
function mergeRatings(cards, ratingShards) {
  const entries = ratingShards.flatMap(({ json }) => JSON.parse(json));
  const entriesById = new Map(entries.map(entry => [entry[0], entry]));
  return cards.map(card => {
    const [, rating_avg = 0, rating_count = 0] = entriesById.get(card.id) ?? [];
    return card.rating_avg === rating_avg && card.rating_count === rating_count
      ? card
      : { ...card, rating_avg, rating_count };
  });
}

const loadCategoryCards = (db, parentScope, category) =>
  parentScope.loadPart(`cards:${category.id}`, async scope => {
    const { details, ratingShards } = await loadDetailsAndRatings(
      db,
      scope,
      category,
    );
    return createCardList(mergeRatings(details.cards, ratingShards));
  });

const loadCategorySummary = (db, parentScope, category) =>
  parentScope.loadPart(`categorySummary:${category.id}`, async scope => {
    const { details, ratingShards } = await loadDetailsAndRatings(
      db,
      scope,
      category,
    );
    const digests = [details, ...ratingShards].map(({ digest }) => digest);
    return {
      place_count: details.cards.length,
      version: computeDigest(digests.join('')),
    };
  });

export async function loadPublicCategories(db, scope) {
  const rows = await loadCategoryRows(db, scope);
  return Promise.all(
    rows.map(async row => ({
      ...row,
      ...(await loadCategorySummary(db, scope, row)),
    })),
  );
}

const loadAllCards = (db, parentScope) =>
  parentScope.loadPart('cards', async scope => {
    const rows = await loadCategoryRows(db, scope);
    const cardLists = await Promise.all(
      rows.map(row => loadCategoryCards(db, scope, row)),
    );
    return createCardList(cardLists.flatMap(({ cards }) => cards));
  });

/** Returns the cards of the category `slug`, or all cards without `slug`. */
export async function loadPublicCards(db, scope, slug) {
  if (!slug) {
    return (await loadAllCards(db, scope)).cards;
  }
  const rows = await loadCategoryRows(db, scope);
  const category = rows.find(row => row.slug === slug);
  return category ? (await loadCategoryCards(db, scope, category)).cards : [];
}
