import { HOUR } from '@civar/domain/areaTime';
import { hashPassword } from '../../server/features/auth/passwords.js';
import { PASSWORD, getWrongCode } from '../support/auth.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addMember } from '../support/factories/members.js';
import { createImage } from '../support/images.js';
import { startSmtpServer } from '../support/smtp.js';
import { test as base, expect } from './support/test.js';

const EMAIL = 'deniz@example.com';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
  async smtp({}, provide) {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.stop();
  },
  serverOptions: ({ smtp }, provide) => provide({ mailer: smtp.mailer }),
});

async function openProfile(app, member) {
  await app.open({ as: member });
  await app.getTab('Profile').click();
  await expect(
    app.getText(member?.email ?? 'Sign in or sign up'),
  ).toBeVisible();
}

async function openSignIn(app) {
  await openProfile(app);
  await app.getButton('Sign in or sign up').click();
  await app.getField('Email').fill(EMAIL);
}

async function enterMailedCode(app, smtp) {
  const { code } = await smtp.receiveMessage(EMAIL);
  await app.getField('6-digit code').fill(code);
}

async function relaunchToProfile(app) {
  await app.relaunch();
  await app.getTab('Profile').click();
}

const expireAccessTokens = ({ clock }) =>
  clock.set(clock.now().getTime() + HOUR);

test('a visitor signs up and the interrupted action completes', async ({
  server,
  app,
  smtp,
}) => {
  const event = await addEvent(server);
  await app.open({ link: `events/${event.id}` });
  await app.getText(/^Going$/).click();
  await app.getButton('Sign up').click();
  await app.getField('Display name').fill('Deniz Arslan');
  await app.getField('Email').fill(EMAIL);
  await app.getField('Password').fill(PASSWORD);
  await app.getButton('Create account').click();
  await enterMailedCode(app, smtp);
  await expect(app.getText('1 going')).toBeVisible();
});

test('a first sign-in by code asks for a display name', async ({
  app,
  smtp,
}) => {
  await openSignIn(app);
  await app.getButton('Email me a one-time code').click();
  await enterMailedCode(app, smtp);
  await app.getField('Display name').fill('Deniz Arslan');
  await app.getButton('Continue').click();
  await expect(app.getText('Deniz Arslan')).toBeVisible();
});

test('a new code can be requested after a wrong one', async ({
  app,
  page,
  smtp,
}) => {
  await openSignIn(app);
  await app.getButton('Email me a one-time code').click();
  const { code } = await smtp.receiveMessage(EMAIL);
  await app.getField('6-digit code').fill(getWrongCode(code));
  await expect(app.getText('That code is wrong.')).toBeVisible();
  await page.clock.fastForward(30_000);
  await app.getButton('Send a new code').click();
  await expect(app.getField('6-digit code')).toBeEmpty();
  await enterMailedCode(app, smtp);
  await expect(app.getField('Display name')).toBeVisible();
});

test('a member resets a forgotten password', async ({ server, app, smtp }) => {
  const password = 'a new password';
  await addMember(server, {
    email: EMAIL,
    password_hash: await hashPassword(PASSWORD),
  });
  await openSignIn(app);
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').click();
  await enterMailedCode(app, smtp);
  await app.getField('New password').fill(password);
  await app.getButton('Save and sign in').click();
  await expect(app.getText('Deniz Arslan')).toBeVisible();
  const { status } = await server.api.post('/auth/sign-in', {
    email: EMAIL,
    password,
  });
  expect(status).toBe(200);
});

test('a member changes the avatar and the display name', async ({
  server,
  app,
  page,
}) => {
  await openProfile(app, await addMember(server));
  await app.getButton('Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Add photo').click();
  const buffer = await createImage().png().toBuffer();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(app.getButton('Remove photo')).toBeVisible();
  await app.getField('Display name').fill('Deniz Kaya');
  await app.getButton('Save').click();
  await expect(app.getText('Deniz Kaya')).toBeVisible();
});

test('leaving with an unsaved name asks first', async ({ server, app }) => {
  await openProfile(app, await addMember(server));
  await app.getButton('Edit profile').click();
  await app.getField('Display name').fill('Deniz Kaya');
  await app.getButton('Back').click();
  await app.getButton('Discard').click();
  await expect(app.getText('Deniz Arslan')).toBeVisible();
});

test('the chosen language applies to the app and the account', async ({
  server,
  app,
}) => {
  const member = await addMember(server);
  await openProfile(app, member);
  await app.getButton(/^Language/).click();
  await app.getRadio('Türkçe').click();
  await expect(app.getTab('Profil')).toBeVisible();
  await expect
    .poll(async () => (await member.api.get('/me')).body.language)
    .toBe('tr');
});

test('signing out leaves nothing personal on the phone', async ({
  server,
  app,
  page,
}) => {
  const member = await addMember(server, { email: EMAIL });
  await addAttendance(server, await addEvent(server), [member], {
    state: 'going',
  });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openProfile(app, member);
  await expect.poll(readStorage).toContain('myEvents');
  await app.getButton('Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect.poll(readStorage).not.toMatch(/deniz|refresh_token|myEvents/i);
  expect((await member.api.get('/me')).status).toBe(401);
});

test('a member deletes the account after confirming', async ({
  server,
  app,
  page,
}) => {
  await openProfile(app, await addMember(server));
  await app.getButton('Delete account').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();
  await expect(app.getButton('Sign in or sign up')).toBeVisible();
  expect(await server.db.selectFrom('profiles').select('id').execute()).toEqual(
    [],
  );
});

test('an expired token keeps the member signed in while offline', async ({
  server,
  app,
}) => {
  await openProfile(app, await addMember(server));
  expireAccessTokens(server);
  await app.setOffline(true);
  await relaunchToProfile(app);
  await expect(app.getText('Deniz Arslan')).toBeVisible();
});

test('the session survives a lost refresh response', async ({
  server,
  app,
  page,
}) => {
  const member = await addMember(server);
  await openProfile(app, member);
  await member.api.put('/me', { display_name: 'Deniz Kaya' });
  expireAccessTokens(server);
  await page.route(
    '**/api/auth/refresh',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const lostResponse = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/refresh'),
  );
  await app.relaunch();
  await lostResponse;
  await relaunchToProfile(app);
  await expect(app.getText('Deniz Kaya')).toBeVisible();
});
