import { getPointNorth } from '../support/area.js';
import { addImage, addPlace } from '../support/factories/guide.js';
import { addArticle, addArticles } from '../support/factories/news.js';
import { expect, expectAccessible, test } from './support/test.js';

const LONG_BODY = Array.from(
  { length: 40 },
  (_, index) =>
    `## Part ${index + 1}\n\n${'The spring runs warm. '.repeat(10)}`,
).join('\n\n');

const scrollToCenter = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('a reader goes from Home to an article, its author, another article and its place', async ({
  server,
  app,
  page,
}) => {
  const place = await addPlace(server, 'sight', {
    name: 'Çifte Hamam',
    ...getPointNorth(400),
  });
  await addArticles(server, [
    { title: 'Terraces reopen' },
    { title: 'The fire keeper', type: 'story', place_ids: [place.id] },
  ]);
  await app.open();
  await app.getButton(/^Terraces reopen/).click();
  await expect(app.getText('The market opens at eight.')).toBeVisible();
  await app.getButton(/WRITTEN BY/).click();
  await expect(app.getText('1 story')).toBeVisible();
  await expect(app.getButton(/^Terraces reopen/)).toContainText('Read');
  await app.getButton(/^The fire keeper/).click();
  await expect(app.getButton('Directions to Çifte Hamam')).toBeVisible();
  await expectAccessible(page);
  await app.getButton(/^Çifte Hamam/).click();
  await expect(app.getHeading('News and stories')).toBeVisible();
  await expect(app.getButton(/^The fire keeper/)).toBeVisible();
});

test('Back retraces an article that was reopened from its author', async ({
  server,
  app,
}) => {
  const { id } = await addArticle(server);
  await app.open({ link: `articles/${id}` });
  await app.getButton(/WRITTEN BY/).click();
  await app.getButton(/^Article 1/).click();
  await app.getButton('Back').click();
  await expect(app.getText('1 news item')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton(/WRITTEN BY/)).toBeVisible();
});

test('the news list pages to its end and keeps its position across segments', async ({
  server,
  app,
  page,
}) => {
  await addArticles(server, Array(45).fill({}));
  await app.open();
  await app.getTab('News').click();
  const lastRow = app.getButton(/^Article 45/);
  await scrollUntilVisible(page, lastRow);
  await app.getRadio('Stories').click();
  await expect(app.getHeading('No stories yet')).toBeVisible();
  await app.getRadio('News').click();
  await expect(lastRow).toBeInViewport();
});

test('an author link opens their articles, paged', async ({
  server,
  app,
  page,
}) => {
  const [{ author_id }] = await addArticles(server, Array(25).fill({}));
  await app.open({ link: `authors/${author_id}` });
  await expect(app.getText('25 news items')).toBeVisible();
  await scrollUntilVisible(page, app.getButton(/^Article 25/));
});

test('a saved article reads offline after a relaunch', async ({
  server,
  app,
}) => {
  const articles = await addArticles(server, [
    ...Array(20).fill({}),
    { title: 'From the archive', body: 'An old tale.' },
  ]);
  await app.open({ link: `articles/${articles.at(-1).id}` });
  await app.getButton('Save for later').click();
  await app.setOffline(true);
  await app.relaunch();
  await app.getTab('Profile').click();
  await app.getButton(/^Saved articles/).click();
  await app.getButton(/^From the archive/).click();
  await expect(app.getText('An old tale.')).toBeVisible();
});

test('the images of a saved article are fetched at launch, without opening it', async ({
  server,
  app,
  page,
}) => {
  const image = await addImage(server);
  const { id } = await addArticle(server, { body: `![The bath](${image})` });
  await app.open({ link: `articles/${id}` });
  await app.getButton('Save for later').click();
  await app.getButton('Back').click();
  const imageResponse = page.waitForResponse(response =>
    response.url().endsWith(`${image}?size=large`),
  );
  await app.relaunch();
  await expect(app.getTab('News')).toBeVisible();
  expect((await imageResponse).ok()).toBe(true);
});

test('the 20 newest articles read offline without having been opened', async ({
  server,
  app,
  page,
}) => {
  const articles = await addArticles(server, [
    ...Array(19).fill({}),
    { body: 'Lead.\n\nThe twentieth body.' },
  ]);
  await app.open();
  await page.waitForFunction(
    id => Object.keys(localStorage).some(key => key.includes(id)),
    articles[19].id,
  );
  await app.setOffline(true);
  await app.relaunch();
  await app.getTab('News').click();
  await scrollUntilVisible(page, app.getButton(/^Article 20/));
  await app.getButton(/^Article 20/).click();
  await expect(app.getText('The twentieth body.')).toBeVisible();
});

test('a withdrawn article leaves the saved list', async ({ server, app }) => {
  const { id } = await addArticle(server);
  await app.open({ link: `articles/${id}` });
  await app.getButton('Save for later').click();
  await app.getButton('Back').click();
  await server.awaitWrite(server.db.deleteFrom('articles').execute());
  await app.getTab('News').click();
  await app.getButton('Saved articles').click();
  await expect(app.getHeading('No saved articles yet')).toBeVisible();
});

test('a long story reopens where it was left', async ({ server, app }) => {
  const { id } = await addArticle(server, { body: LONG_BODY });
  await app.open({ link: `articles/${id}` });
  await scrollToCenter(app.getHeading('Part 25'));
  await app.getButton('Back').click();
  await app.relaunch();
  await app.getButton(/^Article 1/).click();
  await expect(app.getHeading('Part 25')).toBeInViewport();
});

test('a long story is marked read only after its end is reached', async ({
  server,
  app,
}) => {
  await addArticle(server, { body: LONG_BODY });
  await app.open();
  for (const [heading, status] of [
    ['Part 5', /Started$/],
    ['Part 40', /Read$/],
  ]) {
    await app.getButton(/^Article 1/).click();
    await scrollToCenter(app.getHeading(heading));
    await app.getButton('Back').click();
    await expect(app.getButton(/^Article 1/)).toHaveAccessibleName(status);
  }
});

test('a larger text size keeps the reader on the same passage', async ({
  server,
  app,
}) => {
  const { id } = await addArticle(server, { body: LONG_BODY });
  await app.open({ link: `articles/${id}` });
  await scrollToCenter(app.getHeading('Part 25'));
  await app.getButton('Text size').click();
  await app.getRadio('Large').click();
  await app.getButton('Close').click();
  await expect(app.getText(/^The spring/).first()).toHaveCSS(
    'font-size',
    '22px',
  );
  await expect(app.getHeading('Part 25')).toBeInViewport();
});

test('a body’s web links leave the app, its own links stay in it, and markup stays text', async ({
  server,
  app,
  page,
}) => {
  const markup = '<b>bold</b> [run](javascript:alert(1))';
  const { id } = await addArticle(server, {
    body: `[Tickets](https://bilet.example) [Roster](https://civar.example/duty)\n\n${markup}`,
  });
  await app.open({ link: `articles/${id}` });
  await expect(app.getText(markup)).toBeVisible();
  await page.getByRole('link', { name: 'Tickets' }).click();
  expect(await app.getLastOpened()).toBe('https://bilet.example');
  await page.getByRole('link', { name: 'Roster' }).click();
  await expect(app.getHeading('Pharmacies')).toBeVisible();
});

test('Share gives the article’s address on the server', async ({
  server,
  app,
}) => {
  const { id } = await addArticle(server, { title: 'Terraces reopen' });
  await app.open({ link: `articles/${id}` });
  await expect(app.getHeading('Terraces reopen')).toBeVisible();
  await app.getButton('Share').click();
  expect(await app.getLastOpened()).toBe(
    `Terraces reopen\nhttps://civar.example/articles/${id}`,
  );
});
