import { sql } from 'kysely';
import { equalsAny } from '../../platform/conditions.js';
import { selectCursorRows } from '../../platform/cursor.js';
import { findPublishedPlace } from '../places/queries.js';
import {
  isPublicAt,
  matchesFilters,
  orderNewestFirst,
  selectArticleCards,
  trackNewsChanges,
} from './queries.js';

const CHECKPOINT_INTERVAL = 200;
const HOME_NEWS_COUNT = 5;
const OFFLINE_ARTICLE_COUNT = 20;

const selectPublicKeys = (db, now, filters = {}) =>
  db
    .selectFrom('articles')
    .select(['articles.id', 'articles.published_at'])
    .where(isPublicAt(now))
    .where(matchesFilters(filters));

/**
 * Loads a list's `total` and the cursor of every CHECKPOINT_INTERVAL-th row, so
 * that any numbered page is an index seek and a short offset.
 */
const loadListIndex = (db, scope, filters) =>
  scope.loadPart(`article-index:${JSON.stringify(filters)}`, async part => {
    await trackNewsChanges(db, part);
    const numberedKeys = selectPublicKeys(db, part.now, filters).select(
      sql`row_number() OVER (ORDER BY published_at DESC, id DESC)`.as('number'),
    );
    const { rows } = await sql`
      SELECT
        count(*) AS total,
        json_agg(json_build_array(published_at, id) ORDER BY number)
          FILTER (WHERE number % ${CHECKPOINT_INTERVAL} = 0) AS checkpoints
      FROM ${numberedKeys} AS keys
    `.execute(db);
    return rows[0];
  });

function locatePage({ page, per_page, before }, checkpoints) {
  if (before) {
    return { before };
  }
  const rowIndex = (page - 1) * per_page;
  const checkpointCount = Math.min(
    Math.floor(rowIndex / CHECKPOINT_INTERVAL),
    checkpoints.length,
  );
  return {
    before: checkpoints[checkpointCount - 1],
    offset: rowIndex - checkpointCount * CHECKPOINT_INTERVAL,
  };
}

const listCardsByIds = (db, ids) =>
  selectArticleCards(db)
    .where(equalsAny('articles.id', ids))
    .$call(orderNewestFirst)
    .execute();

async function isPlacePublic(db, scope, placeId) {
  scope.addTags(`places.id:${placeId}`);
  return Boolean(await findPublishedPlace(db, placeId));
}

/** Loads one page of public article cards, newest first. */
export async function loadArticlePage(db, scope, query) {
  const { page, per_page, before, ...filters } = query;
  await trackNewsChanges(db, scope);
  if (filters.place_id && !(await isPlacePublic(db, scope, filters.place_id))) {
    return { items: [], page, per_page, total: 0, next: null };
  }
  const { total, checkpoints } = await loadListIndex(db, scope, filters);
  const { items: keys, next } = await selectCursorRows(
    selectPublicKeys(db, scope.now, filters),
    'articles.published_at',
    { per_page, ...locatePage(query, checkpoints ?? []) },
  );
  const ids = keys.map(key => key.id);
  return { items: await listCardsByIds(db, ids), page, per_page, total, next };
}

/**
 * Loads Home's `news` cards, and `latest_articles`: the versions of the
 * articles that the app downloads for offline reading.
 */
export const loadHomeNews = (db, scope) =>
  scope.loadPart('home-news', async part => {
    const [news, latest_articles] = await Promise.all([
      selectArticleCards(db)
        .where(isPublicAt(part.now))
        .where('type', '=', 'news')
        .$call(orderNewestFirst)
        .limit(HOME_NEWS_COUNT)
        .execute(),
      db
        .selectFrom('articles')
        .select(['id', 'updated_at'])
        .where(isPublicAt(part.now))
        .$call(orderNewestFirst)
        .limit(OFFLINE_ARTICLE_COUNT)
        .execute(),
      trackNewsChanges(db, part),
    ]);
    return { news, latest_articles };
  });
