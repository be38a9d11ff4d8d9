import { toMs } from './areaTime.js';
import { extractPlainText } from './articles.js';
import { memoizeByReference } from './memoize.js';
import {
  MAX_RESULTS_PER_GROUP,
  createMatchExcerpt,
  toBodyNeedles,
  toNeedles,
  toSearchText,
} from './search.js';
import { hasAllWords } from './text.js';

// Offline search. It matches and ranks like `search_guide` in SQL.

const [EXACT_RANK, PREFIX_RANK, INFIX_RANK, BODY_RANK] = [0, 1, 2, 3];

const GROUPS = {
  places: {
    getTexts: place => [place.name, place.description ?? ''],
    getSortKey: place => Array.from(place.name).length,
  },
  events: {
    getTexts: event => [event.title, event.body ?? ''],
    // Upcoming events come first, soonest first; then past ones, latest first.
    getSortKey: ({ ends_at }, now) =>
      toMs(ends_at) > toMs(now)
        ? toMs(ends_at)
        : Number.MAX_SAFE_INTEGER - toMs(ends_at),
  },
  articles: {
    getTexts: article => [article.title, extractPlainText(article.body ?? '')],
    getSortKey: article => -toMs(article.published_at),
  },
};

const getDocument = memoizeByReference((item, group) => {
  const [title, body] = GROUPS[group].getTexts(item);
  const titleText = toSearchText(title).replace(/ +/g, ' ').trimEnd();
  return { title, body, titleText, fullText: titleText + toSearchText(body) };
});

/** Returns a function that gives a document's rank, or null without a match. */
function createRanker(group, terms) {
  const needles = toNeedles(terms);
  const prefixNeedles = toNeedles(terms, true);
  const bodyNeedles = toBodyNeedles(terms, group);
  const phrase = prefixNeedles.join('');
  return ({ titleText, fullText }) => {
    if (!hasAllWords(titleText, needles)) {
      return hasAllWords(fullText, bodyNeedles) ? BODY_RANK : null;
    }
    if (titleText === phrase) {
      return EXACT_RANK;
    }
    return hasAllWords(titleText, prefixNeedles) ? PREFIX_RANK : INFIX_RANK;
  };
}

/**
 * Returns the best published matches of `terms` among the `items` of `group`,
 * each with a `match_excerpt`.
 */
export function searchItems(items, group, terms, now) {
  const rankDocument = createRanker(group, terms);
  const { getSortKey } = GROUPS[group];
  const createExcerpt = ({ title, body }) =>
    createMatchExcerpt(title, body, toBodyNeedles(terms, group));

  return (terms.length > 0 ? items : [])
    .filter(item => item.status === 'published')
    .map(item => ({ item, rank: rankDocument(getDocument(item, group)) }))
    .filter(({ rank }) => rank !== null)
    .map(({ item, rank }) => ({ item, rank, sortKey: getSortKey(item, now) }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.sortKey - b.sortKey ||
        (a.item.id < b.item.id ? -1 : 1),
    )
    .slice(0, MAX_RESULTS_PER_GROUP)
    .map(({ item, rank }) => ({
      ...item,
      match_excerpt:
        rank === BODY_RANK ? createExcerpt(getDocument(item, group)) : null,
    }));
}
