import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR, toMs } from '@civar/domain/areaTime';
import { NOW } from '../support/area.js';
import { addEvent, addEvents } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(async () => {
  server.clock.set(NOW);
  await server.awaitWrite(server.db.deleteFrom('events').execute());
});

const addHours = hours => new Date(toMs(NOW) + hours * HOUR);
const getBody = async path => (await server.api.get(path)).body;
const getTitles = events => events.map(event => event.title);
const listTitles = async path => getTitles((await getBody(path)).items);
const addEventsAtHours = hourOffsets =>
  addEvents(
    server,
    hourOffsets.map(hours => ({
      title: `${hours}`,
      starts_at: addHours(hours),
    })),
  );
const setPlaceStatus = (place, status) =>
  server.awaitWrite(
    server.db
      .updateTable('places')
      .set({ status })
      .where('id', '=', place.id)
      .execute(),
  );

test('upcoming events include those in progress, soonest first', async () => {
  await addEventsAtHours([48, -5, -1, 3]);
  assert.deepEqual(await listTitles('/events'), ['-1', '3', '48']);
});

test('past events are paged latest first by cursor', async () => {
  await addEventsAtHours([-30, -10, -20, 5]);
  const path = '/events?period=past&per_page=2';
  const { items, next } = await getBody(path);
  assert.deepEqual(getTitles(items), ['-10', '-20']);
  assert.deepEqual(await listTitles(`${path}&before=${next}`), ['-30']);
});

test('cached lists move an event to the past at its end', async () => {
  const event = await addEvent(server);
  const listPeriods = () =>
    Promise.all(['/events', '/events?period=past'].map(listTitles));
  assert.deepEqual(await listPeriods(), [[event.title], []]);
  server.clock.set(event.ends_at);
  assert.deepEqual(await listPeriods(), [[], [event.title]]);
});

test('pending and rejected events are not public', async () => {
  const events = await addEvents(server, [
    { status: 'pending' },
    { status: 'rejected' },
  ]);
  assert.deepEqual(await listTitles('/events'), []);
  for (const { id } of events) {
    for (const path of [`/events/${id}`, `/events/${id}/calendar.ics`]) {
      assert.equal((await server.api.get(path)).status, 404);
    }
  }
});

test('Home has the next five events that are not cancelled', async () => {
  await addEventsAtHours([-9, 1, 3, 4, 5, 6, 7]);
  await addEvent(server, { starts_at: addHours(2), status: 'cancelled' });
  const { events } = await getBody('/home');
  assert.deepEqual(getTitles(events), ['1', '3', '4', '5', '6']);
});

test('q ignores Turkish letter forms', async () => {
  await addEvents(server, [{ title: 'Kaplıca Şenliği' }, { title: 'Pazar' }]);
  assert.deepEqual(await listTitles('/events?q=SENLIGI+kaplica'), [
    'Kaplıca Şenliği',
  ]);
});

test("a place's list has only its events, including a new one", async () => {
  const place = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const path = `/events?place_id=${place.id}`;
  assert.deepEqual(await listTitles(path), []);
  await addEvents(server, [
    { title: 'Here', place_id: place.id },
    { title: 'Elsewhere' },
  ]);
  assert.deepEqual(await listTitles(path), ['Here']);
});

test('a venue is omitted only while it is hidden', async () => {
  const place = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const event = await addEvent(server, { place_id: place.id });
  const getVenue = async () => {
    const body = await getBody(`/events/${event.id}`);
    return [body.place_id, body.place?.name];
  };
  assert.deepEqual(await getVenue(), [place.id, 'Ada Otel']);
  await setPlaceStatus(place, 'hidden');
  assert.deepEqual(await getVenue(), [null, undefined]);
  await setPlaceStatus(place, 'published');
  assert.deepEqual(await getVenue(), [place.id, 'Ada Otel']);
});

test('an event outlives its venue', async () => {
  const place = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const event = await addEvent(server, { place_id: place.id });
  await server.awaitWrite(
    server.db.deleteFrom('places').where('id', '=', place.id).execute(),
  );
  assert.equal((await getBody(`/events/${event.id}`)).place, null);
});

test('a public event has neither the note nor the creator', async () => {
  const event = await addEvent(server, { note: 'Private' });
  const body = await getBody(`/events/${event.id}`);
  assert.deepEqual(
    [body.id, body.note, body.created_by],
    [event.id, undefined, undefined],
  );
});

test('the calendar file has the times in UTC', async () => {
  const event = await addEvent(server, {
    starts_at: '2026-10-16T20:30:00+03:00',
  });
  const { headers, body } = await server.api.get(
    `/events/${event.id}/calendar.ics`,
  );
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  assert.match(
    String(body),
    /DTSTART:20261016T173000Z\r\nDTEND:20261016T193000Z/,
  );
});

test('the calendar file escapes the description', async () => {
  const event = await addEvent(server, { body: 'Çay; simit\nEND:VEVENT' });
  const lines = String(await getBody(`/events/${event.id}/calendar.ics`)).split(
    '\r\n',
  );
  assert.ok(lines.includes('DESCRIPTION:Çay\\; simit\\nEND:VEVENT'));
});
