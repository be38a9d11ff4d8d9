import { parseAreaTime } from '../support/area.js';
import {
  addPlaces,
  addShift,
  createDailyHours,
} from '../support/factories/guide.js';
import { addPharmacies } from './support/pharmacies.js';
import { expect, expectAccessible, test } from './support/test.js';

const OFFLINE = 'Offline – showing saved data';

const addHotels = server =>
  addPlaces(server, 'hotel', [
    { name: 'Seen Otel', description: 'Two warm pools.' },
    {
      name: 'Unseen Otel',
      address: 'Kale Sokak 3',
      phone: '+902585550150',
      hours: createDailyHours('00:00', '00:00'),
    },
  ]);

test('Home shows the correct duty pharmacy after three days offline', async ({
  server,
  app,
  page,
}) => {
  const [sifa, pinar, gunes] = await addPharmacies(server);
  await addShift(server, sifa, '2026-10-15 08:30', '2026-10-16 08:30');
  await addShift(server, pinar, '2026-10-17 08:30', '2026-10-18 08:30');
  await addShift(server, gunes, '2026-10-18 08:30', '2026-10-19 08:30');
  await app.open();
  await app.waitForGuidePersisted();

  await app.setOffline(true);
  await app.setTime(parseAreaTime('2026-10-18 03:00'));
  await app.relaunch();
  await expect(app.getText(OFFLINE)).toBeVisible();
  await expect(app.getButton(/^Call/).first()).toHaveAccessibleName(
    'Call Pınar Eczanesi',
  );
  await expect(app.getButton(/^Call/).first()).toBeInViewport();

  await app.setTime(parseAreaTime('2026-10-18 08:05'));
  await expect(app.getText('This shift ends in 25 min.')).toBeVisible();
  await expect(
    app.getText('Güneş Eczanesi takes over at 08:30.'),
  ).toBeVisible();
  await expectAccessible(page);
  await app.setTime(parseAreaTime('2026-10-18 08:30'));
  await expect(app.getButton(/^Call/).first()).toHaveAccessibleName(
    'Call Güneş Eczanesi',
  );
  await app.getButton('Full duty roster').click();
  await expect(
    app.getText(/Roster last checked: 15 October, 20:4\d/),
  ).toBeVisible();
});

test('places open offline from cached details or cards', async ({
  server,
  app,
}) => {
  const [seen] = await addHotels(server);
  await app.open({ link: `places/${seen.id}` });
  await expect(app.getText('Two warm pools.')).toBeVisible();
  await app.waitForGuidePersisted();
  await app.setOffline(true);
  await app.relaunch();

  await app.getButton('Hotels').click();
  await app.getButton(/^Seen/).click();
  await expect(app.getText('Two warm pools.')).toBeVisible();
  await app.getButton('Back').click();
  await app.getCheckbox('Open now').click();
  await app.getButton(/ Otel/).click();
  await expect(app.getText('Kale Sokak 3')).toBeVisible();
  await expect(app.getHeading('Opening hours')).toBeVisible();
  await app.getButton('Call').click();
  expect(await app.getLastOpened()).toBe('tel:+902585550150');
});

test('a hidden place is evicted from the cache on reconnect', async ({
  server,
  app,
  page,
}) => {
  const [seen] = await addHotels(server);
  await app.open({ link: `places/${seen.id}` });
  await expect(app.getText('Two warm pools.')).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('Hotels').click();
  await app.waitForGuidePersisted();
  await app.setOffline(true);
  await server.awaitWrite(
    server.db
      .updateTable('places')
      .set({ status: 'hidden' })
      .where('id', '=', seen.id)
      .execute(),
  );
  await app.setOffline(false);
  await expect(app.getButton(/ Otel/)).toHaveText([/Unseen/]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Seen Otel');
  await app.openLink(`places/${seen.id}`);
  await expect(app.getHeading('This is no longer here')).toBeVisible();
});

const failHomeRequests = page =>
  page.route('**/api/home', route => route.fulfill({ status: 503 }));

test('a server error with an empty cache shows the retry view', async ({
  app,
  page,
}) => {
  await failHomeRequests(page);
  await app.open();
  await expect(app.getHeading('We couldn’t load this')).toBeVisible();
  await page.unroute('**/api/home');
  await app.getButton('Retry').click();
  await expect(app.getHeading('Around town')).toBeVisible();
});

test('a server error keeps cached data on screen with a retry bar', async ({
  app,
  page,
}) => {
  await app.open();
  await app.waitForGuidePersisted();
  await failHomeRequests(page);
  await app.relaunch();
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await expect(app.getHeading('Around town')).toBeVisible();
  await page.unroute('**/api/home');
  await app.getButton('Retry').click();
  await expect(app.getText('Couldn’t refresh')).toBeHidden();
});

test('the duty pharmacy opens while every request hangs', async ({
  server,
  app,
  page,
}) => {
  const [sifa] = await addPharmacies(server);
  await addShift(server, sifa, '2026-10-17 08:30', '2026-10-18 08:30');
  await app.open();
  await app.waitForGuidePersisted();
  await page.route('**/api/**', () => {});
  await app.setTime(parseAreaTime('2026-10-18 03:00'));
  await app.relaunch();
  await app.getButton(/Şifa.*On duty/).click();
  await app.getButton('Call').click();
  expect(await app.getLastOpened()).toBe('tel:+902585550112');
});
