import { buildApp } from './app.js';
import { jobs } from './features/index.js';
import { describeArea } from './platform/area.js';
import { ChangeFeed } from './platform/changeFeed.js';
import { migrate, openDatabase } from './platform/database.js';
import { CommandError } from './platform/errors.js';
import { startJobs } from './platform/jobs.js';

/**
 * Runs migrations, then starts the HTTP server and jobs. `dependencies` holds
 * `settings`, `clock` (`{now() → Date}`) and the external services.
 */
export async function startServer({ logging, ...dependencies }) {
  const { settings, clock } = dependencies;
  await migrate(settings.DATABASE_URL);

  const db = openDatabase(settings.DATABASE_URL);
  const feed = new ChangeFeed(settings.DATABASE_URL);
  const area = describeArea(settings, clock.now());
  const services = { ...dependencies, db, feed, area };

  const [app] = await Promise.all([buildApp(services, logging), feed.start()]);
  const jobRunner = await startJobs(jobs, services, app.log);

  async function stop() {
    await Promise.all([app.close(), jobRunner.stop()]);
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
