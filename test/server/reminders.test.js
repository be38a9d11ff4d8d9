import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { NOW, parseAreaTime } from '../support/area.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addMember } from '../support/factories/members.js';
import {
  addDevice,
  listNotificationRows,
} from '../support/factories/notifications.js';
import { runJobsAt } from '../support/jobs.js';
import { startTestServer } from '../support/server.js';

const START = '2026-10-18 20:00';
const DAY_BEFORE = '2026-10-17 20:00';
const HOUR_BEFORE = '2026-10-18 19:00';

let server;
let member;
let event;

const followEvent = () =>
  addAttendance(server, event, [member], { following: true });

const updateEvent = fields =>
  server.db
    .updateTable('events')
    .set(fields)
    .where('id', '=', event.id)
    .execute();

async function assertRemindedAt(...expectedTimes) {
  const rows = await listNotificationRows(server, member);
  assert.deepEqual(
    rows.map(row => row.sent_at),
    expectedTimes.map(parseAreaTime),
  );
}

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(NOW);
  member = await addMember(server);
  event = await addEvent(server, { starts_at: parseAreaTime(START) });
});
after(() => server.stop());

test('a follower is reminded once at 24 hours and once at 1 hour', async () => {
  await followEvent();

  await runJobsAt(server, '2026-10-17 19:59', DAY_BEFORE, '2026-10-18 18:59');
  await runJobsAt(server, HOUR_BEFORE, '2026-10-18 19:01', START);

  await assertRemindedAt(DAY_BEFORE, HOUR_BEFORE);
});

test('a reminder that was due before the follow is skipped', async () => {
  server.clock.set(parseAreaTime('2026-10-18 18:00'));
  await followEvent();

  await runJobsAt(server, '2026-10-18 18:00', HOUR_BEFORE);

  await assertRemindedAt(HOUR_BEFORE);
});

test('after a long outage only the latest due reminder is sent', async () => {
  await followEvent();

  await runJobsAt(server, '2026-10-18 19:30');

  await assertRemindedAt('2026-10-18 19:30');
});

test('no reminder is sent once the event has started', async () => {
  await followEvent();

  await runJobsAt(server, START);

  await assertRemindedAt();
});

test('no reminder is sent after unfollowing', async () => {
  await followEvent();
  await member.api.put(`/events/${event.id}/attendance`, {
    state: 'going',
    following: false,
  });

  await runJobsAt(server, DAY_BEFORE, HOUR_BEFORE);

  await assertRemindedAt();
});

test('no reminder is sent for a cancelled event', async () => {
  await followEvent();
  await updateEvent({ status: 'cancelled' });

  await runJobsAt(server, DAY_BEFORE, HOUR_BEFORE);

  await assertRemindedAt();
});

test('no reminder is sent while the events topic is off', async () => {
  await followEvent();
  await addDevice(member, { topics: ['news'] });

  await runJobsAt(server, DAY_BEFORE, HOUR_BEFORE);

  await assertRemindedAt();
});

test('a reminder with no recipient triggers no push lookup', async () => {
  await followEvent();
  await addDevice(member, { topics: ['news'] });
  await runJobsAt(server, DAY_BEFORE);
  await server.feed.flushChanges();
  const tags = [];
  server.feed.on('change', tag => tags.push(tag));

  await server.awaitWrite(runJobsAt(server, DAY_BEFORE));

  assert.deepEqual(tags, []);
});

test('moving an event moves its reminders', async () => {
  await followEvent();
  await runJobsAt(server, DAY_BEFORE);

  await updateEvent({
    starts_at: parseAreaTime('2026-10-25 20:00'),
    ends_at: parseAreaTime('2026-10-25 22:00'),
  });
  await runJobsAt(server, HOUR_BEFORE, '2026-10-24 20:00', '2026-10-25 19:00');

  await assertRemindedAt(DAY_BEFORE, '2026-10-24 20:00', '2026-10-25 19:00');
});

test('two servers running the job together send one reminder', async t => {
  const { settings, clock } = server;
  const otherServer = await startTestServer({
    env: { DATABASE_URL: settings.DATABASE_URL },
    clock,
  });
  t.after(() => otherServer.stop());
  await followEvent();

  await Promise.all([
    runJobsAt(server, DAY_BEFORE),
    runJobsAt(otherServer, DAY_BEFORE),
  ]);

  await assertRemindedAt(DAY_BEFORE);
});
