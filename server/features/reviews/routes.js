import * as v from 'valibot';
import {
  REPLY_STATUSES,
  replySchema,
  reviewChangesSchema,
} from '@civar/domain/schemas/review';
import {
  allowAnyone,
  requireMember,
  requireOwner,
} from '../../platform/access.js';
import {
  createCursorQuerySchema,
  selectCursorPage,
} from '../../platform/cursor.js';
import { idParamsSchema } from '../../platform/requests.js';
import { isPlaceOwner } from '../places/manage/queries.js';
import { listOwnerReviews } from './ownerReviews.js';
import { loadReviewPage } from './publicReviews.js';
import {
  matchesReviewBody,
  findReview,
  selectReviewedPlace,
  selectReviews,
} from './queries.js';
import { deleteReview, saveReply, saveReview } from './service.js';

const getReviewKey = ({ params, member }) => ({
  place_id: params.id,
  user_id: member.id,
});

export function registerReviewRoutes(app, services) {
  const { db, createCachedHandler } = services;

  app.get(
    '/places/:id/reviews',
    allowAnyone(
      "A place's visible reviews, newest first, each with its `author`. `summary` holds the rating and `star_counts`, or null if the category disables reviews.",
      { params: idParamsSchema, query: createCursorQuerySchema() },
    ),
    createCachedHandler(({ params, query }, scope) =>
      loadReviewPage(db, scope, params.id, query),
    ),
  );

  app.put(
    '/places/:id/review',
    requireMember(
      "Creates or updates the caller's review. Owners cannot review their own place, and a hidden review stays hidden, even if it is deleted and posted again.",
      { params: idParamsSchema, body: reviewChangesSchema },
    ),
    request => saveReview(services, getReviewKey(request), request.body),
  );

  app.delete(
    '/places/:id/review',
    requireMember("Deletes the caller's review.", { params: idParamsSchema }),
    async (request, reply) => {
      await deleteReview(services, getReviewKey(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/reviews',
    requireMember(
      "The caller's reviews, hidden ones included, each with its `place`.",
      { query: createCursorQuerySchema() },
    ),
    ({ member, query }) =>
      selectCursorPage(
        selectReviews(db)
          .where(matchesReviewBody(query.q))
          .select(selectReviewedPlace)
          .where('user_id', '=', member.id),
        'reviews.created_at',
        query,
      ),
  );

  app.get(
    '/me/places/:id/review-status',
    requireMember(
      "The caller's `review` of a place, or null, and `is_owner`.",
      { params: idParamsSchema },
    ),
    async request => ({
      review: (await findReview(db, getReviewKey(request))) ?? null,
      is_owner: await isPlaceOwner(db, request.params.id, request.member.id),
    }),
  );

  app.get(
    '/manage/owner-reviews',
    requireOwner("Visible reviews of the caller's places, newest first.", {
      query: createCursorQuerySchema({
        status: v.optional(v.picklist(REPLY_STATUSES)),
      }),
    }),
    ({ member, query }) => listOwnerReviews(db, member.id, query),
  );

  app.put(
    '/reviews/:id/reply',
    requireOwner(
      "Sets the reply to a review of the caller's place. Null removes it. The author is notified of the first reply.",
      { params: idParamsSchema, body: replySchema },
    ),
    ({ member, params, body }) => saveReply(services, member, params.id, body),
  );
}
