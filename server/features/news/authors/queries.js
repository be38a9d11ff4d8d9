import { sql } from 'kysely';
import {
  isPublicAt,
  orderNewestFirst,
  selectArticleCards,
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

export const listAuthorsWithPublicCounts = (db, now) =>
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

export const listLatestArticlesPerAuthor = (db, now) =>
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

export const insertAuthors = (db, authors, now) =>
  db
    .insertInto('authors')
    .values(authors.map(author => ({ ...author, updated_at: now })))
    .returningAll()
    .execute();
