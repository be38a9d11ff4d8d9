import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

export const CODE = '123456';
export const TOKENS = {
  access_token: 'fixed-access',
  refresh_token: 'fixed-refresh',
};
export const EXPIRED_TOKENS = { ...TOKENS, access_token: 'expired-access' };
export const MEMBER = {
  email: 'deniz@example.com',
  password: 'correct horse battery',
  display_name: 'Deniz Arslan',
};

const CHALLENGE_ID = '00000000-0000-4000-8000-000000000000';
const UNAUTHORIZED = [401, { error: { code: 'unauthorized' } }];
const NOT_FOUND = [404, { error: { code: 'not_found' } }];

const rejectFields = fields => [422, { error: { code: 'invalid', fields } }];

/** Returns handlers by route. Each returns `[status, body]`. */
function createHandlers() {
  const users = new Map([[MEMBER.email, MEMBER]]);
  let currentEmail = MEMBER.email;
  let challengeFields = null;

  function getProfile() {
    const { password, ...user } = users.get(currentEmail);
    return {
      id: user.email,
      role: 'member',
      language: 'en',
      display_name: null,
      ...user,
    };
  }

  const saveUser = (email, fields) =>
    users.set(email, { ...users.get(email), ...fields });

  function startSession(email) {
    currentEmail = email;
    return [200, { ...TOKENS, profile: getProfile() }];
  }

  function createChallenge(body) {
    challengeFields = body;
    return [202, { challenge_id: CHALLENGE_ID }];
  }

  const requireToken = handler => (body, headers) =>
    headers.authorization === `Bearer ${TOKENS.access_token}`
      ? handler(body)
      : UNAUTHORIZED;

  return {
    'POST /auth/sign-up': createChallenge,
    'POST /auth/request-code': createChallenge,
    'POST /auth/verify-code': ({ code }) => {
      if (code !== CODE) {
        return rejectFields({ code: 'wrong_code' });
      }
      saveUser(challengeFields.email, challengeFields);
      return startSession(challengeFields.email);
    },
    'POST /auth/sign-in': ({ email, password }) =>
      users.get(email)?.password === password
        ? startSession(email)
        : rejectFields({ password: 'wrong_credentials' }),
    'POST /auth/refresh': ({ refresh_token }) =>
      refresh_token === TOKENS.refresh_token
        ? startSession(currentEmail)
        : UNAUTHORIZED,
    'POST /auth/sign-out': requireToken(() => [204]),
    'GET /me': requireToken(() => [200, getProfile()]),
    'PUT /me': requireToken(changes => {
      saveUser(currentEmail, changes);
      return [200, getProfile()];
    }),
  };
}

/**
 * Starts the accounts stand-in on loopback: in-memory users and fixed tokens.
 * `failures` maps a route to a status code, or to 'disconnect'.
 */
export async function startAccountsServer() {
  const handlers = createHandlers();
  const failures = new Map();
  const requestedRoutes = [];

  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url.replace('/api', '')}`;
    const requestBody = JSON.parse((await readText(request)) || '{}');
    const failure = failures.get(route);
    requestedRoutes.push(route);
    if (failure === 'disconnect') {
      return response.destroy();
    }
    const [status, body] = failure
      ? [failure]
      : (handlers[route]?.(requestBody, request.headers) ?? NOT_FOUND);
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    failures,
    countRequests: route =>
      requestedRoutes.filter(other => other === route).length,
    stop: () => server.close().closeAllConnections(),
  };
}
