import { Logger, run } from 'graphile-worker';
import { sql } from 'kysely';

const SWEEP_EVERY_MS = 10_000;

/** Queues a task. Inside a transaction, it is queued only if that commits. */
export const enqueue = (db, task, payload, { attempts = 10 } = {}) =>
  sql`SELECT graphile_worker.add_job(
    ${task}, ${JSON.stringify(payload)}, max_attempts => ${attempts}
  )`.execute(db);

/**
 * Runs background work of two kinds. `tasks` maps a name to
 * `(payload, services)`; a task is queued, and retried if it throws. `sweeps`
 * are `(services, now)` functions that do whatever has come due. Every process
 * runs them all the time, so they must be safe to repeat and to run at once.
 */
export async function startJobs({ tasks, sweeps }, services, log) {
  const worker = await run({
    connectionString: services.settings.DATABASE_URL,
    concurrency: 4,
    maxPoolSize: 4,
    noHandleSignals: true,
    crontab: '',
    // The worker's messages quote errors, which may name an e-mail address.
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

  async function sweep() {
    for (const doWhatIsDue of sweeps) {
      await doWhatIsDue(services, services.clock.now()).catch(err =>
        log.error({ err, sweep: doWhatIsDue.name }, 'sweep failed'),
      );
    }
  }

  let sweeping = null;
  const sweepUnlessBusy = () => {
    sweeping ??= sweep().finally(() => {
      sweeping = null;
    });
  };
  const timer = setInterval(sweepUnlessBusy, SWEEP_EVERY_MS);
  sweepUnlessBusy();

  return {
    sweep,
    async stop() {
      clearInterval(timer);
      await Promise.allSettled([sweeping, worker.stop()]);
    },
  };
}
