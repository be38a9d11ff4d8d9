import { HOUR, toMs } from '../areaTime.js';

export const REMINDER_LEAD_HOURS = [24, 1];

/**
 * Returns an event's reminders as `{key, dueAt}`, earliest first. The server and
 * the phone derive the same `key`, and a new start time gives new keys.
 */
function listReminders(event) {
  const startMs = toMs(event.starts_at);
  return REMINDER_LEAD_HOURS.map(leadHours => ({
    key: `reminder:${event.id}:${startMs}:${leadHours}`,
    dueAt: startMs - leadHours * HOUR,
  }));
}

const isUpcoming = (event, now) =>
  event.status === 'published' && toMs(now) < toMs(event.starts_at);

/** Returns the lead hours of the reminders that a follow at `now` would get. */
export const listRemainingLeadHours = (event, now) =>
  isUpcoming(event, now)
    ? REMINDER_LEAD_HOURS.filter(
        leadHours => toMs(event.starts_at) - leadHours * HOUR > toMs(now),
      )
    : [];

/** Returns the reminder due at `now`. A later one supersedes an earlier one. */
export const findDueReminder = (event, now) =>
  isUpcoming(event, now)
    ? listReminders(event).findLast(({ dueAt }) => dueAt <= toMs(now))
    : undefined;

/** Returns `{key, dueAt, event}` for the followed upcoming events, in order. */
export const listFollowedReminders = (events, now) =>
  events
    .filter(event => event.following && isUpcoming(event, now))
    .flatMap(event =>
      listReminders(event).map(reminder => ({ ...reminder, event })),
    )
    .sort((a, b) => a.dueAt - b.dueAt);
