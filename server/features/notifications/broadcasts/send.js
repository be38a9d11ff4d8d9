import { HOUR } from '@civar/domain/areaTime';
import { PUBLIC_EVENT_STATUSES } from '@civar/domain/events';
import { acquireAdvisoryLock } from '../../../platform/bulk.js';
import { createValidationError } from '../../../platform/errors.js';
import { isPublicAt } from '../../news/queries.js';
import { notifyEveryone } from '../create.js';

const DUPLICATE_WINDOW_MS = HOUR;

const PUBLIC_TARGET_QUERIES = {
  place: db => db.selectFrom('places').where('status', '=', 'published'),
  event: db =>
    db.selectFrom('events').where('status', 'in', PUBLIC_EVENT_STATUSES),
  article: (db, now) => db.selectFrom('articles').where(isPublicAt(now)),
  author: db => db.selectFrom('authors'),
};

export const selectBroadcasts = db =>
  db
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', 'is', null)
    .where('kind', '=', 'broadcast');

async function requirePublicTarget(db, { target_type, target_id }, now) {
  const target = await PUBLIC_TARGET_QUERIES[target_type](db, now)
    .select('id')
    .where('id', '=', target_id)
    .executeTakeFirst();
  if (!target) {
    throw createValidationError({ target_id: 'target_not_public' });
  }
}

const findRecentDuplicate = (db, message, now) =>
  selectBroadcasts(db)
    .where('sent_at', '>', new Date(now - DUPLICATE_WINDOW_MS))
    .where('topic', '=', message.topic)
    .where('params', '=', JSON.stringify(message.params))
    .where('target_type', 'is not distinct from', message.target_type)
    .where('target_id', 'is not distinct from', message.target_id)
    .executeTakeFirst();

/**
 * Sends a broadcast and returns its row. A repeat within DUPLICATE_WINDOW_MS
 * returns the first row instead, so that a retry is safe.
 */
export function sendBroadcast(db, { title, body, ...fields }, now) {
  const message = { ...fields, kind: 'broadcast', params: { title, body } };
  return db.transaction().execute(async trx => {
    if (message.target_id) {
      await requirePublicTarget(trx, message, now);
    }
    await acquireAdvisoryLock(trx, 'broadcasts');
    const duplicate = await findRecentDuplicate(trx, message, now);
    return duplicate ?? notifyEveryone(trx, message, now);
  });
}
