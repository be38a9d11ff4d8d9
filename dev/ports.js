import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '../server/platform/errors.js';

/** Throws if `port` cannot be bound, before the database is created or seeded. */
export async function requireFreePort(settingName, port, host) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new CommandError(
      `Port ${port} cannot be used (${error.code}). Is Civar already running?\n` +
        `Stop that program, or set ${settingName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}
