import { HOUR } from '@civar/domain/areaTime';
import { isPublicAt } from '../../server/features/news/queries.js';
import {
  notifyEveryone,
  notifyMembers,
} from '../../server/features/notifications/create.js';
import { markRead } from '../../server/features/notifications/history.js';
import { getDemoId } from './fixtures.js';
import { DEMO_ACCOUNTS } from './members.js';
import { seedOnce } from './steps.js';

const ROAD_WORKS_MESSAGE = {
  kind: 'broadcast',
  topic: 'system',
  params: {
    title: 'Road works on Kale Sokak',
    body: 'Closed to cars for two weeks while the cobbles are relaid. The shops stay open.',
  },
};

const EDIT_APPROVED_MESSAGE = {
  kind: 'edit_approved',
  params: { name: 'Kaplıca Otel' },
  target_id: getDemoId('Kaplıca Otel'),
};

async function buildArticleMessages(trx, now) {
  const articles = await trx
    .selectFrom('articles')
    .select(['id', 'title', 'excerpt', 'published_at'])
    .where(isPublicAt(now))
    .orderBy('published_at', 'desc')
    .limit(2)
    .execute();
  return articles.map(({ id, published_at, ...params }) => ({
    message: { kind: 'article_published', params, target_id: id },
    sentAt: published_at,
  }));
}

async function buildCancellationMessage(trx, now) {
  const { id, ...params } = await trx
    .selectFrom('events')
    .select(['id', 'title', 'starts_at'])
    .where('status', '=', 'cancelled')
    .where('starts_at', '>', now)
    .orderBy('starts_at')
    .executeTakeFirstOrThrow();
  return { kind: 'event_cancelled', params, target_id: id };
}

export const seedNotifications = ({ db, clock }) =>
  seedOnce(db, 'notifications', async trx => {
    const now = clock.now();
    const getHoursAgo = hours => new Date(now - hours * HOUR);
    const userIds = Object.values(DEMO_ACCOUNTS).map(getDemoId);
    const ownerId = getDemoId(DEMO_ACCOUNTS.owner);
    const cancellation = await buildCancellationMessage(trx, now);

    await notifyEveryone(trx, ROAD_WORKS_MESSAGE, getHoursAgo(144));
    await notifyMembers(trx, userIds, cancellation, getHoursAgo(50));
    await notifyMembers(trx, [ownerId], EDIT_APPROVED_MESSAGE, getHoursAgo(75));
    for (const userId of userIds) {
      await markRead(trx, userId, now);
    }
    for (const { message, sentAt } of await buildArticleMessages(trx, now)) {
      await notifyEveryone(trx, message, sentAt);
    }
  });
