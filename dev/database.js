import { openConnection } from '../server/platform/database.js';
import { CommandError } from '../server/platform/errors.js';
import { loadEnvironment, readSettings } from '../server/platform/settings.js';

const DEFAULT_URL = 'postgres://localhost:5432/civar_dev';
const NO_SUCH_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

const LOGIN_ADVICE =
  'Make a role with `sudo -u postgres createuser --createdb --pwprompt civar`, then put ' +
  'DATABASE_URL=postgres://civar:PASSWORD@localhost:5432/civar_dev in server/.env.';

/** The dev database's address, or that of another database on its server. */
export function getDatabaseUrl(name) {
  const { DATABASE_URL } = readSettings(
    { DATABASE_URL: loadEnvironment().DATABASE_URL || DEFAULT_URL },
    ['DATABASE_URL'],
  );
  const url = new URL(DATABASE_URL);
  url.pathname = name ?? url.pathname;
  return url.href;
}

function throwConnectionError({ cause }) {
  const { host } = new URL(getDatabaseUrl());
  const refused = /^28/.test(cause.code) || /password/.test(cause.message);
  throw new CommandError(
    refused
      ? `PostgreSQL at ${host} refused the login: ${cause.message}.\n${LOGIN_ADVICE}`
      : `PostgreSQL cannot be reached at ${host} (${cause.code ?? cause.message}).\n` +
          'Start it, or put its address in server/.env as DATABASE_URL.',
  );
}

const getDatabaseName = url =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** Calls `callback` with a connection to the maintenance database. */
async function runWithAdminClient(callback) {
  const client = await openConnection(getDatabaseUrl('postgres')).catch(
    throwConnectionError,
  );
  await callback(client).finally(() => client.end());
}

/** Creates the database at `url` as a copy of the database `templateName`. */
export const copyDatabase = (templateName, url) =>
  runWithAdminClient(async client => {
    const name = client.escapeIdentifier(getDatabaseName(url));
    const template = client.escapeIdentifier(templateName);
    try {
      await client.query(
        `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
      );
    } catch (error) {
      throw error.code === INSUFFICIENT_PRIVILEGE
        ? new CommandError(
            `The role "${client.user}" may not create the database ${name}.\n` +
              `Allow it with: sudo -u postgres psql -c 'ALTER ROLE "${client.user}" CREATEDB'`,
          )
        : error;
    }
  });

export async function ensureDatabase(url) {
  try {
    await (await openConnection(url)).end();
  } catch (error) {
    if (error.cause.code !== NO_SUCH_DATABASE) {
      throwConnectionError(error);
    }
    await copyDatabase('template0', url);
  }
}

/**
 * Closes this role's connections to the database at `url` and drops it. Unless
 * the role is a superuser, WITH (FORCE) would fail while autovacuum is running.
 */
export const dropDatabase = url =>
  runWithAdminClient(async client => {
    const name = getDatabaseName(url);
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
    await client.query(
      `DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`,
    );
  });
