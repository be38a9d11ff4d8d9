import websocket from '@fastify/websocket';

const MAX_MESSAGE_BYTES = 1024;

/** Enables the route option `websocket: true`. */
export const registerWebSockets = app =>
  app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A malformed frame or a dropped connection is not a server error.
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake would wait 30 s for each unreachable phone.
    async preClose() {
      app.websocketServer.clients.forEach(socket => socket.terminate());
      app.websocketServer.close();
    },
  });
