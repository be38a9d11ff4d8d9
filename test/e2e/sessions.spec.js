import { HOUR } from '@civar/domain/areaTime';
import { hashPassword } from '../../server/features/auth/passwords.js';
import { PASSWORD } from '../support/auth.js';
import { addAttendance, addEvent } from '../support/factories/events.js';
import { addMember } from '../support/factories/members.js';
import { addNotification } from '../support/factories/notifications.js';
import { addReview } from '../support/factories/reviews.js';
import { signIn, signOut } from './support/account.js';
import {
  expectScheduledCount,
  listDisplayedTitles,
  openWithSocket,
  waitForSocketReady,
} from './support/push.js';
import { test } from './support/reviews.js';
import { expect } from './support/test.js';

const GRANTED = { notificationPermission: 'granted' };

async function switchToNewMember({ page, app, server }) {
  const nextMember = await addMember(server, {
    password_hash: await hashPassword(PASSWORD),
  });
  await signOut({ page, app });
  await app.getButton('Sign in or sign up').click();
  await Promise.all([waitForSocketReady(page), signIn(app, nextMember)]);
  return nextMember;
}

test("the next member on a phone sees none of the previous member's data", async ({
  page,
  app,
  server,
  hotel,
  member,
}) => {
  await addReview(server, hotel, { member });
  await addNotification(server, member, { title: 'Road works' });
  await app.open({ as: member });
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  await app.getTab('Profile').click();
  await expect(app.getButton(/^My reviews/)).toContainText('1');
  // With these requests failing, anything shown can only come from the cache.
  await page.route(/\/api\/me\/(reviews|notifications)/, route =>
    route.abort(),
  );

  await switchToNewMember({ page, app, server });

  await expect(app.getButton(/^My reviews/)).not.toContainText('1');
  await app.getButton('Notifications').click();
  await expect(app.getButton('Retry')).toBeVisible();
});

test("the next member on a phone gets none of the previous member's reminders", async ({
  page,
  app,
  server,
  member,
}) => {
  const event = await addEvent(server, {
    starts_at: +server.clock.now() + 2 * HOUR,
  });
  await addAttendance(server, event, [member], { following: true });
  await openWithSocket({ page, app }, member, GRANTED);
  await expectScheduledCount(app, 1);

  const nextMember = await switchToNewMember({ page, app, server });
  server.clock.set(event.starts_at - HOUR);
  await server.runPeriodicJobs();
  await addNotification(server, nextMember, { title: 'Water cut' });

  await expect.poll(() => listDisplayedTitles(app)).toEqual(['Water cut']);
  await expectScheduledCount(app, 0);
});

test('signing out clears the recent searches', async ({
  page,
  app,
  hotel,
  member,
}) => {
  await app.open({ as: member });
  await app.getButton('Search').click();
  await app.getSearchBox('Search').fill('kaplica');
  await expect(app.getButton(RegExp(hotel.name))).toBeVisible();
  await app.getButton('Back').click();
  const readSearches = () =>
    page.evaluate(() => localStorage.getItem('civar.recentSearches'));
  await expect.poll(readSearches).toContain('kaplica');

  await signOut({ page, app });

  await expect.poll(readSearches).not.toContain('kaplica');
});

test('a session that ended elsewhere is announced and offers sign-in', async ({
  app,
  member,
}) => {
  await app.open({ as: member });
  await app.getTab('Profile').click();
  await app.getButton(/^My reviews/).click();
  await expect(app.getHeading(/^You haven’t written/)).toBeVisible();

  await member.api.post('/auth/sign-out');
  await app.pullToRefresh();

  await expect(app.getText('You’ve been signed out')).toBeVisible();
  await expect(app.getHeading('Sign in to continue')).toBeVisible();
});
