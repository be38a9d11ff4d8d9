import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { addressGeocoder } from '../../server/features/geocoding/geocoder.js';
import { addAdmin } from '../support/factories/members.js';
import { startTestServer } from '../support/server.js';

/** Creates a geocoder that emits 'pause' on `events` and waits for 'resume'. */
const createPausingGeocoder = events => ({
  async locate(...args) {
    events.emit('pause');
    await once(events, 'resume');
    return addressGeocoder.locate(...args);
  },
});

test('an aborted request that outlives the shutdown logs no error', async () => {
  const events = new EventEmitter();
  const logLines = [];
  const server = await startTestServer({
    geocoder: createPausingGeocoder(events),
    logging: { level: 'error', stream: { write: line => logLines.push(line) } },
  });
  const admin = await addAdmin(server);
  const response = admin.api.post('/geocode', { address: 'Ova Caddesi 12' });
  await once(events, 'pause');
  server.app.server.closeAllConnections();
  await assert.rejects(response);

  await server.stop();
  events.emit('resume');
  await waitForImmediate();

  assert.deepEqual(logLines, []);
});
