import { sql } from 'kysely';
import { DAY, MINUTE } from '@civar/domain/areaTime';
import { hashSecret, generateToken } from './secrets.js';

const ACCESS_LIFETIME_MS = 15 * MINUTE;
const IDLE_TIMEOUT_MS = 180 * DAY;
const MAX_UNUSED_REFRESH_TOKENS = 5;

export const roleColumn = sql`get_role(profiles)`.as('role');

// A session's refresh tokens share a `family` prefix, so a reused token
// identifies its session without a record of every token issued.
const generateTokens = family => ({
  access_token: generateToken(),
  refresh_token: `${family}.${generateToken()}`,
});

export async function startSession(db, userId, now) {
  const family = generateToken();
  const tokens = generateTokens(family);
  await db
    .insertInto('sessions')
    .values({
      user_id: userId,
      access_hash: hashSecret(tokens.access_token),
      refresh_family_hash: hashSecret(family),
      unused_refresh_hashes: [hashSecret(tokens.refresh_token)],
      renewed_at: now,
    })
    .execute();
  return tokens;
}

export const endSession = (db, id) =>
  db.deleteFrom('sessions').where('id', '=', id).execute();

export const endAllSessions = (db, userId) =>
  db.deleteFrom('sessions').where('user_id', '=', userId).execute();

export const deleteExpiredSessions = (db, now) =>
  db
    .deleteFrom('sessions')
    .where('renewed_at', '<=', new Date(now - IDLE_TIMEOUT_MS))
    .execute();

const lockSession = (trx, family, now) =>
  trx
    .selectFrom('sessions')
    .selectAll()
    .where('refresh_family_hash', '=', hashSecret(family))
    .where('renewed_at', '>', new Date(now - IDLE_TIMEOUT_MS))
    .forUpdate()
    .executeTakeFirst();

/**
 * Returns `{userId, tokens}`, or null if `refreshToken` is invalid. The last
 * used token stays valid because its response may have been lost. Any older
 * token indicates theft and ends the session.
 */
export const rotateSession = (db, refreshToken, now) =>
  db.transaction().execute(async trx => {
    const [family] = refreshToken.split('.');
    const session = await lockSession(trx, family, now);
    if (!session) {
      return null;
    }
    const tokenHash = hashSecret(refreshToken);
    const { used_refresh_hash, unused_refresh_hashes } = session;
    const isRetry = used_refresh_hash?.equals(tokenHash);
    const isUnused = unused_refresh_hashes.some(hash => hash.equals(tokenHash));
    if (!isRetry && !isUnused) {
      await endSession(trx, session.id);
      return null;
    }

    const tokens = generateTokens(family);
    await trx
      .updateTable('sessions')
      .set({
        access_hash: hashSecret(tokens.access_token),
        used_refresh_hash: tokenHash,
        unused_refresh_hashes: [
          ...(isRetry ? unused_refresh_hashes : []),
          hashSecret(tokens.refresh_token),
        ].slice(-MAX_UNUSED_REFRESH_TOKENS),
        renewed_at: now,
      })
      .where('id', '=', session.id)
      .execute();
    return { userId: session.user_id, tokens };
  });

/** Returns `{id, role, session_id}` for an unexpired `accessToken`. */
export const findCaller = (db, accessToken, now) =>
  db
    .selectFrom('sessions')
    .innerJoin('profiles', 'profiles.id', 'sessions.user_id')
    .select(['profiles.id', roleColumn, 'sessions.id as session_id'])
    .where('access_hash', '=', hashSecret(accessToken))
    .where('renewed_at', '>', new Date(now - ACCESS_LIFETIME_MS))
    .executeTakeFirst();
