import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { TEST_ENV } from './area.js';

const MAIN = fileURLToPath(
  new URL('../../server/cli/main.js', import.meta.url),
);

/**
 * Runs an admin command on a town's database, as npm would from a folder that
 * holds `files` (contents by name). Gives `{code, stdout, stderr}`.
 */
export async function runAdmin(town, args, files = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'civar-'));
  for (const [name, contents] of Object.entries(files)) {
    await writeFile(join(folder, name), contents);
  }
  const { AREA_NAME, AREA_CENTER, AREA_PHONE_CODE } = TEST_ENV;
  const env = {
    ...process.env,
    AREA_NAME,
    AREA_CENTER,
    AREA_PHONE_CODE,
    DATABASE_URL: town.settings.DATABASE_URL,
    INIT_CWD: folder,
  };
  const running = promisify(execFile)(process.execPath, [MAIN, ...args], {
    env,
  });
  const {
    code = 0,
    stdout,
    stderr,
  } = await town.saved(running.catch(failure => failure));
  await rm(folder, { recursive: true });
  return { code, stdout, stderr };
}
