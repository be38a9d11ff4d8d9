import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listRoutes } from '../../scripts/api/routes.js';
import { CALLERS, ROUTE_CASES } from '../support/routes/cases.js';
import { createFixture } from '../support/routes/fixture.js';
import { callRoute } from '../support/routes/request.js';
import { startRouteServer } from '../support/routes/server.js';
import { getSuccessStatus } from '../../scripts/api/statuses.js';

// An owner's edits are invisible to other owners.
const ROUTES_THAT_HIDE_RECORDS = [
  'GET /api/manage/pending-edits/:id',
  'DELETE /api/pending-edits/:id',
];

const server = await startRouteServer();
after(server.stop);

function getExpectedStatus({ name, allowedCallers }, callerName) {
  if (allowedCallers.includes(callerName)) {
    // The request has no WebSocket upgrade header.
    return name === 'GET /api/push/socket' ? 404 : getSuccessStatus(name);
  }
  if (callerName === 'otherOwner' && ROUTES_THAT_HIDE_RECORDS.includes(name)) {
    return 404;
  }
  return callerName === 'visitor' ? 401 : 403;
}

test('every route has a row in test/support/routes/cases.js', () => {
  const listNames = routes => routes.map(({ name }) => name).sort();
  assert.deepEqual(listNames(ROUTE_CASES), listNames(listRoutes(server.app)));
});

for (const routeCase of ROUTE_CASES) {
  const { name, allowedCallers, buildInput } = routeCase;

  test(`${name} allows only ${allowedCallers.join(', ')}`, async () => {
    const actual = {};
    const expected = {};
    for (const callerName of CALLERS) {
      const get = createFixture(server);
      const caller = await get(callerName);
      const input = await buildInput(get, caller);
      const response = await callRoute(server, name, caller, input);
      actual[callerName] = response.statusCode;
      expected[callerName] = getExpectedStatus(routeCase, callerName);
    }
    assert.deepEqual(actual, expected);
  });
}
