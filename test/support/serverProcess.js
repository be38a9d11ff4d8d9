// Runs a test server as a child process: node serverProcess.js DATABASE_URL NOW
import { startTestServer } from './server.js';

const [DATABASE_URL, now] = process.argv.slice(2);

startTestServer({ env: { DATABASE_URL }, clock: { now: () => new Date(now) } });
