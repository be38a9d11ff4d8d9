import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parseAreaTime } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const sifa = await addPlace(server, 'pharmacy', { name: 'Şifa' });
const pinar = await addPlace(server, 'pharmacy', { name: 'Pınar' });
await addShift(server, sifa, '2026-10-15 09:00', '2026-10-16 09:00');
await addShift(server, pinar, '2026-10-16 09:00', '2026-10-17 09:00');
await addShift(server, sifa, '2026-10-29 09:00', '2026-10-30 09:00');
await addShift(server, pinar, '2026-10-30 09:00', '2026-10-31 09:00');

const starts = shifts => shifts.map(shift => shift.starts_at.slice(8, 10));
const roster = async (query = '') =>
  starts((await server.api.get(`/duty-shifts${query}`)).body.items);

test('Home holds the area and the shifts up to the end of tomorrow', async () => {
  const { body } = await server.api.get('/home');
  assert.equal(body.area.offsets.at(-1).minutes, 180);
  assert.deepEqual(
    body.duty_shifts.map(shift => shift.pharmacy.name),
    ['Şifa', 'Pınar'],
  );
});

test('a range gives the shifts that touch it', async () => {
  assert.deepEqual(
    await roster('?from=2026-10-16T06:00:00Z&to=2026-10-29T06:01:00Z'),
    ['16', '29'],
  );
});

test('the default range follows the clock', async () => {
  assert.deepEqual(await roster(), ['15', '16', '29']);
  server.clock.set(parseAreaTime('2026-10-16 00:00'));
  assert.deepEqual(await roster(), ['15', '16', '29', '30']);
  server.clock.set(parseAreaTime('2026-10-16 09:00'));
  assert.deepEqual(await roster(), ['16', '29', '30']);
});

test('the database refuses overlapping and empty shifts', async () => {
  const results = await Promise.allSettled([
    addShift(server, sifa, '2026-12-01 09:00', '2026-12-02 09:00'),
    addShift(server, sifa, '2026-12-01 18:00', '2026-12-02 09:00'),
  ]);
  assert.deepEqual(results.map(result => result.status).sort(), [
    'fulfilled',
    'rejected',
  ]);
  await addShift(server, sifa, '2026-12-02 09:00', '2026-12-03 09:00');
  await assert.rejects(
    addShift(server, sifa, '2026-12-09 09:00', '2026-12-09 09:00'),
    { constraint: 'shift_ends_after_start' },
  );
});
