import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordResetSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@civar/domain/schemas/account';
import { allowAnyone, requireMember } from '../../platform/access.js';
import { endSession } from '../../platform/sessions.js';
import { createChallenge } from './challenges.js';
import {
  refreshSession,
  resetPassword,
  signIn,
  signUp,
  verifyCode,
} from './service.js';

export function registerAuthRoutes(app, services) {
  const createCodeRequestHandler =
    purpose =>
    async ({ body, ip }, reply) =>
      reply
        .code(202)
        .send(await createChallenge(services, { ...body, purpose }, ip));

  app.post(
    '/auth/sign-up',
    allowAnyone(
      'Mails a code and returns `{challenge_id}`. The account and its password take effect when that code is verified.',
      { body: signUpSchema },
    ),
    async ({ body, ip }, reply) =>
      reply.code(202).send(await signUp(services, body, ip)),
  );

  app.post(
    '/auth/request-code',
    allowAnyone('Mails a sign-in code and returns `{challenge_id}`.', {
      body: codeRequestSchema,
    }),
    createCodeRequestHandler('sign_in'),
  );

  app.post(
    '/auth/request-reset',
    allowAnyone(
      'Returns `{challenge_id}`, and mails a reset code if the account exists.',
      { body: codeRequestSchema },
    ),
    createCodeRequestHandler('reset'),
  );

  app.post(
    '/auth/verify-code',
    allowAnyone(
      'Starts a session from a sign-up or sign-in code. After a first sign-in by code, `profile.display_name` is null.',
      { body: codeVerificationSchema },
    ),
    ({ body, ip }) => verifyCode(services, body, ip),
  );

  app.post(
    '/auth/reset-password',
    allowAnyone('Sets the password, ends all sessions and starts a new one.', {
      body: passwordResetSchema,
    }),
    ({ body, ip }) => resetPassword(services, body, ip),
  );

  app.post(
    '/auth/sign-in',
    allowAnyone('Starts a session from an e-mail address and password.', {
      body: signInSchema,
    }),
    ({ body, ip }) => signIn(services, body, ip),
  );

  app.post(
    '/auth/refresh',
    allowAnyone(
      'Rotates both tokens. A refresh token can be resent until its successor is used; after that, sending it ends the session.',
      { body: refreshSchema },
    ),
    ({ body }) => refreshSession(services, body.refresh_token),
  );

  app.post(
    '/auth/sign-out',
    requireMember("Ends the caller's session."),
    async ({ member }, reply) => {
      await endSession(services.db, member.session_id);
      return reply.code(204).send();
    },
  );
}
