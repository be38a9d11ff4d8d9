import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Kysely, PostgresDialect } from 'kysely';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CommandError } from './errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// Counts and ratings are far below Number.MAX_SAFE_INTEGER.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Returns undefined if the process's uid has no name, as in some containers. */
function getSystemUserName() {
  try {
    return userInfo().username;
  } catch {
    return undefined;
  }
}

// pg reads its default user from $USER, which may be unset.
pg.defaults.user ||= getSystemUserName();

// A lost connection rejects its query. It also emits an 'error' event, which
// would end the process if it had no listener.
const ignoreEvent = () => {};

/**
 * Closes its connection after a query timeout. Otherwise the pool would reuse a
 * connection that the network has dropped silently.
 */
class PoolClient extends pg.Client {
  query(...args) {
    const result = super.query(...args);
    result?.catch(error => {
      if (error.message === 'Query read timeout') {
        this.end();
      }
    });
    return result;
  }
}

export function createPool(connectionString, options) {
  const pool = new pg.Pool({
    Client: PoolClient,
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a process that became unreachable mid-transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...options,
  });
  pool.on('error', ignoreEvent);
  pool.on('connect', client => client.on('error', ignoreEvent));
  return pool;
}

export const createQueryBuilder = pool =>
  new Kysely({ dialect: new PostgresDialect({ pool }) });

/** Returns a query builder with its own pool, which `destroy()` closes. */
export const openDatabase = (connectionString, poolOptions) =>
  createQueryBuilder(createPool(connectionString, poolOptions));

/** Opens a connection outside the pool. Throws a `CommandError` on failure. */
export async function openConnection(connectionString, options) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  client.on('error', ignoreEvent);
  try {
    await client.connect();
    return client;
  } catch (cause) {
    throw new CommandError(
      `PostgreSQL cannot be used at DATABASE_URL: ${cause.message || cause.code}.`,
      { cause },
    );
  }
}

/** Runs pending migrations under an advisory lock, so each runs once. */
export async function runMigrations(connectionString) {
  const dbClient = await openConnection(connectionString);
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: ignoreEvent,
    });
  } catch (cause) {
    // node-pg-migrate appends a stack trace to some of its messages.
    const [firstLine] = cause.message.split('\n');
    throw new CommandError(
      `The database at DATABASE_URL cannot be migrated: ${firstLine}.`,
      { cause },
    );
  } finally {
    await dbClient.end();
  }
}
