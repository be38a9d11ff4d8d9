import { sql } from 'kysely';
import { createWorker, recoverJobs } from './worker.js';

const PERIODIC_INTERVAL_MS = 10_000;

/** Enqueues `task`. Inside a transaction, it is enqueued only on commit. */
export const enqueueJob = (db, task, payload) =>
  sql`SELECT graphile_worker.add_job(
    ${task}, ${JSON.stringify(payload)}
  )`.execute(db);

/**
 * Starts background work. `tasks` maps names to queue handlers `(payload,
 * services)`, which run at least once and are retried on error. `periodicJobs`
 * are `(services, now)` functions that every process runs on an interval, so
 * they must be idempotent and safe to run concurrently.
 */
export async function startJobs(
  { tasks, periodicJobs },
  { services, pool, log },
) {
  const worker = createWorker({ tasks, services, pool, log });
  await worker.ensureRunning();

  async function runPeriodicJobs() {
    for (const runJob of [worker.ensureRunning, recoverJobs, ...periodicJobs]) {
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
      await currentRun;
      await worker.stop();
    },
  };
}
