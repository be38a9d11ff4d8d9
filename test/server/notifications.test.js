import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY } from '@civar/domain/areaTime';
import { notifyMembers } from '../../server/features/notifications/create.js';
import { addAdmin, addMember, signIn } from '../support/factories/members.js';
import { addAuthor } from '../support/factories/news.js';
import {
  addBroadcast,
  addDevice,
  addNotification,
  listNotificationTitles,
  listNotifications,
} from '../support/factories/notifications.js';
import { startTestServer } from '../support/server.js';

let server;
let member;

const advanceClock = ms => server.clock.set(+server.clock.now() + ms);
const getUnreadCount = async ({ api }) =>
  (await api.get('/me/notifications/unread')).body.unread_count;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  advanceClock(DAY);
  member = await addMember(server);
});
after(() => server.stop());

test('history pages through personal rows and broadcasts, newest first', async () => {
  await addNotification(server, member, { title: 'First' });
  advanceClock(1);
  await addBroadcast(server, { title: 'Second' });
  advanceClock(1);
  await addNotification(server, member, { title: 'Third' });

  const firstPage = (await member.api.get('/me/notifications?per_page=2')).body;
  const lastPage = (
    await member.api.get(`/me/notifications?before=${firstPage.next}`)
  ).body;

  assert.deepEqual(
    [firstPage, lastPage].map(page => page.items.map(item => item.title)),
    [['Third', 'Second'], ['First']],
  );
});

test("history uses the profile's language unless the query names one", async () => {
  const message = { kind: 'edit_approved', params: { name: 'Kaplıca Otel' } };
  await notifyMembers(server.db, [member.id], message, server.clock.now());

  const { body } = await member.api.get('/me/notifications?language=tr');

  assert.equal(body.items[0].title, 'Değişikliğiniz onaylandı');
  assert.deepEqual(await listNotificationTitles(member), [
    'Your edit was approved',
  ]);
});

test("an article's notification holds its headline and excerpt", async () => {
  const admin = await addAdmin(server);

  await admin.api.post('/articles', {
    title: 'Terraces reopen',
    body: 'A **new** path leads to the top.',
    author_id: (await addAuthor(server)).id,
    status: 'published',
    notify_readers: true,
  });

  const [{ title, body }] = await listNotifications(member);
  assert.deepEqual(
    [title, body],
    ['Terraces reopen', 'A new path leads to the top.'],
  );
});

test('a new member does not inherit earlier broadcasts', async () => {
  await addBroadcast(server, { title: 'Road works' });
  advanceClock(1);

  assert.deepEqual(await listNotifications(await addMember(server)), []);
});

test('a broadcast is marked read per member', async () => {
  const otherMember = await addMember(server);
  const { id } = await addBroadcast(server, { title: 'Road works' });

  await member.api.put(`/me/notifications/${id}/read`);

  assert.equal(await getUnreadCount(member), 0);
  assert.equal(await getUnreadCount(otherMember), 1);
});

test('one notification can be marked read by its key', async () => {
  await addNotification(server, member, { title: 'A', idempotency_key: 'a:1' });
  await addNotification(server, member, { title: 'B' });

  const { body } = await member.api.put('/me/notifications/a%3A1/read');

  assert.deepEqual(body, { unread_count: 1 });
});

test('marking all read covers personal rows and broadcasts', async () => {
  await addNotification(server, member, { title: 'A' });
  await addBroadcast(server, { title: 'B' });

  const { body } = await member.api.put('/me/notifications/read');

  assert.deepEqual(body, { unread_count: 0 });
});

test("marking another member's notification returns 404", async () => {
  const otherMember = await addMember(server);
  await addNotification(server, member, { title: 'Private' });
  const [{ id }] = await listNotifications(member);

  const response = await otherMember.api.put(`/me/notifications/${id}/read`);

  assert.equal(response.status, 404);
  assert.equal(await getUnreadCount(member), 1);
});

test('what was sent while a topic was off stays out of history', async () => {
  await addDevice(member, { topics: [] });
  await addNotification(server, member, { title: 'Personal' });
  await addBroadcast(server, { title: 'Broadcast' });

  await addDevice(member, { topics: ['news'] });

  assert.deepEqual(await listNotifications(member), []);
});

test('one device with the topic on is enough', async () => {
  await addDevice(member, { topics: [] });
  await addDevice(await signIn(server, member), { topics: ['news'] });

  await addBroadcast(server, { title: 'News' });

  assert.deepEqual(await listNotificationTitles(member), ['News']);
});

test('the system topic cannot be turned off', async () => {
  await addDevice(member, { topics: [] });

  await addBroadcast(server, { title: 'Water cut', topic: 'system' });

  assert.deepEqual(await listNotificationTitles(member), ['Water cut']);
});
