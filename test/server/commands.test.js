import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { userInfo } from 'node:os';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createChildEnv } from '../support/area.js';
import { createDatabase } from '../support/database.js';

const runNode = (args, env) =>
  promisify(execFile)(process.execPath, args, {
    cwd: new URL('../..', import.meta.url),
    env: createChildEnv(env),
  });

test('without $USER, the database user defaults to the system user', async () => {
  const script = `
    import { createPool } from './server/platform/database.js';
    const { Client } = createPool();
    console.log(new Client('postgres://localhost/civar').user);`;
  const { stdout } = await runNode(['--input-type=module', '--eval', script], {
    USER: undefined,
    PGUSER: undefined,
  });
  assert.equal(stdout.trim(), userInfo().username);
});

test('an admin command without settings names dev:admin', async () => {
  await assert.rejects(
    runNode(['server/cli/main.js', 'grant', 'ece@example.com'], {
      DATABASE_URL: '',
    }),
    { stderr: /^DATABASE_URL is missing: .*npm run dev:admin.*\n$/ },
  );
});

test('dev:admin needs no area settings', async t => {
  const database = await createDatabase();
  t.after(database.drop);
  const { stdout } = await runNode(
    ['dev/admin.js', 'grant', 'ece@example.com'],
    { DATABASE_URL: database.url, AREA_NAME: '', AREA_CENTER: '' },
  );
  assert.match(stdout, /^ece@example.com is an admin/);
});
