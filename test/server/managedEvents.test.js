import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addEvent, addEvents } from '../support/factories/events.js';
import { addOwnedHotel } from '../support/factories/manage.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

async function addOwner() {
  const { hotel, owner } = await addOwnedHotel(server);
  return { ...owner, place_id: hotel.id };
}

const admin = await addAdmin(server);
const owner = await addOwner();
const otherOwner = await addOwner();
const { place_id } = owner;

const REQUIRED_FIELDS = {
  title: 'Night swim',
  starts_at: '2026-10-20T18:00:00.000Z',
  ends_at: '2026-10-20T20:00:00.000Z',
};
const postEvent = (caller, fields) =>
  caller.api.post('/events', { ...REQUIRED_FIELDS, ...fields });
const putEvent = (caller, event, changes) =>
  caller.api.put(`/events/${event.id}`, changes);

test("an admin's event is published by default", async () => {
  const { status, body } = await postEvent(admin);
  assert.equal(status, 201);
  assert.equal(
    (await server.api.get(`/events/${body.id}`)).body.status,
    'published',
  );
});

test("an owner's event starts pending whatever status is sent", async () => {
  const { body } = await postEvent(owner, { place_id, status: 'published' });
  assert.deepEqual([body.status, body.created_by], ['pending', owner.id]);
});

test("an owner's event requires a venue", async () => {
  assert.deepEqual((await postEvent(owner)).body.error.fields, {
    place_id: 'required',
  });
});

test("an owner cannot create an event at another owner's place", async () => {
  assert.equal((await postEvent(otherOwner, { place_id })).status, 403);
});

test("an owner cannot move an event to another owner's place", async () => {
  const event = await addEvent(server, { place_id, status: 'pending' });
  const { status } = await putEvent(owner, event, {
    place_id: otherOwner.place_id,
  });
  assert.equal(status, 403);
});

test("an owner can neither read nor change another place's event", async () => {
  for (const venueId of [place_id, null]) {
    const event = await addEvent(server, {
      place_id: venueId,
      status: 'pending',
    });
    const read = await otherOwner.api.get(`/manage/events/${event.id}`);
    const write = await putEvent(otherOwner, event, {
      place_id: otherOwner.place_id,
    });
    assert.deepEqual([read.status, write.status], [403, 403]);
  }
});

// Each row is the saved status, the changes, and the new status or HTTP error.
for (const [status, changes, expected] of [
  ['pending', { title: 'New' }, 'pending'],
  ['pending', { status: 'published' }, 403],
  ['pending', { status: 'cancelled' }, 403],
  ['rejected', { title: 'New' }, 'pending'],
  ['rejected', { status: 'published' }, 403],
  ['published', { status: 'cancelled' }, 'cancelled'],
  ['published', { status: 'cancelled', title: 'New' }, 403],
  ['published', { status: 'pending' }, 403],
  ['published', { title: 'New' }, 403],
  ['cancelled', { status: 'published' }, 403],
  ['cancelled', { title: 'New' }, 403],
]) {
  test(`an owner's ${JSON.stringify(changes)} on a ${status} event gives ${expected}`, async () => {
    const event = await addEvent(server, { place_id, status });
    const response = await putEvent(owner, event, changes);
    assert.equal(response.body.status ?? response.status, expected);
  });
}

test("an owner's cancellation may repeat unchanged fields", async () => {
  const { body: event } = await postEvent(admin, { place_id });
  const { body } = await putEvent(owner, event, {
    ...event,
    status: 'cancelled',
  });
  assert.equal(body.status, 'cancelled');
});

test('an admin cannot cancel an event that was never published', async () => {
  const event = await addEvent(server, { place_id, status: 'pending' });
  const { body } = await putEvent(admin, event, { status: 'cancelled' });
  assert.deepEqual(body.error.fields, { status: 'invalid' });
});

test('resubmitting clears the rejection note', async () => {
  const event = await addEvent(server, {
    place_id,
    status: 'rejected',
    note: 'Add a price.',
  });
  assert.equal(
    (await putEvent(owner, event, { body: 'Free' })).body.note,
    null,
  );
});

test('a PUT keeps the fields that it omits', async () => {
  const event = await addEvent(server, { place_id, body: 'Bring a towel.' });
  const { body } = await putEvent(admin, event, { title: 'New' });
  assert.deepEqual(
    [body.title, body.body, body.place_id],
    ['New', 'Bring a towel.', place_id],
  );
});

test('an approval of an event that the owner has since edited is a 409', async () => {
  const event = await addEvent(server, { place_id, status: 'pending' });
  await putEvent(owner, event, { title: 'New' });
  const { status } = await putEvent(admin, event, {
    status: 'published',
    updated_at: event.updated_at,
  });
  assert.equal(status, 409);
});

for (const [field, value, code] of [
  ['title', ' ', 'required'],
  ['title', 'x'.repeat(121), 'too_long:120'],
  ['ends_at', REQUIRED_FIELDS.starts_at, 'ends_before_start'],
  ['starts_at', '2026-02-31T10:00:00Z', 'invalid'],
  ['place_id', randomUUID(), 'invalid'],
  ['image_url', 'poster.jpg', 'bad_image'],
  ['image_url', `/api/images/${randomUUID()}`, 'bad_image'],
]) {
  test(`POST and PUT refuse ${field} with ${code}`, async () => {
    const { body: event } = await postEvent(admin);
    for (const { body } of [
      await postEvent(admin, { [field]: value }),
      await putEvent(admin, event, { [field]: value }),
    ]) {
      assert.deepEqual(body.error.fields, { [field]: code });
    }
  });
}

test('only an admin deletes an event', async () => {
  const path = `/events/${(await addEvent(server, { place_id })).id}`;
  assert.equal((await owner.api.delete(path)).status, 403);
  assert.equal((await admin.api.delete(path)).status, 204);
  assert.equal((await server.api.get(path)).status, 404);
});

test('an event outlives its creator', async () => {
  const creator = await addOwner();
  const event = await addEvent(server, { created_by: creator.id });
  await creator.api.delete('/me');
  assert.equal(
    (await admin.api.get(`/manage/events/${event.id}`)).body.created_by,
    null,
  );
});

async function addOwnerWithEvents() {
  const newOwner = await addOwner();
  const events = [
    { title: 'Older', starts_at: '2026-10-01T10:00Z' },
    { title: 'Recent', starts_at: '2026-10-10T10:00Z' },
    { title: 'Later', starts_at: '2026-10-25T10:00Z' },
    { title: 'Sooner', starts_at: '2026-10-20T10:00Z' },
    { title: 'Pending', starts_at: '2026-10-30T10:00Z', status: 'pending' },
  ];
  await addEvents(
    server,
    events.map(event => ({ ...event, place_id: newOwner.place_id })),
  );
  await addEvent(server, { place_id, status: 'pending' });
  return newOwner;
}

test("an owner's list has their pending, upcoming and past events in that order", async () => {
  const { api } = await addOwnerWithEvents();
  const { items } = (await api.get('/manage/events')).body;
  assert.deepEqual(
    items.map(event => event.title),
    ['Pending', 'Sooner', 'Later', 'Recent', 'Older'],
  );
});

test("an owner's summary counts only their events", async () => {
  const { api } = await addOwnerWithEvents();
  const { body } = await api.get('/manage/summary');
  assert.deepEqual(
    [body.pending_event_count, body.upcoming_event_count],
    [1, 2],
  );
});
