import { HOUR } from '@civar/domain/areaTime';
import { PUBLIC_EVENT_STATUSES } from '@civar/domain/events';
import { createValidationError } from '../../../platform/errors.js';
import { acquireAdvisoryLock } from '../../../platform/locks.js';
import { isPublicAt } from '../../news/queries.js';
import { notifyEveryone } from '../create.js';
import { findIdenticalBroadcast } from './queries.js';

const DUPLICATE_WINDOW_MS = HOUR;

const PUBLIC_TARGET_QUERIES = {
  place: db => db.selectFrom('places').where('status', '=', 'published'),
  event: db =>
    db.selectFrom('events').where('status', 'in', PUBLIC_EVENT_STATUSES),
  article: (db, now) => db.selectFrom('articles').where(isPublicAt(now)),
  author: db => db.selectFrom('authors'),
};

async function requirePublicTarget(db, { target_type, target_id }, now) {
  const target = await PUBLIC_TARGET_QUERIES[target_type](db, now)
    .select('id')
    .where('id', '=', target_id)
    .executeTakeFirst();
  if (!target) {
    throw createValidationError({ target_id: 'target_not_public' });
  }
}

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
    const sentAfter = new Date(now - DUPLICATE_WINDOW_MS);
    const duplicate = await findIdenticalBroadcast(trx, message, sentAfter);
    return duplicate ?? notifyEveryone(trx, message, now);
  });
}
