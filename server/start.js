import { buildApp } from './app.js';
import { jobs } from './features/index.js';
import { describeArea } from './platform/area.js';
import { ChangeFeed } from './platform/changeFeed.js';
import {
  createPool,
  createQueryBuilder,
  runMigrations,
} from './platform/database.js';
import { CommandError } from './platform/errors.js';
import { startJobs } from './platform/jobs.js';

const DRAIN_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Closes `app`, giving requests in progress DRAIN_TIMEOUT_MS to finish. */
async function closeApp(app) {
  const { server } = app;
  // `close` disconnects only the connections that are already idle.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/**
 * Runs migrations, then starts the HTTP server and jobs. `dependencies` holds
 * `settings`, `clock` (`{now() → Date}`) and the external services.
 */
export async function startServer({ logging, ...dependencies }) {
  const { settings, clock } = dependencies;
  await runMigrations(settings.DATABASE_URL);

  const pool = createPool(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
  });
  const db = createQueryBuilder(pool);
  const feed = new ChangeFeed(settings.DATABASE_URL);
  const area = describeArea(settings, clock.now());
  const services = { ...dependencies, db, feed, area };

  const [app] = await Promise.all([buildApp(services, logging), feed.start()]);
  const jobRunner = await startJobs(jobs, { services, pool, log: app.log });

  async function stop() {
    await Promise.all([closeApp(app), jobRunner.stop()]);
    await Promise.all([feed.stop(), db.destroy()]);
  }

  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return {
      url,
      app,
      services,
      runPeriodicJobs: jobRunner.runPeriodicJobs,
      stop,
    };
  } catch (error) {
    await stop();
    throw new CommandError(`HOST or PORT cannot be used: ${error.message}.`);
  }
}
