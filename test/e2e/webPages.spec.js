import { addEvent } from '../support/factories/events.js';
import { addImage, addPlace, addShift } from '../support/factories/guide.js';
import {
  addArticle,
  addArticles,
  addAuthor,
} from '../support/factories/news.js';
import { fetchPageText } from '../support/pages.js';
import { expect, test } from './support/test.js';

const SCRIPT_URL = 'javascript:alert(1)';
const MARKUP = `${SCRIPT_URL}"'></title><x-injected y=1><script>alert(1)</script>]]>&lt;`;

/** Puts MARKUP in every text field and Markdown block. Returns the page paths. */
async function addRecordsWithMarkup(server) {
  const place = await addPlace(server, 'pharmacy', {
    name: MARKUP,
    address: MARKUP,
    landmark: MARKUP,
    description: MARKUP,
    website: `https://civar.example/${MARKUP}`,
  });
  await server.db
    .updateTable('categories')
    .set({ name: MARKUP })
    .where('id', '=', place.category_id)
    .execute();
  await addShift(server, place, '2026-10-15 09:00', '2026-10-15 21:00', MARKUP);
  await addShift(server, place, '2026-10-17 09:00', '2026-10-18 09:00', MARKUP);
  const event = await addEvent(server, {
    title: MARKUP,
    body: MARKUP,
    place_id: place.id,
  });
  const author = await addAuthor(server, {
    name: MARKUP,
    beat: MARKUP,
    bio: MARKUP,
  });
  const body = [
    MARKUP,
    `## ${MARKUP}`,
    `- **a ${MARKUP} b**`,
    `> ${MARKUP}\n> — ${MARKUP}`,
    `![](${await addImage(server)} (${MARKUP.replace(/[()]/g, '\\$&')}))`,
    `[a](${SCRIPT_URL}) [b](JaVaScRiPt:alert(1)) <${SCRIPT_URL}> ![c](${SCRIPT_URL})`,
    '[d](https://civar.example/"y="1)',
  ].join('\n\n');
  const fields = {
    title: MARKUP,
    body,
    author_id: author.id,
    place_ids: [place.id],
  };
  const [article] = await addArticles(server, [fields, fields]);
  return [
    '/',
    '/duty',
    `/places/${place.id}`,
    `/events/${event.id}`,
    `/articles/${article.id}`,
    `/authors/${author.id}`,
  ];
}

/** Parses the feed with Chromium's strict XML parser, as a feed reader does. */
async function readFeed(page, server) {
  return page.evaluate(
    xml => {
      const parser = new DOMParser();
      const feed = parser.parseFromString(xml, 'application/xml');
      const getText = selector =>
        feed.querySelector(selector)?.textContent.trim();
      const summary = parser.parseFromString(
        getText('item description'),
        'text/html',
      );
      return {
        parseError: getText('parsererror') ?? null,
        title: getText('item title'),
        link: getText('item link'),
        author: getText('item creator'),
        summary: summary.body.textContent.trim(),
      };
    },
    await fetchPageText(server, '/feed.xml'),
  );
}

test('markup and javascript: links stay text on every page', async ({
  server,
  page,
}) => {
  for (const path of await addRecordsWithMarkup(server)) {
    await page.goto(server.url + path);
    await expect(page.locator('main'), path).toContainText(MARKUP);
    await expect(
      page.locator(
        'x-injected, script, [y], [href^="javascript" i], [src^="javascript" i]',
      ),
      path,
    ).toHaveCount(0);
  }
});

test('markup stays text in the feed', async ({ server, page }) => {
  await addRecordsWithMarkup(server);
  expect(await readFeed(page, server)).toMatchObject({
    parseError: null,
    title: MARKUP,
    author: MARKUP,
    summary: MARKUP,
  });
});

test('the feed is well-formed with control characters in a title', async ({
  server,
  page,
}) => {
  const { id } = await addArticle(server, {
    title: 'Çay\u0001ve\u001bsimit\uffff🥯 ]]\u0008>',
  });
  expect(await readFeed(page, server)).toMatchObject({
    parseError: null,
    title: 'Çay ve simit 🥯 ]] >',
    link: `https://civar.example/articles/${id}`,
  });
});

test('the security policy blocks none of a page’s own resources', async ({
  server,
  page,
}) => {
  const consoleMessages = [];
  page.on('console', message => consoleMessages.push(message.text()));
  await addArticle(server, { cover_url: await addImage(server) });
  await page.goto(server.url);
  await expect(page.locator('body')).toHaveCSS('font-family', /Civar Text/);
  expect(consoleMessages).toEqual([]);
});

test('a visitor without the app can call and find the duty pharmacy', async ({
  server,
  page,
}) => {
  const pharmacy = await addPlace(server, 'pharmacy', {
    name: 'Şifa',
    phone: '+902585550112',
  });
  await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');
  await page.goto(server.url);
  await page.getByRole('link', { name: 'Full duty roster' }).click();
  await expect(page.getByRole('link', { name: 'Call Şifa' })).toHaveAttribute(
    'href',
    'tel:+902585550112',
  );
  await expect(
    page.getByRole('link', { name: 'Directions to Şifa' }),
  ).toHaveAttribute('href', /destination=37\.900000,29\.100000$/);
});
