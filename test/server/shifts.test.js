import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { lockRecord } from '../../server/platform/records.js';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { shiftOf } from '../support/roster.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const { api } = await addAdmin(server);
const addPharmacy = fields =>
  addPlace(server, 'pharmacy', { name: 'Şifa', ...fields });
const post = (...shift) => api.post('/duty-shifts', shiftOf(...shift));
const batch = (shifts, fills) =>
  api.post('/duty-shifts/batch', { shifts, fills });
const countOf = async ({ id }) =>
  (await server.api.get('/duty-shifts?per_page=500')).body.items.filter(
    shift => shift.pharmacy_place_id === id,
  ).length;
const NIGHT = ['10-20 09:00', '10-21 09:00'];
const NEXT = ['10-21 09:00', '10-22 09:00'];

test('an overlap is refused with the other shift, and back to back is not', async () => {
  const sifa = await addPharmacy();
  const first = await post(sifa, ...NIGHT);
  assert.equal(first.status, 201);
  for (const times of [NIGHT, ['10-21 08:59', '10-22 09:00']]) {
    const { status, body } = await post(sifa, ...times);
    assert.deepEqual(
      [
        status,
        body.error.fields,
        body.error.clash.id,
        body.error.clash.ends_at,
      ],
      [422, { starts_at: 'overlap' }, first.body.id, first.body.ends_at],
    );
  }
  assert.equal((await post(sifa, ...NEXT)).status, 201);
  assert.deepEqual(
    (await post(sifa, '10-25 09:00', '10-25 09:00')).body.error.fields,
    { ends_at: 'ends_before_start' },
  );
});

test('a shift is changed under the same rules, and removed', async () => {
  const sifa = await addPharmacy();
  const { body: shift } = await post(sifa, ...NIGHT);
  const { body: next } = await post(sifa, ...NEXT);
  const path = `/duty-shifts/${shift.id}`;

  await api.put(path, { note: 'Zili çalın', updated_at: shift.updated_at });
  const { body } = await api.put(path, {
    starts_at: '2026-10-20T18:00:00+03:00',
  });
  assert.deepEqual(
    [body.note, body.starts_at],
    ['Zili çalın', '2026-10-20T15:00:00.000Z'],
  );
  assert.equal((await api.put(path, shift)).status, 409);
  assert.equal(
    (await api.put(path, { ends_at: next.ends_at })).body.error.clash.id,
    next.id,
  );
  assert.equal((await api.put(path, { ends_at: shift.starts_at })).status, 422);

  assert.equal((await api.delete(path)).status, 204);
  assert.equal((await api.put(path, {})).status, 404);
  assert.equal(await countOf(sifa), 1);
});

test('only a published pharmacy gets a shift', async () => {
  for (const place of [
    await addPharmacy({ status: 'draft' }),
    await addPlace(server, 'hotel', { name: 'Otel' }),
  ]) {
    assert.deepEqual((await post(place, ...NIGHT)).body.error.fields, {
      pharmacy_place_id: 'not_a_pharmacy',
    });
  }
});

test('a pharmacy that is being hidden gets no shift', async () => {
  const sifa = await addPharmacy();
  const waiters = sql`SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let posting;
  await server.db.transaction().execute(async trx => {
    await lockRecord(trx, 'places', sifa.id);
    let isWaitingOrDone = false;
    posting = post(sifa, ...NIGHT).finally(() => (isWaitingOrDone = true));
    while (!isWaitingOrDone) {
      const { rows } = await waiters.execute(server.db);
      isWaitingOrDone ||= rows.length > 0;
    }
    await trx
      .updateTable('places')
      .set({ status: 'hidden' })
      .where('id', '=', sifa.id)
      .execute();
  });
  assert.equal((await posting).status, 422);
});

test('of overlapping batches sent at once, exactly one is saved', async () => {
  const pharmacies = await Promise.all(
    Array.from({ length: 8 }, () => addPharmacy()),
  );
  const replies = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(turn =>
      batch(
        (turn % 2 ? pharmacies : pharmacies.toReversed()).map(one =>
          shiftOf(one, `10-20 1${turn}:00`, '10-21 09:00'),
        ),
      ),
    ),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [201, 422, 422, 422, 422, 422],
  );
});

test('a batch with a wrong row saves nothing, and says which', async () => {
  const sifa = await addPharmacy();
  const good = shiftOf(sifa, ...NIGHT);
  const overlap = await batch([
    good,
    shiftOf(sifa, '10-20 18:00', '10-21 09:00'),
  ]);
  assert.deepEqual(overlap.body.error.rows, [
    {
      index: 1,
      fields: { starts_at: 'overlap' },
      clash: { ...good, index: 0 },
    },
  ]);
  const malformed = await batch([good, { ...good, ends_at: 'soon' }]);
  assert.deepEqual(malformed.body.error.rows, [
    { index: 1, fields: { ends_at: 'invalid' } },
  ]);
  assert.deepEqual((await batch(Array(5001).fill(good))).body.error.fields, {
    shifts: 'too_many:5000',
  });
  assert.equal(await countOf(sifa), 0);
});

test('a batch fills only gaps, and sent again overwrites nothing', async () => {
  const sifa = await addPharmacy({ address: 'Ova Caddesi 3' });
  const send = (phone, note) =>
    batch(
      [{ ...shiftOf(sifa, ...NIGHT), note }],
      [{ pharmacy_place_id: sifa.id, phone, address: 'Başka Sokak' }],
    );
  const counts = ({ body }) => [body.added, body.existing, body.filled];
  assert.deepEqual(counts(await send('555 01 12')), [1, 0, 1]);
  assert.deepEqual(counts(await send('555 01 99', 'Yeni')), [0, 1, 0]);
  const { body } = await server.api.get(`/places/${sifa.id}`);
  assert.deepEqual(
    [body.phone, body.address],
    ['+902585550112', 'Ova Caddesi 3'],
  );
});
