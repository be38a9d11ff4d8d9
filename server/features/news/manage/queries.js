import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { equalsAny } from '../../../platform/conditions.js';
import { countRows, selectPage } from '../../../platform/records.js';
import {
  PLACE_IDS_COLUMN,
  isPublicAt,
  isScheduledAt,
  matchesFilters,
  selectArticleCards,
} from '../queries.js';

const STATE_CONDITIONS = {
  draft: () => sql`articles.status = 'draft'`,
  scheduled: isScheduledAt,
  published: isPublicAt,
};

export const PUBLICATION_STATES = Object.keys(STATE_CONDITIONS);

const orderLastEditedFirst = select =>
  select.orderBy('updated_at', 'desc').orderBy('id', 'desc');

/** Returns one page of cards in any publication state, last edited first. */
export async function listManagedArticles(db, query, now) {
  const { items: keys, ...paging } = await selectPage(
    db
      .selectFrom('articles')
      .select('id')
      .where(matchesFilters(query))
      .where(STATE_CONDITIONS[query.status]?.(now) ?? sql`true`)
      .$call(orderLastEditedFirst),
    query,
  );
  const ids = keys.map(key => key.id);
  const items = await selectArticleCards(db)
    .where(equalsAny('id', ids))
    .$call(orderLastEditedFirst)
    .execute();
  return { items, ...paging };
}

const selectLinkedPlaces = eb =>
  jsonArrayFrom(
    eb
      .selectFrom('article_places')
      .innerJoin('places', 'places.id', 'article_places.place_id')
      .select(['places.id', 'places.name', 'places.status'])
      .whereRef('article_places.article_id', '=', 'articles.id')
      .orderBy('article_places.sort'),
  ).as('places');

/** Returns an article's editable fields, with hidden places included. */
export const findManagedArticle = (db, id) =>
  selectArticleCards(db)
    .select(['body', 'notify_readers', 'notified_at', PLACE_IDS_COLUMN])
    .select(selectLinkedPlaces)
    .where('id', '=', id)
    .executeTakeFirst();

const countDrafts = (db, type) =>
  countRows(
    db
      .selectFrom('articles')
      .where('status', '=', 'draft')
      .where('type', '=', type),
  );

export async function loadNewsSummary({ db }) {
  const [news_draft_count, story_draft_count, author_count] = await Promise.all(
    [
      countDrafts(db, 'news'),
      countDrafts(db, 'story'),
      countRows(db.selectFrom('authors')),
    ],
  );
  return { news_draft_count, story_draft_count, author_count };
}
