import { HOUR } from '@civar/domain/areaTime';
import { hashPassword } from '../../server/features/auth/passwords.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addNotification } from '../support/factories/notifications.js';
import { addReview } from '../support/factories/reviews.js';
import { signOut } from './support/account.js';
import {
  expectScheduledCount,
  listDisplayedTitles,
  openWithSocket,
} from './support/push.js';
import { expect, test } from './support/test.js';

const GRANTED = { notificationPermission: 'granted' };

const addEventInTwoHours = server =>
  addEvent(server, {
    title: 'Saz night',
    starts_at: +server.clock.now() + 2 * HOUR,
  });

const listDevices = server =>
  server.db.selectFrom('devices').select('topics').execute();

async function openAsFollower({ page, app, server }) {
  const member = await addMember(server);
  const event = await addEventInTwoHours(server);
  await addAttendance(server, event, [member], { following: true });
  await openWithSocket({ page, app }, member, GRANTED);
  await expectScheduledCount(app, 1);
  return event;
}

test('Acceptance 9: reminder', async ({ page, app, server }) => {
  const event = await addEventInTwoHours(server);
  await openWithSocket({ page, app }, await addMember(server), {
    link: `events/${event.id}`,
  });
  expect((await app.getControls()).notificationPrompts).toBe(0);
  await app.getSwitch(/^Follow/).click();
  await expectScheduledCount(app, 1);
  expect((await app.getControls()).notificationPrompts).toBe(1);
  await app.getButton('Back').click();

  // Only the server's clock moves, so the phone's own alarm cannot fire.
  server.clock.set(event.starts_at - HOUR);
  await server.runPeriodicJobs();

  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  await app.getButton('Push: Reminder: Saz night').click();
  await expect(app.getSwitch(/^Follow/)).toBeChecked();
  await app.getButton('Back').click();
  await app.getButton('Notifications').click();
  await app
    .getButton(/^Reminder: Saz night, Starts Thursday 15 October, 22:41/)
    .click();
  await expect(app.getHeading('Saz night')).toBeVisible();
});

test('a reminder that the phone has shown is not shown again when pushed', async ({
  page,
  app,
  server,
}) => {
  const event = await openAsFollower({ page, app, server });

  await page.clock.setSystemTime(event.starts_at - HOUR);
  await expect(app.getButton('Push: Reminder: Saz night')).toContainText(
    'Planned for Thursday 15 October, 22:41. Tap for the latest.',
  );
  server.clock.set(event.starts_at - HOUR);
  await server.runPeriodicJobs();

  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  expect(await listDisplayedTitles(app)).toEqual(['Reminder: Saz night']);
});

test('a cancellation is pushed and removes the scheduled reminder', async ({
  page,
  app,
  server,
}) => {
  const event = await openAsFollower({ page, app, server });
  const admin = await addAdmin(server);

  await admin.api.put(`/events/${event.id}`, { status: 'cancelled' });

  await expect(app.getButton('Push: Cancelled: Saz night')).toBeVisible();
  await expectScheduledCount(app, 0);
});

test('a pushed cancellation updates the open event list', async ({
  page,
  app,
  server,
}) => {
  const event = await openAsFollower({ page, app, server });
  const admin = await addAdmin(server);
  await app.getTab('Events').click();
  await expect(app.getText('Following')).toBeVisible();

  await admin.api.put(`/events/${event.id}`, { status: 'cancelled' });

  await expect(app.getText(/^Cancelled$/)).toBeVisible();
});

test("an owner's reply is pushed and opens the review", async ({
  page,
  app,
  server,
}) => {
  const hotel = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
  const owner = await addMember(server, { owns: [hotel] });
  const member = await addMember(server);
  const { id } = await addReview(server, hotel, { member });
  await openWithSocket({ page, app }, member, GRANTED);

  await owner.api.put(`/reviews/${id}/reply`, { owner_reply: 'Come again.' });
  await app.getButton('Push: Your review has a reply').click();

  await expect(app.getText('Come again.')).toBeVisible();
});

test('a followed event offers to turn the muted events topic back on', async ({
  page,
  app,
  server,
}) => {
  const event = await openAsFollower({ page, app, server });
  await app.getTab('Profile').click();
  await app.getSwitch('Events').click();
  await expectScheduledCount(app, 0);

  await app.openLink(`events/${event.id}`);
  await app.getButton('Turn on').click();

  await expectScheduledCount(app, 1);
});

test('turning the events topic off stops reminders on the phone and the server', async ({
  page,
  app,
  server,
}) => {
  await openAsFollower({ page, app, server });

  await app.getTab('Profile').click();
  await app.getSwitch('Events').click();

  await expectScheduledCount(app, 0);
  await expect.poll(() => listDevices(server)).toEqual([{ topics: ['news'] }]);
});

test('permission is requested after sign-in, not at launch', async ({
  app,
  server,
}) => {
  const password = 'warm-springs-42';
  const member = await addMember(server, {
    password_hash: await hashPassword(password),
  });
  const getPromptCount = async () =>
    (await app.getControls()).notificationPrompts;
  await app.open();
  await app.getButton('Notifications').click();
  await app.getButton('Sign in').click();
  await app.getField('Email').fill(member.email);
  await app.getField('Password').fill(password);
  expect(await getPromptCount()).toBe(0);

  await app.getButton('Sign in').click();

  await expect(app.getHeading('No notifications yet')).toBeVisible();
  expect(await getPromptCount()).toBe(1);
});

test('signing out removes the device and its scheduled reminders', async ({
  page,
  app,
  server,
}) => {
  await openAsFollower({ page, app, server });

  await signOut({ page, app });

  await expectScheduledCount(app, 0);
  await expect.poll(() => listDevices(server)).toEqual([]);
});

test('history fills while permission is denied', async ({
  page,
  app,
  server,
}) => {
  const place = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
  await openWithSocket({ page, app }, await addMember(server), {
    notificationPermission: 'denied',
  });
  await app.getButton('Notifications').click();
  await expect(app.getHeading('No notifications yet')).toBeVisible();
  await expect(app.getText('Alerts are off on this phone')).toBeVisible();

  await page.evaluate(message => window.preview.simulate(message), {
    topic: 'news',
    target_type: 'place',
    target_id: place.id,
  });

  await app.getButton(/^Simulated notification.*unread$/).click();
  await expect(app.getHeading('Kaplıca Otel')).toBeVisible();
});

test('Mark all read clears the dots and the badge', async ({ app, server }) => {
  const member = await addMember(server);
  await addNotification(server, member, { title: 'Road works' });
  await addNotification(server, member, { title: 'Water cut' });
  await app.open({ as: member });
  await app.getButton('Notifications, 2 unread').click();
  await expect(app.getButton(/, unread$/)).toHaveCount(2);

  await app.getButton('Mark all read').click();

  await expect(app.getButton(/, unread$/)).toHaveCount(0);
  await app.getButton('Back').click();
  await expect(app.getButton('Notifications')).toBeVisible();
});

test('a notification whose target was deleted says so', async ({
  app,
  server,
}) => {
  const member = await addMember(server);
  await addNotification(server, member, {
    title: 'Market day',
    target_type: 'event',
    target_id: crypto.randomUUID(),
  });
  await app.open({ as: member });
  await app.getButton('Notifications, 1 unread').click();

  await app.getButton(/^Market day/).click();

  await expect(app.getHeading('This is no longer here')).toBeVisible();
});
