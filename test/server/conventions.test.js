import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { listRoutes } from '../../scripts/api/routes.js';
import { addMember } from '../support/factories/members.js';
import { ROUTE_CASES } from '../support/routes/cases.js';
import { createFixture } from '../support/routes/fixture.js';
import { callRoute } from '../support/routes/request.js';
import { startRouteServer } from '../support/routes/server.js';
import { startTestServer } from '../support/server.js';

const API_DOCUMENT_PATH = new URL('../../docs/api.md', import.meta.url);

const server = await startRouteServer();
after(server.stop);
const routes = listRoutes(server.app);

/** Sends the valid request of the route `name` as an admin, adding `fields`. */
async function sendValidRequest(name, fields) {
  const get = createFixture(server);
  const admin = await get('admin');
  const { buildInput } = ROUTE_CASES.find(routeCase => routeCase.name === name);
  const input = await buildInput(get, admin);
  const body = fields ? { ...input.body, ...fields } : input.body;
  return callRoute(server, name, admin, { ...input, body });
}

for (const { name } of routes.filter(({ query }) => query?.properties.page)) {
  test(`${name} returns the first page of 20 by default`, async () => {
    const { items, page, per_page, total } = (
      await sendValidRequest(name)
    ).json();
    assert.deepEqual(
      [page, per_page, items.length],
      [1, 20, Math.min(total, 20)],
    );
  });
}

for (const { name } of routes.filter(
  ({ body }) => body?.properties?.updated_at,
)) {
  test(`${name} answers a stale updated_at with a 409`, async () => {
    const response = await sendValidRequest(name, {
      updated_at: '2020-01-01T00:00:00Z',
    });
    assert.equal(response.statusCode, 409);
  });
}

test('docs/api.md names every field of each record and list item', async () => {
  const codeSpans = (await readFile(API_DOCUMENT_PATH, 'utf8')).match(
    /`[^`\n]+`/g,
  );
  const documentedNames = new Set(codeSpans.join().match(/\w+/g));
  const undocumentedFields = [];
  for (const { name } of routes) {
    const response = await sendValidRequest(name);
    const isJson = response.headers['content-type']?.includes('json');
    const body = isJson ? response.json() : {};
    undocumentedFields.push(
      ...Object.keys({ ...body, ...body.items?.[0] })
        .filter(field => !documentedNames.has(field))
        .map(field => `${name}: ${field}`),
    );
  }
  assert.deepEqual(undocumentedFields, []);
});

test('a JSON content type is accepted on a request without a body', async () => {
  const member = await addMember(server);
  const response = await callRoute(server, 'POST /api/auth/sign-out', member, {
    body: '',
  });
  assert.equal(response.statusCode, 204);
});

test('an empty query parameter counts as absent', async () => {
  const withEmptyValues = await server.api.get(
    '/places?q&category=&sort=&lat=&page=',
  );
  const withoutQuery = await server.api.get('/places');
  assert.deepEqual(withEmptyValues.body, withoutQuery.body);
});

test('RATE_LIMIT_PER_MINUTE limits writes and search, but not other reads', async t => {
  const { api, stop } = await startTestServer({
    env: { RATE_LIMIT_PER_MINUTE: '1' },
  });
  t.after(stop);
  const sendRequests = () =>
    Promise.all([
      api.post('/push/tokens'),
      api.get('/search?q=otel'),
      api.get('/home'),
    ]);

  await sendRequests();
  const responses = await sendRequests();

  assert.deepEqual(
    responses.map(({ status }) => status),
    [429, 429, 200],
  );
});
