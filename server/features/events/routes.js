import * as v from 'valibot';
import { PUBLIC_EVENT_STATUSES } from '@civar/domain/events';
import { attendanceSchema } from '@civar/domain/schemas/attendance';
import { id } from '@civar/domain/schemas/fields';
import { allowAnyone, requireMember } from '../../platform/access.js';
import { createCursorQuerySchema } from '../../platform/cursor.js';
import { selectPage } from '../../platform/records.js';
import {
  createListQuerySchema,
  idParamsSchema,
} from '../../platform/requests.js';
import { saveAttendance } from './attendance.js';
import { buildCalendarFile } from './calendar.js';
import { loadEventPage, loadPublicEvent } from './publicEvents.js';
import { matchesEventText, selectMemberEvents } from './queries.js';

const eventsQuerySchema = createCursorQuerySchema({
  period: v.optional(v.picklist(['upcoming', 'past']), 'upcoming'),
  place_id: v.optional(id),
  status: v.optional(v.picklist(PUBLIC_EVENT_STATUSES)),
});

export function registerEventRoutes(app, services) {
  const { db, settings, createCachedHandler } = services;

  app.get(
    '/events',
    allowAnyone(
      'Published and cancelled events that have not ended, soonest first. `period=past` gives those that have, latest first.',
      { query: eventsQuerySchema },
    ),
    createCachedHandler(({ query }, scope) => loadEventPage(db, scope, query)),
  );

  app.get(
    '/events/:id',
    allowAnyone('A published or cancelled event.', { params: idParamsSchema }),
    createCachedHandler(({ params }, scope) =>
      loadPublicEvent(db, scope, params.id),
    ),
  );

  app.get(
    '/events/:id/calendar.ics',
    allowAnyone('An event as an iCalendar file.', { params: idParamsSchema }),
    createCachedHandler(
      async ({ params }, scope) =>
        buildCalendarFile(
          await loadPublicEvent(db, scope, params.id),
          settings.PUBLIC_URL,
        ),
      { type: 'text/calendar; charset=utf-8' },
    ),
  );

  app.put(
    '/events/:id/attendance',
    requireMember(
      "Sets the caller's `state`, `following` or both, until the event ends. Returns them with `going_count`.",
      { params: idParamsSchema, body: attendanceSchema },
    ),
    ({ params, member, body }) =>
      saveAttendance(
        services,
        { event_id: params.id, user_id: member.id },
        body,
      ),
  );

  app.get(
    '/me/events',
    requireMember(
      'Events that the caller follows or has answered, latest first, with `state`, `following` and `followed_at`.',
      { query: createListQuerySchema() },
    ),
    ({ member, query }) =>
      selectPage(
        selectMemberEvents(db, member.id).where(matchesEventText(query.q)),
        query,
      ),
  );
}
