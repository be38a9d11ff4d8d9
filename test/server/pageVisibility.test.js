import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { NOW, parseAreaTime } from '../support/area.js';
import { addEvent } from '../support/factories/events.js';
import {
  addPlace,
  addShift,
  createDailyHours,
} from '../support/factories/guide.js';
import { addArticle, addAuthor } from '../support/factories/news.js';
import { fetchPage, fetchPageText } from '../support/pages.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
afterEach(() => server.clock.set(NOW));

const PUBLICATION_TIME = parseAreaTime('2026-10-15 22:00');

const author = await addAuthor(server);
const hotel = await addPlace(server, 'hotel', {
  name: 'Kaplıca Otel',
  hours: createDailyHours('08:00', '22:00'),
});
const pharmacy = await addPlace(server, 'pharmacy', { name: 'Şifa' });
await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');

const hiddenPlace = await addPlace(server, 'pharmacy', {
  name: 'Unpublished',
  status: 'hidden',
});
await addShift(server, hiddenPlace, '2026-10-15 09:00', '2026-10-16 09:00');
const draftPlace = await addPlace(server, 'hotel', {
  name: 'Unpublished',
  status: 'draft',
});

const addLinkedArticle = fields =>
  addArticle(server, {
    author_id: author.id,
    place_ids: [hotel.id, hiddenPlace.id, draftPlace.id],
    ...fields,
  });
const addUnpublishedEvent = status =>
  addEvent(server, { title: 'Unpublished', place_id: hotel.id, status });

const article = await addLinkedArticle();
const event = await addEvent(server, { place_id: hiddenPlace.id });
const draft = await addLinkedArticle({ title: 'Unpublished', status: 'draft' });
const scheduled = await addLinkedArticle({
  title: 'Unpublished until 22:00',
  published_at: PUBLICATION_TIME,
});

const UNPUBLISHED_RECORDS = {
  'hidden place': ['places', hiddenPlace],
  'draft place': ['places', draftPlace],
  'pending event': ['events', await addUnpublishedEvent('pending')],
  'rejected event': ['events', await addUnpublishedEvent('rejected')],
  'draft article': ['articles', draft],
  'scheduled article': ['articles', scheduled],
};
const ARTICLE_LIST_PATHS = [
  '/',
  '/feed.xml',
  `/authors/${author.id}`,
  `/articles/${article.id}`,
  `/places/${hotel.id}`,
];
const PUBLIC_PATHS = [...ARTICLE_LIST_PATHS, '/duty', `/events/${event.id}`];

/** Returns the page at `path` 1 ms before `areaTime`, then at `areaTime`. */
async function fetchAcrossBoundary(path, areaTime) {
  server.clock.set(parseAreaTime(areaTime) - 1);
  const earlierHtml = await fetchPageText(server, path);
  server.clock.set(parseAreaTime(areaTime));
  return [earlierHtml, await fetchPageText(server, path)];
}

for (const [name, [collection, { id }]] of Object.entries(
  UNPUBLISHED_RECORDS,
)) {
  test(`a ${name} is indistinguishable from an unknown page`, async () => {
    const { status, text } = await fetchPage(server, `/${collection}/${id}`);
    assert.equal(status, 404);
    assert.equal(text, await fetchPageText(server, '/unknown'));
  });

  test(`a ${name} appears on no page and not in the feed`, async () => {
    for (const path of PUBLIC_PATHS) {
      const { status, text } = await fetchPage(server, path);
      assert.equal(status, 200, path);
      assert.doesNotMatch(text, new RegExp(`Unpublished|${id}`), path);
    }
  });
}

test('a scheduled article appears everywhere at its publication time', async () => {
  for (const path of [...ARTICLE_LIST_PATHS, `/articles/${scheduled.id}`]) {
    const pages = await fetchAcrossBoundary(path, '2026-10-15 22:00');
    assert.deepEqual(
      pages.map(html => html.includes(scheduled.title)),
      [false, true],
      path,
    );
  }
});

test('hiding a place removes its cached page', async () => {
  const { id } = await addPlace(server, 'hotel', { name: 'Safran Konak' });
  assert.equal((await fetchPage(server, `/places/${id}`)).status, 200);
  await server.awaitWrite(
    server.db
      .updateTable('places')
      .set({ status: 'hidden' })
      .where('id', '=', id)
      .execute(),
  );
  assert.equal((await fetchPage(server, `/places/${id}`)).status, 404);
});

test('a pharmacy is off duty on every page when its shift ends', async () => {
  for (const path of ['/', '/duty', `/places/${pharmacy.id}`]) {
    const pages = await fetchAcrossBoundary(path, '2026-10-16 09:00');
    assert.deepEqual(
      pages.map(html => html.includes('On duty until 09:00')),
      [true, false],
      path,
    );
  }
});

test('a pharmacy is on duty when its shift starts', async () => {
  const [earlierHtml, laterHtml] = await fetchAcrossBoundary(
    '/duty',
    '2026-10-15 09:00',
  );
  assert.match(earlierHtml, /Later today, from 09:00/);
  assert.match(laterHtml, /On duty until 09:00 tomorrow/);
});

test('without a roster, the duty page lists the published pharmacies', async () => {
  server.clock.set(parseAreaTime('2026-10-17 03:00'));
  const html = await fetchPageText(server, '/duty');
  assert.match(html, /not yet published.*All pharmacies.*Şifa/s);
  assert.doesNotMatch(html, /Unpublished/);
});

test('a place is closed from its closing time', async () => {
  const [earlierHtml, laterHtml] = await fetchAcrossBoundary(
    `/places/${hotel.id}`,
    '2026-10-15 22:00',
  );
  assert.match(earlierHtml, /Closes in 1 min/);
  assert.match(laterHtml, /Closed · opens tomorrow 08:00/);
});

test('an event is marked as ended from its end time', async () => {
  const [earlierHtml, laterHtml] = await fetchAcrossBoundary(
    `/events/${event.id}`,
    '2026-10-16 22:41',
  );
  assert.match(earlierHtml, /On now/);
  assert.match(laterHtml, /This event has ended/);
});
