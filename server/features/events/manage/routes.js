import * as v from 'valibot';
import { EVENT_STATUSES } from '@civar/domain/events';
import { eventChangesSchema, eventSchema } from '@civar/domain/schemas/event';
import { requireAdmin, requireOwner } from '../../../platform/access.js';
import { selectPage } from '../../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../../platform/requests.js';
import { selectEventList } from './queries.js';
import {
  createEvent,
  deleteEvent,
  getManagedEvent,
  updateEvent,
} from './service.js';

export function registerManagedEventRoutes(app, services) {
  const { db, clock } = services;

  app.get(
    '/manage/events',
    requireOwner(
      "Events of any status: all for an admin, those at the caller's places for an owner.",
      {
        query: createListQuerySchema({
          status: v.optional(v.picklist(EVENT_STATUSES)),
        }),
      },
    ),
    ({ member, query }) =>
      selectPage(selectEventList(db, member, query, clock.now()), query),
  );

  app.get(
    '/manage/events/:id',
    requireOwner(
      'An event that the caller manages, with its `note` and creator.',
      { params: idParamsSchema },
    ),
    ({ member, params }) => getManagedEvent(services, member, params.id),
  );

  app.post(
    '/events',
    requireOwner(
      "Creates an event. An admin's is published by default. An owner's must be at their own place and is always pending.",
      { body: eventSchema },
    ),
    async ({ member, body }, reply) =>
      reply.code(201).send(await createEvent(services, member, body)),
  );

  app.put(
    '/events/:id',
    requireOwner(
      'Changes an event. An owner may cancel a published one, or edit a pending or rejected one, which resubmits it. An admin approves or rejects with `status` and `note`.',
      { params: idParamsSchema, body: eventChangesSchema },
    ),
    ({ member, params, body }) =>
      updateEvent(services, member, params.id, body),
  );

  app.delete(
    '/events/:id',
    requireAdmin('Deletes an event and its attendance.', {
      params: idParamsSchema,
    }),
    async ({ params }, reply) => {
      await deleteEvent(services, params.id);
      return reply.code(204).send();
    },
  );
}
