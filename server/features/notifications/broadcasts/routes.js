import { broadcastSchema } from '@civar/domain/schemas/notification';
import { requireAdmin } from '../../../platform/access.js';
import {
  createCursorQuerySchema,
  selectCursorPage,
} from '../../../platform/cursor.js';
import { serializeNotification } from '../history.js';
import { selectBroadcasts } from './queries.js';
import { sendBroadcast } from './service.js';

export function registerBroadcastRoutes(app, { db, clock, area }) {
  // A broadcast has the same text in every language.
  const serializeBroadcast = row => serializeNotification(row, 'en', area);

  app.post(
    '/broadcasts',
    requireAdmin(
      'Notifies every member. A repeat within an hour is not resent.',
      {
        body: broadcastSchema,
      },
    ),
    async ({ body }, reply) => {
      const row = await sendBroadcast(db, body, clock.now());
      return reply.code(201).send(serializeBroadcast(row));
    },
  );

  app.get(
    '/manage/broadcasts',
    requireAdmin('Sent broadcasts, newest first.', {
      query: createCursorQuerySchema(),
    }),
    async ({ query }) => {
      const page = await selectCursorPage(
        selectBroadcasts(db),
        'notifications.sent_at',
        query,
      );
      return { ...page, items: page.items.map(serializeBroadcast) };
    },
  );
}
