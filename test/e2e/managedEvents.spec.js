import { addEvent } from '../support/factories/events.js';
import { addOwnedHotel } from '../support/factories/manage.js';
import { addAdmin } from '../support/factories/members.js';
import { listNotifications } from '../support/factories/notifications.js';
import { expect, expectAccessible, test } from './support/test.js';

async function addOwnerEvent(server, fields) {
  const { hotel, owner } = await addOwnedHotel(server);
  const event = await addEvent(server, {
    place_id: hotel.id,
    created_by: owner.id,
    ...fields,
  });
  return { owner, event };
}

async function openHub(app, member) {
  await app.open({ as: member });
  await app.getTab('Profile').click();
  await app.getButton(/^Manage/).click();
}

test("an admin approves an owner's event, which publishes it", async ({
  server,
  app,
  page,
}) => {
  const { owner } = await addOwnerEvent(server, { status: 'pending' });
  await openHub(app, await addAdmin(server));
  await app.getButton('New events: 1').click();
  await app.getButton(/Saz night/).click();
  await expectAccessible(page);
  await app.getButton('Approve').click();
  await app.getField(/^Note to the owner/).fill('Good luck!');
  await app.getButton('Approve and publish').click();

  await expect(app.getHeading('Nothing matches')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('New events: 0')).toBeVisible();
  await app.getButton('Back').click();
  await app.getTab('Events').click();
  await expect(app.getButton(/Saz night/)).toBeVisible();
  expect((await listNotifications(owner))[0].body).toContain('Good luck!');
});

test('an event edited during review is shown again instead of approved', async ({
  server,
  app,
}) => {
  const { owner, event } = await addOwnerEvent(server, { status: 'pending' });
  await openHub(app, await addAdmin(server));
  await app.getButton('New events: 1').click();
  await app.getButton(/Saz night/).click();
  await app.getButton('Approve').click();
  await owner.api.put(`/events/${event.id}`, { title: 'Foam party' });
  await app.getButton('Approve and publish').click();

  await expect(app.getHeading('Foam party')).toBeVisible();
  await expect(app.getText('Waiting for approval')).toBeVisible();
});

test("an owner submits an event in the area's time", async ({
  server,
  app,
  page,
}) => {
  const { hotel, owner } = await addOwnedHotel(server);
  await openHub(app, owner);
  await app.getButton(/^Events:/).click();
  await app.getButton('New event').first().click();
  await app.getField('Title').fill('Night swim');
  await app.getButton('Starts, date').click();
  await page.locator('input[type=date]').fill('2026-10-23');
  await app.getButton('Done').click();
  await app.getButton('Send for approval').click();

  await expect(app.getButton(/Night swim.*Waiting/)).toBeVisible();
  expect((await owner.api.get('/manage/events')).body.items).toMatchObject([
    {
      place_id: hotel.id,
      starts_at: '2026-10-23T16:00:00.000Z',
      ends_at: '2026-10-23T18:00:00.000Z',
    },
  ]);
});

test('an owner opens a rejection from its notification and resubmits', async ({
  server,
  app,
}) => {
  const { owner, event } = await addOwnerEvent(server, { status: 'pending' });
  const admin = await addAdmin(server);
  await admin.api.put(`/events/${event.id}`, {
    status: 'rejected',
    note: 'Add the price.',
  });
  await app.open({ as: owner });
  await app.getButton(/^Notifications/).click();
  await app.getButton(/Your event was not approved/).click();
  await expect(app.getText(/^“Add the price.”$/)).toBeVisible();
  await app.getButton('Edit').click();
  await app.getField('Description').fill('Entry is free.');
  await app.getButton('Send for approval').click();
  await expect(app.getText('Waiting for approval')).toBeVisible();
});

test('an owner can cancel a published event but not edit it', async ({
  server,
  app,
}) => {
  const { owner } = await addOwnerEvent(server);
  await openHub(app, owner);
  await app.getButton(/^Events:/).click();
  await app.getButton(/Saz night/).click();
  await expect(app.getButton('Cancel event')).toBeVisible();
  await expect(app.getButton('Edit')).toBeHidden();
  await app.getButton('Cancel event').click();
  await app.getButton('Yes, call it off').click();
  await expect(app.getButton(/Saz night.*Cancelled/)).toBeVisible();
});

test('an admin deletes an event after confirming', async ({ server, app }) => {
  await addEvent(server);
  await openHub(app, await addAdmin(server));
  await app.getButton(/^Events:/).click();
  await app.getButton(/Saz night/).click();
  await app.getButton('Delete event').click();
  await app.getButton('Delete').click();
  await expect(app.getHeading('No events yet')).toBeVisible();
});
