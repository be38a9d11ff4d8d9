import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatNotification } from '@civar/domain/notifications/kinds';
import { listFollowedReminders } from '@civar/domain/notifications/reminders';
import { selectFocused } from '../api/api';
import { useMyEventsQuery } from '../api/events';
import { useNotificationSettingsQuery } from '../api/notifications';
import { useDevice } from '../device/DeviceContext';
import { useArea } from '../hooks/useArea';
import i18n from '../i18n';
import { selectTopicsEnabled } from '../redux/slices/notifications';
import { getPresenter } from './presenter';

const buildNotification = ({ key, dueAt, event }, language, area) => ({
  key,
  dueAt,
  topic: 'events',
  topicName: i18n.t('notifications.topics.events'),
  ...formatNotification(
    { kind: 'scheduled_reminder', params: event },
    language,
    area,
  ),
  target_type: 'event',
  target_id: event.id,
});

/** Rebuilds the system's reminder schedule on every change and foreground. */
export function useReminderSchedule() {
  const device = useDevice();
  const area = useArea();
  const { language } = useTranslation().i18n;
  const { data: events } = useMyEventsQuery();
  const { data: settings } = useNotificationSettingsQuery();
  const isTopicEnabled = useSelector(selectTopicsEnabled).events;
  const isFocused = useSelector(selectFocused);

  useEffect(() => {
    if (!events || !settings || !area) {
      return;
    }
    const isEnabled = isTopicEnabled && settings.permission === 'granted';
    const reminders = isEnabled
      ? listFollowedReminders(events, Date.now())
      : [];
    getPresenter(device).syncReminders(
      reminders.map(reminder => buildNotification(reminder, language, area)),
    );
  }, [device, area, language, events, settings, isTopicEnabled, isFocused]);
}
