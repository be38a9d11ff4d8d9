const ADDRESS = /[^\s<>"'(]+@[^\s<>"')/]+\.[a-z]+/gi;

/**
 * Logs hold no token, code, e-mail address or position. So a request is logged
 * by its route pattern, and an error without the values that it carries.
 */
export const loggerOptions = overrides => ({
  serializers: {
    err: ({ name, code, stack }) => ({
      name,
      code,
      stack: stack?.replace(ADDRESS, '[address]'),
    }),
  },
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
