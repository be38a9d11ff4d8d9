// Needs pg_dump and pg_restore, so .ci/run runs it and `npm test` does not.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import { createDatabase } from '../support/database.js';
import { addPlace } from '../support/factories/guide.js';
import { ROUTE_CASES } from '../support/routes/cases.js';
import { createFixture } from '../support/routes/fixture.js';
import { callRoute } from '../support/routes/request.js';
import { startTestServer } from '../support/server.js';

function copyDatabase(sourceUrl, targetUrl) {
  const dump = execFileSync('pg_dump', ['--format=custom', sourceUrl]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${targetUrl}`],
    { input: dump },
  );
}

const original = await startTestServer();
after(original.stop);
const get = createFixture(original);
const [admin] = await Promise.all(
  ['admin', 'shift', 'review', 'broadcast'].map(get),
);
const requests = await Promise.all(
  ROUTE_CASES.filter(
    ({ name }) => name.startsWith('GET') && name !== 'GET /api/push/socket',
  ).map(async ({ name, buildInput }) => ({
    name,
    input: await buildInput(get),
  })),
);

const database = await createDatabase();
copyDatabase(original.settings.DATABASE_URL, database.url);
const restored = await startTestServer({ env: { DATABASE_URL: database.url } });
after(async () => {
  await restored.stop();
  await database.drop();
});

for (const { name, input } of requests) {
  test(`${name} returns the same bytes after a restore`, async () => {
    const expected = await callRoute(original, name, admin, input);
    const actual = await callRoute(restored, name, admin, input);
    assert.equal(actual.statusCode, 200);
    assert.deepEqual(actual.rawPayload, expected.rawPayload);
  });
}

test('the restored triggers index a new place', async () => {
  const place = await addPlace(restored, 'sight', { name: 'Saat Kulesi' });
  const { body } = await restored.api.get('/search?q=kulesi');
  assert.deepEqual(
    body.places.map(({ id }) => id),
    [place.id],
  );
});
