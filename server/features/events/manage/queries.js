import { sql } from 'kysely';
import { buildRecordUpdate } from '../../../platform/records.js';
import { isManagedBy } from '../../places/manage/queries.js';
import { EVENT_COLUMNS, matchesEventText, toEventRow } from '../queries.js';

const selectManagedEvents = db =>
  db
    .selectFrom('events')
    .leftJoin('places', 'places.id', 'events.place_id')
    .leftJoin('profiles', 'profiles.id', 'events.created_by')
    .select([
      ...EVENT_COLUMNS,
      'events.place_id',
      'events.note',
      'events.created_by',
      'profiles.display_name as creator_name',
    ]);

export const findManagedEvent = (db, id) =>
  selectManagedEvents(db).where('events.id', '=', id).executeTakeFirst();

/** Orders pending events first, then upcoming by start, then past latest first. */
export const selectEventList = (db, member, { q, status }, now) =>
  selectManagedEvents(db)
    .where(isManagedBy(member))
    .where(matchesEventText(q))
    .where(eb => eb.and({ 'events.status': status }))
    .orderBy(sql`events.status = 'pending'`, 'desc')
    .orderBy(sql`CASE WHEN events.ends_at > ${now} THEN events.starts_at END`)
    .orderBy('events.starts_at', 'desc')
    .orderBy('events.id');

/** Returns the event counts of the manage summary. */
export const countManagedEvents = ({ db, clock }, member) =>
  db
    .selectFrom('events')
    .leftJoin('places', 'places.id', 'events.place_id')
    .where(isManagedBy(member))
    .select(({ fn }) => [
      fn
        .countAll()
        .filterWhere('events.status', '=', 'pending')
        .as('pending_event_count'),
      fn
        .countAll()
        .filterWhere('events.status', '=', 'published')
        .filterWhere('ends_at', '>', clock.now())
        .as('upcoming_event_count'),
    ])
    .executeTakeFirst();

export const updateEventRow = (trx, id, changes, now) =>
  buildRecordUpdate(trx, 'events', id, toEventRow(changes), now)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function listFollowerIds(trx, eventId) {
  const rows = await trx
    .selectFrom('attendance')
    .select('user_id')
    .where('event_id', '=', eventId)
    .where('following', '=', true)
    .execute();
  return rows.map(row => row.user_id);
}
