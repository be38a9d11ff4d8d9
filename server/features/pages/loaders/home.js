import { loadHomeEvents } from '../../events/publicEvents.js';
import { loadArticlePage } from '../../news/articleLists.js';
import { loadDuty } from './duty.js';

const ARTICLE_COUNT = 8;

export async function loadHomeView(context, scope) {
  const { db, area, t } = context;
  const [duty, events, articles] = await Promise.all([
    loadDuty(context, scope),
    loadHomeEvents(db, scope),
    loadArticlePage(db, scope, { page: 1, per_page: ARTICLE_COUNT }),
  ]);
  return {
    template: 'home',
    title: t('pages.guide', { area: area.name }),
    data: { duty, events, articles: articles.items },
  };
}
