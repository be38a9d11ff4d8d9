import { selectCursorPage } from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import { slicePage } from '../../platform/requests.js';
import {
  countReviewsByStars,
  matchesReviewBody,
  findPlaceRating,
  selectVisibleReviews,
} from './queries.js';

/** Builds one page of a place's visible reviews, with the rating `summary`. */
export async function loadReviewPage(db, scope, placeId, query) {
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
  const reviews = selectVisibleReviews(db, placeId).where(
    matchesReviewBody(query.q),
  );
  const [page, star_counts] = await Promise.all([
    selectCursorPage(reviews, 'reviews.created_at', query),
    countReviewsByStars(db, placeId),
  ]);
  scope.addTags(...page.items.map(review => `profiles.id:${review.user_id}`));
  return { ...page, summary: { ...rating, star_counts } };
}
