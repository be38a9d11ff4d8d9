import { DEADLOCK_DETECTED } from './errors.js';

const MAX_ATTEMPTS = 3;

/**
 * Wraps a write route's `handler` to run again when PostgreSQL rolls it back as
 * a deadlock victim. The handler must write in a single transaction. A
 * multipart request is not retried, because its body can be read only once.
 */
export const retryOnDeadlock = handler => async (request, reply) => {
  const maxAttempts = request.isMultipart() ? 1 : MAX_ATTEMPTS;
  for (let attempt = 1; ; attempt++) {
    try {
      return await handler(request, reply);
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED || attempt === maxAttempts) {
        throw error;
      }
    }
  }
};
