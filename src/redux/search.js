import { createSelector } from '@reduxjs/toolkit';
import { EVENT_LISTS } from '../api/cachedEvents';
import { flattenPages } from '../api/pagination';
import { selectCardsById } from './guide';

const ARTICLE_LISTS = {
  home: home => home.news,
  articles: flattenPages,
};

/** Returns the items of the cached `lists` by id. Later entries override. */
function collectListItems(entries, lists) {
  const items = entries
    .filter(({ endpointName, data }) => endpointName in lists && data)
    .flatMap(({ endpointName, data }) => lists[endpointName](data));
  return new Map(items.map(item => [item.id, item]));
}

/**
 * Returns the items of `cardsById` and of the cached details, which also have a
 * body. A detail replaces its card unless the card has a later `updated_at`.
 */
function mergeDetails(cardsById, entries, detailEndpointName) {
  const items = new Map(cardsById);
  entries
    .filter(({ endpointName }) => endpointName === detailEndpointName)
    .forEach(({ originalArgs: id, data, error }) => {
      const card = items.get(id);
      if (error?.status === 404) {
        items.delete(id);
      } else if (data && (!card || data.updated_at >= card.updated_at)) {
        items.set(id, data);
      }
    });
  return [...items.values()];
}

/** Selects all cached `{places, events, articles}`, for offline search. */
export const selectSearchableItems = createSelector(
  state => state.api.queries,
  selectCardsById,
  (queries, placesById) => {
    const entries = Object.values(queries).sort(
      (a, b) => (a.fulfilledTimeStamp ?? 0) - (b.fulfilledTimeStamp ?? 0),
    );
    const eventsById = collectListItems(entries, EVENT_LISTS);
    const articlesById = collectListItems(entries, ARTICLE_LISTS);
    return {
      places: mergeDetails(placesById, entries, 'place'),
      events: mergeDetails(eventsById, entries, 'event'),
      articles: mergeDetails(articlesById, entries, 'article'),
    };
  },
);
