import { randomUUID } from 'node:crypto';
import { startTestServer } from './server.js';
import { startSmtpServer } from './smtp.js';

export const PASSWORD = 'correct horse battery';

export const generateEmail = () => `${randomUUID()}@example.com`;

export const getWrongCode = code => (code === '000000' ? '000001' : '000000');

/** Starts a test server that sends mail to its own `smtp` server. */
export async function startAuthServer(options) {
  const smtp = await startSmtpServer();
  const server = await startTestServer({ ...options, mailer: smtp.mailer });

  /** Calls `/auth/<route>` and returns `{challenge_id, code}`. */
  async function requestChallenge(route, body) {
    const response = await server.api.post(`/auth/${route}`, body);
    const { code } = await smtp.receiveMessage(body.email);
    return { ...response.body, code };
  }

  const requestSignUp = fields =>
    requestChallenge('sign-up', {
      email: generateEmail(),
      password: PASSWORD,
      display_name: 'Deniz Arslan',
      ...fields,
    });

  const verifyCode = challenge =>
    server.api.post('/auth/verify-code', challenge);

  return {
    ...server,
    smtp,
    requestChallenge,
    requestSignUp,
    verifyCode,
    /** Signs up and verifies. Returns `{access_token, refresh_token, profile}`. */
    createAccount: async fields =>
      (await verifyCode(await requestSignUp(fields))).body,
    signIn: (email, password = PASSWORD) =>
      server.api.post('/auth/sign-in', { email, password }),
    async stop() {
      await server.stop();
      await smtp.stop();
    },
  };
}
