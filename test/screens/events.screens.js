import { sql } from 'kysely';
import { seedEvents } from '../../dev/town/events/index.js';
import { getDemoId } from '../../dev/town/fixtures.js';
import { DEMO_ACCOUNTS, seedMembers } from '../../dev/town/members.js';
import { seedPlaces } from '../../dev/town/places/index.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { parseAreaTime } from '../support/area.js';
import { addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { signIn } from '../support/factories/members.js';
import { test } from './fixtures.js';

const LONGEST_NAME =
  'Şehit Öğretmen Sebahattin Abdülkadir Hacımustafaoğlu Kültür ve Sanat Merkezi Evi';

async function openDemoTown(server, app, role) {
  await sql.raw(CREATE_STEPS_TABLE).execute(server.db);
  for (const runSeeder of [seedPlaces, seedMembers, seedEvents]) {
    await server.awaitWrite(runSeeder(server.services));
  }
  await app.open({
    as: await signIn(server, { id: getDemoId(DEMO_ACCOUNTS[role]) }),
  });
}

test('browsing events', async ({ server, app, takeScreenshot, t }) => {
  await openDemoTown(server, app, 'member');
  await takeScreenshot('events-home', { height: 1100 });
  await app.getTab(t('tabs.events')).click();
  await takeScreenshot('events');
  await app
    .getButton(/Saz night/)
    .first()
    .click();
  await takeScreenshot('event');
  await app.getButton(t('common.back')).click();
  await app.getButton(/Balloon morning/).click();
  await takeScreenshot('event-cancelled');
  await app.getButton(t('common.back')).click();
  await app.getSwitch(t('events.past')).click();
  await takeScreenshot('events-past');
  await app.getTab(t('tabs.profile')).click();
  await app.getSwitch(t('notifications.topics.events')).click();
  await app.getButton(RegExp(`^${t('events.mine.title')}`)).click();
  await takeScreenshot('events-mine');
  await app.getButton(/Saz night/).click();
  await takeScreenshot('event-muted', { height: 1100 });
});

test('no events, then one without an image', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  await app.open();
  await app.getTab(t('tabs.events')).click();
  await takeScreenshot('events-empty');
  const place = await addPlace(server, 'sight', { name: LONGEST_NAME });
  await addEvent(server, {
    title: LONGEST_NAME,
    place_id: place.id,
    starts_at: parseAreaTime('2026-10-01 10:00'),
    ends_at: parseAreaTime('2027-01-30 18:00'),
  });
  await app.pullToRefresh();
  await takeScreenshot('events-bare');
  await app.getButton(/Şehit/).click();
  await takeScreenshot('event-bare');
});

test('managing events', async ({ server, app, takeScreenshot, t }) => {
  await openDemoTown(server, app, 'admin');
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(RegExp(`^${t('manage.title')}`)).click();
  await app.getButton(RegExp(`^${t('tabs.events')}:`)).click();
  await takeScreenshot('managed-events');
  await app.getButton(/Night swim/).click();
  await takeScreenshot('managed-event');
  await app.getButton(t('managedEvents.reject.label')).click();
  await takeScreenshot('managed-event-reject');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('managedEvents.edit')).click();
  await takeScreenshot('managed-event-editor', { height: 1200 });
});
