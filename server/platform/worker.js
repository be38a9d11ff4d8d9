import { Logger, run } from 'graphile-worker';
import { sql } from 'kysely';

const CONCURRENCY = 4;
const LOCK_TIMEOUT = '1 minute';
const MAX_RETRY_DELAY = '30 seconds';

/**
 * Unlocks the jobs of dead workers and caps the retry delay. Graphile Worker
 * would wait hours for both, and a sign-in code expires in minutes. It writes
 * its timestamps with the database's clock, so they are compared with `now()`.
 */
export async function recoverJobs({ db }) {
  await sql`SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT locked_by FROM graphile_worker.jobs
    WHERE locked_at < now() - ${LOCK_TIMEOUT}::interval
  ))`.execute(db);

  const latestRunAt = sql`now() + ${MAX_RETRY_DELAY}::interval`;
  await sql`SELECT FROM graphile_worker.reschedule_jobs(
    ARRAY(
      SELECT id FROM graphile_worker.jobs
      WHERE attempts > 0 AND run_at > ${latestRunAt}
    ),
    run_at => ${latestRunAt}
  )`.execute(db);
}

/**
 * Creates the queue worker. It exits if it cannot record a job's result, as in
 * a database outage, so `ensureRunning` must be called periodically.
 */
export function createWorker({ tasks, services, pool, log }) {
  const logError = err => log.error({ err }, 'job queue error');
  const options = {
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    crontab: '',
    // Unbatched results are not awaited: a failed write would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        logError(new Error(message));
      }
    }),
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        payload => task(payload, services),
      ]),
    ),
  };
  let runner = null;
  let isRunning = false;

  return {
    async ensureRunning() {
      if (isRunning) {
        return;
      }
      isRunning = true;
      try {
        runner = await run(options);
      } catch (error) {
        isRunning = false;
        throw error;
      }
      runner.promise.catch(logError).finally(() => {
        isRunning = false;
      });
    },

    async stop() {
      if (isRunning) {
        await runner.stop().catch(logError);
      }
    },
  };
}
