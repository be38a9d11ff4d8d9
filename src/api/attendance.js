import { updateCachedEvent } from './cachedEvents';
import { eventsApi } from './events';

function cacheAttendance(dispatch, event, attendance) {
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
      async onQueryStarted({ event }, { dispatch, queryFulfilled }) {
        // The base query reports a failure with a toast.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          cacheAttendance(dispatch, event, result.data);
        }
      },
      // A rejected write can mean that the event was cancelled or deleted.
      invalidatesTags: (_attendance, error, { event }) =>
        error ? ['MyEvents', { type: 'Event', id: event.id }] : ['MyEvents'],
    }),
  }),
});

export const { useSetAttendanceMutation } = attendanceApi;

export const setAttendanceEndpoint = attendanceApi.endpoints.setAttendance;
