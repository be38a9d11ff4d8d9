// Runs the admin commands with the database and area of `npm run dev`.
import { exitWithError } from '../server/platform/errors.js';
import { loadEnvironment } from '../server/platform/settings.js';
import { getDatabaseUrl } from './database.js';
import { DEMO_AREA } from './town/index.js';

async function main() {
  const env = loadEnvironment();
  env.DATABASE_URL = getDatabaseUrl();
  for (const [name, value] of Object.entries(DEMO_AREA)) {
    env[name] ||= value;
  }
  await import('../server/cli/main.js');
}

main().catch(exitWithError);
