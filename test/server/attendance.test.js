import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR, MINUTE, toMs } from '@civar/domain/areaTime';
import { NOW } from '../support/area.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addMember } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

let member;
let event;
beforeEach(async () => {
  server.clock.set(NOW);
  member = await addMember(server);
  event = await addEvent(server);
});

const putAttendance = (changes, caller = member) =>
  caller.api.put(`/events/${event.id}/attendance`, changes);
const getGoingCount = async () =>
  (await server.api.get(`/events/${event.id}`)).body.going_count;

test('only going members are counted, each once', async () => {
  const counts = [];
  for (const state of ['going', 'going', 'maybe', 'going', 'not_going']) {
    await putAttendance({ state });
    counts.push(await getGoingCount());
  }
  assert.deepEqual(counts, [1, 1, 0, 1, 0]);
});

test('concurrent answers are all counted', async () => {
  const members = await Promise.all(
    Array.from({ length: 25 }, () => addMember(server)),
  );
  await Promise.all(
    members.map(caller => putAttendance({ state: 'going' }, caller)),
  );
  assert.equal(await getGoingCount(), 25);
});

test('deleting an account removes it from the count', async () => {
  await putAttendance({ state: 'going' });
  assert.equal(await getGoingCount(), 1);
  await member.api.delete('/me');
  assert.equal(await getGoingCount(), 0);
});

test('state and following change independently', async () => {
  const results = [];
  for (const changes of [
    { following: true },
    { state: 'not_going' },
    { following: false },
  ]) {
    const { body } = await putAttendance(changes);
    results.push([body.state, body.following]);
  }
  assert.deepEqual(results, [
    [null, true],
    ['not_going', true],
    ['not_going', false],
  ]);
});

test('following again keeps followed_at', async () => {
  await putAttendance({ following: true });
  server.clock.set(toMs(NOW) + MINUTE);
  const { body } = await putAttendance({ following: true });
  assert.equal(toMs(body.followed_at), toMs(NOW));
});

test('attendance is refused from ends_at', async () => {
  const ends_at = new Date(toMs(NOW) + 1);
  event = await addEvent(server, { starts_at: toMs(NOW) - HOUR, ends_at });
  assert.equal((await putAttendance({ state: 'going' })).status, 200);
  server.clock.set(ends_at);
  const { status, body } = await putAttendance({ state: 'maybe' });
  assert.deepEqual(
    [status, body.error.fields],
    [422, { state: 'event_ended' }],
  );
});

test('a cancelled event refuses an answer', async () => {
  event = await addEvent(server, { status: 'cancelled' });
  const { body } = await putAttendance({ state: 'going' });
  assert.deepEqual(body.error.fields, { state: 'event_cancelled' });
});

test('a cancelled event can be unfollowed', async () => {
  event = await addEvent(server, { status: 'cancelled' });
  await addAttendance(server, event, [member], { following: true });
  assert.equal(
    (await putAttendance({ following: false })).body.following,
    false,
  );
});

test('a pending event cannot be attended', async () => {
  event = await addEvent(server, { status: 'pending' });
  assert.equal((await putAttendance({ state: 'going' })).status, 404);
});

test('an invalid body is a 422', async () => {
  for (const body of [{}, null, [], { state: 'yes' }, { following: 'true' }]) {
    assert.equal((await putAttendance(body)).status, 422);
  }
});

test("/me/events has only the caller's attendance", async () => {
  await putAttendance({ state: 'going' }, await addMember(server));
  event = await addEvent(server);
  await putAttendance({ state: 'maybe', following: true });
  const { items } = (await member.api.get('/me/events')).body;
  assert.deepEqual(
    items.map(({ id, state, following }) => [id, state, following]),
    [[event.id, 'maybe', true]],
  );
});
