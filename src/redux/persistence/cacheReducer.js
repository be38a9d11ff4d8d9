import { api, entriesRestored } from '../../api/api';
import { isPersistable, serializeEntry } from './policy';

/**
 * RTK Query's reducer, with two changes for offline use. A reset keeps the
 * connectivity state. Tag invalidation, which deletes unsubscribed entries,
 * keeps the persistable ones; they are refetched when a screen next mounts.
 */
export function cacheReducer(state, action) {
  const nextState = api.reducer(state, action);
  if (api.util.resetApiState.match(action)) {
    return { ...nextState, config: state.config };
  }
  if (!state || nextState.queries === state.queries) {
    return nextState;
  }
  const evictedEntries = Object.entries(state.queries)
    .filter(([key, entry]) => !nextState.queries[key] && isPersistable(entry))
    .map(([key, entry]) => [key, serializeEntry(entry)]);
  return evictedEntries.length > 0
    ? api.reducer(
        nextState,
        entriesRestored(Object.fromEntries(evictedEntries)),
      )
    : nextState;
}
