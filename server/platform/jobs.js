import { Logger, run } from 'graphile-worker';
import { sql } from 'kysely';
import { createPool } from './database.js';

const PERIODIC_INTERVAL_MS = 10_000;

/** Enqueues `task`. Inside a transaction, it is enqueued only on commit. */
export const enqueueJob = (db, task, payload, { attempts = 10 } = {}) =>
  sql`SELECT graphile_worker.add_job(
    ${task}, ${JSON.stringify(payload)}, max_attempts => ${attempts}
  )`.execute(db);

/**
 * Starts background work. `tasks` maps names to queue handlers `(payload,
 * services)`, retried on error. `periodicJobs` are `(services, now)` functions
 * that every process runs on an interval, so they must be idempotent and safe
 * to run concurrently.
 */
export async function startJobs({ tasks, periodicJobs }, services, log) {
  // graphile-worker's `stop` does not wait for a pool of its own to end.
  const pgPool = createPool({
    connectionString: services.settings.DATABASE_URL,
    max: 4,
  });
  const worker = await run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    crontab: '',
    // Logged as `err`, because that serializer redacts e-mail addresses.
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        log.error({ err: new Error(message) }, 'job failed');
      }
    }),
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        payload => task(payload, services),
      ]),
    ),
  });

  async function runPeriodicJobs() {
    for (const runJob of periodicJobs) {
      await runJob(services, services.clock.now()).catch(err =>
        log.error({ err, job: runJob.name }, 'periodic job failed'),
      );
    }
  }

  let currentRun = null;
  const runUnlessBusy = () => {
    currentRun ??= runPeriodicJobs().finally(() => {
      currentRun = null;
    });
  };
  const timer = setInterval(runUnlessBusy, PERIODIC_INTERVAL_MS);
  runUnlessBusy();

  return {
    runPeriodicJobs,
    async stop() {
      clearInterval(timer);
      await Promise.allSettled([currentRun, worker.stop()]);
      await pgPool.end();
    },
  };
}
