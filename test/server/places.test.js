import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CENTER, getPointNorth } from '../support/area.js';
import { addImage, addPlace, addPlaces } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const listPlaces = async query =>
  (await server.api.get(`/places?${query}`)).body;
const listCategories = async () =>
  (await server.api.get('/categories')).body.items;

const updatePlace = (place, fields) =>
  server.awaitWrite(
    server.db
      .updateTable('places')
      .set(fields)
      .where('id', '=', place.id)
      .execute(),
  );

/** Returns the slugs of the categories whose version `write` changes. */
async function listChangedCategories(write) {
  const previousCategories = await listCategories();
  await write();
  return (await listCategories())
    .filter(
      ({ version }, index) => version !== previousCategories[index].version,
    )
    .map(({ slug }) => slug);
}

test('a new database has seven empty default categories', async () => {
  const categories = await listCategories();
  assert.equal(categories.length, 7);
  assert.ok(
    categories.every(
      ({ slug, kind, place_count }) => slug === kind && place_count === 0,
    ),
  );
});

test('four default categories have reviews enabled', async () => {
  const categories = await listCategories();
  assert.deepEqual(
    categories
      .filter(category => category.reviews_enabled)
      .map(({ slug }) => slug),
    ['hotel', 'restaurant', 'guesthouse', 'sight'],
  );
});

test('the detail adds the description and all photos to the list item', async () => {
  const photos = [await addImage(server), await addImage(server)];
  const { id } = await addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    description: 'Two pools.',
    photos,
  });
  const [card] = (await listPlaces('category=hotel&q=KAPLICA')).items;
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
  assert.equal((await listPlaces('category=company')).total, 0);
});

test('the nearest sort returns ascending distances', async () => {
  await addPlaces(server, 'taxi', [
    { name: 'Ada', ...getPointNorth(1250) },
    { name: 'Zafer', ...getPointNorth(300) },
  ]);
  const { items } = await listPlaces(
    `category=taxi&sort=nearest&lat=${CENTER.lat}&lng=${CENTER.lng}`,
  );
  assert.deepEqual(
    items.map(place => place.distance_m),
    [300, 1250],
  );
});

test('the nearest sort requires a position', async () => {
  const { error } = await listPlaces('category=taxi&sort=nearest');
  assert.deepEqual(error.fields, { lat: 'required' });
});

test('pages of places with equal sort keys contain no duplicates', async () => {
  await addPlaces(server, 'sight', Array(30).fill({ name: 'Çeşme' }));
  for (const sort of ['name', 'rating', 'nearest&lat=38&lng=29']) {
    const ids = new Set();
    for (const page of [1, 2, 3]) {
      const { items } = await listPlaces(
        `category=sight&per_page=10&page=${page}&sort=${sort}`,
      );
      items.forEach(place => ids.add(place.id));
    }
    assert.equal(ids.size, 30);
  }
});

test('an invalid query returns a 422 with field errors', async () => {
  for (const [query, fields] of [
    ['per_page=501', { per_page: 'too_big:500' }],
    ['page=0', { page: 'too_small:1' }],
    ['sort=best', { sort: 'invalid' }],
    ['q=a%00', { q: 'bad_characters' }],
  ]) {
    const { status, body } = await server.api.get(`/places?${query}`);
    assert.deepEqual([status, body.error.fields], [422, fields]);
  }
});

test('an invalid id or unknown path returns a 404', async () => {
  for (const path of ['/places/42', '/nothing']) {
    const { status, body } = await server.api.get(path);
    assert.deepEqual([status, body.error.code], [404, 'not_found']);
  }
});

test('wildcard characters in a query are matched literally', async () => {
  assert.equal((await listPlaces('q=%25%25')).total, 0);
});

test("a rating changes only the version of the place's category", async () => {
  const place = await addPlace(server, 'restaurant', { name: 'Pideci' });
  assert.deepEqual(
    await listChangedCategories(() => updatePlace(place, { rating_count: 1 })),
    ['restaurant'],
  );
});

test('moving a place changes the versions of both categories', async () => {
  const place = await addPlace(server, 'restaurant', { name: 'Lokanta' });
  const { category_id } = await addPlace(server, 'guesthouse', {
    name: 'Konak',
  });
  assert.deepEqual(
    await listChangedCategories(() => updatePlace(place, { category_id })),
    ['restaurant', 'guesthouse'],
  );
});
