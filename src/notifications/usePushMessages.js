import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api/api';
import { useDevice } from '../device/DeviceContext';
import i18n from '../i18n';
import { getPresenter } from './presenter';

const getStaleTags = ({ kind, target_type, target_id }) =>
  target_type === 'event' && kind !== 'event_reminder'
    ? ['Notification', 'MyEvents', 'Home', { type: 'Event', id: target_id }]
    : ['Notification'];

/** Displays each push, and refetches history and the data that it concerns. */
export function usePushMessages() {
  const device = useDevice();
  const dispatch = useDispatch();
  useEffect(
    () =>
      device.push.onMessage(notification => {
        const topicName = i18n.t(`notifications.topics.${notification.topic}`);
        getPresenter(device).displayPush({ ...notification, topicName });
        dispatch(api.util.invalidateTags(getStaleTags(notification)));
      }),
    [device, dispatch],
  );
}
