import { sql } from 'kysely';
import { compareNames, matchesQuery } from '@civar/domain/text';
import { mapConstraintErrors, requireFound } from '../../../platform/errors.js';
import { getNextUpdatedAt, lockRecord } from '../../../platform/records.js';
import { slicePage } from '../../../platform/requests.js';
import { requireStoredImages } from '../../images/references.js';
import {
  insertAuthors,
  isPublicAt,
  orderNewestFirst,
  selectArticleCards,
  trackNewsChanges,
} from '../queries.js';

const LATEST_ARTICLE_COUNT = 3;

const countArticles = condition => sql`(
  SELECT count(*) FROM articles
  WHERE articles.author_id = authors.id AND ${condition}
)`;

export const findAuthor = (db, id) =>
  db.selectFrom('authors').selectAll().where('id', '=', id).executeTakeFirst();

/** Selects authors with an `article_count` that includes unpublished articles. */
const selectManagedAuthors = db =>
  db
    .selectFrom('authors')
    .selectAll()
    .select(countArticles(sql`true`).as('article_count'));

export const listManagedAuthors = db => selectManagedAuthors(db).execute();

export const findManagedAuthor = (db, id) =>
  selectManagedAuthors(db).where('id', '=', id).executeTakeFirst();

const listAuthorsWithPublicCounts = (db, now) =>
  db
    .selectFrom('authors')
    .selectAll()
    .select([
      countArticles(sql`type = 'news' AND ${isPublicAt(now)}`).as('news_count'),
      countArticles(sql`type = 'story' AND ${isPublicAt(now)}`).as(
        'story_count',
      ),
    ])
    .execute();

const listLatestArticlesPerAuthor = (db, now) =>
  db
    .selectFrom('authors as listed')
    .crossJoinLateral(
      selectArticleCards(db)
        .where(isPublicAt(now))
        .whereRef('articles.author_id', '=', 'listed.id')
        .$call(orderNewestFirst)
        .limit(LATEST_ARTICLE_COUNT)
        .as('articles'),
    )
    .selectAll('articles')
    .$call(orderNewestFirst)
    .execute();

/** Loads every author with public counts and `latest_articles`. */
export const loadPublicAuthors = (db, scope) =>
  scope.loadPart('authors', async part => {
    const [authors, articles] = await Promise.all([
      listAuthorsWithPublicCounts(db, part.now),
      listLatestArticlesPerAuthor(db, part.now),
      trackNewsChanges(db, part),
    ]);
    return authors.map(author => ({
      ...author,
      article_count: author.news_count + author.story_count,
      latest_articles: articles.filter(
        article => article.author_id === author.id,
      ),
    }));
  });

/** Loads one author as `loadPublicAuthors` does, or throws a 404. */
export async function loadPublicAuthor(db, scope, id) {
  const authors = await loadPublicAuthors(db, scope);
  return requireFound(authors.find(author => author.id === id));
}

/** Returns one A–Z page of the `authors` whose name matches `query.q`. */
export const buildAuthorsPage = (authors, query) =>
  slicePage(
    authors
      .filter(author => matchesQuery(author.name, query.q))
      .sort((a, b) => compareNames(a.name, b.name) || compareNames(a.id, b.id)),
    query,
  );

export async function createAuthor({ db, clock }, fields) {
  await requireStoredImages(db, 'photo_url', [fields.photo_url]);
  const [author] = await insertAuthors(db, [fields], clock.now());
  return author;
}

export const updateAuthor = ({ db, clock }, id, changes) =>
  db.transaction().execute(async trx => {
    await lockRecord(trx, 'authors', id, changes.updated_at);
    await requireStoredImages(trx, 'photo_url', [changes.photo_url]);
    return trx
      .updateTable('authors')
      .set({ ...changes, updated_at: getNextUpdatedAt(clock.now()) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  });

export const deleteAuthor = (db, id) =>
  db
    .deleteFrom('authors')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst()
    .catch(
      mapConstraintErrors({ articles_author_id_fkey: { id: 'has_articles' } }),
    );
