import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addEvent } from '../support/factories/events.js';
import { addImage, addPlace, addShift } from '../support/factories/guide.js';
import {
  addArticle,
  addArticles,
  addAuthor,
} from '../support/factories/news.js';
import {
  fetchPage,
  fetchPageText,
  getOpenGraphValue,
} from '../support/pages.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const image = await addImage(server);
const pharmacy = await addPlace(server, 'pharmacy', {
  name: 'Şifa Eczanesi',
  phone: '+902585550112',
  photos: [image],
});
await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');
const event = await addEvent(server, { image_url: image });
const author = await addAuthor(server, { photo_url: image });
const article = await addArticle(server, {
  author_id: author.id,
  cover_url: image,
});

for (const [collection, record] of Object.entries({
  places: pharmacy,
  events: event,
  articles: article,
  authors: author,
})) {
  const path = `${collection}/${record.id}`;

  test(`/${collection}/:id has Open Graph tags with absolute URLs`, async () => {
    const html = await fetchPageText(server, `/${path}?fbclid=1`);
    assert.deepEqual(
      ['title', 'url', 'image'].map(name => getOpenGraphValue(html, name)),
      [
        record.name ?? record.title,
        `https://civar.example/${path}`,
        `https://civar.example${image}`,
      ],
    );
  });

  test(`/${collection}/:id links to the same record in the app`, async () => {
    const html = await fetchPageText(server, `/${path}`);
    assert.match(html, new RegExp(`href="civar://${path}">Open in the app`));
  });

  test(`/${collection}/:id prints nothing for empty fields`, async () => {
    const html = await fetchPageText(server, `/${path}`);
    assert.doesNotMatch(html, /\b(null|undefined|false)\b/);
  });
}

test('a page without an image has a preview image that loads', async () => {
  const imageUrl = getOpenGraphValue(await fetchPageText(server, '/'), 'image');
  const { headers } = await fetchPage(
    server,
    imageUrl.replace('https://civar.example', ''),
  );
  assert.equal(headers.get('content-type'), 'image/jpeg');
});

test('the duty preview uses absolute dates, because chat apps keep it', async () => {
  assert.equal(
    getOpenGraphValue(await fetchPageText(server, '/duty'), 'description'),
    'Şifa Eczanesi (On duty 15 Oct 09:00 until 16 Oct 09:00)',
  );
});

test('the preview of a cancelled event starts with its cancellation', async () => {
  const { id } = await addEvent(server, { status: 'cancelled' });
  const html = await fetchPageText(server, `/events/${id}`);
  assert.match(
    getOpenGraphValue(html, 'description'),
    /^This event has been cancelled/,
  );
});

for (const [acceptLanguage, expected] of [
  ['', 'tr'],
  ['*', 'tr'],
  ['de-DE', 'tr'],
  ['en-GB', 'en'],
  ['de-DE,de;q=0.9,en;q=0.8', 'en'],
  ['en;q=0.5,tr-TR', 'tr'],
  ['en;q=0', 'tr'],
  [';;,q=x', 'tr'],
]) {
  test(`Accept-Language '${acceptLanguage}' selects ${expected}`, async () => {
    const html = await fetchPageText(server, '/privacy', acceptLanguage);
    assert.match(html, new RegExp(`<html lang="${expected}">`));
  });
}

test('a cached page is not served in another language', async () => {
  assert.match(
    await fetchPageText(server, '/duty', 'en'),
    /On duty until 09:00 tomorrow/,
  );
  assert.match(
    await fetchPageText(server, '/duty', 'tr'),
    /Yarın 09:00’a kadar nöbetçi/,
  );
});

test('pages vary by Accept-Language', async () => {
  const { headers } = await fetchPage(server, '/duty');
  assert.equal(headers.get('vary'), 'accept-encoding, accept-language');
});

test('pages and error pages forbid scripts', async () => {
  for (const path of ['/duty', '/unknown']) {
    const { headers } = await fetchPage(server, path);
    const policy = headers.get('content-security-policy');
    assert.match(policy, /^default-src 'none';/);
    assert.doesNotMatch(policy, /script-src|unsafe/);
  }
});

test('API responses have none of the page headers', async () => {
  const { headers } = await server.api.get('/home');
  assert.equal(headers.get('content-security-policy'), null);
  assert.equal(headers.get('vary'), 'accept-encoding');
});

for (const path of [
  '/unknown',
  '/places/1',
  '/articles/%E0',
  '/assets/unknown.webp',
]) {
  test(`${path} is an HTML 404`, async () => {
    const { status, text } = await fetchPage(server, path);
    assert.equal(status, 404);
    assert.match(text, /<h1>We couldn’t find this page/);
  });

  test(`/api${path} is a JSON 404 or 400`, async () => {
    const { body } = await server.api.get(path);
    assert.match(body.error.code, /^(not_found|bad_request)$/);
  });
}

test('an author’s page links to their older articles', async () => {
  const [{ author_id }] = await addArticles(server, Array(21).fill({}));
  const path = `/authors/${author_id}`;
  const [, query] = /rel="next" href="([^"]+)"/.exec(
    await fetchPageText(server, path),
  );
  const html = await fetchPageText(server, path + query);
  assert.deepEqual(html.match(/Article \d+/g), ['Article 21']);
});

for (const [name, body, expected] of [
  [
    'emphasis inside a word',
    'Hamam**da** *sıcak*',
    '<p>Hamam<strong>da</strong> <em>sıcak</em></p>',
  ],
  ['a line break', 'one\ntwo', '<p>one<br>two</p>'],
  ['a heading', '# Title', '<h2>Title</h2>'],
  ['a link', '[Call](tel:112).', '<p><a href="tel:112">Call</a>.</p>'],
  ['a dash list', '- one', '<ul class="dash"><li><p>one</p>'],
  ['a numbered list', '3. One\n4. Two', '<ol start="3"><li><p>One</p>'],
  ['a quote', '> Water\n> — Nermin', '>Nermin</figcaption>'],
  ['an image', `![Pool](${image})`, 'width="40" height="30"'],
]) {
  test(`an article renders ${name}`, async () => {
    const { id } = await addArticle(server, { body });
    const html = await fetchPageText(server, `/articles/${id}`);
    assert.ok(html.includes(expected), `Expected ${expected}`);
  });
}
