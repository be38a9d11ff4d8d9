import { DAY, HOUR, MINUTE } from '@civar/domain/areaTime';
import { createRateLimitError } from '../../platform/errors.js';
import { hashSecret } from '../../platform/secrets.js';

/** Limits per e-mail address. A `perIp` limit counts each IP separately. */
const LIMITS = {
  wrong_password: [
    { max: 10, windowMs: 15 * MINUTE, perIp: true },
    { max: 100, windowMs: DAY },
  ],
  code_request: [
    { max: 5, windowMs: HOUR, perIp: true },
    { max: 20, windowMs: HOUR },
  ],
  wrong_code: [{ max: 20, windowMs: DAY }],
};

/**
 * Throws a 429 if a limit on `kind` is reached. The count is exact under
 * concurrency only while the caller holds `lockEmail`.
 */
export async function enforceLimits(db, { kind, email, ip }, now) {
  const attempts = await db
    .selectFrom('auth_attempts')
    .select('created_at')
    .select(eb => eb('ip_hash', '=', hashSecret(ip)).as('is_same_ip'))
    .where('email_hash', '=', hashSecret(email))
    .where('kind', '=', kind)
    .execute();
  const isReached = ({ max, windowMs, perIp }) =>
    attempts
      .filter(attempt => now - attempt.created_at < windowMs)
      .filter(attempt => !perIp || attempt.is_same_ip).length >= max;
  if (LIMITS[kind].some(isReached)) {
    throw createRateLimitError();
  }
}

export const recordAttempt = (db, { kind, email, ip }, now) =>
  db
    .insertInto('auth_attempts')
    .values({
      kind,
      email_hash: hashSecret(email),
      ip_hash: hashSecret(ip),
      created_at: now,
    })
    .execute();

export const deleteExpiredAttempts = (db, now) =>
  db
    .deleteFrom('auth_attempts')
    .where('created_at', '<=', new Date(now - DAY))
    .execute();
