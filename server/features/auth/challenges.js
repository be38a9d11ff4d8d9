import { randomUUID, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@civar/domain/areaTime';
import { CODE_LIFETIME_MINUTES } from '@civar/domain/schemas/account';
import { createValidationError } from '../../platform/errors.js';
import { enqueueJob } from '../../platform/jobs.js';
import { hashSecret } from '../../platform/secrets.js';
import { lockEmail } from '../accounts/queries.js';
import { enforceLimits, recordAttempt } from './attempts.js';

const MAX_FAILURE_COUNT = 5;

/** Stores a challenge, enqueues its mail and returns `{challenge_id}`. */
export async function createChallenge({ db, clock }, fields, ip) {
  const now = clock.now();
  const challengeId = randomUUID();
  const idHash = hashSecret(challengeId);
  const attempt = { kind: 'code_request', email: fields.email, ip };
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE);

  await db.transaction().execute(async trx => {
    await lockEmail(trx, fields.email);
    await enforceLimits(trx, attempt, now);
    await recordAttempt(trx, attempt, now);
    await trx
      .insertInto('auth_challenges')
      .values({ ...fields, id_hash: idHash, expires_at: expiresAt })
      .execute();
    await enqueueJob(trx, 'sendCodeMail', { idHash: idHash.toString('hex') });
  });
  return { challenge_id: challengeId };
}

export const findActiveChallenge = (db, idHash, now) =>
  db
    .selectFrom('auth_challenges')
    .selectAll()
    .where('id_hash', '=', idHash)
    .where('expires_at', '>', now)
    .where('failure_count', '<', MAX_FAILURE_COUNT)
    .executeTakeFirst();

export const updateChallenge = (db, challenge, changes) =>
  db
    .updateTable('auth_challenges')
    .set(changes)
    .where('id_hash', '=', challenge.id_hash)
    .execute();

async function lockChallenge(trx, challengeId, now) {
  const idHash = hashSecret(challengeId);
  const challenge = await findActiveChallenge(trx, idHash, now);
  if (!challenge) {
    return undefined;
  }
  await lockEmail(trx, challenge.email);
  // The previous holder of the lock may have changed the row.
  return findActiveChallenge(trx, idHash, now);
}

const matchesCode = ({ code_hash }, code) =>
  code_hash !== null && timingSafeEqual(code_hash, hashSecret(code));

/**
 * Consumes a challenge with one of `purposes` and returns the result of
 * `onVerified(trx, challenge, now)`. Throws a 422 for a wrong or expired `code`.
 */
export async function redeemChallenge(
  { db, clock },
  { challenge_id, code, purposes, ip },
  onVerified,
) {
  const now = clock.now();
  // Failures are returned instead of thrown, so that their counts commit.
  const { failure, result } = await db.transaction().execute(async trx => {
    const challenge = await lockChallenge(trx, challenge_id, now);
    if (!purposes.includes(challenge?.purpose)) {
      return { failure: 'expired_code' };
    }
    const attempt = { kind: 'wrong_code', email: challenge.email, ip };
    await enforceLimits(trx, attempt, now);
    if (!matchesCode(challenge, code)) {
      await recordAttempt(trx, attempt, now);
      await updateChallenge(trx, challenge, {
        failure_count: challenge.failure_count + 1,
      });
      return { failure: 'wrong_code' };
    }
    await trx
      .deleteFrom('auth_challenges')
      .where('id_hash', '=', challenge.id_hash)
      .execute();
    return { result: await onVerified(trx, challenge, now) };
  });
  if (failure) {
    throw createValidationError({ code: failure });
  }
  return result;
}

export const deleteChallenges = (db, email) =>
  db.deleteFrom('auth_challenges').where('email', '=', email).execute();

export const deleteExpiredChallenges = (db, now) =>
  db.deleteFrom('auth_challenges').where('expires_at', '<=', now).execute();
