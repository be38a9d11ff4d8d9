import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { listNotifications } from '../support/factories/notifications.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const admin = await addAdmin(server);
const putEvent = (event, changes) =>
  admin.api.put(`/events/${event.id}`, changes);
const listKinds = async member =>
  (await listNotifications(member)).map(({ kind }) => kind);

async function addFollowedEvent(fields) {
  const event = await addEvent(server, {
    starts_at: '2026-10-20T20:00:00+03:00',
    ...fields,
  });
  const follower = await addMember(server);
  await addAttendance(server, event, [follower], { following: true });
  return { event, follower };
}

// Each row is the saved status, the changes and the follower's notifications.
for (const [status, changes, expectedKinds] of [
  ['published', { status: 'cancelled' }, ['event_cancelled']],
  ['published', { status: 'rejected' }, ['event_cancelled']],
  ['published', { starts_at: '2026-10-20T16:00:00Z' }, ['event_rescheduled']],
  ['published', { ends_at: '2026-10-20T18:00:00Z' }, ['event_rescheduled']],
  ['published', { starts_at: '2026-10-20T17:00:00Z', title: 'New' }, []],
  ['cancelled', { status: 'published' }, ['event_reinstated']],
  ['cancelled', { status: 'cancelled' }, []],
  ['cancelled', { starts_at: '2026-10-20T16:00:00Z' }, []],
]) {
  test(`${JSON.stringify(changes)} on a ${status} event sends followers [${expectedKinds}]`, async () => {
    const { event, follower } = await addFollowedEvent({ status });
    assert.equal((await putEvent(event, changes)).status, 200);
    assert.deepEqual(await listKinds(follower), expectedKinds);
  });
}

test('a time change names the new time', async () => {
  const { event, follower } = await addFollowedEvent();
  await putEvent(event, { starts_at: '2026-10-20T19:15:00+03:00' });
  const [notification] = await listNotifications(follower);
  assert.match(notification.body, /Tuesday 20 October, 19:15/);
});

test('an attendee who does not follow is not notified', async () => {
  const event = await addEvent(server);
  const attendee = await addMember(server);
  await addAttendance(server, event, [attendee], { state: 'going' });
  await putEvent(event, { status: 'cancelled' });
  assert.deepEqual(await listKinds(attendee), []);
});

test('deleting an upcoming event notifies its followers', async () => {
  const { event, follower } = await addFollowedEvent();
  await admin.api.delete(`/events/${event.id}`);
  assert.deepEqual(await listKinds(follower), ['event_cancelled']);
});

test('deleting a past event notifies nobody', async () => {
  const { event, follower } = await addFollowedEvent({
    starts_at: '2026-10-01T10:00Z',
  });
  await admin.api.delete(`/events/${event.id}`);
  assert.deepEqual(await listKinds(follower), []);
});

for (const [status, expectedKind] of [
  ['published', 'event_approved'],
  ['rejected', 'event_rejected'],
]) {
  test(`the creator receives one ${expectedKind} with the note`, async () => {
    const creator = await addMember(server);
    const event = await addEvent(server, {
      status: 'pending',
      created_by: creator.id,
    });
    await putEvent(event, { status, note: 'Add the price.' });
    await putEvent(event, { status, note: 'Add the price.' });
    assert.deepEqual(await listKinds(creator), [expectedKind]);
    assert.match((await listNotifications(creator))[0].body, /Add the price\./);
  });
}
