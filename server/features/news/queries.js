import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { summarizeBody } from '@civar/domain/articles';
import { parseTerms } from '@civar/domain/search';
import { foldText } from '@civar/domain/text';
import { selectMatchingArticleIds } from '../search/queries.js';

const CARD_COLUMNS = [
  'id',
  'type',
  'title',
  'excerpt',
  'reading_minutes',
  'cover_url',
  'author_id',
  'status',
  'published_at',
  'revised_at',
  'updated_at',
].map(column => `articles.${column}`);

/** The condition under which an article is public at `now`. */
export const isPublicAt = now =>
  sql`(articles.status = 'published' AND articles.published_at <= ${now})`;

export const isScheduledAt = now =>
  sql`(articles.status = 'published' AND articles.published_at > ${now})`;

const selectByline = eb =>
  jsonObjectFrom(
    eb
      .selectFrom('authors')
      .select(['authors.id', 'authors.name', 'authors.photo_url'])
      .whereRef('authors.id', '=', 'articles.author_id'),
  ).as('author');

/** Selects articles of any status as cards: an `author`, but no body. */
export const selectArticleCards = db =>
  db.selectFrom('articles').select(CARD_COLUMNS).select(selectByline);

export const PLACE_IDS_COLUMN = sql`ARRAY(
  SELECT place_id FROM article_places
  WHERE article_id = articles.id ORDER BY sort
)`.as('place_ids');

export const orderNewestFirst = select =>
  select
    .orderBy('articles.published_at', 'desc')
    .orderBy('articles.id', 'desc');

function matchesSearch(query) {
  const terms = parseTerms(query);
  return terms.length > 0
    ? sql`articles.id IN (${selectMatchingArticleIds(terms)})`
    : sql`false`;
}

const isLinkedToPlace = placeId =>
  sql`articles.id IN (
    SELECT article_id FROM article_places WHERE place_id = ${placeId}
  )`;

/** Returns a `where` callback for the filters of an article list. */
export const matchesFilters =
  ({ type, author_id, place_id, q }) =>
  eb =>
    eb.and(
      [
        type && eb('articles.type', '=', type),
        author_id && eb('articles.author_id', '=', author_id),
        place_id && isLinkedToPlace(place_id),
        q && matchesSearch(q),
      ].filter(Boolean),
    );

/** Invalidates `scope` on any news change and at the next scheduled article. */
export async function trackNewsChanges(db, scope) {
  const { next } = await db
    .selectFrom('articles')
    .select(eb => eb.fn.min('published_at').as('next'))
    .where(isScheduledAt(scope.now))
    .executeTakeFirst();
  scope.addTags('articles', 'authors');
  scope.expireAt(next);
}

function deriveBodyColumns(body) {
  const { text, excerpt, readingMinutes, imagePaths } = summarizeBody(body);
  return {
    excerpt,
    reading_minutes: readingMinutes,
    body_image_urls: imagePaths,
    body_text: text,
    body_folded: foldText(text),
  };
}

/** Returns the columns to write for some or all of an article's fields. */
export const toArticleRow = fields => ({
  ...fields,
  ...(fields.title !== undefined && { title_folded: foldText(fields.title) }),
  ...(fields.body !== undefined && deriveBodyColumns(fields.body)),
});

/** Links each of `articles`, `{id, place_ids}`, to its places in order. */
export async function insertPlaceLinks(db, articles) {
  const links = articles.flatMap(({ id, place_ids = [] }) =>
    place_ids.map((place_id, sort) => ({ article_id: id, place_id, sort })),
  );
  if (links.length > 0) {
    await db.insertInto('article_places').values(links).execute();
  }
}

/** Inserts `articles` with their `place_ids`, and returns them in order. */
export async function insertArticles(db, articles, now) {
  const rows = await db
    .insertInto('articles')
    .values(
      articles.map(({ place_ids, ...fields }) => ({
        updated_at: now,
        ...toArticleRow(fields),
      })),
    )
    .returning(CARD_COLUMNS)
    .execute();
  const inserted = rows.map((row, index) => ({ ...articles[index], ...row }));
  await insertPlaceLinks(db, inserted);
  return inserted;
}
