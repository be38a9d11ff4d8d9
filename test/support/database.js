import { randomBytes } from 'node:crypto';
import {
  copyDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database.js';

/**
 * Creates a database with a random name on the server of DATABASE_URL, as a
 * copy of `templateName`. The default template is empty.
 */
export async function createDatabase(templateName = 'template0') {
  const name = `civar_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await copyDatabase(templateName, url);
  return { name, url, drop: () => dropDatabase(url) };
}
