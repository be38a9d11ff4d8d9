import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api/api';
import { useDevice } from '../device/DeviceContext';
import i18n from '../i18n';
import { getPresenter } from './presenter';

/** Returns the cache tags of the records that a notification reports as changed. */
function getChangedTags({ kind, target_type, target_id: id }) {
  if (target_type === 'event' && kind !== 'event_reminder') {
    return ['MyEvents', 'EventList', 'Home', { type: 'Event', id }];
  }
  if (target_type === 'place' || target_type === 'place_reviews') {
    return ['Review', { type: 'Place', id }];
  }
  return [];
}

/** Displays each push, and refetches history and the data that it concerns. */
export function usePushMessages() {
  const device = useDevice();
  const dispatch = useDispatch();
  useEffect(
    () =>
      device.push.onMessage(notification => {
        const topicName = i18n.t(`notifications.topics.${notification.topic}`);
        getPresenter(device).displayPush({ ...notification, topicName });
        const tags = ['Notification', ...getChangedTags(notification)];
        dispatch(api.util.invalidateTags(tags));
      }),
    [device, dispatch],
  );
}
