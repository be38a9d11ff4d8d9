import { buildApp } from './app.js';
import { jobs } from './features/index.js';
import { describeArea } from './platform/area.js';
import { ChangeFeed } from './platform/changeFeed.js';
import { migrate, openDatabase } from './platform/database.js';
import { PlainError } from './platform/errors.js';
import { startJobs } from './platform/jobs.js';

/**
 * Migrates, serves and runs jobs. `handedIn` holds `settings`, a `clock`
 * (`{now() → Date}`) and the services that reach outside this process.
 */
export async function startServer({ logging, ...handedIn }) {
  const { settings, clock } = handedIn;
  await migrate(settings.DATABASE_URL);

  const db = openDatabase(settings.DATABASE_URL);
  const feed = new ChangeFeed(settings.DATABASE_URL);
  const area = describeArea(settings, clock.now());
  const services = { ...handedIn, db, feed, area };

  const [app] = await Promise.all([buildApp(services, logging), feed.start()]);
  const running = await startJobs(jobs, services, app.log);

  async function stop() {
    await Promise.all([app.close(), running.stop()]);
    await Promise.all([feed.stop(), db.destroy()]);
  }

  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    return { url, app, services, sweep: running.sweep, stop };
  } catch (error) {
    await stop();
    throw new PlainError(`HOST or PORT cannot be used: ${error.message}.`);
  }
}
