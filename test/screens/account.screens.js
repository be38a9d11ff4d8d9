import { DEMO_AREA } from '../../dev/town/index.js';
import { expect } from '../e2e/support/test.js';
import { addAdmin } from '../support/factories/members.js';
import { uploadAvatar } from '../support/images.js';
import { getWrongCode } from '../support/auth.js';
import { test } from './fixtures.js';

test.use({
  serverOptions: {
    env: { ...DEMO_AREA, CONTACT_EMAIL: 'hello@civar.example' },
  },
});

test('signing in', async ({ server, app, takeScreenshot, t }) => {
  const codeField = app.getField(t('auth.code.label', { length: 6 }));
  const pressButton = key => app.getButton(t(key)).click();
  await app.open();
  await app.getTab(t('tabs.profile')).click();
  await takeScreenshot('profile-visitor');
  await pressButton('profile.visitor.action');
  await app.getField(t('auth.email')).fill('deniz@example.com');
  await takeScreenshot('sign-in');
  await takeScreenshot('sign-in-keyboard', { height: 500 });
  await pressButton('auth.signUp.link');
  await pressButton('auth.signUp.submit');
  await takeScreenshot('sign-up-errors');
  await pressButton('common.back');
  await pressButton('auth.signIn.forgot');
  await takeScreenshot('forgot-password');
  await pressButton('auth.forgot.submit');
  await codeField.fill('482');
  await takeScreenshot('reset-password');
  await pressButton('common.back');
  await pressButton('common.back');

  await pressButton('auth.signIn.byCode');
  await expect.poll(server.mailer.listMessages).toHaveLength(1);
  const [code] = server.mailer.listMessages()[0].subject.match(/\d{6}/);
  await codeField.fill(getWrongCode(code));
  await takeScreenshot('code-wrong');
  await codeField.fill(code);
  await app.getField(t('auth.displayName')).fill('Deniz Arslan');
  await takeScreenshot('display-name');
  await pressButton('auth.continue');
  await takeScreenshot('profile');
});

test('an admin with a long name', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  const pressButton = key => app.getButton(t(key)).click();
  const admin = await addAdmin(server, {
    display_name: 'Sebahattin Abdülkadir Hacımustafaoğlu',
  });
  await uploadAvatar(admin);
  await app.open({ as: admin });
  await app.getTab(t('tabs.profile')).click();
  await takeScreenshot('profile-long-name');
  await pressButton('profile.edit.title');
  await takeScreenshot('profile-edit');
  await pressButton('common.back');
  await app.getButton(RegExp(`^${t('profile.language.title')}`)).click();
  await takeScreenshot('profile-language');
  await pressButton('common.close');
  await pressButton('about.title');
  await takeScreenshot('about');
  await pressButton('about.privacy');
  await takeScreenshot('privacy');
  await pressButton('common.back');
  await pressButton('common.back');
  await pressButton('profile.delete.label');
  await app.getButton(t('profile.delete.label')).last().click();
  await takeScreenshot('profile-delete');
});
