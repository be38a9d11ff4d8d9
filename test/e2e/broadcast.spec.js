import { addEvent } from '../support/factories/events.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addArticles } from '../support/factories/news.js';
import { listNotifications } from '../support/factories/notifications.js';
import { expect, test } from './support/test.js';

async function writeBroadcast(app, server) {
  await app.open({ as: await addAdmin(server) });
  await app.getTab('Profile').click();
  await app.getButton(/^Manage/).click();
  await app.getButton(/^Broadcast/).click();
  await app.getField('Title').fill('Extra seats');
  await app.getField('Message').fill('Forty more seats are open.');
}

test('an admin sends a broadcast that links to an event', async ({
  app,
  server,
}) => {
  const member = await addMember(server);
  const event = await addEvent(server, { title: 'Saz night' });
  await writeBroadcast(app, server);
  await app.getButton('Link (optional)').click();
  await app.getRadio('Event').click();
  await app.getButton('Event').click();
  await app.getRadio(/^Saz night/).click();

  await app.getButton('Review and send').click();
  await app.getButton('Send now').dblclick();

  await expect(app.getButton(/^Broadcast.*Last sent/)).toBeVisible();
  expect(await listNotifications(member)).toMatchObject([
    {
      topic: 'system',
      title: 'Extra seats',
      target_type: 'event',
      target_id: event.id,
    },
  ]);
});

test('a retry after a lost response sends one broadcast', async ({
  page,
  app,
  server,
}) => {
  const member = await addMember(server);
  await writeBroadcast(app, server);
  const dropResponse = route => route.fetch().then(() => route.abort());
  await page.route('**/api/broadcasts', dropResponse, { times: 1 });
  await app.getButton('Review and send').click();
  await app.getButton('Send now').click();
  await expect(app.getButton('Send now')).toBeHidden();

  await app.getButton('Review and send').click();
  await app.getButton('Send now').click();

  await expect(app.getText('Broadcast sent')).toBeVisible();
  expect(await listNotifications(member)).toHaveLength(1);
});

test('the link picker finds an old article', async ({ app, server }) => {
  await addArticles(server, [
    ...Array(200).fill({}),
    { title: 'The old mill' },
  ]);
  await writeBroadcast(app, server);
  await app.getButton('Link (optional)').click();
  await app.getRadio('Article').click();
  await app.getButton('Article').click();
  await app.getSearchBox('Search by name').fill('mill');
  await app.getRadio(/^The old mill/).click();

  await expect(app.getButton(/: The old mill$/)).toBeVisible();
});
