import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createTestClient } from '../../support/client';

/** Starts the real server with the demo town. `api` is signed in as the admin. */
export async function startDemoServer() {
  const child = fork(require.resolve('../../support/demoServerProcess'));
  const exited = once(child, 'exit');
  const [{ url, now, tokensByRole }] = await Promise.race([
    once(child, 'message'),
    exited.then(([code]) => {
      throw new Error(`The demo server exited with code ${code}.`);
    }),
  ]);
  return {
    url,
    now: Date.parse(now),
    tokensByRole,
    api: createTestClient(url, tokensByRole.admin.access_token),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
