import { api } from './api';
import { flattenPages } from './pagination';

/** Maps each endpoint that lists events to a function that reads them from its data. */
export const EVENT_LISTS = {
  home: home => home.events,
  events: flattenPages,
  myEvents: events => events,
};

const EVENT_GETTERS = { ...EVENT_LISTS, event: event => [event] };

const findEvent = (endpointName, data, id) =>
  EVENT_GETTERS[endpointName]?.(data).find(event => event.id === id);

const selectEntriesWithEvent = (state, id) =>
  Object.values(state.api.queries).filter(
    ({ endpointName, data }) => data && findEvent(endpointName, data, id),
  );

/** Selects the most recently fetched copy of the event `id`, if any. */
export function selectCachedEvent(state, id) {
  const [entry] = selectEntriesWithEvent(state, id).sort(
    (a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp,
  );
  return entry && findEvent(entry.endpointName, entry.data, id);
}

/** Assigns `fields` to every cached copy of the event `id`. */
export const updateCachedEvent = (id, fields) => (dispatch, getState) =>
  selectEntriesWithEvent(getState(), id).forEach(
    ({ endpointName, originalArgs }) =>
      dispatch(
        api.util.updateQueryData(endpointName, originalArgs, data => {
          Object.assign(findEvent(endpointName, data, id), fields);
        }),
      ),
  );
