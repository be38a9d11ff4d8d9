import * as v from 'valibot';
import { requireMember } from '../../platform/access.js';
import {
  createCursorQuerySchema,
  selectCursorPage,
} from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import { idParamsSchema } from '../../platform/requests.js';
import {
  countUnread,
  findNotification,
  getProfileLanguage,
  markRead,
  selectHistory,
  serializeNotification,
} from './history.js';

const historyQuerySchema = createCursorQuerySchema({
  language: v.optional(v.picklist(['en', 'tr'])),
});

export function registerNotificationRoutes(app, { db, clock, area }) {
  const getUnreadCount = async member => ({
    unread_count: await countUnread(db, member.id),
  });

  app.get(
    '/me/notifications',
    requireMember('Notification history, newest first', {
      query: historyQuerySchema,
    }),
    async ({ member, query }) => {
      const history = selectHistory(db, member.id);
      const [page, language] = await Promise.all([
        selectCursorPage(history, 'notifications.sent_at', query),
        query.language ?? getProfileLanguage(db, member.id),
      ]);
      return {
        ...page,
        items: page.items.map(row =>
          serializeNotification(row, language, area),
        ),
      };
    },
  );

  app.get(
    '/me/notifications/unread',
    requireMember('The number of unread notifications'),
    ({ member }) => getUnreadCount(member),
  );

  app.put(
    '/me/notifications/read',
    requireMember('Mark every notification as read'),
    async ({ member }) => {
      await markRead(db, member.id, clock.now());
      return getUnreadCount(member);
    },
  );

  app.put(
    '/me/notifications/:id/read',
    requireMember('Mark one notification as read', { params: idParamsSchema }),
    async ({ member, params }) => {
      requireFound(await findNotification(db, member.id, params.id));
      await markRead(db, member.id, clock.now(), params.id);
      return getUnreadCount(member);
    },
  );
}
