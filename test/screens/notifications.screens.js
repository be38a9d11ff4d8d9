import { getDemoId } from '../../dev/town/fixtures.js';
import { seedDemoTown } from '../../dev/town/index.js';
import { DEMO_ACCOUNTS } from '../../dev/town/members.js';
import { openWithSocket } from '../e2e/support/push.js';
import { addMember, signIn } from '../support/factories/members.js';
import { addNotification } from '../support/factories/notifications.js';
import { test } from './fixtures.js';

test('history, topics and a broadcast', async ({
  page,
  server,
  app,
  takeScreenshot,
  t,
}) => {
  await seedDemoTown(server.services);
  const admin = await signIn(server, { id: getDemoId(DEMO_ACCOUNTS.admin) });
  await openWithSocket({ page, app }, admin, {
    notificationPermission: 'granted',
    hasExactAlarms: false,
  });
  await app.getTab(t('tabs.profile')).click();
  await app.getSwitch(t('notifications.topics.pharmacy')).click();
  await takeScreenshot('notification-topics', { height: 1100 });
  await app.getTab(t('tabs.home')).click();
  await server.runPeriodicJobs();
  await takeScreenshot('push-banner');
  await app.setControls({ banner: null });
  await app.getButton(RegExp(`^${t('notifications.title')}`)).click();
  await takeScreenshot('notifications');
  await app.getButton(t('common.back')).click();
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(RegExp(`^${t('manage.title')}`)).click();
  await app.getButton(RegExp(`^${t('broadcast.title')}`)).click();
  await app.getButton(t('broadcast.review')).click();
  await takeScreenshot('broadcast-errors');
  await app
    .getField(t('broadcast.titleField'))
    .fill('Extra seats for saz night');
  await app
    .getField(t('broadcast.bodyField'))
    .fill('The upper gallery opens too. Come by 20:00.');
  await app.getButton(t('broadcast.target')).click();
  await app.getRadio(t('broadcast.targets.event')).click();
  await app.getButton(t('broadcast.targets.event')).click();
  await takeScreenshot('broadcast-target');
  await app
    .getRadio(/^Saz night/)
    .first()
    .click();
  await takeScreenshot('broadcast', { height: 1100 });
  await app.getButton(t('broadcast.review')).click();
  await takeScreenshot('broadcast-confirm');
});

test('empty, denied and offline history', async ({
  page,
  server,
  app,
  takeScreenshot,
  t,
}) => {
  const member = await addMember(server);
  await openWithSocket({ page, app }, member, {
    notificationPermission: 'denied',
  });
  await app.getButton(t('notifications.title')).click();
  await takeScreenshot('notifications-empty');
  await addNotification(server, member, {
    title:
      'Şehit Öğretmen Sebahattin Abdülkadir Hacımustafaoğlu Caddesi trafiğe kapatılıyor',
    body: 'Çalışmalar cuma akşamına kadar sürecek. '.repeat(5),
  });
  await app.getButton(/^Şehit/).waitFor();
  await app.setOffline(true);
  await app.relaunch();
  await app.getButton(t('notifications.titleWithUnread', { count: 1 })).click();
  await takeScreenshot('notifications-offline');
});

test("a visitor's history", async ({ app, takeScreenshot, t }) => {
  await app.open();
  await app.getButton(t('notifications.title')).click();
  await takeScreenshot('notifications-visitor');
});
