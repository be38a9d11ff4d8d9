import { HOUR } from '@civar/domain/areaTime';
import {
  REMINDER_LEAD_HOURS,
  findDueReminder,
} from '@civar/domain/notifications/reminders';
import { isNotYetNotified, notifyMembers } from '../create.js';

const MAX_LEAD_MS = Math.max(...REMINDER_LEAD_HOURS) * HOUR;

const listEventsStartingSoon = (db, now) =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'starts_at', 'status'])
    .where('starts_at', '>', now)
    .where('starts_at', '<=', new Date(+now + MAX_LEAD_MS))
    .execute();

// The lock keeps the event from being cancelled or moved until the commit.
const listDueFollowers = (trx, event, reminder) =>
  trx
    .selectFrom('attendance')
    .innerJoin('events', 'events.id', 'attendance.event_id')
    .select('attendance.user_id')
    .where('events.id', '=', event.id)
    .where('events.status', '=', event.status)
    .where('events.starts_at', '=', event.starts_at)
    .where('followed_at', '<=', new Date(reminder.dueAt))
    .where(isNotYetNotified('attendance.user_id', reminder.key))
    .forShare('events')
    .execute();

async function sendReminder(trx, event, reminder, now) {
  const followers = await listDueFollowers(trx, event, reminder);
  const message = {
    kind: 'event_reminder',
    params: { title: event.title, starts_at: event.starts_at },
    target_id: event.id,
    idempotency_key: reminder.key,
    expires_at: event.starts_at,
  };
  const userIds = followers.map(follower => follower.user_id);
  await notifyMembers(trx, userIds, message, now);
}

/** Sends each reminder that is due at `now` to the followers who lack it. */
export async function sendEventReminders({ db }, now) {
  for (const event of await listEventsStartingSoon(db, now)) {
    const reminder = findDueReminder(event, now);
    if (reminder) {
      await db
        .transaction()
        .execute(trx => sendReminder(trx, event, reminder, now));
    }
  }
}
