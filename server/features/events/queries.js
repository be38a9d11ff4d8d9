import { sql } from 'kysely';
import { PUBLIC_EVENT_STATUSES } from '@civar/domain/events';
import { foldText } from '@civar/domain/text';
import { containsAllWords } from '../../platform/conditions.js';

/** Requires a left join of the venue as `places`. */
export const EVENT_COLUMNS = [
  'events.id',
  'events.title',
  'events.body',
  'events.image_url',
  'events.starts_at',
  'events.ends_at',
  'events.status',
  'events.updated_at',
  sql`(
    SELECT count(*) FROM attendance AS going
    WHERE going.event_id = events.id AND going.state = 'going'
  )`.as('going_count'),
  sql`CASE WHEN places.id IS NOT NULL THEN json_build_object(
    'id', places.id, 'name', places.name, 'address', places.address,
    'lat', places.lat, 'lng', places.lng
  ) END`.as('place'),
];

/**
 * Selects published and cancelled events with `going_count` and `place`.
 * `place` and `place_id` are null unless the venue is published.
 */
export const selectPublicEvents = db =>
  db
    .selectFrom('events')
    .leftJoin('places', join =>
      join
        .onRef('places.id', '=', 'events.place_id')
        .on('places.status', '=', 'published'),
    )
    .select([...EVENT_COLUMNS, 'places.id as place_id'])
    .where('events.status', 'in', PUBLIC_EVENT_STATUSES);

export const matchesEventText = query =>
  containsAllWords(['events.title_folded', 'events.body_folded'], query);

/** Selects the public events that `userId` follows or has answered. */
export const selectMemberEvents = (db, userId) =>
  selectPublicEvents(db)
    .innerJoin('attendance', 'attendance.event_id', 'events.id')
    .select([
      'attendance.state',
      'attendance.following',
      'attendance.followed_at',
    ])
    .where('attendance.user_id', '=', userId)
    .where(sql`(attendance.following OR attendance.state IS NOT NULL)`)
    .orderBy('events.starts_at', 'desc')
    .orderBy('events.id');

/** Adds the folded search columns for the text fields present in `fields`. */
export const toEventRow = fields => ({
  ...fields,
  ...(fields.title !== undefined && { title_folded: foldText(fields.title) }),
  ...(fields.body !== undefined && { body_folded: foldText(fields.body) }),
});

export const insertEvents = (db, events, now) =>
  db
    .insertInto('events')
    .values(events.map(event => ({ ...toEventRow(event), updated_at: now })))
    .returningAll()
    .execute();
