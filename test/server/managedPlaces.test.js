import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildImagePath } from '@civar/domain/images';
import { CENTER } from '../support/area.js';
import { addEvent } from '../support/factories/events.js';
import { addImage, addPlace, addShift } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const addHotel = fields =>
  addPlace(server, 'hotel', { name: 'Ada Otel', ...fields });
const { category_id } = await addHotel();
const postHotel = fields =>
  api.post('/places', { category_id, name: 'Ada Otel', ...CENTER, ...fields });
const getPublicPlace = ({ id }) => server.api.get(`/places/${id}`);
const listNames = async (client, query) =>
  (await client.get(`/manage/places?${query}`)).body.items.map(
    ({ name }) => name,
  );

async function addPharmacyOnDutyUntil(endsAt) {
  const pharmacy = await addPlace(server, 'pharmacy', { name: 'Şifa' });
  await addShift(server, pharmacy, '2026-10-15 09:00', endsAt);
  return pharmacy;
}

test('a place created without a status is not public', async () => {
  const { status, body } = await postHotel();
  assert.deepEqual([status, body.status], [201, 'draft']);
  assert.equal((await getPublicPlace(body)).status, 404);
});

test('a published place is public with its hours and photos', async () => {
  const hours = { mon: [{ open: '19:00', close: '04:00' }], tue: [] };
  const photos = [await addImage(server), await addImage(server)];
  const created = await postHotel({ status: 'published', hours, photos });
  const { body } = await getPublicPlace(created.body);
  assert.deepEqual([body.hours, body.photos], [hours, photos]);
});

test('the periods of a day are stored in opening order', async () => {
  const lunch = { open: '11:00', close: '14:00' };
  const dinner = { open: '18:00', close: '23:00' };
  const { body } = await postHotel({ hours: { mon: [dinner, lunch] } });
  assert.deepEqual(body.hours.mon, [lunch, dinner]);
});

test('a closing time of 24:00 is stored as 00:00', async () => {
  const { body } = await postHotel({
    hours: { mon: [{ open: '10:00', close: '24:00' }] },
  });
  assert.deepEqual(body.hours.mon, [{ open: '10:00', close: '00:00' }]);
});

const createImagePath = () => buildImagePath(randomUUID());

for (const [description, field, value, expectedCode] of [
  ['an 81-character name', 'name', 'a'.repeat(81), 'too_long:80'],
  ['an invisible name', 'name', '\u200b', 'required'],
  ['a missing latitude', 'lat', undefined, 'required'],
  ['a latitude over 90', 'lat', 91, 'too_big:90'],
  ['a script link', 'website', 'javascript:alert(1)', 'bad_website'],
  ['an unknown category', 'category_id', randomUUID(), 'unknown_category'],
  ['an unknown weekday', 'hours', { monday: [] }, 'invalid'],
  [
    'an hour over 23',
    'hours',
    { mon: [{ open: '25:00', close: '04:00' }] },
    'bad_time',
  ],
  [
    'a long list, whose items are not read,',
    'photos',
    Array(11).fill(0),
    'too_many:10',
  ],
  ['an external photo', 'photos', ['https://a.example/a.jpg'], 'bad_image'],
  ['a photo that is not stored', 'photos', [createImagePath()], 'bad_image'],
  [
    'an eleventh photo',
    'photos',
    Array.from({ length: 11 }, createImagePath),
    'too_many:10',
  ],
]) {
  test(`${description} is a 422 on its field`, async () => {
    const { status, body } = await postHotel({ [field]: value });
    assert.deepEqual(
      [status, body.error.fields],
      [422, { [field]: expectedCode }],
    );
  });
}

test('a new place at 0,0 is a 422', async () => {
  const { body } = await postHotel({ lat: 0, lng: 0 });
  assert.deepEqual(body.error.fields, { lat: 'zero_coordinates' });
});

test('a PUT that results in a pin at 0,0 is a 422', async () => {
  const hotel = await addHotel({ lng: 0 });
  const { body } = await api.put(`/places/${hotel.id}`, { lat: 0 });
  assert.deepEqual(body.error.fields, { lat: 'zero_coordinates' });
});

test('a PUT leaves omitted fields unchanged', async () => {
  const hotel = await addHotel({ phone: '+902585550112' });
  await api.put(`/places/${hotel.id}`, { name: 'Yeni Otel' });
  const { body } = await getPublicPlace(hotel);
  assert.deepEqual(body, {
    ...hotel,
    name: 'Yeni Otel',
    updated_at: body.updated_at,
  });
});

test('a PUT with an outdated updated_at is a 409 and overwrites nothing', async () => {
  const { id, updated_at } = await addHotel();
  await api.put(`/places/${id}`, { name: 'First', updated_at });
  const second = await api.put(`/places/${id}`, { name: 'Second', updated_at });
  assert.equal(second.status, 409);
  assert.equal((await getPublicPlace({ id })).body.name, 'First');
});

test('hiding a place removes its cached public page', async () => {
  const hotel = await addHotel();
  await getPublicPlace(hotel);
  await api.put(`/places/${hotel.id}`, { status: 'hidden' });
  assert.equal((await getPublicPlace(hotel)).status, 404);
});

test('an event outlives its deleted venue', async () => {
  const hotel = await addHotel();
  const event = await addEvent(server, { place_id: hotel.id });
  assert.equal((await api.delete(`/places/${hotel.id}`)).status, 204);
  assert.equal((await server.api.get(`/events/${event.id}`)).body.place, null);
});

for (const [action, sendRequest] of Object.entries({
  hidden: path => api.put(path, { status: 'hidden' }),
  'made a draft': path => api.put(path, { status: 'draft' }),
  'moved to another category': path => api.put(path, { category_id }),
  deleted: path => api.delete(path),
})) {
  test(`a pharmacy with an unfinished shift cannot be ${action}`, async () => {
    const pharmacy = await addPharmacyOnDutyUntil('2026-10-15 20:42');
    const { body } = await sendRequest(`/places/${pharmacy.id}`);
    assert.deepEqual(Object.values(body.error.fields), ['has_shifts']);
  });

  test(`a pharmacy whose shifts have ended can be ${action}`, async () => {
    const pharmacy = await addPharmacyOnDutyUntil('2026-10-15 20:41');
    assert.ok((await sendRequest(`/places/${pharmacy.id}`)).status < 300);
  });
}

test('the details of a pharmacy on duty can be changed', async () => {
  const pharmacy = await addPharmacyOnDutyUntil('2026-10-16 09:00');
  const { body } = await api.put(`/places/${pharmacy.id}`, {
    ...pharmacy,
    phone: '555 01 12',
  });
  assert.equal(body.phone, '+902585550112');
});

test('of a concurrent hide and a new shift, one is rejected', async () => {
  const pharmacy = await addPlace(server, 'pharmacy', { name: 'Deva' });
  const responses = await Promise.all([
    api.put(`/places/${pharmacy.id}`, { status: 'hidden' }),
    api.post('/duty-shifts', {
      pharmacy_place_id: pharmacy.id,
      starts_at: '2026-10-20T06:00:00Z',
      ends_at: '2026-10-21T06:00:00Z',
    }),
  ]);
  assert.equal(responses.filter(({ status }) => status === 422).length, 1);
});

test('the list filters by folded name and status', async () => {
  await addHotel({ name: 'Kaplıca Otel', status: 'hidden' });
  await addHotel({ name: 'Kaplıca Konak' });
  assert.deepEqual(await listNames(api, 'q=KAPLICA&status=hidden'), [
    'Kaplıca Otel',
  ]);
});

test('an owner lists only their own places', async () => {
  const hotel = await addHotel({ name: 'Safran Konak', status: 'draft' });
  const owner = await addMember(server, { owns: [hotel] });
  assert.deepEqual(await listNames(owner.api, ''), ['Safran Konak']);
});

test('an owner cannot read an unpublished place of someone else', async () => {
  const owner = await addMember(server, { owns: [await addHotel()] });
  const { id } = await addHotel({ status: 'draft' });
  assert.equal((await owner.api.get(`/manage/places/${id}`)).status, 403);
});
