import { createHttp } from '../../src/api/http';
import {
  EXPIRED_TOKENS,
  MEMBER,
  TOKENS,
  startAccountsServer,
} from './support/accountsServer';
import { createMemoryTokens } from './support/memoryTokens';

const REFRESH_ROUTE = 'POST /auth/refresh';

const onSessionEnded = jest.fn();
let server;
let tokens;
let http;

beforeEach(async () => {
  server = await startAccountsServer();
  tokens = createMemoryTokens(EXPIRED_TOKENS);
  http = createHttp({ serverUrl: server.url, tokens }, onSessionEnded);
});
afterEach(() => server.stop());

const getProfile = () => http.request({ url: '/me' });

test('five calls that get a 401 together share one refresh', async () => {
  const profiles = await Promise.all(Array.from({ length: 5 }, getProfile));
  expect(profiles.map(({ email }) => email)).toEqual(
    Array(5).fill(MEMBER.email),
  );
  expect(server.countRequests(REFRESH_ROUTE)).toBe(1);
});

test('refreshed tokens are written to the keychain', async () => {
  await getProfile();
  expect(await tokens.read()).toEqual(TOKENS);
});

test.each(['disconnect', 429, 503])(
  'a refresh that fails (%s) keeps the session',
  async failure => {
    server.failures.set(REFRESH_ROUTE, failure);
    await expect(getProfile()).rejects.toThrow();
    expect(await tokens.read()).toEqual(EXPIRED_TOKENS);
    expect(onSessionEnded).not.toHaveBeenCalled();
  },
);

test('the next call retries a refresh whose response was lost', async () => {
  server.failures.set(REFRESH_ROUTE, 'disconnect');
  await expect(getProfile()).rejects.toThrow();
  server.failures.clear();
  expect((await getProfile()).email).toBe(MEMBER.email);
});

test('a rejected refresh ends the session once', async () => {
  server.failures.set(REFRESH_ROUTE, 401);
  await Promise.allSettled([getProfile(), getProfile()]);
  expect(await tokens.read()).toBeNull();
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test('a call that gets a 401 after the refresh is not retried again', async () => {
  server.failures.set('GET /me', 401);
  await expect(getProfile()).rejects.toThrow('401');
  expect(server.countRequests('GET /me')).toBe(2);
});

test('a call is not retried with the tokens of a later sign-in', async () => {
  const pendingCall = getProfile();
  await http.storeTokens(TOKENS);
  await expect(pendingCall).rejects.toThrow('401');
  expect(server.countRequests('GET /me')).toBe(1);
});
