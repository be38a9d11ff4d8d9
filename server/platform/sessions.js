import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE } from '@civar/domain/areaTime';

const ACCESS_LIFETIME_MS = 15 * MINUTE;

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = token => hash('sha256', token, 'buffer');

export const roleColumn = sql`role_of(profiles)`.as('role');

export async function startSession(db, userId, now) {
  const tokens = { access_token: newToken(), refresh_token: newToken() };
  await db
    .insertInto('sessions')
    .values({
      user_id: userId,
      access_hash: hashOf(tokens.access_token),
      refresh_hash: hashOf(tokens.refresh_token),
      renewed_at: now,
    })
    .execute();
  return tokens;
}

/** The holder of a live access token, as `{id, role, session_id}`. */
export const findCaller = (db, accessToken, now) =>
  db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
    .select(['profiles.id', roleColumn, 'sessions.id as session_id'])
    .where('access_hash', '=', hashOf(accessToken))
    .where('renewed_at', '>', new Date(now - ACCESS_LIFETIME_MS))
    .executeTakeFirst();
