const MAX_MESSAGE_COUNT = 100;

/** A mailer that keeps the latest messages in memory, newest first. */
export function createMailbox() {
  let messages = [];
  return {
    async sendMail(message) {
      messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    },
    listMessages: () => messages,
  };
}
