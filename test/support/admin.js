import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createChildEnv } from './area.js';

const MAIN = fileURLToPath(
  new URL('../../server/cli/main.js', import.meta.url),
);

/**
 * Runs an admin command against the database of `server`, from a temporary
 * directory containing `files` (contents by name). Returns `{code, stdout,
 * stderr}`.
 */
export async function runAdmin(server, args, files = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'civar-'));
  for (const [name, contents] of Object.entries(files)) {
    await writeFile(join(directory, name), contents);
  }
  const env = createChildEnv({
    DATABASE_URL: server.settings.DATABASE_URL,
    INIT_CWD: directory,
  });
  const running = promisify(execFile)(process.execPath, [MAIN, ...args], {
    env,
  });
  const {
    code = 0,
    stdout,
    stderr,
  } = await server.awaitWrite(running.catch(failure => failure));
  await rm(directory, { recursive: true });
  return { code, stdout, stderr };
}
