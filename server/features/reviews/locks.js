import { requireFound } from '../../platform/errors.js';
import { lockRecord } from '../../platform/locks.js';
import { findReview } from './queries.js';

/**
 * Locks a review's author, then its place. Deleting either cascades to the
 * review, so locking the review first could deadlock with that deletion.
 */
export async function lockAuthorAndPlace(trx, { user_id, place_id }) {
  await lockRecord(trx, 'profiles', user_id);
  await lockRecord(trx, 'places', place_id);
}

/** Locks and returns the review matching `criteria`. Throws as `lockRecord`. */
export async function lockReview(trx, criteria, expectedUpdatedAt) {
  const review = requireFound(await findReview(trx, criteria));
  await lockAuthorAndPlace(trx, review);
  return lockRecord(trx, 'reviews', review.id, expectedUpdatedAt);
}
