import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { apiRoutes } from './features/index.js';
import { guardRoutes } from './platform/access.js';
import { Cache } from './platform/cache.js';
import { notFound, sendError, tooManyRequests } from './platform/errors.js';
import { logRequest, loggerOptions } from './platform/logging.js';
import { publicReplyFrom } from './platform/publicReply.js';
import { valibotCompiler } from './platform/requests.js';

/** Writes are rate limited and logged, and their author sees them at once. */
function treatWrites(app, { feed }) {
  const settle = async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (reply.statusCode < 300) {
      await feed.catchUp();
    }
  };
  app.addHook('onRoute', route => {
    if (route.method !== 'GET' && route.method !== 'HEAD') {
      route.config = { rateLimit: {}, ...route.config };
      route.onSend = [route.onSend ?? [], settle].flat();
      route.onResponse = [route.onResponse ?? [], logRequest].flat();
    }
  });
}

/** Builds the HTTP app from the services that it is handed. It does not listen. */
export async function buildApp(services, logging) {
  const { settings, feed, clock } = services;
  const app = Fastify({
    logger: loggerOptions(logging),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  });

  app.setValidatorCompiler(valibotCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply),
  );

  app.decorate('routeTable', []);
  app.addHook('onRoute', route => app.routeTable.push({ ...route }));
  treatWrites(app, services);
  await app.register(rateLimit, {
    global: false,
    max: settings.RATE_LIMIT_PER_MINUTE,
    errorResponseBuilder: tooManyRequests,
  });
  guardRoutes(app, services);
  await app.register(multipart);

  const publicReply = publicReplyFrom(new Cache(feed, clock));
  const mount = (routes, prefix) =>
    app.register(async scope => routes(scope, { ...services, publicReply }), {
      prefix,
    });
  apiRoutes.forEach(routes => mount(routes, '/api'));

  await app.ready();
  return app;
}
