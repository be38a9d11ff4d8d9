import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { MINUTE } from '@civar/domain/areaTime';
import { findAccount } from '../../server/features/accounts/queries.js';
import { buildTransportOptions } from '../../server/platform/smtpMailer.js';
import {
  PASSWORD,
  generateEmail,
  getWrongCode,
  startAuthServer,
} from '../support/auth.js';
import { createTestClient } from '../support/client.js';

let server;
before(async () => {
  // One test fails a mail job on purpose, which the server logs as an error.
  server = await startAuthServer({ logging: { level: 'silent' } });
});
after(() => server.stop());

const getProfile = session =>
  createTestClient(server.url, session.access_token).get('/me');
const requestCode = (email = generateEmail()) =>
  server.requestChallenge('request-code', { email });
const requestReset = email =>
  server.requestChallenge('request-reset', { email });
const resetPassword = (challenge, password = 'a new password') =>
  server.api.post('/auth/reset-password', { ...challenge, password });

describe('sign-up', () => {
  test('the mailed code opens a member account', async () => {
    const { body } = await getProfile(await server.createAccount());
    assert.deepEqual(
      [body.display_name, body.role],
      ['Deniz Arslan', 'member'],
    );
  });

  test('the password does not work before the code is entered', async () => {
    const email = generateEmail();
    await server.requestSignUp({ email });
    assert.equal((await server.signIn(email)).status, 422);
  });

  test("another person's password does not work after the owner signs in by code", async () => {
    const email = generateEmail();
    await server.requestSignUp({ email });
    await server.verifyCode(await requestCode(email));
    assert.equal((await server.signIn(email)).status, 422);
  });

  test('an unverified sign-up leaves an existing password unchanged', async () => {
    const { email } = (await server.createAccount()).profile;
    await server.requestSignUp({ email, password: 'another password' });
    assert.equal((await server.signIn(email)).status, 200);
  });

  test('a verified second sign-up sets the password of the same account', async () => {
    const { id, email } = (await server.createAccount()).profile;
    await server.createAccount({ email, password: 'another password' });
    const { body } = await server.signIn(email, 'another password');
    assert.equal(body.profile.id, id);
  });

  test("the password is hashed with Argon2id at OWASP's parameters", async () => {
    const { email } = (await server.createAccount()).profile;
    const { password_hash } = await findAccount(server.db, email);
    assert.match(password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('sign-in by password', () => {
  test('a wrong password and an unknown address get the same 422', async () => {
    const { email } = (await server.createAccount()).profile;
    const known = await server.signIn(email, 'wrong password');
    const unknown = await server.signIn(generateEmail());
    assert.deepEqual(known.body.error.fields, {
      password: 'wrong_credentials',
    });
    assert.deepEqual([unknown.status, unknown.body], [422, known.body]);
  });

  test('an address typed on a Turkish keyboard finds the account', async () => {
    await server.createAccount({ email: 'ilker@example.com' });
    assert.equal((await server.signIn(' İlker@Example.com ')).status, 200);
  });

  test('a password matches in either Unicode normal form', async () => {
    const password = 'şifreçöğü';
    const { email } = (await server.createAccount({ password })).profile;
    const { status } = await server.signIn(email, password.normalize('NFD'));
    assert.equal(status, 200);
  });
});

describe('codes', () => {
  test('a first sign-in by code has no display name', async () => {
    const { body } = await server.verifyCode(await requestCode());
    assert.equal(body.profile.display_name, null);
  });

  test('a code sent twice in parallel works once', async () => {
    const challenge = await requestCode();
    const responses = await Promise.all(
      [challenge, challenge].map(server.verifyCode),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
  });

  test('a code expires after 10 minutes', async () => {
    const challenge = await requestCode();
    server.clock.set(server.clock.now().getTime() + 10 * MINUTE);
    const { body } = await server.verifyCode(challenge);
    assert.deepEqual(body.error.fields, { code: 'expired_code' });
  });

  test('only 5 of 12 parallel wrong codes are checked', async () => {
    const challenge = await requestCode();
    const wrongAnswer = { ...challenge, code: getWrongCode(challenge.code) };
    const responses = await Promise.all(
      Array(12).fill(wrongAnswer).map(server.verifyCode),
    );
    const checked = responses.filter(
      ({ body }) => body.error.fields.code === 'wrong_code',
    );
    assert.equal(checked.length, 5);
  });

  test('the correct code works after a wrong one', async () => {
    const challenge = await requestCode();
    await server.verifyCode({
      ...challenge,
      code: getWrongCode(challenge.code),
    });
    assert.equal((await server.verifyCode(challenge)).status, 200);
  });
});

describe('password reset', () => {
  test('it replaces the password', async () => {
    const { email } = (await server.createAccount()).profile;
    await resetPassword(await requestReset(email));
    assert.equal((await server.signIn(email, PASSWORD)).status, 422);
    assert.equal((await server.signIn(email, 'a new password')).status, 200);
  });

  test('it ends earlier sessions', async () => {
    const session = await server.createAccount();
    await resetPassword(await requestReset(session.profile.email));
    assert.equal((await getProfile(session)).status, 401);
  });

  test('a short password does not consume the code', async () => {
    const { email } = (await server.createAccount()).profile;
    const challenge = await requestReset(email);
    assert.equal((await resetPassword(challenge, 'short')).status, 422);
    assert.equal((await resetPassword(challenge)).status, 200);
  });

  test('it rejects a sign-in code', async () => {
    const { email } = (await server.createAccount()).profile;
    assert.equal((await resetPassword(await requestCode(email))).status, 422);
  });

  test('an unknown address gets a challenge that behaves like any other', async () => {
    const request = await server.api.post('/auth/request-reset', {
      email: generateEmail(),
    });
    const { body } = await resetPassword({ ...request.body, code: '123456' });
    assert.equal(request.status, 202);
    assert.deepEqual(body.error.fields, { code: 'wrong_code' });
  });
});

describe('mail', () => {
  async function receiveCodeMail(email) {
    await server.api.post('/auth/request-code', { email });
    return server.smtp.receiveMessage(email);
  }

  test('the text and the HTML contain the code in the subject', async () => {
    const { code, text, html } = await receiveCodeMail(generateEmail());
    assert.match(text, RegExp(code));
    assert.match(html, RegExp(code));
  });

  for (const [language, subject] of [
    ['en', /^Your Civar code/],
    ['tr', /^Civar kodunuz/],
  ]) {
    test(`it uses the member's language (${language})`, async () => {
      const { email } = (await server.createAccount({ language })).profile;
      assert.match((await receiveCodeMail(email)).subject, subject);
    });
  }

  test('a rejected message is sent again with a working code', async () => {
    server.smtp.rejectNextMessage();
    assert.equal((await server.verifyCode(await requestCode())).status, 200);
  });

  test('TLS is required unless the host is loopback', () => {
    const hosts = [
      'localhost',
      '127.0.0.1',
      '[::1]',
      'mail.example',
      '127.0.0.1.example',
    ];
    assert.deepEqual(
      hosts.filter(host => buildTransportOptions(`smtp://${host}`).requireTLS),
      ['mail.example', '127.0.0.1.example'],
    );
  });
});
