import {
  MAX_RESULTS_PER_GROUP,
  formatExcerpt,
  hasResults,
  parseTerms,
} from '@civar/domain/search';
import { expireAtNextEventEnd } from '../events/publicEvents.js';
import { trackNewsChanges } from '../news/queries.js';
import { loadPublicCards } from '../places/cachedCards.js';
import { findMatches, findSimilarWords } from './queries.js';

const MAX_CORRECTED_TERMS = 4;
const CORRECTION_RANKS = [0, 1, 2];

const loadCardsById = (db, parentScope) =>
  parentScope.loadPart('cardsById', async scope => {
    const cards = await loadPublicCards(db, scope);
    return new Map(cards.map(card => [card.id, card]));
  });

/** Invalidates `parentScope` whenever the results or their order can change. */
const trackSearchChanges = (db, parentScope) =>
  parentScope.loadPart('searchChanges', async scope => {
    scope.addTags('places', 'events');
    await expireAtNextEventEnd(db, scope);
    await trackNewsChanges(db, scope);
    return null;
  });

/** Returns respellings of `terms`, most similar first. Known terms are kept. */
async function listCorrections(db, terms) {
  const similarWords = await findSimilarWords(db, terms);
  const normalize = query => parseTerms(query).join(' ');
  const corrections = CORRECTION_RANKS.map(rank =>
    similarWords
      .map((words, index) => words[rank] ?? words[0] ?? terms[index])
      .join(' '),
  );
  return [...new Set(corrections)].filter(
    correction => normalize(correction) !== terms.join(' '),
  );
}

/** Returns the first correction of `terms` that has public matches, or null. */
async function suggestQuery(db, terms, now) {
  if (terms.length > MAX_CORRECTED_TERMS) {
    return null;
  }
  for (const correction of await listCorrections(db, terms)) {
    if (hasResults(await findMatches(db, parseTerms(correction), now, 1))) {
      return correction;
    }
  }
  return null;
}

/** Sets the `match_excerpt` of each of `items` from its body fragment. */
function formatExcerpts(items) {
  for (const item of items) {
    item.match_excerpt &&= formatExcerpt(item.match_excerpt);
  }
  return items;
}

async function addPlaceCards(db, scope, matches) {
  const cards = await loadCardsById(db, scope);
  // A place that another process has just published may not be cached yet.
  return matches
    .filter(({ id }) => cards.has(id))
    .map(({ id, match_excerpt }) => ({ match_excerpt, ...cards.get(id) }));
}

/** Returns `{places, events, articles, suggestion}` for `query`. */
export async function searchGuide(db, scope, query) {
  const terms = parseTerms(query);
  if (terms.length === 0) {
    return { places: [], events: [], articles: [], suggestion: null };
  }
  await trackSearchChanges(db, scope);
  const { now } = scope;
  const matches = await findMatches(db, terms, now, MAX_RESULTS_PER_GROUP);
  return {
    places: formatExcerpts(await addPlaceCards(db, scope, matches.places)),
    events: formatExcerpts(matches.events),
    articles: formatExcerpts(matches.articles),
    suggestion: hasResults(matches) ? null : await suggestQuery(db, terms, now),
  };
}
