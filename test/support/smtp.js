import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/platform/smtpMailer.js';
import { TEST_ENV } from './area.js';

const RECEIVE_TIMEOUT_MS = 30_000;

/** Starts an SMTP server on loopback, with the real `mailer` pointed at it. */
export async function startSmtpServer(port = 0) {
  const unreadMessages = [];
  const events = new EventEmitter();
  let shouldReject = false;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { subject, text, html } = await simpleParser(stream);
      const to = envelope.rcptTo[0].address;
      if (shouldReject) {
        shouldReject = false;
        return callback(new Error(`Rejected "${subject}" for <${to}>.`));
      }
      const [code] = subject.match(/\d{6}/);
      unreadMessages.push({ to, subject, text, html, code });
      events.emit('message');
      callback();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${server.server.address().port}`;

  return {
    url,
    port: server.server.address().port,
    unreadMessages,
    mailer: createSmtpMailer({
      SMTP_URL: url,
      MAIL_FROM: TEST_ENV.MAIL_FROM,
    }),

    /** Waits for and removes the oldest unread message to `email`. */
    async receiveMessage(email) {
      const signal = AbortSignal.timeout(RECEIVE_TIMEOUT_MS);
      const findIndex = () =>
        unreadMessages.findIndex(({ to }) => to === email);
      while (findIndex() === -1) {
        await once(events, 'message', { signal });
      }
      return unreadMessages.splice(findIndex(), 1)[0];
    },

    rejectNextMessage() {
      shouldReject = true;
    },

    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
