import { updateCachedEvent } from './cachedEvents';
import { eventsApi } from './events';
import { createSuccessHandler } from './successHandler';

function cacheAttendance({ event }, attendance, dispatch) {
  const { state, following, followed_at, going_count } = attendance;
  dispatch(
    eventsApi.util.updateQueryData('myEvents', undefined, events => [
      { ...event, state, following, followed_at },
      ...events.filter(({ id }) => id !== event.id),
    ]),
  );
  dispatch(updateCachedEvent(event.id, { going_count }));
}

const attendanceApi = eventsApi.injectEndpoints({
  endpoints: build => ({
    setAttendance: build.mutation({
      query: ({ event, changes }) => ({
        url: `/events/${event.id}/attendance`,
        method: 'PUT',
        body: changes,
      }),
      onQueryStarted: createSuccessHandler(cacheAttendance),
      // A rejected write can mean that the event was cancelled or deleted.
      invalidatesTags: (_attendance, error, { event }) =>
        error ? ['MyEvents', { type: 'Event', id: event.id }] : ['MyEvents'],
    }),
  }),
});

export const { useSetAttendanceMutation } = attendanceApi;

export const setAttendanceEndpoint = attendanceApi.endpoints.setAttendance;
