import { sql } from 'kysely';
import { selectCursorPage } from '../../platform/cursor.js';
import { countRows } from '../../platform/records.js';
import {
  matchesReviewBody,
  selectReviewedPlace,
  selectReviews,
} from './queries.js';

// A review without text needs no reply.
const STATUS_CONDITIONS = {
  unanswered: sql`owner_reply IS NULL AND body <> ''`,
  answered: sql`owner_reply IS NOT NULL`,
};

const selectOwnerReviews = (db, ownerId, status) =>
  selectReviews(db)
    .innerJoin('place_owners', 'place_owners.place_id', 'reviews.place_id')
    .select(selectReviewedPlace)
    .where('place_owners.user_id', '=', ownerId)
    .where('hidden', '=', false)
    .$if(Boolean(status), select => select.where(STATUS_CONDITIONS[status]));

export const listOwnerReviews = (db, ownerId, query) =>
  selectCursorPage(
    selectOwnerReviews(db, ownerId, query.status).where(
      matchesReviewBody(query.q),
    ),
    'reviews.created_at',
    query,
  );

export const countUnansweredReviews = async ({ db }, member) => ({
  unanswered_review_count: await countRows(
    selectOwnerReviews(db, member.id, 'unanswered'),
  ),
});
