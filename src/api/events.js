import { api } from './api';
import { updateCachedEvent } from './cachedEvents';
import { definePaginatedQuery } from './pagination';
import { createSuccessHandler } from './successHandler';

const EVENTS_PER_PAGE = 50;
const MAX_MEMBER_EVENTS = 500;

/** Keeps the lists behind an event's screen consistent with what it shows. */
const updateListedEvent = (id, { status, going_count }, dispatch) =>
  dispatch(updateCachedEvent(id, { status, going_count }));

export const eventsApi = api
  .enhanceEndpoints({ addTagTypes: ['Event', 'EventList', 'MyEvents'] })
  .injectEndpoints({
    endpoints: build => ({
      /** The argument is `{period, place_id}`; both are optional. */
      events: build.infiniteQuery({
        ...definePaginatedQuery(filters => ({
          url: '/events',
          params: { ...filters, per_page: EVENTS_PER_PAGE },
        })),
        providesTags: ['EventList'],
      }),
      event: build.query({
        query: id => `/events/${encodeURIComponent(id)}`,
        providesTags: (_event, _error, id) => [{ type: 'Event', id }],
        onQueryStarted: createSuccessHandler(updateListedEvent),
      }),
      /** Returns an array of events with `state`, `following`, `followed_at`. */
      myEvents: build.query({
        query: () => `/me/events?per_page=${MAX_MEMBER_EVENTS}`,
        transformResponse: ({ items }) => items,
        providesTags: ['MyEvents'],
      }),
    }),
  });

export const { useEventsInfiniteQuery, useEventQuery, useMyEventsQuery } =
  eventsApi;

export const myEventsEndpoint = eventsApi.endpoints.myEvents;
