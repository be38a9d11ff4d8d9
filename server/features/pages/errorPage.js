import { reportError } from '../../platform/errors.js';
import { negotiateLanguage } from './language.js';
import { HTML_TYPE, createPageContext, renderPage } from './render.js';

/** Returns a Fastify error handler that sends HTML and needs no database. */
export const createErrorPageHandler = services => (error, request, reply) => {
  const { status } = reportError(error, request);
  const isServerError = status >= 500;
  const language = negotiateLanguage(request);
  const context = createPageContext(services, language, services.clock.now());
  const view = isServerError
    ? { template: 'unavailable', title: context.t('states.failed') }
    : { template: 'notFound', title: context.t('pages.notFound') };
  reply
    .code(isServerError ? status : 404)
    .type(HTML_TYPE)
    .headers({ 'cache-control': 'no-store', vary: 'accept-language' })
    .send(renderPage(context, view));
};
