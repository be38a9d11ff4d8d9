import { fileURLToPath } from 'node:url';
import { Kysely, PostgresDialect } from 'kysely';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CommandError } from './errors.js';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// Counts and ratings are far below the size at which a number loses digits.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection fails the query that uses it. Left unheard, its error event
// would also end the process.
const ignore = () => {};

export const createPool = options =>
  new pg.Pool(options)
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));

export function openDatabase(connectionString) {
  const pool = createPool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** One connection outside the pool. Its failure names the setting to look at. */
export async function connect(connectionString, options) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  client.on('error', ignore);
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

/** Processes that start together take turns, so each migration runs once. */
export async function migrate(connectionString) {
  const dbClient = await connect(connectionString);
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: ignore,
    });
  } finally {
    await dbClient.end();
  }
}
