import { on, once } from 'node:events';
import WebSocket from 'ws';

/** Opens the push socket. `closeCode` resolves when the socket closes. */
export async function openSocket(server) {
  const socket = new WebSocket(`${server.url}/api/push/socket`);
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  return {
    closeCode,
    sendText: text => socket.send(text),
    sendMessage: message => socket.send(JSON.stringify(message)),
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
  };
}

/** Opens and authenticates a socket. `catchUpTitles` arrived before 'ready'. */
export async function connectDevice(server, token) {
  const socket = await openSocket(server);
  socket.sendMessage({ type: 'authenticate', token });
  const catchUpTitles = [];
  let message = await socket.readMessage();
  while (message.type !== 'ready') {
    catchUpTitles.push(message.notification.title);
    message = await socket.readMessage();
  }
  return {
    ...socket,
    catchUpTitles,
    readTitle: async () => (await socket.readMessage()).notification.title,
  };
}
