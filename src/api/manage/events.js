import { eventsApi } from '../events';
import { defineDeleteMutation, defineSaveMutation } from './mutations';
import { definePaginatedQuery } from '../pagination';

const LIST_TAGS = ['ManagedEventList', 'EventList', 'MyEvents', 'Home'];

const managedEventsApi = eventsApi
  .enhanceEndpoints({ addTagTypes: ['ManagedEvent', 'ManagedEventList'] })
  .injectEndpoints({
    endpoints: build => ({
      managedEvents: build.infiniteQuery({
        ...definePaginatedQuery(params => ({ url: '/manage/events', params })),
        providesTags: ['ManagedEventList'],
      }),
      managedEvent: build.query({
        query: id => `/manage/events/${id}`,
        providesTags: ['ManagedEvent'],
      }),
      saveEvent: build.mutation(
        defineSaveMutation('/events', ['ManagedEvent', ...LIST_TAGS]),
      ),
      setEventStatus: build.mutation({
        query: ({ event: { id, updated_at }, status, note }) => ({
          url: `/events/${id}`,
          method: 'PUT',
          body: { status, note, updated_at },
        }),
        // After a 409, the event is reloaded to show what changed.
        invalidatesTags: (_event, error) => [
          'ManagedEvent',
          ...(error ? [] : LIST_TAGS),
        ],
      }),
      deleteEvent: build.mutation(defineDeleteMutation('/events', LIST_TAGS)),
    }),
  });

export const {
  useManagedEventsInfiniteQuery,
  useManagedEventQuery,
  useSaveEventMutation,
  useSetEventStatusMutation,
  useDeleteEventMutation,
} = managedEventsApi;
