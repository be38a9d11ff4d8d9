import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { fetchPage } from '../support/pages.js';
import { startTestServer } from '../support/server.js';

const database = await createDatabase();
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({
  env: { DATABASE_URL: proxy.url },
  logging: { level: 'silent' },
});
after(async () => {
  proxy.endOutage();
  await server.stop();
  proxy.stop();
  await database.drop();
});

test('a page is an uncached HTML 503 during a database outage', async () => {
  proxy.startOutage();
  const { status, headers, text } = await fetchPage(server, '/duty', 'tr');
  assert.equal(status, 503);
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(text, /href="tel:112">Acil durumda 112’yi arayın/);
});
