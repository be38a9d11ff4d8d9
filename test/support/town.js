import { addressGeocoder } from '../../server/features/geocoding/geocoder.js';
import { readSettings } from '../../server/platform/settings.js';
import { startServer } from '../../server/start.js';
import { NOW, TEST_ENV } from './area.js';
import { apiAt } from './client.js';
import { createDatabase } from './database.js';

/** Stands still until it is set. */
function stoppedClock() {
  let time = new Date(NOW);
  return {
    now: () => time,
    set(instant) {
      time = new Date(instant);
    },
  };
}

/**
 * The real server on a free port and an empty database of its own. `env` adds
 * settings (with DATABASE_URL it joins that database); the rest is handed in.
 */
export async function startTown({ env, ...handedIn } = {}) {
  const database = env?.DATABASE_URL ? null : await createDatabase();
  const server = await startServer({
    settings: readSettings({
      ...TEST_ENV,
      DATABASE_URL: database?.url,
      ...env,
    }),
    clock: stoppedClock(),
    geocoder: addressGeocoder,
    logging: { level: 'error' },
    ...handedIn,
  }).catch(async error => {
    await database?.drop();
    throw error;
  });
  return {
    ...server,
    ...server.services,
    api: apiAt(server.url),
    /** Awaits a write made straight to the database, until replies show it. */
    async saved(write) {
      const result = await write;
      await server.services.feed.catchUp();
      return result;
    },
    async stop() {
      await server.stop();
      await database?.drop();
    },
  };
}
