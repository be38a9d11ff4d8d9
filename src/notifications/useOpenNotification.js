import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from '../api/notifications';

const SCREENS_BY_TARGET_TYPE = {
  place: 'Place',
  place_reviews: 'Reviews',
  event: 'Event',
  managed_event: 'ManagedEvent',
  article: 'Article',
  author: 'Author',
  duty: 'Pharmacies',
  roster: 'Roster',
};

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification(navigation) {
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    ({ key, read_at, target_type, target_id }) => {
      if (!read_at) {
        markRead(key);
      }
      navigation.navigate(
        SCREENS_BY_TARGET_TYPE[target_type] ?? 'Notifications',
        target_id ? { id: target_id } : undefined,
      );
    },
    [markRead, navigation],
  );
}
