import { randomInt } from 'node:crypto';
import { CODE_LENGTH, DEFAULT_LANGUAGE } from '@civar/domain/schemas/account';
import { hashSecret } from '../../platform/secrets.js';
import { findAccount } from '../accounts/queries.js';
import { findActiveChallenge, updateChallenge } from './challenges.js';
import { renderCodeMail } from './mailTemplate.js';

const generateCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/**
 * Job handler. It generates the code, so no payload contains one, and looks up
 * the account, so request timing does not depend on whether one exists.
 */
export async function sendCodeMail({ idHash }, { db, clock, mailer }) {
  const challenge = await findActiveChallenge(
    db,
    Buffer.from(idHash, 'hex'),
    clock.now(),
  );
  if (!challenge) {
    return;
  }
  const { email, purpose, language } = challenge;
  const account = await findAccount(db, email);
  if (purpose === 'reset' && !account) {
    return;
  }

  const code = generateCode();
  await updateChallenge(db, challenge, { code_hash: hashSecret(code) });
  await mailer.sendMail({
    to: email,
    ...renderCodeMail({
      language: language ?? account?.language ?? DEFAULT_LANGUAGE,
      template: purpose === 'sign_up' && account ? 'repeated_sign_up' : purpose,
      code,
    }),
  });
}
