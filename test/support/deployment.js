import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { systemClock } from '../../server/platform/clock.js';
import { openDatabase } from '../../server/platform/database.js';
import { createChildEnv } from './area.js';
import { createTestClient } from './client.js';
import { createDatabase } from './database.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startSmtpServer } from './smtp.js';
import { waitUntil } from './wait.js';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

function spawnServer(env) {
  const child = spawn(process.execPath, [MAIN], {
    env: createChildEnv(env),
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  return {
    getOutput: () => output,
    waitForUrl: () =>
      waitUntil(() => {
        if (child.exitCode !== null) {
          throw new Error(`The server exited during startup:\n${output}`);
        }
        return /listening at (http:[^"]+)/.exec(output)?.[1];
      }),
    /** Sends `signal` and resolves to the exit code. */
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/**
 * Creates an empty database, a `proxy` to it and an `smtp` server for the test
 * `t`. `startProcess(env)` runs the production entry point against them, and
 * returns a server that the factories accept. `db` bypasses the proxy.
 */
export async function createDeployment(t) {
  const database = await createDatabase();
  const db = openDatabase(database.url, { max: 2 });
  const proxy = await startDatabaseProxy(database.url);
  const smtp = await startSmtpServer();
  const children = [];

  t.after(async () => {
    await Promise.all(children.map(child => child.sendSignal('SIGKILL')));
    await Promise.all([proxy.stop(), smtp.stop(), db.destroy()]);
    await database.drop();
  });

  async function startProcess(env) {
    const child = spawnServer({
      DATABASE_URL: proxy.url,
      SMTP_URL: smtp.url,
      ...env,
    });
    children.push(child);
    const url = await child.waitForUrl();
    return {
      ...child,
      url,
      db,
      clock: systemClock,
      api: createTestClient(url),
      awaitWrite: write => write,
    };
  }

  return { db, proxy, smtp, startProcess };
}
