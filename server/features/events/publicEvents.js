import { selectCursorPage } from '../../platform/cursor.js';
import { requireFound } from '../../platform/errors.js';
import { selectPage } from '../../platform/records.js';
import { matchesEventText, selectPublicEvents } from './queries.js';

const HOME_EVENT_COUNT = 5;

// `venue_id` is set even while the venue is hidden, so that publishing the
// venue again invalidates the cached event.
const selectWithVenueId = db =>
  selectPublicEvents(db).select('events.place_id as venue_id');

/** Adds the cache tags of one row to `scope` and returns its public fields. */
function trackEvent(scope, { venue_id, ...event }) {
  scope.addTags(`events.id:${event.id}`, `attendance.event_id:${event.id}`);
  if (venue_id) {
    scope.addTags(`places.id:${venue_id}`);
  }
  return event;
}

/** Expires `scope` when the next event moves from upcoming to past. */
export async function expireAtNextEventEnd(db, scope) {
  const { nextEnd } = await db
    .selectFrom('events')
    .select(eb => eb.fn.min('ends_at').as('nextEnd'))
    .where('ends_at', '>', scope.now)
    .executeTakeFirst();
  scope.expireAt(nextEnd);
}

const selectPeriodPage = (select, query, now) =>
  query.period === 'past'
    ? selectCursorPage(
        select.where('events.ends_at', '<=', now),
        'events.starts_at',
        query,
      )
    : selectPage(
        select
          .where('events.ends_at', '>', now)
          .orderBy('events.starts_at')
          .orderBy('events.id'),
        query,
      );

export async function loadEventPage(db, scope, query) {
  const { q, place_id, status } = query;
  const select = selectWithVenueId(db)
    .where(matchesEventText(q))
    .where(eb => eb.and({ 'places.id': place_id, 'events.status': status }));
  if (place_id) {
    scope.addTags(`events.place_id:${place_id}`, `places.id:${place_id}`);
  } else {
    scope.addTags('events');
  }
  const [page] = await Promise.all([
    selectPeriodPage(select, query, scope.now),
    expireAtNextEventEnd(db, scope),
  ]);
  return { ...page, items: page.items.map(row => trackEvent(scope, row)) };
}

/** Returns the next published events, including those in progress. */
export const loadHomeEvents = (db, parentScope) =>
  parentScope.loadPart('home-events', async scope => {
    const query = { status: 'published', page: 1, per_page: HOME_EVENT_COUNT };
    return (await loadEventPage(db, scope, query)).items;
  });

/** Returns a published or cancelled event, or throws a 404. */
export async function loadPublicEvent(db, scope, id) {
  const row = await selectWithVenueId(db)
    .where('events.id', '=', id)
    .executeTakeFirst();
  return trackEvent(scope, requireFound(row));
}
