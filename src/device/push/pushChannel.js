import axios from 'axios';
import { openPushSocket } from './socket';

const TOKEN_TIMEOUT_MS = 12_000;

/** Creates the `PushChannel` that receives from our own server's WebSocket. */
export function createPushChannel(serverUrl, notifier) {
  const handlers = new Set();
  let registration = null;
  let abortController = new AbortController();

  async function requestToken(signal) {
    const { data } = await axios.post(
      `${serverUrl}/api/push/tokens`,
      {},
      { signal, timeout: TOKEN_TIMEOUT_MS },
    );
    return data.token;
  }

  const openSocket = token =>
    openPushSocket({
      url: `${serverUrl.replace(/^http/, 'ws')}/api/push/socket`,
      token,
      onNotification: notification =>
        handlers.forEach(handler => handler(notification)),
    });

  return {
    requestPermission: () => notifier.requestPermission(),

    // The token is never stored: each launch registers a new one.
    async register() {
      if (registration) {
        registration.socket.checkConnection();
      } else {
        const token = await requestToken(abortController.signal);
        // A concurrent call may have finished first.
        registration ??= { token, socket: openSocket(token) };
      }
      return registration.token;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    unregister() {
      abortController.abort();
      abortController = new AbortController();
      registration?.socket.close();
      registration = null;
    },
  };
}
