import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listRoutes } from '../../scripts/api/routes.js';
import { ROUTE_CASES } from '../support/routes/cases.js';
import { createFixture } from '../support/routes/fixture.js';
import {
  listBodyMutations,
  listUrlMutations,
} from '../support/routes/mutations.js';
import { callRoute } from '../support/routes/request.js';
import { startRouteServer } from '../support/routes/server.js';

const MALFORMED_BODIES = {
  'truncated JSON': { body: '{"name":' },
  'prototype key': { body: '{"__proto__":{"is_admin":true}}' },
  'oversized JSON': { body: JSON.stringify({ text: 'a'.repeat(5_000_000) }) },
  'unknown content type': {
    body: '<a/>',
    headers: { 'content-type': 'application/xml' },
  },
};

const NON_OBJECT_BODIES = {
  'no body': { body: undefined },
  null: { body: 'null' },
  number: { body: '1e999' },
  'deep array': { body: '['.repeat(100_000) + ']'.repeat(100_000) },
  'plain text': { body: 'text', headers: { 'content-type': 'text/plain' } },
  'truncated multipart': {
    body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
  },
  'multipart without a boundary': {
    body: 'ab',
    headers: { 'content-type': 'multipart/form-data' },
  },
};

const server = await startRouteServer();
after(server.stop);

/** Returns `{label, input, isInvalid}` for each mutation of the `valid` input. */
function listMutatedInputs(route, valid) {
  const applyTo =
    part =>
    ({ value, ...mutation }) => ({
      ...mutation,
      input: { ...valid, ...(part ? { [part]: value } : value) },
    });
  const bodies = {
    ...(!['GET', 'HEAD'].includes(route.method) && MALFORMED_BODIES),
    ...(valid.body && NON_OBJECT_BODIES),
  };
  return [
    ...listUrlMutations(route.params).map(applyTo()),
    ...listUrlMutations(route.query, valid.query).map(applyTo('query')),
    ...listBodyMutations(route.body, valid.body).map(applyTo('body')),
    ...Object.entries(bodies)
      .map(([label, value]) => ({ label, value, isInvalid: true }))
      .map(applyTo()),
  ];
}

/** Inserts new records for `route` and returns `{admin, mutations}`. */
async function prepareRoute(route) {
  const get = createFixture(server);
  const admin = await get('admin');
  const routeCase = ROUTE_CASES.find(({ name }) => name === route.name);
  const valid = (await routeCase?.buildInput(get, admin)) ?? {};
  return { admin, mutations: listMutatedInputs(route, valid) };
}

function isAcceptable(route, { isInvalid }, response) {
  if (response.statusCode < 400) {
    return !isInvalid;
  }
  const isPage = !route.url.startsWith('/api/');
  return (
    response.statusCode < 500 && (isPage || Boolean(response.json().error.code))
  );
}

const hasInput = ({ method, params, query }) =>
  params || query || !['GET', 'HEAD'].includes(method);

for (const route of listRoutes(server.app).filter(hasInput)) {
  test(`${route.name} answers bad input with a 4xx`, async () => {
    const failures = [];
    let { admin, mutations } = await prepareRoute(route);
    for (let index = 0; index < mutations.length; index++) {
      const mutation = mutations[index];
      const response = await callRoute(
        server,
        route.name,
        admin,
        mutation.input,
      );
      if (!isAcceptable(route, mutation, response)) {
        failures.push(`${mutation.label} returned ${response.statusCode}`);
      }
      // An accepted write may have consumed a code or decided an edit.
      if (route.method !== 'GET' && response.statusCode < 400) {
        ({ admin, mutations } = await prepareRoute(route));
      }
    }
    assert.deepEqual(failures, []);
  });
}
