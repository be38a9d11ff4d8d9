import axios from 'axios';
import { createPushChannel } from '../../../src/device/push/pushChannel';

let sockets;
let channel;

class FakeWebSocket {
  sentMessages = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function completeHandshake() {
  const socket = sockets.at(-1);
  socket.onopen();
  socket.receiveMessage({ type: 'ready' });
  return socket;
}

/** Drops the connection and returns the delay before the next attempt. */
function measureReconnectDelay() {
  const closedAt = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  axios.defaults.adapter = async () => ({ data: { token: 'device-token' } });
  global.WebSocket = FakeWebSocket;
  sockets = [];
  channel = createPushChannel('https://civar.example', {});
  await channel.register();
});

afterEach(() => {
  channel.unregister();
  Math.random.mockRestore();
});

test('the channel has exactly the PushChannel methods', () => {
  expect(Object.keys(channel)).toEqual([
    'requestPermission',
    'register',
    'onMessage',
    'unregister',
  ]);
});

test('the token is sent in the first message, not in the URL', () => {
  const socket = completeHandshake();

  expect(socket.url).toBe('wss://civar.example/api/push/socket');
  expect(socket.sentMessages).toEqual([
    { type: 'authenticate', token: 'device-token' },
  ]);
});

test('a handler receives notifications until it unsubscribes', () => {
  const handler = jest.fn();
  const socket = completeHandshake();

  const unsubscribe = channel.onMessage(handler);
  socket.receiveMessage({ type: 'notification', notification: { key: 'a' } });
  unsubscribe();
  socket.receiveMessage({ type: 'notification', notification: { key: 'b' } });

  expect(handler.mock.calls).toEqual([[{ key: 'a' }]]);
});

test('the reconnect delay doubles up to a limit', () => {
  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a completed handshake resets the reconnect delay', () => {
  measureReconnectDelay();
  measureReconnectDelay();

  completeHandshake();

  expect(measureReconnectDelay()).toBe(500);
});

test('an answered heartbeat keeps the socket', () => {
  const socket = completeHandshake();

  jest.advanceTimersByTime(25_000);
  socket.receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(socket.sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(sockets).toHaveLength(1);
});

test('an unanswered heartbeat replaces the socket', () => {
  const socket = completeHandshake();

  jest.advanceTimersByTime(45_000);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('registering again reconnects at once with the same token', async () => {
  sockets[0].onclose();

  expect(await channel.register()).toBe('device-token');
  expect(sockets).toHaveLength(2);
});

test('unregistering closes the socket and stops reconnecting', () => {
  channel.unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('unregistering cancels a registration in flight', async () => {
  channel.unregister();
  const registration = channel.register();

  channel.unregister();

  await expect(registration).rejects.toThrow('canceled');
  expect(sockets).toHaveLength(1);
});
