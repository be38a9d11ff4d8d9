const SENSITIVE_PATTERNS = {
  email: /[^\s<>"'(]+@[^\s<>"')/]+\.[a-z]+/gi,
  token: /[\w-]{43,}/g,
  coordinate: /(?<![\d.])\d{1,3}\.\d{4,}/g,
  code: /\b\d{6}\b/g,
};

const redactText = text =>
  Object.entries(SENSITIVE_PATTERNS).reduce(
    (result, [name, pattern]) => result.replace(pattern, `[${name}]`),
    text,
  );

/**
 * Logs contain no token, code, e-mail address or position. A request is logged
 * by its route pattern, and an error by its name, code and redacted stack.
 */
export const createLoggerOptions = overrides => ({
  serializers: {
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    err: ({ name, code, stack = '' }) => ({
      name,
      code,
      stack: redactText(stack),
    }),
  },
  // @fastify/websocket logs the URL of a rejected upgrade as `path`.
  redact: ['path'],
  ...overrides,
});

export async function logRequest(request, reply) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
