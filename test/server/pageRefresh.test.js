import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parseAreaTime } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { fetchPage } from '../support/pages.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const pharmacy = await addPlace(server, 'pharmacy', { name: 'Şifa Eczanesi' });
await addShift(server, pharmacy, '2026-10-16 18:00', '2026-10-17 08:30');

async function getRefreshHeader(path, time) {
  server.clock.set(parseAreaTime(time));
  return (await fetchPage(server, path)).headers.get('refresh');
}

for (const [change, time] of [
  ['the handover', '2026-10-16 08:50'],
  ['the start of a shift', '2026-10-16 17:50'],
  ['the end of a shift', '2026-10-17 08:20'],
]) {
  for (const path of ['/', '/duty']) {
    test(`${path} reloads at ${change}`, async () => {
      assert.equal(await getRefreshHeader(path, time), '600');
    });
  }
}

test('a page without duty information does not reload', async () => {
  assert.equal(await getRefreshHeader('/privacy', '2026-10-17 08:20'), null);
});
