import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../../platform/locks.js';
import { buildRecordUpdate } from '../../platform/records.js';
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
  buildRecordUpdate(db, 'profiles', id, changes, now).execute();

/** Serialises transactions on `email`, whether or not its account exists. */
export const lockEmail = (trx, email) =>
  acquireAdvisoryLock(trx, `email:${email}`);
