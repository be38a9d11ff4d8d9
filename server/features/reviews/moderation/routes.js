import * as v from 'valibot';
import {
  MODERATION_STATUSES,
  reportSchema,
  visibilitySchema,
} from '@civar/domain/schemas/review';
import { requireAdmin, requireMember } from '../../../platform/access.js';
import { requireFound } from '../../../platform/errors.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../../platform/requests.js';
import { findReview } from '../queries.js';
import { reportReview, setReviewHidden } from './service.js';
import { deleteReports, listReviewsForModeration } from './queries.js';

export function registerModerationRoutes(app, services) {
  const { db } = services;

  app.post(
    '/reviews/:id/reports',
    requireMember("Reports another member's review to the admins.", {
      params: idParamsSchema,
      body: reportSchema,
    }),
    async ({ member, params, body }, reply) => {
      const report = await reportReview(services, member, params.id, body);
      return reply.code(201).send(report);
    },
  );

  app.get(
    '/manage/reviews',
    requireAdmin(
      'All reviews, reported ones first, with `place` and `report_reasons`. `q` matches the body, place name and author name.',
      {
        query: createListQuerySchema({
          status: v.optional(v.picklist(MODERATION_STATUSES)),
        }),
      },
    ),
    ({ query }) => listReviewsForModeration(db, query),
  );

  app.put(
    '/reviews/:id/hidden',
    requireAdmin('Hides a review, or restores it and dismisses its reports.', {
      params: idParamsSchema,
      body: visibilitySchema,
    }),
    ({ params, body }) => setReviewHidden(services, params.id, body),
  );

  app.delete(
    '/reviews/:id/reports',
    requireAdmin("Dismisses a review's reports.", { params: idParamsSchema }),
    async ({ params }, reply) => {
      const review = requireFound(await findReview(db, { id: params.id }));
      await deleteReports(db, review.id);
      return reply.code(204).send();
    },
  );
}
