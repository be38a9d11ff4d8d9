import { joinWithDot } from '@civar/domain/format/text';
import { buildSharePath } from '@civar/domain/links';
import { loadArticlePage } from '../news/articleLists.js';
import { renderFeedSummary } from './render.js';

export const RSS_TYPE = 'application/rss+xml';

const FEED_ITEM_COUNT = 30;

// XML 1.0 cannot represent these, even as character references.
const INVALID_XML_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function buildItem({ settings, t }, article) {
  const link = `${settings.PUBLIC_URL}/${buildSharePath('article', article.id)}`;
  const coverUrl = article.cover_url && settings.PUBLIC_URL + article.cover_url;
  return {
    title: article.title,
    link,
    guid: { value: `urn:uuid:${article.id}`, isPermaLink: false },
    pubDate: article.published_at,
    description: renderFeedSummary({ excerpt: article.excerpt, coverUrl }),
    categories: [{ name: t(`news.types.${article.type}`) }],
    dc: { creators: [article.author.name] },
  };
}

/** Returns the newest public articles as an RSS 2.0 document. */
export async function buildFeed(context, scope) {
  const { db, area, settings, t } = context;
  const { items } = await loadArticlePage(db, scope, {
    page: 1,
    per_page: FEED_ITEM_COUNT,
  });
  // Loaded on first use, because importing it slows the server's start.
  const { generateRssFeed } = await import('feedsmith');
  const feedUrl = `${settings.PUBLIC_URL}/feed.xml`;
  const xml = generateRssFeed({
    title: joinWithDot(area.name, 'Civar'),
    link: `${settings.PUBLIC_URL}/`,
    description: t('pages.feedDescription', { area: area.name }),
    atom: { links: [{ href: feedUrl, rel: 'self', type: RSS_TYPE }] },
    items: items.map(article => buildItem(context, article)),
  });
  // Deleting a character instead could join ']]' and '>', which ends CDATA.
  return xml.replace(INVALID_XML_CHARACTERS, ' ');
}
