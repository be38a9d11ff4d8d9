import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { DAY, toMs } from '@civar/domain/areaTime';
import { seedEvents } from '../../dev/town/events/index.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { NOW } from '../support/area.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
await sql.raw(CREATE_STEPS_TABLE).execute(server.db);

test('each start leaves about ten demo events ahead, one of them cancelled', async () => {
  for (const dayOffset of [0, 0, 1, 3, 9, 200]) {
    server.clock.set(toMs(NOW) + dayOffset * DAY);
    await server.awaitWrite(seedEvents(server.services));
    const { items, total } = (await server.api.get('/events')).body;
    assert.ok(total >= 10 && total <= 12, `day ${dayOffset}: total ${total}`);
    assert.equal(
      items.filter(({ status }) => status === 'cancelled').length,
      1,
    );
  }
});
