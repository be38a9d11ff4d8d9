import { addEvent } from '../support/factories/events.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { addArticle } from '../support/factories/news.js';
import { addPharmacies } from './support/pharmacies.js';
import { expect, expectAccessible, test } from './support/test.js';

const addHotel = server =>
  addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    description: 'Two warm pools.',
  });

const typeQuery = (app, query) => app.getSearchBox('Search').fill(query);

async function openSearch(app, query) {
  await app.getButton('Search').click();
  await typeQuery(app, query);
}

test('Acceptance 12: search', async ({ server, app, page }) => {
  await addHotel(server);
  await app.open();
  await openSearch(app, 'kaplica');
  await expect(page.getByRole('heading')).toHaveText(['Places']);
  await expectAccessible(page);
  await app.getButton(/^Kaplıca Otel/).click();
  await expect(app.getText('Two warm pools.')).toBeVisible();
});

test('every tab opens Search with the field focused', async ({ app }) => {
  await app.open();
  for (const tab of ['Home', 'Guide', 'Events', 'News', 'Profile']) {
    await app.getTab(tab).click();
    await app.getButton('Search').click();
    await expect(app.getSearchBox('Search')).toBeFocused();
    await app.getButton('Back').click();
  }
});

test('a request is sent only for two characters or more, after 300 ms', async ({
  app,
  page,
}) => {
  const sentQueries = [];
  await page.route('**/api/search?*', route => {
    sentQueries.push(new URL(route.request().url()).searchParams.get('q'));
    return route.continue();
  });
  await app.open();
  await openSearch(app, 's');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (const query of ['su', 'sus', 'sushi']) {
    await typeQuery(app, query);
    await page.clock.runFor(290);
  }
  await page.clock.resume();
  await expect(app.getText("Nothing found for 'sushi'.")).toBeVisible();
  expect(sentQueries).toEqual(['sushi']);
});

test('a slow response never replaces a newer one', async ({
  server,
  app,
  page,
}) => {
  await addHotel(server);
  await app.open();
  const slowRoute = new Promise(resolve =>
    page.route('**/search?q=pools', resolve),
  );
  await openSearch(app, 'pools');
  const route = await slowRoute;
  await typeQuery(app, 'sushi');
  await expect(app.getText("Nothing found for 'sushi'.")).toBeVisible();
  await route.continue();
  await (await route.request().response()).finished();
  await page.clock.runFor(500);
  await expect(app.getText("Nothing found for 'sushi'.")).toBeVisible();
});

test('"Did you mean" searches for the corrected word', async ({
  server,
  app,
}) => {
  await addHotel(server);
  await app.open();
  await openSearch(app, 'kaplca');
  await app.getButton('Did you mean Kaplıca?').click();
  await expect(app.getButton(/^Kaplıca Otel/)).toBeVisible();
});

test('a recent query survives a relaunch, and can be reused and removed', async ({
  server,
  app,
}) => {
  await addHotel(server);
  await app.open();
  await openSearch(app, 'pools');
  await expect(app.getButton(/^Kaplıca Otel/)).toBeVisible();
  await app.relaunch();
  await app.getButton('Search').click();
  await app.getButton('pools').click();
  await expect(app.getButton(/Two warm pools/)).toBeVisible();
  await app.getButton('Clear').click();
  await app.getButton('Remove pools from recent searches').click();
  await expect(app.getButton('pools')).toBeHidden();
});

test('"eczane" offers the pharmacy on duty and the category', async ({
  server,
  app,
  page,
}) => {
  const [, pinar] = await addPharmacies(server);
  await addShift(server, pinar, '2026-10-15 08:30', '2026-10-16 08:30');
  await app.open();
  await openSearch(app, 'eczane');
  await expect(page.getByRole('heading')).toHaveText([
    'Pharmacies on duty',
    'Places',
  ]);
  await expect(app.getButton('Call Pınar Eczanesi')).toBeInViewport();
  await app.getButton(/^Pharmacies Category/).click();
  await expect(app.getHeading('On duty now')).toBeVisible();
});

test('offline, cached places, events and articles are searched', async ({
  server,
  app,
  page,
}) => {
  await addHotel(server);
  await addEvent(server, { title: 'Kaplıca Festivali' });
  await addArticle(server, { title: 'KAPLICA yolu açıldı' });
  await app.open();
  await app.waitForGuidePersisted();
  await app.setOffline(true);
  await app.relaunch();
  await openSearch(app, 'kaplica');
  await expect(page.getByRole('heading')).toHaveText([
    'Places',
    'Events',
    'Articles',
  ]);
});

test('a failed search with no cached match can be retried', async ({
  server,
  app,
  page,
}) => {
  await addHotel(server);
  await page.route('**/api/search?*', route => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await app.open();
  await openSearch(app, 'pools');
  await app.getButton('Retry').click();
  await expect(app.getButton(/^Kaplıca Otel/)).toBeVisible();
});
