import { useSelector } from 'react-redux';
import { myEventsEndpoint, useMyEventsQuery } from '../api/events';
import { useProfile } from './useProfile';

const selectMyEventsEntry = myEventsEndpoint.select();

/** Fetches the member's events. The query is skipped for a visitor. */
export const useMyEvents = () =>
  useMyEventsQuery(undefined, { skip: !useProfile() });

/** Returns the cached `{state, following}` for `eventId` without fetching. */
export function useSavedAttendance(eventId) {
  const event = useSelector(state =>
    selectMyEventsEntry(state).data?.find(({ id }) => id === eventId),
  );
  return { state: event?.state ?? null, following: event?.following ?? false };
}
