const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const TIMEOUT_MS = 15_000;

/** Returns nodemailer's options. TLS is required unless the host is loopback. */
export function buildTransportOptions(url) {
  const isLoopback = LOOPBACK_HOST.test(new URL(url).hostname);
  return {
    url,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

/** Creates a mailer: `sendMail({to, subject, text, html})` rejects on failure. */
export const createSmtpMailer = ({ SMTP_URL, MAIL_FROM }) => ({
  async sendMail(message) {
    // Imported lazily to keep server startup fast.
    const { default: nodemailer } = await import('nodemailer');
    await nodemailer
      .createTransport(buildTransportOptions(SMTP_URL))
      .sendMail({ ...message, from: MAIL_FROM });
  },
});
