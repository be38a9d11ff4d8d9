import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { apiRoutes } from './features/index.js';
import { createErrorPageHandler } from './features/pages/errorPage.js';
import { registerPageRoutes } from './features/pages/routes.js';
import { registerAccessControl } from './platform/access.js';
import { Cache } from './platform/cache.js';
import { retryOnDeadlock } from './platform/deadlocks.js';
import {
  registerErrorHandlers,
  sendError,
  createRateLimitError,
} from './platform/errors.js';
import { createLoggerOptions, logRequest } from './platform/logging.js';
import { createCachedHandlerFactory } from './platform/cachedHandler.js';
import {
  compileValibotValidator,
  registerJsonParser,
} from './platform/requests.js';
import { registerWebSockets } from './platform/webSockets.js';

const API_PREFIX = '/api';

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

function registerApi(app, services) {
  registerErrorHandlers(app, sendError);
  apiRoutes.forEach(registerRoutes =>
    app.register(async scope => registerRoutes(scope, services)),
  );
}

/** Handles malformed URLs, which reach neither the API's scope nor the pages'. */
function createRouterErrorHandler(services) {
  const sendErrorPage = createErrorPageHandler(services);
  return (error, request, reply) =>
    request.url.startsWith(`${API_PREFIX}/`)
      ? sendError(error, request, reply)
      : sendErrorPage(error, request, reply);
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
    frameworkErrors: createRouterErrorHandler(services),
  });

  registerJsonParser(app);
  app.setValidatorCompiler(compileValibotValidator);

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

  const cache = new Cache(feed, clock);
  const createCachedHandler = createCachedHandlerFactory(cache);
  const routeServices = { ...services, cache, createCachedHandler };
  app.register(async scope => registerApi(scope, routeServices), {
    prefix: API_PREFIX,
  });
  app.register(scope => registerPageRoutes(scope, routeServices));

  await app.ready();
  return app;
}
