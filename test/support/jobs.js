import { parseAreaTime } from './area.js';

/** Runs the periodic jobs at each area time, such as '2026-10-15 09:00'. */
export async function runJobsAt(server, ...times) {
  for (const time of times) {
    server.clock.set(parseAreaTime(time));
    await server.runPeriodicJobs();
  }
}
