import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { OUTPUT_PATH, renderApiDocument } from '../../scripts/api/document.js';
import { readSettings } from '../../server/platform/settings.js';
import { TEST_ENV } from '../support/area.js';

const DEPLOYING_PATH = new URL('../../docs/deploying.md', import.meta.url);

test('docs/api.md matches the output of `npm run docs:api`', async () => {
  assert.equal(await readFile(OUTPUT_PATH, 'utf8'), await renderApiDocument());
});

test('docs/deploying.md lists every setting', async () => {
  const page = await readFile(DEPLOYING_PATH, 'utf8');
  const names = Object.keys(readSettings(TEST_ENV));
  assert.deepEqual(
    names.filter(name => !page.includes(`| \`${name}\``)),
    [],
  );
});
