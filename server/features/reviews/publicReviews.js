import { sql } from 'kysely';
import { tokenizeQuery } from '@civar/domain/text';
import { selectCursorPage } from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import { slicePage } from '../../platform/requests.js';
import {
  countReviewsByStars,
  findPlaceRating,
  selectVisibleReviews,
} from './queries.js';

/** Restricts `select` to reviews whose body contains every word of `query`. */
export const filterByBody = (select, query = '') =>
  select.where(eb =>
    eb.and(
      tokenizeQuery(query).map(word => sql`strpos(body_folded, ${word}) > 0`),
    ),
  );

/** Builds one page of a place's visible reviews, with the rating `summary`. */
export async function buildReviewsPage(db, scope, placeId, query) {
  scope.addTags(
    'categories',
    `places.id:${placeId}`,
    `reviews.place_id:${placeId}`,
  );
  const { reviews_enabled, ...rating } = requireFound(
    await findPlaceRating(db, placeId),
  );
  if (!reviews_enabled) {
    return { ...slicePage([], query), next: null, summary: null };
  }
  const reviews = filterByBody(selectVisibleReviews(db, placeId), query.q);
  const [page, star_counts] = await Promise.all([
    selectCursorPage(reviews, 'reviews.created_at', query),
    countReviewsByStars(db, placeId),
  ]);
  scope.addTags(...page.items.map(review => `profiles.id:${review.user_id}`));
  return { ...page, summary: { ...rating, star_counts } };
}
