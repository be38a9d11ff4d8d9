import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, MINUTE } from '@civar/domain/areaTime';
import { recordAttempt } from '../../server/features/auth/attempts.js';
import {
  generateEmail,
  getWrongCode,
  startAuthServer,
} from '../support/auth.js';

let server;
before(async () => {
  server = await startAuthServer();
});
after(() => server.stop());

const createAccountEmail = async () =>
  (await server.createAccount()).profile.email;
const signInWrongly = email => server.signIn(email, 'wrong password');
const requestCode = email => server.api.post('/auth/request-code', { email });

/** Sends `count` parallel requests and returns the response count by status. */
async function countStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, sendRequest),
  );
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function recordRemoteAttempts(count, kind, email) {
  for (let index = 0; index < count; index++) {
    const attempt = { kind, email, ip: `192.0.2.${index}` };
    await recordAttempt(server.db, attempt, server.clock.now());
  }
}

test('one IP gets 10 wrong passwords, even in parallel', async () => {
  const email = await createAccountEmail();
  assert.deepEqual(await countStatuses(14, () => signInWrongly(email)), {
    422: 10,
    429: 4,
  });
});

test('the password limit lifts after 15 minutes', async () => {
  const email = await createAccountEmail();
  await countStatuses(10, () => signInWrongly(email));
  assert.equal((await server.signIn(email)).status, 429);
  server.clock.set(server.clock.now().getTime() + 15 * MINUTE);
  assert.equal((await server.signIn(email)).status, 200);
});

test('correct passwords are not counted', async () => {
  const email = await createAccountEmail();
  assert.deepEqual(await countStatuses(14, () => server.signIn(email)), {
    200: 14,
  });
});

test('an account gets 100 wrong passwords a day across IPs', async () => {
  const email = await createAccountEmail();
  await recordRemoteAttempts(99, 'wrong_password', email);
  assert.deepEqual(await countStatuses(2, () => signInWrongly(email)), {
    422: 1,
    429: 1,
  });
});

test('wrong passwords do not block sign-in by code', async () => {
  const email = await createAccountEmail();
  await recordRemoteAttempts(100, 'wrong_password', email);
  const challenge = await server.requestChallenge('request-code', { email });
  assert.equal((await server.verifyCode(challenge)).status, 200);
});

test('one IP gets 5 codes an hour', async () => {
  const email = generateEmail();
  assert.deepEqual(await countStatuses(7, () => requestCode(email)), {
    202: 5,
    429: 2,
  });
});

test('an account gets 20 codes an hour across IPs', async () => {
  const email = generateEmail();
  await recordRemoteAttempts(19, 'code_request', email);
  assert.deepEqual(await countStatuses(2, () => requestCode(email)), {
    202: 1,
    429: 1,
  });
});

test('an account gets 20 wrong codes a day', async () => {
  const email = generateEmail();
  await recordRemoteAttempts(19, 'wrong_code', email);
  const challenge = await server.requestChallenge('request-code', { email });
  await server.verifyCode({ ...challenge, code: getWrongCode(challenge.code) });
  assert.equal((await server.verifyCode(challenge)).status, 429);
});

test('attempts and challenges are deleted after a day', async () => {
  await requestCode(generateEmail());
  server.clock.set(server.clock.now().getTime() + DAY);
  await server.runPeriodicJobs();
  for (const table of ['auth_attempts', 'auth_challenges']) {
    assert.deepEqual(
      await server.db.selectFrom(table).selectAll().execute(),
      [],
    );
  }
});
