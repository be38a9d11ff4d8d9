import * as v from 'valibot';
import { deviceTokenSchema } from '@civar/domain/schemas/notification';

export const CLOSE_CODES = {
  invalidMessage: 1008,
  retry: 1013,
  replaced: 4000,
  unregistered: 4401,
};

// Three missed client heartbeats.
const IDLE_TIMEOUT_MS = 75_000;

const clientMessageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('authenticate'), token: deviceTokenSchema }),
    v.object({ type: v.literal('ping') }),
  ]),
);

export const sendMessage = (socket, message) =>
  socket.send(JSON.stringify(message));

/**
 * Reads a client's messages: one `authenticate`, whose token goes to `onToken`,
 * then any number of `ping`. Anything else closes the socket.
 */
export function readClientMessages(socket, onToken) {
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  let expectedType = 'authenticate';

  socket.on('close', () => clearTimeout(idleTimer));
  socket.on('message', data => {
    const { success, output } = v.safeParse(clientMessageSchema, String(data));
    if (!success || output.type !== expectedType) {
      socket.close(CLOSE_CODES.invalidMessage);
    } else if (output.type === 'authenticate') {
      expectedType = 'ping';
      onToken(output.token);
    } else {
      idleTimer.refresh();
      sendMessage(socket, { type: 'pong' });
    }
  });
}
