import { sql } from 'kysely';
import { formatNotification } from '@civar/domain/notifications/kinds';
import { requireFound } from '../../platform/errors.js';
import { countRows } from '../../platform/records.js';

const readAtColumn = sql`coalesce(notifications.read_at, receipts.read_at)`;

/** Selects a member's own notifications and the broadcasts since sign-up. */
export const selectHistory = (db, userId) =>
  db
    .selectFrom('notifications')
    .leftJoin('broadcast_receipts as receipts', join =>
      join
        .onRef('receipts.notification_id', '=', 'notifications.id')
        .on('receipts.user_id', '=', userId),
    )
    .select([
      'notifications.id',
      'notifications.user_id',
      'topic',
      'kind',
      'params',
      'target_type',
      'target_id',
      'idempotency_key',
      'sent_at',
      readAtColumn.as('read_at'),
    ])
    .where(
      sql`(notifications.user_id = ${userId} OR (
        notifications.user_id IS NULL
        AND sent_at >= (SELECT created_at FROM profiles WHERE id = ${userId})
      ))`,
    )
    .where('receipts.skipped', 'is not', true);

const selectUnread = (db, userId) =>
  selectHistory(db, userId).where(readAtColumn, 'is', null);

export const countUnread = (db, userId) => countRows(selectUnread(db, userId));

/** Accepts a key, because a phone knows no id for a reminder it scheduled. */
export const findNotification = (db, userId, idOrKey) =>
  selectHistory(db, userId)
    .where(sql`${idOrKey} IN (notifications.id::text, idempotency_key)`)
    .executeTakeFirst();

/** Marks the notification `id` as read, or all of them if `id` is omitted. */
export async function markRead(db, userId, now, id) {
  const unread = selectUnread(db, userId).$if(Boolean(id), select =>
    select.where('notifications.id', '=', id),
  );
  await sql`
    WITH unread AS ${unread},
    personal AS (
      UPDATE notifications SET read_at = ${now}
      WHERE id IN (SELECT id FROM unread WHERE user_id IS NOT NULL)
    )
    INSERT INTO broadcast_receipts (user_id, notification_id, read_at)
    SELECT ${userId}, id, ${now} FROM unread WHERE user_id IS NULL
    ON CONFLICT DO NOTHING
  `.execute(db);
}

/** Converts a row to the API's Notification, with its text in `language`. */
export const serializeNotification = (row, language, area) => ({
  id: row.id,
  key: row.idempotency_key ?? row.id,
  user_id: row.user_id,
  topic: row.topic,
  kind: row.kind,
  ...formatNotification(row, language, area),
  target_type: row.target_type,
  target_id: row.target_id,
  sent_at: row.sent_at,
  read_at: row.read_at,
});

export async function getProfileLanguage(db, userId) {
  const profile = await db
    .selectFrom('profiles')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirst();
  return requireFound(profile).language;
}
