import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { apiRoutes } from './features/index.js';
import { registerAccessControl } from './platform/access.js';
import { Cache } from './platform/cache.js';
import { retryOnDeadlock } from './platform/deadlocks.js';
import {
  createNotFoundError,
  sendError,
  createRateLimitError,
} from './platform/errors.js';
import { createLoggerOptions, logRequest } from './platform/logging.js';
import { createCachedHandlerFactory } from './platform/cachedHandler.js';
import { compileValibotValidator } from './platform/requests.js';
import { registerWebSockets } from './platform/webSockets.js';

/**
 * Rate limits, retries and logs writes, and invalidates the cache before
 * responding.
 */
function registerWriteHooks(app, { feed }) {
  const flushChangeFeed = async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    if (reply.statusCode < 300) {
      await feed.flushChanges();
    }
  };
  app.addHook('onRoute', route => {
    if (route.method !== 'GET' && route.method !== 'HEAD') {
      route.config = { rateLimit: {}, ...route.config };
      route.handler = retryOnDeadlock(route.handler);
      route.onSend = [route.onSend ?? [], flushChangeFeed].flat();
      route.onResponse = [route.onResponse ?? [], logRequest].flat();
    }
  });
}

/** Builds the Fastify app from the injected `services`. It does not listen. */
export async function buildApp(services, logging) {
  const { settings, feed, clock } = services;
  const app = Fastify({
    logger: createLoggerOptions(logging),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.setValidatorCompiler(compileValibotValidator);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(createNotFoundError(), request, reply),
  );

  app.decorate('routeTable', []);
  app.addHook('onRoute', route => app.routeTable.push({ ...route }));
  registerWriteHooks(app, services);
  await app.register(rateLimit, {
    global: false,
    max: settings.RATE_LIMIT_PER_MINUTE,
    errorResponseBuilder: createRateLimitError,
  });
  registerAccessControl(app, services);
  await app.register(multipart);
  await registerWebSockets(app);

  const createCachedHandler = createCachedHandlerFactory(
    new Cache(feed, clock),
  );
  const mountRoutes = (registerRoutes, prefix) =>
    app.register(
      async scope =>
        registerRoutes(scope, { ...services, createCachedHandler }),
      {
        prefix,
      },
    );
  apiRoutes.forEach(registerRoutes => mountRoutes(registerRoutes, '/api'));

  await app.ready();
  return app;
}
