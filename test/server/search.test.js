import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR } from '@civar/domain/areaTime';
import { searchItems } from '@civar/domain/localSearch';
import { SEARCH_GROUPS, parseTerms } from '@civar/domain/search';
import { toPlaceRow } from '../../server/features/places/queries.js';
import { NOW } from '../support/area.js';
import { addEvent, addEvents } from '../support/factories/events.js';
import { addPlace, addPlaces } from '../support/factories/guide.js';
import { addArticle, addArticles } from '../support/factories/news.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(async () => {
  server.clock.set(NOW);
  for (const table of SEARCH_GROUPS) {
    await server.awaitWrite(server.db.deleteFrom(table).execute());
  }
});

const NO_RESULTS = { places: [], events: [], articles: [], suggestion: null };

const requestSearch = query =>
  server.api.get(`/search?q=${encodeURIComponent(query)}`);
const getResults = async query => (await requestSearch(query)).body;
const getTitles = async (query, group = 'places') =>
  (await getResults(query))[group].map(item => item.name ?? item.title);
const addHotels = names =>
  addPlaces(
    server,
    'hotel',
    names.map(name => ({ name })),
  );
const getInstant = offsetMs => new Date(Date.parse(NOW) + offsetMs);
const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));
const updatePlaces = fields =>
  server.awaitWrite(
    server.db.updateTable('places').set(toPlaceRow(fields)).execute(),
  );

for (const [query, expectedName] of [
  ['kaplica', 'Kaplıca Otel'],
  ['KAPLICA', 'Kaplıca Otel'],
  ['KAPLİCA', 'Kaplıca Otel'],
  ['plica', 'Kaplıca Otel'],
  ['otel kaplica', 'Kaplıca Otel'],
  ['"kaplica", otel?', 'Kaplıca Otel'],
  ['sifa', 'Şifa'],
  ['S\u0327ifa', 'Şifa'],
  ['kasik', 'Kâşık'],
  ["usta'nin", 'Usta’nın Yeri'],
  ['ustanin', 'Usta’nın Yeri'],
  ['%%', '%% Outlet'],
  ['__', '__init Kafe'],
  ['a\\b', 'A\\B Yapı'],
]) {
  test(`${query} finds only ${expectedName}`, async () => {
    await addHotels([expectedName, 'Abla Pansiyon']);
    assert.deepEqual(await getTitles(query), [expectedName]);
  });
}

test('a query that is too short, too long or has a NUL gets 422', async () => {
  for (const query of ['', 'k', ' k ', '\\', 'ka\0', 'k'.repeat(101)]) {
    assert.equal((await requestSearch(query)).status, 422, query);
  }
});

test('punctuation and query syntax find nothing', async () => {
  await addHotels(['Kaplıca Otel']);
  await addArticle(server);
  for (const query of ["''", '...', '\\\\', ':*', '& |', '<->', '{}', '😀😀']) {
    assert.deepEqual(await getResults(query), NO_RESULTS, query);
  }
});

test('two letters match word prefixes only', async () => {
  await addHotels(['Su Otel', 'Gül-Su Termal', 'Tosun Otel']);
  assert.deepEqual(await getTitles('su'), ['Su Otel', 'Gül-Su Termal']);
});

test('the order is exact name, word prefix, infix, description', async () => {
  await addPlace(server, 'hotel', { name: 'Ev', description: 'Ada manzaralı' });
  await addHotels(['Cunda', 'Armada', 'Yeşil Ada Oteli', 'Ada']);
  assert.deepEqual(await getTitles('ada'), [
    'Ada',
    'Yeşil Ada Oteli',
    'Armada',
    'Ev',
  ]);
});

test('a group has at most 20 results', async () => {
  await addHotels(createList(30, index => `Otel ${index}`));
  assert.equal((await getTitles('otel')).length, 20);
});

test('an exact title is first however many newer titles match', async () => {
  await addArticles(server, [
    ...createList(60, index => ({ title: `Pazar yeri ${index}` })),
    { title: '“Pazar yeri”' },
  ]);
  const [firstTitle] = await getTitles('pazar yeri', 'articles');
  assert.equal(firstTitle, '“Pazar yeri”');
});

test('a body match has an excerpt in its own spelling, without Markdown', async () => {
  await addArticle(server, {
    body: `${'Ali’nin evi. '.repeat(200)}\n\nKasabanın en eski **[kaplıcası](https://example.com)** burada.`,
  });
  const { articles } = await getResults('kaplica');
  assert.equal(
    articles[0].match_excerpt,
    '…evi. Kasabanın en eski kaplıcası burada.',
  );
});

test('an article body does not match inside a word', async () => {
  await addArticle(server, { body: 'Yol yapılacak.' });
  assert.deepEqual(await getTitles('ilaç', 'articles'), []);
});

test('unpublished items are never found or suggested', async () => {
  const title = 'Gizli';
  for (const status of ['draft', 'pending', 'hidden']) {
    await addPlace(server, 'hotel', { name: title, status });
  }
  for (const status of ['pending', 'rejected', 'cancelled']) {
    await addEvent(server, { title, status });
  }
  await addArticle(server, { title, status: 'draft' });
  await addArticle(server, { title, published_at: getInstant(1) });
  assert.deepEqual(await getResults('gizli'), NO_RESULTS);
  assert.deepEqual(await getResults('gizlii'), NO_RESULTS);
});

test('a scheduled article is found from its publication time', async () => {
  await addArticle(server, { title: 'Hasat', published_at: getInstant(HOUR) });
  assert.deepEqual(await getTitles('hasat', 'articles'), []);
  server.clock.set(getInstant(HOUR));
  assert.deepEqual(await getTitles('hasat', 'articles'), ['Hasat']);
});

test('an event moves behind the upcoming ones when it ends', async () => {
  const [first] = await addEvents(server, [
    { title: 'Saz 1', starts_at: getInstant(HOUR) },
    { title: 'Saz 2', starts_at: getInstant(DAY) },
  ]);
  assert.deepEqual(await getTitles('saz', 'events'), ['Saz 1', 'Saz 2']);
  server.clock.set(first.ends_at);
  assert.deepEqual(await getTitles('saz', 'events'), ['Saz 2', 'Saz 1']);
});

test('a renamed place is found only by its new name', async () => {
  await addHotels(['Eski Han']);
  await getResults('eski');
  await updatePlaces({ name: 'Yeni Han' });
  assert.deepEqual(await getTitles('eski'), []);
  assert.deepEqual(await getTitles('yeni'), ['Yeni Han']);
});

test('a hidden place leaves the results and its events', async () => {
  const [hotel] = await addHotels(['Saz Evi']);
  await addEvent(server, { title: 'Saz night', place_id: hotel.id });
  await getResults('saz');
  await updatePlaces({ status: 'hidden' });
  const { places, events } = await getResults('saz');
  assert.deepEqual([places, events[0].place_id], [[], null]);
});

test('a misspelled word is corrected from the names in the guide', async () => {
  await addHotels(['Kaplıca Otel']);
  assert.equal((await getResults('kaplca otel')).suggestion, 'Kaplıca Otel');
});

test('offline search returns the same results as the server', async () => {
  const word = fc.constantFrom(
    ..."Kaplıca KAPI Usta’nın İzmir'de ada arada su Kâşık %50 a_b 😀 Yol".split(
      ' ',
    ),
  );
  const separator = fc.constantFrom(...' \u00a0,;:?("“»…/–—-', '. ', ' ', ' ');
  const sampleTexts = (minLength, maxLength, numRuns) =>
    fc
      .sample(fc.array(fc.tuple(word, separator), { minLength, maxLength }), {
        seed: 1923,
        numRuns,
      })
      .map(pairs => pairs.flat().join('').trim());
  const titles = sampleTexts(1, 2, 40);
  const bodies = sampleTexts(6, 12, 40);
  const fields = titles.map((title, index) => ({ title, body: bodies[index] }));
  const articles = await addArticles(server, fields);
  const items = {
    places: await addPlaces(
      server,
      'hotel',
      fields.map(({ title, body }) => ({ name: title, description: body })),
    ),
    events: await addEvents(
      server,
      fields.map((event, index) => ({
        ...event,
        starts_at: getInstant((index - 10) * DAY),
      })),
    ),
    articles: articles.map((article, index) => ({
      ...article,
      ...fields[index],
    })),
  };
  const summarize = results =>
    results.map(({ id, match_excerpt }) => [id, match_excerpt]);

  for (const query of [
    'ka',
    'ad',
    'plica',
    'ustan',
    ...sampleTexts(1, 3, 80),
  ]) {
    const results = await getResults(query);
    for (const group of SEARCH_GROUPS) {
      const expected = searchItems(items[group], group, parseTerms(query), NOW);
      assert.deepEqual(summarize(results[group]), summarize(expected));
    }
  }
});
