import { randomBytes } from 'node:crypto';
import {
  getDatabaseUrl,
  dropDatabase,
  ensureDatabase,
} from '../../dev/database.js';

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createDatabase() {
  const url = getDatabaseUrl(`civar_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
