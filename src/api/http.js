import axios from 'axios';

const TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const REFRESH_REJECTED_STATUSES = [401, 422];

/**
 * Creates the HTTP client. It sends the access token with every request and
 * refreshes it once on a 401. `onSessionEnded` runs only if the server rejects
 * the refresh; a timeout, 5xx or network error keeps the session.
 */
export function createHttp(device, onSessionEnded) {
  const client = axios.create({ baseURL: `${device.serverUrl}/api` });
  let tokensPromise = null;
  let refreshPromise = null;
  // Incremented at sign-in and sign-out, but not by a refresh.
  let sessionVersion = 0;

  /** Resolves to the tokens, null if none exist, or undefined on a read error. */
  function readTokens() {
    tokensPromise ??= device.tokens.read().catch(() => {
      tokensPromise = null;
    });
    return tokensPromise;
  }

  /** On a keychain error, the tokens stay in memory until the app exits. */
  async function writeTokens(session) {
    const tokens = session && {
      access_token: session.access_token,
      refresh_token: session.refresh_token,
    };
    tokensPromise = Promise.resolve(tokens);
    await (tokens ? device.tokens.write(tokens) : device.tokens.clear()).catch(
      () => {},
    );
  }

  /** Starts `session`, or ends the current one if it is null. */
  function storeTokens(session) {
    sessionVersion += 1;
    return writeTokens(session);
  }

  async function sendRequest({ body, ...config }, tokens) {
    const isUpload = body instanceof FormData;
    const { data } = await client.request({
      ...config,
      data: body,
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        Authorization: tokens && `Bearer ${tokens.access_token}`,
        // axios would default both cases to application/x-www-form-urlencoded.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
        ...(body === undefined && { 'Content-Type': false }),
      },
    });
    // axios returns invalid JSON, such as a proxy's maintenance page, as text.
    const isEmptyWriteResponse = config.method && data === '';
    if (typeof data === 'string' && !isEmptyWriteResponse) {
      throw new Error(`The response to ${config.url} is not JSON.`);
    }
    return data;
  }

  async function requestNewTokens(expiredTokens) {
    const body = { refresh_token: expiredTokens.refresh_token };
    const newTokens = await sendRequest({
      url: '/auth/refresh',
      method: 'POST',
      body,
    }).catch(error => {
      if (!REFRESH_REJECTED_STATUSES.includes(error.response?.status)) {
        throw error;
      }
      return null;
    });
    // The session may have changed while the request was in flight.
    if ((await readTokens()) === expiredTokens) {
      await writeTokens(newTokens);
      if (!newTokens) {
        onSessionEnded();
      }
    }
  }

  /** Replaces `expiredTokens`. Concurrent callers share one refresh request. */
  async function refreshTokens(expiredTokens) {
    if ((await readTokens()) === expiredTokens) {
      refreshPromise ??= requestNewTokens(expiredTokens).finally(() => {
        refreshPromise = null;
      });
    }
    await refreshPromise;
    return readTokens();
  }

  async function request(config) {
    const initialVersion = sessionVersion;
    const tokens = await readTokens();
    try {
      return await sendRequest(config, tokens);
    } catch (error) {
      const isExpired = tokens && error.response?.status === 401;
      const newTokens = isExpired && (await refreshTokens(tokens));
      // One member's request must not be retried as the next member.
      if (!newTokens || sessionVersion !== initialVersion) {
        throw error;
      }
      return sendRequest(config, newTokens);
    }
  }

  return { request, readTokens, storeTokens };
}
