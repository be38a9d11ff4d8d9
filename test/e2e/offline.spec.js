import { parseAreaTime, getPointNorth } from '../support/area.js';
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

test('three days later, at 03:00 and with no signal, Home has the right pharmacy', async ({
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

test('every place opens offline, and one seen before opens whole', async ({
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

test('coming back online refreshes, and a hidden place leaves the phone', async ({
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

test('a failing server gives the retry view, or saved data with a way to retry', async ({
  app,
  page,
}) => {
  const failHomeRequests = () =>
    page.route('**/api/home', route => route.fulfill({ status: 503 }));
  await failHomeRequests();
  await app.open();
  await expect(app.getHeading('We couldn’t load this')).toBeVisible();
  await page.unroute('**/api/home');
  await app.getButton('Retry').click();
  await app.waitForGuidePersisted();

  await failHomeRequests();
  await app.relaunch();
  await expect(app.getText('Couldn’t refresh')).toBeVisible();
  await expect(app.getHeading('Around town')).toBeVisible();
  await page.unroute('**/api/home');
  await app.getButton('Retry').click();
  await expect(app.getText('Couldn’t refresh')).toBeHidden();
});

test('with 2,000 places, sorting asks nothing, a relaunch little, and no call has the position', async ({
  server,
  app,
  page,
}) => {
  await addPlaces(
    server,
    'company',
    Array.from({ length: 2000 }, (_, index) => ({
      name: `Firma ${index}`,
      ...getPointNorth(index * 5),
    })),
  );
  const requests = [];
  page.on(
    'request',
    request => request.url().includes('/api/') && requests.push(request),
  );
  await app.open({ spot: [0, 5000] });
  await app.waitForGuidePersisted();
  const refreshed = page.waitForResponse('**/api/home');
  await app.getButton('Companies').click();
  await refreshed;

  const requestCount = requests.length;
  await app.getRadio('Nearest').click();
  await expect(app.getButton(/^Firma/).first()).toContainText('Firma 1000');
  await app.getSearchBox().fill('1999');
  await expect(app.getButton(/^Firma/)).toHaveCount(1);
  expect(requests).toHaveLength(requestCount);

  const reloaded = page.waitForResponse('**/api/home');
  await app.relaunch();
  expect((await (await reloaded).body()).length).toBeLessThan(20_000);
  await app.getButton('Companies').click();
  await app.getButton(/^Firma 1000/).click();
  await expect(app.getText('1 min walk')).toBeVisible();
  const urls = requests.slice(requestCount).map(request => request.url());
  expect(urls.filter(url => /places\?|duty-shifts/.test(url))).toEqual([]);

  const sent = requests.map(request => [
    request.url(),
    request.postData(),
    request.headers(),
  ]);
  expect(JSON.stringify(sent)).not.toMatch(/37\.9|29\.1|\blat\b|\blng\b/);
});
