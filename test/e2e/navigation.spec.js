import { addEvent } from '../support/factories/events.js';
import { addPlace } from '../support/factories/guide.js';
import { addMember } from '../support/factories/members.js';
import { expect, test } from './support/test.js';

async function openHotel(server, app) {
  const hotel = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
  await app.open({ as: await addMember(server), link: `places/${hotel.id}` });
}

test('Back retraces an event, its venue and the same event', async ({
  server,
  app,
}) => {
  const hotel = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
  const event = await addEvent(server, {
    title: 'Jazz night',
    place_id: hotel.id,
  });
  await app.open({ link: `events/${event.id}` });
  await app.getButton(/^Kaplıca Otel/).click();
  await app.getButton(/Jazz night/).click();
  await expect(app.getHeading('Jazz night')).toBeVisible();

  await app.getButton('Back').click();
  await expect(app.getButton('Directions')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getHeading('Jazz night')).toBeVisible();
});

test('the directions sheet does not cover a screen opened by a link', async ({
  server,
  app,
  page,
}) => {
  await openHotel(server, app);
  await app.getButton('Directions').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await app.openLink('duty');

  await expect(app.getHeading('Pharmacies')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a review interrupted by a link returns with its text', async ({
  server,
  app,
}) => {
  await openHotel(server, app);
  await app.getButton('Write review').click();
  await app.getField('Your review').fill('The pool was');

  await app.openLink('duty');
  await expect(app.getField('Your review')).toBeHidden();
  await app.getButton('Back').click();

  await expect(app.getField('Your review')).toHaveValue('The pool was');
});

test('Profile does not count a saved place that was removed', async ({
  server,
  app,
}) => {
  await openHotel(server, app);
  await app.getButton('Save').click();
  await app.getButton('Back').click();
  await app.getTab('Profile').click();
  await expect(app.getButton(/^Saved places\s*1$/)).toBeVisible();

  await server.services.db.deleteFrom('places').execute();
  await server.services.feed.flushChanges();
  await app.relaunch();
  await app.getTab('Profile').click();

  await expect(app.getButton('Saved places')).toBeVisible();
});
