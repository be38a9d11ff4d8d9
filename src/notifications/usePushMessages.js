import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api/api';
import { useDevice } from '../device/DeviceContext';
import i18n from '../i18n';
import { getPresenter } from './presenter';

const STALE_TAGS_BY_TARGET_TYPE = {
  event: ['Event', 'EventList', 'MyEvents', 'Home'],
  place: ['Place', 'Home'],
};

/** Displays each push, and refetches history and the data that it concerns. */
export function usePushMessages() {
  const device = useDevice();
  const dispatch = useDispatch();
  useEffect(
    () =>
      device.push.onMessage(notification => {
        const topicName = i18n.t(`notifications.topics.${notification.topic}`);
        const tags = STALE_TAGS_BY_TARGET_TYPE[notification.target_type] ?? [];
        getPresenter(device).displayPush({ ...notification, topicName });
        dispatch(api.util.invalidateTags(['Notification', ...tags]));
      }),
    [device, dispatch],
  );
}
