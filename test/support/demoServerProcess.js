// A child process that serves the demo town until its parent disconnects. It
// sends `{url, now, tokensByRole}` once the town is seeded.
import { getDemoId } from '../../dev/town/fixtures.js';
import { DEMO_AREA, seedDemoTown } from '../../dev/town/index.js';
import { DEMO_ACCOUNTS } from '../../dev/town/members.js';
import { startSession } from '../../server/platform/sessions.js';
import { startTestServer } from './server.js';

async function main() {
  const server = await startTestServer({ env: DEMO_AREA });
  process.once('disconnect', () => server.stop());
  // On Ctrl+C the parent exits, which disconnects and so drops the database.
  process.once('SIGINT', () => {});
  await seedDemoTown(server.services);

  const now = server.clock.now();
  const tokensByRole = {};
  for (const [role, name] of Object.entries(DEMO_ACCOUNTS)) {
    tokensByRole[role] = await startSession(server.db, getDemoId(name), now);
  }
  process.send({ url: server.url, now, tokensByRole });
}

main();
