import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { createExcerpt } from '@civar/domain/articles';
import { createDates } from '@civar/domain/format/dates';
import { APP_SCHEME } from '@civar/domain/links';
import { getAssetPath } from './assets.js';
import { templateHelpers } from './helpers.js';
import { getTranslator } from './language.js';
import { STYLESHEET } from './stylesheet.js';

export const HTML_TYPE = 'text/html; charset=utf-8';

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
  rmWhitespace: true,
  functionHeader: 'const { t, dates, helpers } = it;',
});

/** Adds `language`, its translator `t` and its `dates` at `now` to `services`. */
export function createPageContext(services, language, now) {
  const t = getTranslator(language);
  const dates = createDates({ t, language, area: services.area, now: +now });
  return { ...services, language, t, dates };
}

function buildMetadata({ settings, t }, view) {
  const { title, path = '', description, image, publishedAt } = view;
  return {
    title,
    publishedAt,
    url: `${settings.PUBLIC_URL}/${path}`,
    appUrl: APP_SCHEME + path,
    imageUrl: settings.PUBLIC_URL + (image ?? getAssetPath('preview.jpg')),
    description: createExcerpt(description || t('pages.tagline')),
  };
}

/**
 * Renders a loader's `view`: `template` with its `data`, inside a layout with
 * `{title, path?, description?, image?, publishedAt?}` as metadata.
 */
export function renderPage(context, view) {
  const { area, settings, language, t, dates } = context;
  const globals = { area, language, t, dates, helpers: templateHelpers };
  return eta.render('layout', {
    ...globals,
    metadata: buildMetadata(context, view),
    contactEmail: settings.CONTACT_EMAIL,
    stylesheet: STYLESHEET,
    body: eta.render(view.template, { ...globals, ...view.data }),
  });
}

/** Feed readers parse an item's description as HTML, so it is a template too. */
export const renderFeedSummary = summary => eta.render('feedSummary', summary);
