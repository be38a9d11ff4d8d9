import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CENTER, getPointNorth } from '../support/area.js';
import { addImage, addPlace, addPlaces } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const list = async query => (await server.api.get(`/places?${query}`)).body;
const versions = async () =>
  Object.fromEntries(
    (await server.api.get('/categories')).body.items.map(c => [
      c.slug,
      c.version,
    ]),
  );
const change = (place, fields) =>
  server.awaitWrite(
    server.db
      .updateTable('places')
      .set(fields)
      .where('id', '=', place.id)
      .execute(),
  );

test('a new town has the seven categories, four of them with reviews', async () => {
  const { items } = (await server.api.get('/categories')).body;
  assert.equal(items.length, 7);
  assert.ok(items.every(c => c.slug === c.kind && c.place_count === 0));
  assert.deepEqual(
    items.filter(c => c.reviews_enabled).map(c => c.slug),
    ['hotel', 'restaurant', 'guesthouse', 'sight'],
  );
});

test('a list holds cards, and the detail the rest', async () => {
  const photos = [await addImage(server), await addImage(server)];
  const { id } = await addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    description: 'Two pools.',
    photos,
  });
  const [card] = (await list('category=hotel&q=KAPLICA')).items;
  const { body } = await server.api.get(`/places/${id}`);
  assert.deepEqual(card.photos, photos.slice(0, 1));
  assert.deepEqual(body, { ...card, description: 'Two pools.', photos });
  assert.ok(!('description' in card) && !('owner_ids' in body));
});

test('only published places appear', async () => {
  for (const status of ['draft', 'pending', 'hidden']) {
    const { id } = await addPlace(server, 'company', { name: status, status });
    assert.equal((await server.api.get(`/places/${id}`)).status, 404);
  }
  assert.equal((await list('category=company')).total, 0);
});

test('nearest needs a position and gives distances', async () => {
  await addPlaces(server, 'taxi', [
    { name: 'Ada', ...getPointNorth(1250) },
    { name: 'Zafer', ...getPointNorth(300) },
  ]);
  const near = 'category=taxi&sort=nearest';
  const { items } = await list(`${near}&lat=${CENTER.lat}&lng=${CENTER.lng}`);
  assert.deepEqual(
    items.map(place => place.distance_m),
    [300, 1250],
  );
  assert.deepEqual((await list(near)).error.fields, { lat: 'required' });
});

test('30 places that tie fill three pages with no repeat', async () => {
  await addPlaces(server, 'sight', Array(30).fill({ name: 'Çeşme' }));
  for (const sort of ['name', 'rating', 'nearest&lat=38&lng=29']) {
    const ids = new Set();
    for (const page of [1, 2, 3]) {
      const { items } = await list(
        `category=sight&per_page=10&page=${page}&sort=${sort}`,
      );
      items.forEach(place => ids.add(place.id));
    }
    assert.equal(ids.size, 30);
  }
});

test('bad queries and ids get the error format', async () => {
  for (const [query, fields] of [
    ['per_page=501', { per_page: 'too_big:500' }],
    ['page=0', { page: 'too_small:1' }],
    ['sort=best', { sort: 'invalid' }],
    ['q=a%00', { q: 'bad_characters' }],
  ]) {
    const { status, body } = await server.api.get(`/places?${query}`);
    assert.deepEqual([status, body.error.fields], [422, fields]);
  }
  for (const path of ['/places/42', '/nothing']) {
    const { status, body } = await server.api.get(path);
    assert.deepEqual([status, body.error.code], [404, 'not_found']);
  }
  assert.equal((await list('q=%25%25')).total, 0);
});

test('a rating changes its own category version, and a move changes both', async () => {
  const place = await addPlace(server, 'restaurant', { name: 'Pideci' });
  const other = await addPlace(server, 'guesthouse', { name: 'Konak' });
  const changedBy = async fields => {
    const before = await versions();
    await change(place, fields);
    const later = await versions();
    return Object.keys(later).filter(slug => later[slug] !== before[slug]);
  };
  assert.deepEqual(await changedBy({ rating_count: 1 }), ['restaurant']);
  assert.deepEqual(await changedBy({ category_id: other.category_id }), [
    'restaurant',
    'guesthouse',
  ]);
});
