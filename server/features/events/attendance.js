import { sql } from 'kysely';
import { PUBLIC_EVENT_STATUSES, hasEventEnded } from '@civar/domain/events';
import { createValidationError, requireFound } from '../../platform/errors.js';
import { countRows } from '../../platform/records.js';

// The shared lock makes a concurrent cancellation wait, so that it notifies
// this follower too.
const lockPublicEvent = (trx, eventId) =>
  trx
    .selectFrom('events')
    .select(['status', 'ends_at'])
    .where('id', '=', eventId)
    .where('status', 'in', PUBLIC_EVENT_STATUSES)
    .forShare()
    .executeTakeFirst();

function requireOpenAttendance(event, { state, following }, now) {
  const field = state === undefined ? 'following' : 'state';
  if (hasEventEnded(event, now)) {
    throw createValidationError({ [field]: 'event_ended' });
  }
  // A member may still unfollow a cancelled event or withdraw their answer.
  if (event.status === 'cancelled' && (state || following)) {
    throw createValidationError({ [field]: 'event_cancelled' });
  }
}

const upsertAttendance = (trx, key, { state, following }, now) =>
  trx
    .insertInto('attendance')
    .values({
      ...key,
      state,
      followed_at: following ? now : null,
      updated_at: now,
    })
    .onConflict(conflict =>
      conflict.columns(['event_id', 'user_id']).doUpdateSet({
        state,
        updated_at: now,
        ...(following !== undefined && {
          followed_at: following
            ? sql`coalesce(attendance.followed_at, ${now})`
            : null,
        }),
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * Applies `changes` to the attendance row at `key`, `{event_id, user_id}`.
 * Returns the row with the event's `going_count`.
 */
export const saveAttendance = ({ db, clock }, key, changes) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const event = requireFound(await lockPublicEvent(trx, key.event_id));
    requireOpenAttendance(event, changes, now);
    const attendance = await upsertAttendance(trx, key, changes, now);
    const going_count = await countRows(
      trx
        .selectFrom('attendance')
        .where('event_id', '=', key.event_id)
        .where('state', '=', 'going'),
    );
    return { ...attendance, going_count };
  });
