import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lockRecord } from '../../server/platform/locks.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { buildShift } from '../support/roster.js';
import { startTestServer } from '../support/server.js';
import { waitForBlockedQueries } from '../support/wait.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const addPharmacy = fields =>
  addPlace(server, 'pharmacy', { name: 'Şifa', ...fields });
const postShift = (...shift) => api.post('/duty-shifts', buildShift(...shift));
const postBatch = (shifts, fills) =>
  api.post('/duty-shifts/batch', { shifts, fills });
const countShifts = async ({ id }) =>
  (await server.api.get('/duty-shifts?per_page=500')).body.items.filter(
    shift => shift.pharmacy_place_id === id,
  ).length;
const NIGHT = ['10-20 09:00', '10-21 09:00'];
const NEXT = ['10-21 09:00', '10-22 09:00'];

async function createShift() {
  const pharmacy = await addPharmacy();
  const { body: shift } = await postShift(pharmacy, ...NIGHT);
  return { pharmacy, shift, path: `/duty-shifts/${shift.id}` };
}

for (const [description, times] of [
  ['an identical shift', NIGHT],
  ['a one-minute overlap', ['10-21 08:59', '10-22 09:00']],
]) {
  test(`${description} is rejected with the other shift`, async () => {
    const { pharmacy, shift } = await createShift();
    const { status, body } = await postShift(pharmacy, ...times);
    assert.equal(status, 422);
    assert.deepEqual(body.error.fields, { starts_at: 'overlap' });
    assert.equal(body.error.clash.id, shift.id);
  });
}

test('back-to-back shifts are accepted', async () => {
  const { pharmacy } = await createShift();
  assert.equal((await postShift(pharmacy, ...NEXT)).status, 201);
});

test('a shift that ends when it starts is rejected', async () => {
  const { body } = await postShift(await addPharmacy(), NIGHT[0], NIGHT[0]);
  assert.deepEqual(body.error.fields, { ends_at: 'ends_before_start' });
});

test('a shift of 31 days is accepted', async () => {
  const { status } = await postShift(
    await addPharmacy(),
    '10-20 09:00',
    '11-20 09:00',
  );
  assert.equal(status, 201);
});

test('an update that makes a shift longer than 31 days is rejected', async () => {
  const { path } = await createShift();
  const { body } = await api.put(path, { ends_at: '2026-11-20T09:01+03:00' });
  assert.deepEqual(body.error.fields, { ends_at: 'shift_too_long:31' });
});

test('an update keeps the fields that it omits', async () => {
  const { path } = await createShift();
  await api.put(path, { note: 'Zili çalın' });
  const { body } = await api.put(path, {
    starts_at: '2026-10-20T18:00:00+03:00',
  });
  assert.equal(body.note, 'Zili çalın');
  assert.equal(body.starts_at, '2026-10-20T15:00:00.000Z');
});

test('an update with a stale updated_at is a 409', async () => {
  const { shift, path } = await createShift();
  await api.put(path, { note: 'Zili çalın' });
  assert.equal((await api.put(path, shift)).status, 409);
});

test('an update that causes an overlap is rejected', async () => {
  const { pharmacy, path } = await createShift();
  const { body: next } = await postShift(pharmacy, ...NEXT);
  const { body } = await api.put(path, { ends_at: next.ends_at });
  assert.equal(body.error.clash.id, next.id);
});

test('an update that moves the end to the start is rejected', async () => {
  const { shift, path } = await createShift();
  assert.equal((await api.put(path, { ends_at: shift.starts_at })).status, 422);
});

test('a deleted shift leaves the public roster', async () => {
  const { pharmacy, path } = await createShift();
  assert.equal((await api.delete(path)).status, 204);
  assert.equal(await countShifts(pharmacy), 0);
});

test('updating a deleted shift is a 404', async () => {
  const { path } = await createShift();
  await api.delete(path);
  assert.equal((await api.put(path, {})).status, 404);
});

test('only a published pharmacy gets a shift', async () => {
  for (const place of [
    await addPharmacy({ status: 'draft' }),
    await addPlace(server, 'hotel', { name: 'Otel' }),
  ]) {
    assert.deepEqual((await postShift(place, ...NIGHT)).body.error.fields, {
      pharmacy_place_id: 'not_a_pharmacy',
    });
  }
});

/** Posts a shift while another transaction holds the lock and runs `update`. */
async function postShiftDuringUpdate(pharmacy, update) {
  let response;
  await server.db.transaction().execute(async trx => {
    await lockRecord(trx, 'places', pharmacy.id);
    response = postShift(pharmacy, ...NIGHT);
    await waitForBlockedQueries(server.db);
    await update(trx).execute();
  });
  return response;
}

test('a pharmacy that is being hidden gets no shift', async () => {
  const pharmacy = await addPharmacy();
  const { status } = await postShiftDuringUpdate(pharmacy, trx =>
    trx
      .updateTable('places')
      .set({ status: 'hidden' })
      .where('id', '=', pharmacy.id),
  );
  assert.equal(status, 422);
});

test('a pharmacy whose category is changing kind gets no shift', async () => {
  const { body: category } = await api.post('/categories', {
    name: 'Köy eczaneleri',
    kind: 'pharmacy',
  });
  const pharmacy = await addPlace(server, category.slug, { name: 'Ova' });
  const { status } = await postShiftDuringUpdate(pharmacy, trx =>
    trx
      .updateTable('categories')
      .set({ kind: 'company' })
      .where('id', '=', category.id),
  );
  assert.equal(status, 422);
});

test('of overlapping batches sent at once, exactly one is saved', async () => {
  const pharmacies = await Promise.all(
    Array.from({ length: 8 }, () => addPharmacy()),
  );
  const responses = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(index =>
      postBatch(
        (index % 2 ? pharmacies : pharmacies.toReversed()).map(pharmacy =>
          buildShift(pharmacy, `10-20 1${index}:00`, '10-21 09:00'),
        ),
      ),
    ),
  );
  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [201, 422, 422, 422, 422, 422],
  );
});

test('a batch with an overlap saves nothing', async () => {
  const sifa = await addPharmacy();
  const first = buildShift(sifa, ...NIGHT);
  const { body } = await postBatch([
    first,
    buildShift(sifa, '10-20 18:00', '10-21 09:00'),
  ]);
  assert.deepEqual(body.error.rows, [
    {
      index: 1,
      fields: { starts_at: 'overlap' },
      clash: { ...first, index: 0 },
    },
  ]);
  assert.equal(await countShifts(sifa), 0);
});

test('a batch error gives the index of a malformed shift', async () => {
  const shift = buildShift(await addPharmacy(), ...NIGHT);
  const { body } = await postBatch([shift, { ...shift, ends_at: 'soon' }]);
  assert.deepEqual(body.error.rows, [
    { index: 1, fields: { ends_at: 'invalid' } },
  ]);
});

test('a batch of over 5,000 shifts is rejected', async () => {
  const shift = buildShift(await addPharmacy(), ...NIGHT);
  const { body } = await postBatch(Array(5001).fill(shift));
  assert.deepEqual(body.error.fields, { shifts: 'too_many:5000' });
});

test('a batch does not add a shift that already exists', async () => {
  const { pharmacy } = await createShift();
  const { body } = await postBatch([buildShift(pharmacy, ...NIGHT)]);
  assert.deepEqual([body.added, body.existing], [0, 1]);
});

test('fills set only the details that a pharmacy lacks', async () => {
  const sifa = await addPharmacy({ address: 'Ova Caddesi 3' });
  await postBatch(
    [],
    [
      {
        pharmacy_place_id: sifa.id,
        phone: '555 01 12',
        address: 'Başka Sokak',
      },
    ],
  );
  const { body } = await server.api.get(`/places/${sifa.id}`);
  assert.deepEqual(
    [body.phone, body.address],
    ['+902585550112', 'Ova Caddesi 3'],
  );
});
