import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { NOTIFICATION_KINDS } from '@civar/domain/notifications/kinds';
import { equalsAny } from '../../platform/conditions.js';

// A message is `{kind, params, target_id?, idempotency_key?, expires_at?}`.
// `kind` is a key of NOTIFICATION_KINDS, whose `topic` and `target_type` the
// message may override. A recipient gets one row per `idempotency_key`.

export const BATCH_TAG_PREFIX = 'notifications.batch_id:';

function buildRow({ params, ...message }, now) {
  const { topic, targetType = null } = NOTIFICATION_KINDS[message.kind];
  return {
    topic,
    target_type: targetType,
    ...message,
    params: JSON.stringify(params),
    batch_id: randomUUID(),
    sent_at: now,
  };
}

/** Selects the members who have devices, all of them with `topic` off. */
const selectMutedMembers = (db, topic) =>
  db
    .selectFrom('devices')
    .select('user_id')
    .groupBy('user_id')
    .having(sql`NOT bool_or(${topic} = ANY(topics || '{system}'))`);

/** SQL condition: the member in `userIdColumn` has no row with this key. */
export const isNotYetNotified = (userIdColumn, idempotencyKey) =>
  sql`NOT EXISTS (
    SELECT FROM notifications
    WHERE notifications.idempotency_key = ${idempotencyKey}
      AND notifications.user_id = ${sql.ref(userIdColumn)}
  )`;

/** On commit, makes every server process push the batch to its sockets. */
const announceBatch = (trx, batchId) =>
  sql`SELECT pg_notify('changes', ${BATCH_TAG_PREFIX + batchId})`.execute(trx);

/** Sends `message` to those of `userIds` who have not turned its topic off. */
export async function notifyMembers(trx, userIds, message, now) {
  if (userIds.length === 0) {
    return;
  }
  const row = buildRow(message, now);
  // The lock makes a concurrent account deletion drop one recipient instead of
  // failing the insert. The order rules out a deadlock between two senders.
  const recipientRows = trx
    .selectFrom('profiles')
    .select(eb => [
      'id',
      ...Object.entries(row).map(([column, value]) => eb.val(value).as(column)),
    ])
    .where(equalsAny('id', userIds))
    .where('id', 'not in', selectMutedMembers(trx, row.topic))
    .orderBy('id')
    .forKeyShare();
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('notifications')
    .columns(['user_id', ...Object.keys(row)])
    .expression(recipientRows)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows > 0) {
    await announceBatch(trx, row.batch_id);
  }
}

/**
 * Sends `message` to every member as one row, and returns that row, or
 * undefined if its `idempotency_key` was already used.
 */
export async function notifyEveryone(trx, message, now) {
  const notification = await trx
    .insertInto('notifications')
    .values(buildRow(message, now))
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (notification) {
    await skipMutedMembers(trx, notification);
    await announceBatch(trx, notification.batch_id);
  }
  return notification;
}

// Recorded at send time, so that a later toggle does not rewrite history.
const skipMutedMembers = (trx, { id, topic }) =>
  trx
    .insertInto('broadcast_receipts')
    .columns(['user_id', 'notification_id', 'skipped'])
    .expression(
      trx
        .selectFrom('profiles')
        .select(eb => [
          'id',
          eb.val(id).as('notification_id'),
          eb.lit(true).as('skipped'),
        ])
        .where('id', 'in', selectMutedMembers(trx, topic))
        .forKeyShare(),
    )
    .execute();
