const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

// Jitter spreads out the reconnects after a server restart.
const getBackoffMs = failureCount =>
  Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) *
  (0.5 + Math.random() / 2);

/**
 * Keeps a WebSocket to `url` open until `close()`. `checkConnection()` pings an
 * open socket, or reconnects without waiting for the back-off.
 */
export function openPushSocket({ url, token, onNotification }) {
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
    }
    socket = null;
    isReady = false;
  }

  function scheduleReconnect() {
    close();
    setTimer(connect, getBackoffMs(failureCount));
    failureCount += 1;
  }

  // React Native exposes no pong frames, so the heartbeat is a message.
  function sendPing() {
    socket.send(JSON.stringify({ type: 'ping' }));
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'notification') {
      onNotification(message.notification);
    } else if (message.type === 'ready' || message.type === 'pong') {
      isReady = true;
      failureCount = 0;
      setTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    }
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function checkConnection() {
    if (!socket) {
      connect();
    } else if (isReady) {
      sendPing();
    }
  }

  connect();
  return { checkConnection, close };
}
