import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '@civar/domain/areaTime';
import { CLOSE_CODES } from '../../server/features/notifications/push/protocol.js';
import { startAuthServer } from '../support/auth.js';
import { addMember, signIn } from '../support/factories/members.js';
import {
  addBroadcast,
  addDevice,
  addNotification,
} from '../support/factories/notifications.js';
import { connectDevice, openSocket } from '../support/pushSocket.js';
import { startTestServer } from '../support/server.js';

let server;
let member;

const advanceClock = ms => server.clock.set(+server.clock.now() + ms);
const connectMember = async fields =>
  connectDevice(server, await addDevice(member, fields));

before(async () => {
  server = await startAuthServer();
});
beforeEach(async () => {
  advanceClock(DAY);
  member = await addMember(server);
});
after(() => server.stop());

test('a notification reaches a socket on another server', async t => {
  const { DATABASE_URL } = server.settings;
  const otherServer = await startTestServer({ env: { DATABASE_URL } });
  t.after(() => otherServer.stop());
  const socket = await connectDevice(otherServer, await addDevice(member));

  await addNotification(server, member, { title: 'Road works' });

  assert.equal(await socket.readTitle(), 'Road works');
});

test("a socket does not receive another member's notification", async () => {
  const socket = await connectMember();

  await addNotification(server, await addMember(server), { title: 'Private' });
  await addBroadcast(server, { title: 'Public' });

  assert.equal(await socket.readTitle(), 'Public');
});

test('a device does not receive a topic that it has turned off', async () => {
  const socket = await connectMember({ topics: ['events'] });

  await addBroadcast(server, { title: 'News', topic: 'news' });
  await addBroadcast(server, { title: 'Event', topic: 'events' });

  assert.equal(await socket.readTitle(), 'Event');
});

test('a socket opened before its token is registered becomes ready', async () => {
  const { token } = (await server.api.post('/push/tokens')).body;
  const socket = await openSocket(server);
  socket.sendMessage({ type: 'authenticate', token });
  socket.sendMessage({ type: 'ping' });
  assert.deepEqual(await socket.readMessage(), { type: 'pong' });

  await addDevice(member, { token });

  assert.deepEqual(await socket.readMessage(), { type: 'ready' });
});

test('catch-up sends the latest five notifications, oldest first', async () => {
  const token = await addDevice(member);
  for (const title of ['1', '2', '3', '4', '5', '6']) {
    advanceClock(1);
    await addNotification(server, member, { title });
  }

  const socket = await connectDevice(server, token);

  assert.deepEqual(socket.catchUpTitles, ['2', '3', '4', '5', '6']);
});

test('catch-up omits read and expired notifications', async () => {
  const token = await addDevice(member);
  await addNotification(server, member, { title: 'Read' });
  await member.api.put('/me/notifications/read');
  await addNotification(server, member, {
    title: 'Expired',
    expires_at: server.clock.now(),
  });
  await addBroadcast(server, { title: 'Unread' });

  const socket = await connectDevice(server, token);

  assert.deepEqual(socket.catchUpTitles, ['Unread']);
});

test("sign-out closes that session's socket and no other", async () => {
  const socket = await connectMember();
  const otherToken = await addDevice(await signIn(server, member));
  const otherSocket = await connectDevice(server, otherToken);

  await member.api.post('/auth/sign-out');
  await addNotification(server, member, { title: 'Still signed in' });

  assert.equal(await socket.closeCode, CLOSE_CODES.unregistered);
  assert.equal(await otherSocket.readTitle(), 'Still signed in');
});

test('a password reset closes the socket', async () => {
  const socket = await connectMember();
  const challenge = await server.requestChallenge('request-reset', {
    email: member.email,
  });

  await server.api.post('/auth/reset-password', {
    ...challenge,
    password: 'a new password',
  });

  assert.equal(await socket.closeCode, CLOSE_CODES.unregistered);
});

test('account deletion closes the socket', async () => {
  const socket = await connectMember();

  await member.api.delete('/me');

  assert.equal(await socket.closeCode, CLOSE_CODES.unregistered);
});

test('a token refresh keeps the device registered', async () => {
  const socket = await connectMember();
  const { refresh_token } = member.tokens;

  await server.api.post('/auth/refresh', { refresh_token });
  await addNotification(server, member, { title: 'After refresh' });

  assert.equal(await socket.readTitle(), 'After refresh');
});

test("registering another session's token returns 422", async () => {
  const token = await addDevice(await addMember(server));

  const response = await member.api.put('/me/device', {
    token,
    topics: [],
    language: 'en',
  });

  assert.deepEqual(response.body.error.fields, { token: 'invalid' });
});

for (const text of [
  'not JSON',
  'null',
  '{"type":"ping"}',
  '{"type":"authenticate"}',
]) {
  test(`the first message ${text} closes the socket`, async () => {
    const socket = await openSocket(server);

    socket.sendText(text);

    assert.equal(await socket.closeCode, CLOSE_CODES.invalidMessage);
  });
}

test('a lost change feed makes clients reconnect and catch up', async () => {
  const socket = await connectMember();

  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query ~ '^(SELECT$|NOTIFY changes)'
  `.execute(server.db);

  assert.equal(await socket.closeCode, CLOSE_CODES.retry);
});
