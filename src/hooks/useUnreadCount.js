import { useUnreadNotificationsQuery } from '../api/notifications';
import { useProfile } from './useProfile';

export function useUnreadCount() {
  const { currentData } = useUnreadNotificationsQuery(undefined, {
    skip: !useProfile(),
  });
  return currentData?.unread_count ?? 0;
}
