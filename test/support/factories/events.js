import { DAY, HOUR, toMs } from '@civar/domain/areaTime';
import { insertEvents } from '../../../server/features/events/queries.js';

/**
 * Inserts events. By default each is published, starts 24 hours after the
 * server clock's time and ends 2 hours after its `starts_at`.
 */
export function addEvents(server, events) {
  const now = server.clock.now();
  const rows = events.map(({ starts_at = +now + DAY, ...fields }) => ({
    title: 'Saz night',
    status: 'published',
    starts_at: new Date(starts_at),
    ends_at: new Date(toMs(starts_at) + 2 * HOUR),
    ...fields,
  }));
  return server.awaitWrite(insertEvents(server.db, rows, now));
}

export const addEvent = async (server, fields = {}) =>
  (await addEvents(server, [fields]))[0];

/** Inserts attendance rows. A follow begins at the server clock's time. */
export function addAttendance(server, event, members, { state, following }) {
  const now = server.clock.now();
  const rows = members.map(member => ({
    event_id: event.id,
    user_id: member.id,
    state,
    followed_at: following ? now : null,
    updated_at: now,
  }));
  return server.awaitWrite(
    server.db.insertInto('attendance').values(rows).execute(),
  );
}
