import { sql } from 'kysely';
import { getNextUpdatedAt } from '../../platform/records.js';
import { roleColumn } from '../../platform/sessions.js';

const ownedPlaceIdsColumn = sql`ARRAY(
  SELECT place_id FROM place_owners WHERE user_id = profiles.id
)`.as('owned_place_ids');

export const findProfile = (db, id) =>
  db
    .selectFrom('profiles')
    .select(['id', 'email', 'display_name', 'avatar_url', 'language'])
    .select(['created_at', 'updated_at', roleColumn, ownedPlaceIdsColumn])
    .where('id', '=', id)
    .executeTakeFirst();

/** Returns the whole row, including `password_hash`: never send it to a client. */
export const findAccount = (db, email) =>
  db
    .selectFrom('profiles')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export async function findOrCreateAccount(db, { email, language }, now) {
  await db
    .insertInto('profiles')
    .values({
      email,
      ...(language && { language }),
      created_at: now,
      updated_at: now,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .execute();
  return findAccount(db, email);
}

export const updateProfileRow = (db, id, changes, now) =>
  db
    .updateTable('profiles')
    .set({ ...changes, updated_at: getNextUpdatedAt(now) })
    .where('id', '=', id)
    .execute();

const acquireLock = (trx, key) =>
  sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);

/** Serialises transactions on `email`, whether or not its account exists. */
export const lockEmail = (trx, email) => acquireLock(trx, `email:${email}`);

export const lockAccountDeletion = trx => acquireLock(trx, 'account_deletion');
