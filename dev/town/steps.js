import { openConnection } from '../../server/platform/database.js';

export const CREATE_STEPS_TABLE =
  'CREATE TABLE IF NOT EXISTS demo_steps (name text PRIMARY KEY)';

/**
 * Creates the `demo_steps` table in a database that has no tables. Returns true
 * if that table exists; only such a database is seeded.
 */
export async function markEmptyDatabaseAsDemo(databaseUrl) {
  const client = await openConnection(databaseUrl);
  try {
    const { rows } = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
    );
    if (rows.length > 0) {
      return rows.some(({ tablename }) => tablename === 'demo_steps');
    }
    await client.query(CREATE_STEPS_TABLE);
    return true;
  } finally {
    await client.end();
  }
}

/** Runs `seed(trx)` once per database, so a restart preserves user changes. */
export const seedOnce = (db, name, seed) =>
  db.transaction().execute(async trx => {
    const isNew = await trx
      .insertInto('demo_steps')
      .values({ name })
      .onConflict(conflict => conflict.doNothing())
      .returning('name')
      .executeTakeFirst();
    if (isNew) {
      await seed(trx);
    }
  });
