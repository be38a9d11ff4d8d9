import { upsertReport } from '../../../server/features/reviews/moderation/queries.js';
import { insertReviews } from '../../../server/features/reviews/queries.js';
import { addMember } from './members.js';

/** Inserts a review of `place` by `member`, which defaults to a new member. */
export async function addReview(server, place, { member, ...fields } = {}) {
  const author = member ?? (await addMember(server));
  const row = { place_id: place.id, user_id: author.id, stars: 4, ...fields };
  const [review] = await server.awaitWrite(
    insertReviews(server.db, [row], server.clock.now()),
  );
  return review;
}

/** Inserts a report of `review` by a new member. */
export async function addReport(server, review, reason = 'spam') {
  const reporter = await addMember(server);
  return upsertReport(server.db, {
    review_id: review.id,
    user_id: reporter.id,
    reason,
    created_at: server.clock.now(),
  });
}
