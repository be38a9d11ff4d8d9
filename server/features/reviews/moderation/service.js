import {
  createForbiddenError,
  requireFound,
} from '../../../platform/errors.js';
import { lockReview } from '../locks.js';
import { selectReviews, updateReviewRow } from '../queries.js';
import { deleteReports, upsertReport } from './queries.js';

export const reportReview = ({ db, clock }, member, id, { reason }) =>
  db.transaction().execute(async trx => {
    const review = requireFound(
      await selectReviews(trx)
        .where('id', '=', id)
        .where('hidden', '=', false)
        .forKeyShare()
        .executeTakeFirst(),
    );
    if (review.user_id === member.id) {
      throw createForbiddenError();
    }
    return upsertReport(trx, {
      review_id: id,
      user_id: member.id,
      reason,
      created_at: clock.now(),
    });
  });

export const setReviewHidden = ({ db, clock }, id, { hidden, updated_at }) =>
  db.transaction().execute(async trx => {
    await lockReview(trx, { id }, updated_at);
    if (!hidden) {
      await deleteReports(trx, id);
    }
    return updateReviewRow(trx, id, { hidden }, clock.now());
  });
