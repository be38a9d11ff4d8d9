import { hash } from 'node:crypto';
import helmet from '@fastify/helmet';
import * as v from 'valibot';
import { allowAnyone } from '../../platform/access.js';
import { createCursorQuerySchema } from '../../platform/cursor.js';
import { registerErrorHandlers } from '../../platform/errors.js';
import { idParamsSchema } from '../../platform/requests.js';
import { sendAsset } from './assets.js';
import { createDutyRefreshHook } from './dutyRefresh.js';
import { createErrorPageHandler } from './errorPage.js';
import { RSS_TYPE, buildFeed } from './feed.js';
import { negotiateLanguage } from './language.js';
import { loadDutyView } from './loaders/duty.js';
import { loadEventView } from './loaders/event.js';
import { loadHomeView } from './loaders/home.js';
import { loadArticleView, loadAuthorView } from './loaders/news.js';
import { loadPlaceView } from './loaders/place.js';
import { loadPrivacyView } from './loaders/privacy.js';
import { HTML_TYPE, createPageContext, renderPage } from './render.js';
import { STYLESHEET } from './stylesheet.js';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: [`'sha256-${hash('sha256', STYLESHEET, 'base64')}'`],
      imgSrc: ["'self'"],
      fontSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Chat apps embed the preview image from their own origin.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // Subdomains of PUBLIC_URL may belong to other services.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};

/** Registers the web pages. Its headers and error handlers apply to `app` only. */
export async function registerPageRoutes(app, services) {
  await app.register(helmet, SECURITY_HEADERS);
  registerErrorHandlers(app, createErrorPageHandler(services));

  const createLocalizedHandler = (type, build) =>
    services.createCachedHandler(
      ({ language, ...input }, scope) =>
        build(createPageContext(services, language, scope.now), scope, input),
      { type, negotiateLanguage },
    );
  const createPageHandler = loadView =>
    createLocalizedHandler(HTML_TYPE, async (context, scope, input) =>
      renderPage(context, await loadView(context, scope, input)),
    );
  const params = idParamsSchema;
  const refreshWithDuty = createDutyRefreshHook(services);

  app.get(
    '/',
    allowAnyone('Web page: duty pharmacies, next events and latest articles.', {
      preHandler: refreshWithDuty,
    }),
    createPageHandler(loadHomeView),
  );
  app.get(
    '/duty',
    allowAnyone(
      'Web page: the pharmacies on duty now and in the coming week.',
      { preHandler: refreshWithDuty },
    ),
    createPageHandler(loadDutyView),
  );
  app.get(
    '/places/:id',
    allowAnyone('Web page: a published place.', { params }),
    createPageHandler(loadPlaceView),
  );
  app.get(
    '/events/:id',
    allowAnyone('Web page: a published or cancelled event.', { params }),
    createPageHandler(loadEventView),
  );
  app.get(
    '/articles/:id',
    allowAnyone('Web page: a public article.', { params }),
    createPageHandler(loadArticleView),
  );
  app.get(
    '/authors/:id',
    allowAnyone('Web page: an author and their public articles.', {
      params,
      query: v.pick(createCursorQuerySchema(), ['before']),
    }),
    createPageHandler(loadAuthorView),
  );
  app.get(
    '/privacy',
    allowAnyone('Web page: the privacy notice.'),
    createPageHandler(loadPrivacyView),
  );
  app.get(
    '/feed.xml',
    allowAnyone('The newest public articles as RSS 2.0.'),
    createLocalizedHandler(`${RSS_TYPE}; charset=utf-8`, buildFeed),
  );
  app.get(
    '/assets/:name',
    allowAnyone('A font or an illustration of the web pages.'),
    sendAsset,
  );
}
