import * as v from 'valibot';
import { rawText } from '@civar/domain/schemas/fields';
import { languageSchema } from '@civar/domain/schemas/notification';
import { requireMember } from '../../platform/access.js';
import {
  createCursorQuerySchema,
  selectCursorPage,
} from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import {
  countUnread,
  findNotification,
  getProfileLanguage,
  markRead,
  selectHistory,
  serializeNotification,
} from './history.js';

const historyQuerySchema = createCursorQuerySchema({
  language: v.optional(languageSchema),
});

export function registerNotificationRoutes(app, { db, clock, area }) {
  const getUnreadCount = async member => ({
    unread_count: await countUnread(db, member.id),
  });

  app.get(
    '/me/notifications',
    requireMember('Notification history, newest first.', {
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
    requireMember('The number of unread notifications.'),
    ({ member }) => getUnreadCount(member),
  );

  app.put(
    '/me/notifications/read',
    requireMember('Marks every notification as read.'),
    async ({ member }) => {
      await markRead(db, member.id, clock.now());
      return getUnreadCount(member);
    },
  );

  app.put(
    '/me/notifications/:id/read',
    requireMember('Marks one notification as read, by its id or key.', {
      params: v.object({ id: rawText(100) }),
    }),
    async ({ member, params }) => {
      const { id } = requireFound(
        await findNotification(db, member.id, params.id),
      );
      await markRead(db, member.id, clock.now(), id);
      return getUnreadCount(member);
    },
  );
}
