import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { STAR_VALUES } from '@civar/domain/schemas/review';
import { foldText } from '@civar/domain/text';
import { containsAllWords } from '../../platform/conditions.js';
import { buildRecordUpdate } from '../../platform/records.js';

const REVIEW_COLUMNS = [
  'id',
  'place_id',
  'user_id',
  'stars',
  'body',
  'owner_reply',
  'hidden',
  'created_at',
  'updated_at',
].map(column => `reviews.${column}`);

const selectAuthor = eb =>
  jsonObjectFrom(
    eb
      .selectFrom('profiles')
      .select(['display_name', 'avatar_url'])
      .whereRef('profiles.id', '=', 'reviews.user_id'),
  ).as('author');

/** Selects the reviewed place as the `place` column. */
export const selectReviewedPlace = eb =>
  jsonObjectFrom(
    eb
      .selectFrom('places')
      .select(['id', 'category_id', 'name', 'status'])
      .select(sql`photos[:1]`.as('photos'))
      .whereRef('places.id', '=', 'reviews.place_id'),
  ).as('place');

export const selectReviews = db =>
  db.selectFrom('reviews').select(REVIEW_COLUMNS).select(selectAuthor);

export const selectVisibleReviews = (db, placeId) =>
  selectReviews(db).where('place_id', '=', placeId).where('hidden', '=', false);

export const matchesReviewBody = query =>
  containsAllWords(['reviews.body_folded'], query);

/** `criteria` maps column names to required values. */
export const findReview = (db, criteria) =>
  selectReviews(db)
    .where(eb => eb.and(criteria))
    .executeTakeFirst();

/** Returns the number of visible reviews per star value, as `{1: n, ...}`. */
export async function countReviewsByStars(db, placeId) {
  const rows = await selectVisibleReviews(db, placeId)
    .clearSelect()
    .select(['stars', eb => eb.fn.countAll().as('count')])
    .groupBy('stars')
    .execute();
  return Object.fromEntries(
    STAR_VALUES.map(stars => [
      stars,
      rows.find(row => row.stars === stars)?.count ?? 0,
    ]),
  );
}

/** Returns a published place's rating and its category's `reviews_enabled`. */
export const findPlaceRating = (db, placeId) =>
  db
    .selectFrom('places')
    .innerJoin('categories', 'categories.id', 'places.category_id')
    .select(['rating_avg', 'rating_count', 'reviews_enabled'])
    .where('places.id', '=', placeId)
    .where('places.status', '=', 'published')
    .executeTakeFirst();

const toReviewRow = fields => ({
  ...fields,
  ...(fields.body !== undefined && { body_folded: foldText(fields.body) }),
});

export const insertReviews = (db, reviews, now) =>
  db
    .insertInto('reviews')
    .values(
      reviews.map(review => ({
        created_at: now,
        updated_at: now,
        ...toReviewRow(review),
      })),
    )
    .returning(REVIEW_COLUMNS)
    .returning(selectAuthor)
    .execute();

export const updateReviewRow = (db, id, changes, now) =>
  buildRecordUpdate(db, 'reviews', id, toReviewRow(changes), now)
    .returning(REVIEW_COLUMNS)
    .returning(selectAuthor)
    .executeTakeFirst();
