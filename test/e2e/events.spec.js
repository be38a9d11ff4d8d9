import { hashPassword } from '../../server/features/auth/passwords.js';
import { parseAreaTime } from '../support/area.js';
import {
  addAttendance,
  addEvent,
  addEvents,
} from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addMember } from '../support/factories/members.js';
import { expect, expectAccessible, test } from './support/test.js';

const addSchedule = server =>
  addEvents(server, [
    { title: 'Old fair', starts_at: parseAreaTime('2026-10-03 10:00') },
    {
      title: 'Long exhibition',
      starts_at: parseAreaTime('2026-10-01 10:00'),
      ends_at: parseAreaTime('2026-10-30 18:00'),
    },
    { title: 'Midnight walk', starts_at: parseAreaTime('2026-10-16 00:30') },
    { title: 'Monday market', starts_at: parseAreaTime('2026-10-19 09:00') },
  ]);

const getScheduleTitles = app =>
  app.getText(/^(Old fair|Long exhibition|Midnight walk|Monday market)$/);

async function openEventAsMember(server, app, fields) {
  const event = await addEvent(server, fields);
  const member = await addMember(server);
  await app.open({ as: member });
  await app.getTab('Profile').click();
  await expect(app.getButton(/^My events/)).toBeVisible();
  await app.openLink(`events/${event.id}`);
  return { event, member };
}

/** Holds attendance requests until the returned function is called. */
async function holdAttendanceRequests(page, handleRoute) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route('**/attendance', route =>
    released.then(() => handleRoute(route)),
  );
  return releaseRequests;
}

test('Acceptance 8: attendance count', async ({ server, app, page }) => {
  const { event } = await openEventAsMember(server, app);
  const getSavedCount = async () =>
    (await server.api.get(`/events/${event.id}`)).body.going_count;
  await expect(app.getText('0 going')).toBeVisible();

  await app.getRadio('Going').click();
  await expect(app.getText('1 going')).toBeVisible();
  await expect.poll(getSavedCount).toBe(1);

  await app.getRadio('Maybe').click();
  await expect(app.getText('0 going')).toBeVisible();
  await expect.poll(getSavedCount).toBe(0);
  await expectAccessible(page);
});

test('an answer shows before the response and rolls back on failure', async ({
  server,
  app,
  page,
}) => {
  await openEventAsMember(server, app);
  const failRequests = await holdAttendanceRequests(page, route =>
    route.abort(),
  );
  await app.getRadio('Going').click();
  await expect(app.getRadio('Going')).toBeChecked();
  await expect(app.getText('1 going')).toBeVisible();

  failRequests();
  await expect(app.getText('That didn’t go through')).toBeVisible();
  await expect(app.getRadio('Going')).not.toBeChecked();
  await expect(app.getText('0 going')).toBeVisible();
});

test('rapid changes are saved in the order they were made', async ({
  server,
  app,
  page,
}) => {
  const { member } = await openEventAsMember(server, app);
  const sendRequests = await holdAttendanceRequests(page, route =>
    route.continue(),
  );
  for (const label of ['Maybe', 'Not going', 'Going']) {
    await app.getRadio(label).click();
  }
  await app.getSwitch('Follow').click();
  sendRequests();

  await expect
    .poll(async () => (await member.api.get('/me/events')).body.items)
    .toMatchObject([{ state: 'going', following: true }]);
  await expect(app.getRadio('Going')).toBeChecked();
  await expect(app.getText('1 going')).toBeVisible();
});

test("a visitor's answer is saved after sign-in", async ({ server, app }) => {
  const event = await addEvent(server);
  const password = 'warm springs';
  const { email } = await addMember(server, {
    password_hash: await hashPassword(password),
  });
  await app.open({ link: `events/${event.id}` });
  await app.getRadio('Going').click();
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();

  await expect(app.getRadio('Going')).toBeChecked();
  await expect
    .poll(
      async () =>
        (await server.api.get(`/events/${event.id}`)).body.going_count,
    )
    .toBe(1);
});

test('the buttons are disabled when the event ends', async ({
  server,
  app,
}) => {
  const event = await addEvent(server);
  await app.open({ link: `events/${event.id}` });
  await expect(app.getRadio('Going')).toBeEnabled();
  await app.setTime(event.ends_at);
  await expect(app.getText('This event has ended')).toBeVisible();
  await expect(app.getRadio('Going')).toBeDisabled();
});

test('answering an event that was cancelled meanwhile shows its banner', async ({
  server,
  app,
  page,
}) => {
  await openEventAsMember(server, app);
  const sendRequests = await holdAttendanceRequests(page, route =>
    route.continue(),
  );
  await app.getRadio('Going').click();
  await server.awaitWrite(
    server.db.updateTable('events').set({ status: 'cancelled' }).execute(),
  );
  sendRequests();

  await expect(app.getText(/^This event has been cancelled$/)).toBeVisible();
  await expect(app.getRadio('Going')).toBeDisabled();
});

test('the list shows the count that the event screen loaded', async ({
  server,
  app,
}) => {
  const event = await addEvent(server, { title: 'Saz night' });
  await app.open();
  await app.getTab('Events').click();
  await expect(app.getText('0 going')).toBeVisible();
  await addAttendance(server, event, [await addMember(server)], {
    state: 'going',
  });

  await app.getButton(/Saz night/).click();
  await expect(app.getText('1 going')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getButton(/Saz night/)).toContainText('1 going');
});

test("events are grouped by the area's date", async ({ server, app, page }) => {
  await addSchedule(server);
  await app.open();
  await app.getTab('Events').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Happening now',
    /Tomorrow.*16 October/,
    /Monday.*19 October/,
  ]);
  await expectAccessible(page);
});

test('each filter narrows the list', async ({ server, app }) => {
  const events = await addSchedule(server);
  const member = await addMember(server);
  await addAttendance(server, events.at(-1), [member], { following: true });
  await app.open({ as: member });
  await app.getTab('Events').click();

  for (const [control, expectedTitles] of [
    [app.getCheckbox('This week'), ['Long exhibition', 'Midnight walk']],
    [app.getCheckbox('Followed'), ['Monday market']],
    [app.getSwitch('Past'), ['Old fair']],
  ]) {
    await control.click();
    await expect(getScheduleTitles(app)).toHaveText(expectedTitles);
    await control.click();
  }
});

test('a followed event is listed under My events', async ({ server, app }) => {
  await openEventAsMember(server, app);
  await app.getSwitch('Follow').click();
  await app.getButton('Back').click();
  await app.getButton(/^My events/).click();
  await expect(app.getButton(/Saz night.*Following/)).toBeVisible();
});

test('a listed event opens offline after a relaunch', async ({
  server,
  app,
}) => {
  await addEvent(server, { status: 'cancelled', body: 'Rain is expected.' });
  await app.open();
  await app.getTab('Events').click();
  await expect(app.getButton(/Saz night/)).toBeVisible();
  await app.setOffline(true);
  await app.relaunch();
  await app.getTab('Events').click();
  await app.getButton(/Saz night/).click();
  await expect(app.getText('Rain is expected.')).toBeVisible();
});

test('an event opened from its place is shared with its time, venue and link', async ({
  server,
  app,
}) => {
  const place = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const event = await addEvent(server, { place_id: place.id });
  await app.open({ link: `places/${place.id}` });
  await app.getButton(/Saz night/).click();
  await expect(app.getHeading('Saz night')).toBeVisible();
  await app.getButton('Share').click();
  expect(await app.getLastOpened()).toBe(
    `Saz night\nFriday 16 October · 20:41\nAda Otel\nhttps://civar.example/events/${event.id}`,
  );
});

test('an event on Home can be added to the calendar', async ({
  server,
  app,
}) => {
  const event = await addEvent(server);
  await app.open();
  await app.getButton(/Saz night/).click();
  await app.getButton('Add to calendar').click();
  expect(await app.getLastOpened()).toBe(
    `https://civar.example/api/events/${event.id}/calendar.ics`,
  );
});
