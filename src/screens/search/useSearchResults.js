import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { searchItems } from '@civar/domain/localSearch';
import { sortNamesakesByDistance } from '@civar/domain/places';
import { SEARCH_GROUPS, hasResults, parseTerms } from '@civar/domain/search';
import { selectOnline } from '../../api/api';
import { useSearchQuery } from '../../api/search';
import { useNow } from '../../hooks/useNow';
import { useOrigin } from '../../hooks/useOrigin';
import { selectSearchableItems } from '../../redux/search';

function searchCache(cachedItems, query, now) {
  const terms = parseTerms(query);
  return Object.fromEntries(
    SEARCH_GROUPS.map(group => [
      group,
      searchItems(cachedItems[group], group, terms, now),
    ]),
  );
}

/**
 * Returns the `request` for `query` and its `results`. Until the server responds
 * they come from the cache, and are undefined if it has none while online.
 */
export function useSearchResults(query) {
  const request = useSearchQuery(query);
  const isOnline = useSelector(selectOnline);
  const cachedItems = useSelector(selectSearchableItems);
  const now = useNow();
  const origin = useOrigin();
  const serverResults = request.currentData;
  const results = useMemo(() => {
    const groups = serverResults ?? searchCache(cachedItems, query, now);
    return origin
      ? { ...groups, places: sortNamesakesByDistance(groups.places, origin) }
      : groups;
  }, [serverResults, cachedItems, query, now, origin]);
  const isUsable = serverResults || !isOnline || hasResults(results);
  return { request, isOnline, results: isUsable ? results : undefined };
}
