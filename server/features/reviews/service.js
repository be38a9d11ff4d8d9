import {
  createForbiddenError,
  createNotFoundError,
  createValidationError,
  requireFound,
} from '../../platform/errors.js';
import { lockRecord } from '../../platform/locks.js';
import { deleteRecord } from '../../platform/records.js';
import { notifyMembers } from '../notifications/create.js';
import { findPlace, isPlaceOwner } from '../places/manage/queries.js';
import { requireManagedPlace } from '../places/manage/rules.js';
import { lockAuthorAndPlace, lockReview } from './locks.js';
import { deleteTombstone, insertTombstone } from './moderation/queries.js';
import {
  findPlaceRating,
  findReview,
  insertReviews,
  updateReviewRow,
} from './queries.js';

// `key` is a review's unique key: `{place_id, user_id}`.

async function requireReviewablePlace(trx, { place_id, user_id }) {
  const place = requireFound(await findPlaceRating(trx, place_id));
  if (!place.reviews_enabled) {
    throw createValidationError({ place_id: 'reviews_disabled' });
  }
  if (await isPlaceOwner(trx, place_id, user_id)) {
    throw createForbiddenError();
  }
}

export const saveReview = ({ db, clock }, key, { updated_at, ...fields }) =>
  db.transaction().execute(async trx => {
    await lockAuthorAndPlace(trx, key);
    await requireReviewablePlace(trx, key);
    const now = clock.now();
    const existing = await findReview(trx, key);
    if (existing) {
      await lockRecord(trx, 'reviews', existing.id, updated_at);
      return updateReviewRow(trx, existing.id, fields, now);
    }
    if (fields.stars === undefined) {
      throw createValidationError({ stars: 'required' });
    }
    const row = { ...key, ...fields, hidden: await deleteTombstone(trx, key) };
    const [review] = await insertReviews(trx, [row], now);
    return review;
  });

export const deleteReview = ({ db }, key) =>
  db.transaction().execute(async trx => {
    const { id, hidden } = await lockReview(trx, key);
    if (hidden) {
      await insertTombstone(trx, key);
    }
    await deleteRecord(trx, 'reviews', id);
  });

// Sent once per review and without the text, which the owner can still change.
async function notifyAuthorOfReply(trx, { id, user_id, place_id }, now) {
  const place = await findPlace(trx, place_id);
  const message = {
    kind: 'review_replied',
    params: { name: place.name },
    target_id: place_id,
    idempotency_key: `reply:${id}`,
  };
  await notifyMembers(trx, [user_id], message, now);
}

export const saveReply = ({ db, clock }, member, id, body) =>
  db.transaction().execute(async trx => {
    const { owner_reply, updated_at } = body;
    const { place_id } = requireFound(await findReview(trx, { id }));
    await requireManagedPlace(trx, member, place_id);
    const { hidden } = await lockReview(trx, { id }, updated_at);
    if (hidden && member.role !== 'admin') {
      throw createNotFoundError();
    }
    const now = clock.now();
    const review = await updateReviewRow(trx, id, { owner_reply }, now);
    if (owner_reply && review.user_id !== member.id) {
      await notifyAuthorOfReply(trx, review, now);
    }
    return review;
  });
