import { api } from './api';

// The endpoints whose data contains events, and how to read them from it.
const EVENT_GETTERS = {
  event: event => [event],
  events: ({ pages }) => pages.flatMap(page => page.items),
  home: home => home.events,
  myEvents: events => events,
};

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
