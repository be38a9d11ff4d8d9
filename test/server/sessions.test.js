import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '@civar/domain/areaTime';
import { createTestClient } from '../support/client.js';
import { addMember, signIn } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

const refreshTokens = ({ refresh_token }) =>
  server.api.post('/auth/refresh', { refresh_token });
const getAccessStatus = async ({ access_token }) =>
  (await createTestClient(server.url, access_token).get('/me')).status;
const advanceClock = ms => server.clock.set(server.clock.now().getTime() + ms);

test('an access token expires after 15 minutes', async () => {
  const { tokens } = await addMember(server);
  advanceClock(15 * MINUTE);
  assert.equal(await getAccessStatus(tokens), 401);
});

test('a refresh replaces an expired access token', async () => {
  const { tokens } = await addMember(server);
  advanceClock(30 * DAY);
  assert.equal(await getAccessStatus((await refreshTokens(tokens)).body), 200);
});

test('a refresh token works again if its response was lost', async () => {
  const { tokens } = await addMember(server);
  await refreshTokens(tokens);
  const retry = await refreshTokens(tokens);
  assert.equal(await getAccessStatus(retry.body), 200);
});

test('either response to a repeated refresh can be refreshed', async () => {
  const { tokens } = await addMember(server);
  const first = await refreshTokens(tokens);
  await refreshTokens(tokens);
  assert.equal((await refreshTokens(first.body)).status, 200);
});

test('a token reused after its successor was used ends the session', async () => {
  const { tokens } = await addMember(server);
  const successor = (await refreshTokens(tokens)).body;
  const latest = (await refreshTokens(successor)).body;
  assert.equal((await refreshTokens(tokens)).status, 401);
  assert.equal(await getAccessStatus(latest), 401);
});

test('a session expires after 180 days without a refresh', async () => {
  const { tokens } = await addMember(server);
  advanceClock(180 * DAY);
  assert.equal((await refreshTokens(tokens)).status, 401);
});

test('an unknown refresh token gets a 401', async () => {
  assert.equal((await refreshTokens({ refresh_token: 'unknown' })).status, 401);
});

test('sign-out revokes both tokens', async () => {
  const { api, tokens } = await addMember(server);
  assert.equal((await api.post('/auth/sign-out')).status, 204);
  assert.equal(await getAccessStatus(tokens), 401);
  assert.equal((await refreshTokens(tokens)).status, 401);
});

test("sign-out keeps the member's other sessions", async () => {
  const member = await addMember(server);
  const { tokens } = await signIn(server, member);
  await member.api.post('/auth/sign-out');
  assert.equal(await getAccessStatus(tokens), 200);
});
