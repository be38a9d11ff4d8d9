import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parseAreaTime } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const sifa = await addPlace(server, 'pharmacy', { name: 'Şifa' });
const pinar = await addPlace(server, 'pharmacy', { name: 'Pınar' });
await addShift(server, sifa, '2026-10-15 09:00', '2026-10-16 09:00');
await addShift(server, pinar, '2026-10-16 09:00', '2026-10-17 09:00');
await addShift(server, sifa, '2026-10-29 09:00', '2026-10-30 09:00');
await addShift(server, pinar, '2026-10-30 09:00', '2026-10-31 09:00');

/** Returns the day of the month on which each listed shift starts. */
async function listStartDays(query = '') {
  const { body } = await server.api.get(`/duty-shifts${query}`);
  return body.items.map(shift => shift.starts_at.slice(8, 10));
}

test("Home contains the area's UTC offsets", async () => {
  const { body } = await server.api.get('/home');
  assert.equal(body.area.offsets.at(-1).minutes, 180);
});

test('Home contains the shifts up to the end of tomorrow', async () => {
  const { body } = await server.api.get('/home');
  assert.deepEqual(
    body.duty_shifts.map(shift => shift.pharmacy.name),
    ['Şifa', 'Pınar'],
  );
});

test('a range returns the shifts that overlap it', async () => {
  assert.deepEqual(
    await listStartDays('?from=2026-10-16T06:00:00Z&to=2026-10-29T06:01:00Z'),
    ['16', '29'],
  );
});

test('the default range follows the clock', async () => {
  assert.deepEqual(await listStartDays(), ['15', '16', '29']);
  server.clock.set(parseAreaTime('2026-10-16 00:00'));
  assert.deepEqual(await listStartDays(), ['15', '16', '29', '30']);
  server.clock.set(parseAreaTime('2026-10-16 09:00'));
  assert.deepEqual(await listStartDays(), ['16', '29', '30']);
});

test('a hidden former pharmacy leaves a cached past range', async () => {
  const place = await addPlace(server, 'company', { name: 'Ova' });
  await addShift(server, place, '2026-09-01 09:00', '2026-09-02 09:00');
  const range = '?from=2026-09-01T00:00Z&to=2026-09-03T00:00Z';
  assert.deepEqual(await listStartDays(range), ['01']);
  const { api } = await addAdmin(server);
  await api.put(`/places/${place.id}`, { status: 'hidden' });
  assert.deepEqual(await listStartDays(range), []);
});

test('the database rejects one of two concurrent overlapping shifts', async () => {
  const results = await Promise.allSettled([
    addShift(server, sifa, '2026-12-01 09:00', '2026-12-02 09:00'),
    addShift(server, sifa, '2026-12-01 18:00', '2026-12-02 09:00'),
  ]);
  assert.deepEqual(results.map(result => result.status).sort(), [
    'fulfilled',
    'rejected',
  ]);
});

test('the database accepts adjacent shifts', async () => {
  await addShift(server, sifa, '2026-12-04 09:00', '2026-12-05 09:00');
  await assert.doesNotReject(
    addShift(server, sifa, '2026-12-05 09:00', '2026-12-06 09:00'),
  );
});

test('the database rejects a shift of zero duration', async () => {
  await assert.rejects(
    addShift(server, sifa, '2026-12-09 09:00', '2026-12-09 09:00'),
    { constraint: 'duty_shifts_end_after_start' },
  );
});
