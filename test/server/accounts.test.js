import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { runAdmin } from '../support/admin.js';
import { startAuthServer } from '../support/auth.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addDevice } from '../support/factories/notifications.js';
import { addReview } from '../support/factories/reviews.js';

let server;
before(async () => {
  server = await startAuthServer();
});
beforeEach(() => server.db.deleteFrom('profiles').execute());
after(() => server.stop());

test('PUT /me changes only the given field', async () => {
  const { api } = await addMember(server);
  const { body } = await api.put('/me', { display_name: '  Ayşe   Demir ' });
  assert.deepEqual([body.display_name, body.language], ['Ayşe Demir', 'en']);
});

test('PUT /me ignores the role, the address and the avatar', async () => {
  const { api, email } = await addMember(server);
  const { body } = await api.put('/me', {
    role: 'admin',
    is_admin: true,
    email: 'other@example.com',
    avatar_url: 'https://other.example/photo.jpg',
  });
  assert.deepEqual(
    [body.role, body.email, body.avatar_url],
    ['member', email, null],
  );
});

test('PUT /me with a stale updated_at gets a 409', async () => {
  const { api, updated_at } = await addMember(server);
  await api.put('/me', { language: 'tr' });
  const { status } = await api.put('/me', { display_name: 'Ayşe', updated_at });
  assert.equal(status, 409);
});

test('deleting an account ends its session', async () => {
  const { api } = await addMember(server);
  assert.equal((await api.delete('/me')).status, 204);
  assert.equal((await api.get('/me')).status, 401);
});

test('deleting an account deletes its personal records', async () => {
  const member = await addMember(server, {
    owns: [await addPlace(server, 'taxi', { name: 'Ada Taksi' })],
  });
  await addReview(
    server,
    await addPlace(server, 'hotel', { name: 'Ada Otel' }),
    { member },
  );
  await addAttendance(server, await addEvent(server), [member], {
    state: 'going',
  });
  await addDevice(member);
  await member.api.delete('/me');
  for (const table of ['reviews', 'attendance', 'devices', 'place_owners']) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    assert.deepEqual(rows, [], table);
  }
});

test('deleting an account revokes its pending codes', async () => {
  const { api, email } = await addMember(server);
  const challenge = await server.requestChallenge('request-code', { email });
  await api.delete('/me');
  assert.equal((await server.verifyCode(challenge)).status, 422);
});

test('the last admin cannot be deleted', async () => {
  const { body } = await (await addAdmin(server)).api.delete('/me');
  assert.deepEqual(body.error.fields, { role: 'last_admin' });
});

test('one of two admins deleted in parallel remains', async () => {
  const admins = [await addAdmin(server), await addAdmin(server)];
  const responses = await Promise.all(
    admins.map(({ api }) => api.delete('/me')),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 422]);
});

test('grant creates an admin who signs in by code', async () => {
  await runAdmin(server, ['grant', 'Editor@Example.com']);
  const challenge = await server.requestChallenge('request-code', {
    email: 'editor@example.com',
  });
  assert.equal((await server.verifyCode(challenge)).body.profile.role, 'admin');
});

test('grant promotes a signed-in member immediately', async () => {
  const { api, email } = await addMember(server);
  await runAdmin(server, ['grant', email]);
  assert.equal((await api.get('/me')).body.role, 'admin');
});

test('grant rejects an invalid address in one line', async () => {
  const { code, stderr } = await runAdmin(server, ['grant', 'editor']);
  assert.deepEqual(
    [code, stderr],
    [1, '"editor" is not a valid e-mail address.\n'],
  );
});
