import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { NOW, parseAreaTime } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import {
  addDevice,
  listNotificationRows,
} from '../support/factories/notifications.js';
import { runJobsAt } from '../support/jobs.js';
import { startTestServer } from '../support/server.js';

let server;

const addPharmacyShift = async (name, from, to) =>
  addShift(server, await addPlace(server, 'pharmacy', { name }), from, to);

/** Adds a shift from 18:00 to 08:30 on each of the given days of October. */
async function addNightShifts(...days) {
  for (const day of days) {
    await addPharmacyShift(
      'Şifa',
      `2026-10-${day} 18:00`,
      `2026-10-${day + 1} 08:30`,
    );
  }
}

async function addSubscriber() {
  const member = await addMember(server);
  await addDevice(member, { topics: ['pharmacy'] });
  return member;
}

const listSentTimes = async member =>
  (await listNotificationRows(server, member)).map(row => row.sent_at);

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.db.deleteFrom('duty_shifts').execute();
  server.clock.set(NOW);
});
after(() => server.stop());

test('the pharmacy notice is sent once a day, at 18:00', async () => {
  const member = await addSubscriber();
  await addNightShifts(16, 17);

  await runJobsAt(server, '2026-10-16 17:59', '2026-10-16 18:00');
  await runJobsAt(
    server,
    '2026-10-16 23:00',
    '2026-10-17 00:01',
    '2026-10-17 18:00',
  );

  assert.deepEqual(
    await listSentTimes(member),
    ['2026-10-16 18:00', '2026-10-17 18:00'].map(parseAreaTime),
  );
});

test("the pharmacy notice names only tonight's pharmacies", async () => {
  const member = await addSubscriber();
  await addPharmacyShift('Gündüz', '2026-10-16 09:00', '2026-10-16 19:00');
  await addPharmacyShift('Şifa', '2026-10-16 09:00', '2026-10-17 09:00');
  await addPharmacyShift('Çınar', '2026-10-16 19:00', '2026-10-17 08:30');
  await addPharmacyShift('Yarın', '2026-10-17 09:00', '2026-10-18 09:00');

  await runJobsAt(server, '2026-10-16 18:00');

  const [notice] = await listNotificationRows(server, member);
  assert.deepEqual(notice.params.names, ['Çınar', 'Şifa']);
});

test('the pharmacy notice goes only to members who turned it on', async () => {
  const memberWithoutDevice = await addMember(server);
  const memberWithDefaults = await addMember(server);
  await addDevice(memberWithDefaults);
  await addNightShifts(16);

  await runJobsAt(server, '2026-10-16 18:00');

  assert.deepEqual(await listSentTimes(memberWithoutDevice), []);
  assert.deepEqual(await listSentTimes(memberWithDefaults), []);
});

test('the pharmacy notice waits for a roster that is published late', async () => {
  const member = await addSubscriber();
  await runJobsAt(server, '2026-10-16 18:00', '2026-10-16 19:15');

  await addNightShifts(16);
  await server.runPeriodicJobs();

  assert.deepEqual(await listSentTimes(member), [
    parseAreaTime('2026-10-16 19:15'),
  ]);
});

test('only admins are warned, once, three days before the roster runs out', async () => {
  await addNightShifts(15, 16, 17, 18, 19);
  const admin = await addAdmin(server);
  const member = await addMember(server);

  await runJobsAt(server, '2026-10-17 08:29', '2026-10-17 08:30');
  await runJobsAt(server, '2026-10-18 12:00', '2026-10-21 12:00');

  assert.deepEqual(await listSentTimes(admin), [
    parseAreaTime('2026-10-17 08:30'),
  ]);
  assert.deepEqual(await listSentTimes(member), []);
});

test('shifts after a missing day do not suppress the roster warning', async () => {
  await addNightShifts(15, 16, 18, 19, 20);
  const admin = await addAdmin(server);

  await server.runPeriodicJobs();

  const [warning] = await listNotificationRows(server, admin);
  assert.equal(
    warning.params.ends_at,
    parseAreaTime('2026-10-17 08:30').toISOString(),
  );
});
