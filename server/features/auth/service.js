import { ApiError, createValidationError } from '../../platform/errors.js';
import {
  endAllSessions,
  rotateSession,
  startSession,
} from '../../platform/sessions.js';
import {
  findAccount,
  findOrCreateAccount,
  findProfile,
  lockEmail,
  updateProfileRow,
} from '../accounts/queries.js';
import { enforceLimits, recordAttempt } from './attempts.js';
import {
  createChallenge,
  deleteChallenges,
  redeemChallenge,
} from './challenges.js';
import { hashPassword, verifyPassword } from './passwords.js';

const createSessionResponse = async (trx, userId, now) => ({
  ...(await startSession(trx, userId, now)),
  profile: await findProfile(trx, userId),
});

/** Applies `changes` and revokes the sessions and codes issued before them. */
async function replaceCredentials(trx, account, changes, now) {
  await updateProfileRow(trx, account.id, changes, now);
  await endAllSessions(trx, account.id);
  await deleteChallenges(trx, account.email);
}

/** Creates no account: the password stays on the challenge until verified. */
export async function signUp(services, { password, ...fields }, ip) {
  const password_hash = await hashPassword(password);
  const challenge = { ...fields, password_hash, purpose: 'sign_up' };
  return createChallenge(services, challenge, ip);
}

export const verifyCode = (services, body, ip) =>
  redeemChallenge(
    services,
    { ...body, ip, purposes: ['sign_up', 'sign_in'] },
    async (trx, challenge, now) => {
      const account = await findOrCreateAccount(trx, challenge, now);
      if (challenge.purpose === 'sign_up') {
        const changes = {
          password_hash: challenge.password_hash,
          display_name: account.display_name ?? challenge.display_name,
        };
        await replaceCredentials(trx, account, changes, now);
      }
      return createSessionResponse(trx, account.id, now);
    },
  );

export const resetPassword = (services, { password, ...body }, ip) =>
  redeemChallenge(
    services,
    { ...body, ip, purposes: ['reset'] },
    async (trx, challenge, now) => {
      const account = await findAccount(trx, challenge.email);
      const changes = { password_hash: await hashPassword(password) };
      await replaceCredentials(trx, account, changes, now);
      return createSessionResponse(trx, account.id, now);
    },
  );

export async function signIn({ db, clock }, { email, password }, ip) {
  const now = clock.now();
  const attempt = { kind: 'wrong_password', email, ip };
  await enforceLimits(db, attempt, now);
  const passwordHash = (await findAccount(db, email))?.password_hash;
  const isCorrect = await verifyPassword(password, passwordHash);

  // Hashing holds no connection, so the limits and the hash are checked again.
  const session = await db.transaction().execute(async trx => {
    await lockEmail(trx, email);
    await enforceLimits(trx, attempt, now);
    const account = await findAccount(trx, email);
    if (isCorrect && account?.password_hash === passwordHash) {
      return createSessionResponse(trx, account.id, now);
    }
    await recordAttempt(trx, attempt, now);
    return null;
  });
  if (!session) {
    throw createValidationError({ password: 'wrong_credentials' });
  }
  return session;
}

export async function refreshSession({ db, clock }, refreshToken) {
  const rotated = await rotateSession(db, refreshToken, clock.now());
  const profile = rotated && (await findProfile(db, rotated.userId));
  if (!profile) {
    throw new ApiError(401, 'unauthorized', 'refresh_token is not valid.');
  }
  return { ...rotated.tokens, profile };
}
