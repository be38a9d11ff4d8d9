import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addPlace, addShift } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const postCategory = async fields =>
  (
    await api.post('/categories', {
      name: randomUUID(),
      kind: 'restaurant',
      ...fields,
    })
  ).body;
const listPublicIds = async () =>
  (await server.api.get('/categories?per_page=500')).body.items.map(
    ({ id }) => id,
  );

test('a new category sorts last', async () => {
  const { id } = await postCategory();
  assert.equal((await listPublicIds()).at(-1), id);
});

test('the default slug is the folded name, made unique', async () => {
  const first = await postCategory({ name: 'Çay Bahçeleri' });
  const second = await postCategory({ name: 'ÇAY BAHÇELERİ!' });
  assert.deepEqual(
    [first.slug, second.slug],
    ['cay-bahceleri', 'cay-bahceleri-2'],
  );
});

test('a slug that is in use is a 422', async () => {
  const { error } = await postCategory({ slug: 'hotel' });
  assert.deepEqual(error.fields, { slug: 'slug_taken' });
});

for (const [description, name] of [
  ['in use', 'HOTELS'],
  ["a default category's Turkish name", 'Oteller'],
]) {
  test(`a name that is ${description} is a 422`, async () => {
    const { error } = await postCategory({ name });
    assert.deepEqual(error.fields, { name: 'name_taken' });
  });
}

test('concurrent requests with one name create one category', async () => {
  const results = await Promise.all(
    Array.from({ length: 4 }, () => postCategory({ name: 'Kafeler' })),
  );
  assert.deepEqual(
    results.map(({ error }) => error?.fields.name ?? 'created').sort(),
    ['created', 'name_taken', 'name_taken', 'name_taken'],
  );
});

test('a category cannot be renamed to the name of another', async () => {
  const { id } = await postCategory();
  const { body } = await api.put(`/categories/${id}`, { name: 'Taxis' });
  assert.deepEqual(body.error.fields, { name: 'name_taken' });
});

test('a category can change the case of its own name', async () => {
  const { id } = await postCategory({ name: 'parklar' });
  const { body } = await api.put(`/categories/${id}`, { name: 'Parklar' });
  assert.equal(body.name, 'Parklar');
});

test('a request with its own slug may repeat a name', async () => {
  const { slug } = await postCategory({ name: 'Hotels', slug: 'spa-hotels' });
  assert.equal(slug, 'spa-hotels');
});

test('reviews_enabled defaults by kind', async () => {
  const sight = await postCategory({ kind: 'sight' });
  const taxi = await postCategory({ kind: 'taxi' });
  assert.deepEqual(
    [sight.reviews_enabled, taxi.reviews_enabled],
    [true, false],
  );
});

test('a PUT with an outdated updated_at is a 409', async () => {
  const { id, updated_at } = await postCategory();
  await api.put(`/categories/${id}`, { reviews_enabled: false, updated_at });
  const { status } = await api.put(`/categories/${id}`, {
    name: 'X',
    updated_at,
  });
  assert.equal(status, 409);
});

test('reordering changes the public order', async () => {
  const ids = (await listPublicIds()).reverse();
  await api.put('/categories/order', { ids });
  assert.deepEqual(await listPublicIds(), ids);
});

test('an empty category can be deleted', async () => {
  const { id } = await postCategory();
  assert.equal((await api.delete(`/categories/${id}`)).status, 204);
  assert.ok(!(await listPublicIds()).includes(id));
});

test('a category that holds only a draft cannot be deleted', async () => {
  const { id, slug } = await postCategory();
  await addPlace(server, slug, { name: 'Çınaraltı', status: 'draft' });
  const { body } = await api.delete(`/categories/${id}`);
  assert.deepEqual(body.error.fields, { id: 'has_places' });
});

test('a category with unfinished shifts keeps its kind', async () => {
  const pharmacy = await addPlace(server, 'pharmacy', { name: 'Şifa' });
  await addShift(server, pharmacy, '2026-10-16 09:00', '2026-10-17 09:00');
  const { body } = await api.put(`/categories/${pharmacy.category_id}`, {
    kind: 'company',
  });
  assert.deepEqual(body.error.fields, { kind: 'has_shifts' });
});
