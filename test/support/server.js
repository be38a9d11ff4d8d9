import { createMailbox } from '../../dev/standIns/mailbox.js';
import { addressGeocoder } from '../../server/features/geocoding/geocoder.js';
import { readSettings } from '../../server/platform/settings.js';
import { startServer } from '../../server/start.js';
import { NOW, TEST_ENV } from './area.js';
import { createTestClient } from './client.js';
import { createDatabase } from './database.js';

/** A clock that changes only through `set`. */
function createFakeClock() {
  let time = new Date(NOW);
  return {
    now: () => time,
    set(instant) {
      time = new Date(instant);
    },
  };
}

/**
 * Starts the real server on a free port with a new database, copied from
 * `templateName` if given. `env` overrides settings (DATABASE_URL reuses a
 * database); other options override dependencies.
 */
export async function startTestServer({
  env,
  templateName,
  ...dependencies
} = {}) {
  const database = env?.DATABASE_URL
    ? null
    : await createDatabase(templateName);
  const server = await startServer({
    settings: readSettings({
      ...TEST_ENV,
      DATABASE_URL: database?.url,
      ...env,
    }),
    clock: createFakeClock(),
    geocoder: addressGeocoder,
    mailer: createMailbox(),
    logging: { level: 'error' },
    ...dependencies,
  }).catch(async error => {
    await database?.drop();
    throw error;
  });
  return {
    ...server,
    ...server.services,
    api: createTestClient(server.url),
    /** Awaits a direct database write and the resulting cache invalidation. */
    async awaitWrite(write) {
      const result = await write;
      await server.services.feed.flushChanges();
      return result;
    },
    async stop() {
      await server.stop();
      await database?.drop();
    },
  };
}

/** Creates a database with the app's and the job queue's migrations applied. */
export async function createMigratedDatabase() {
  const database = await createDatabase();
  try {
    const env = { DATABASE_URL: database.url };
    const server = await startTestServer({ env });
    await server.stop();
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
