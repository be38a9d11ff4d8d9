import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { OPTIONAL_TOPICS } from '@civar/domain/schemas/notification';
import { useNotificationSettingsQuery } from '../../../api/notifications';
import SwitchRow from '../../../components/form/SwitchRow';
import { useDevice } from '../../../device/DeviceContext';
import {
  selectTopicsEnabled,
  topicToggled,
} from '../../../redux/slices/notifications';
import ProfileGroup from './ProfileGroup';
import ProfileRow from './ProfileRow';
import { TOPIC_ICONS } from '../../../components/notifications/icons';
import PermissionBanner from '../../../components/notifications/PermissionBanner';

/** Profile's notification section. */
export default function NotificationsGroup() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifier } = useDevice();
  const topicsEnabled = useSelector(selectTopicsEnabled);
  const { data: settings } = useNotificationSettingsQuery();
  const canRemindersBeLate =
    topicsEnabled.events &&
    settings?.permission === 'granted' &&
    !settings.hasExactAlarms;
  return (
    <>
      <ProfileGroup title={t('notifications.title')}>
        {OPTIONAL_TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic].icon}
            title={t(`notifications.topics.${topic}`)}
            titleVariant="strong"
            hint={t(`notifications.topicHints.${topic}`)}
            value={topicsEnabled[topic]}
            onChange={() => dispatch(topicToggled(topic))}
          />
        ))}
        {canRemindersBeLate && (
          <ProfileRow
            icon="alarm"
            title={t('notifications.exactAlarms')}
            hint={t('notifications.exactAlarmsHint')}
            onPress={() => notifier.openAlarmSettings()}
          />
        )}
      </ProfileGroup>
      <PermissionBanner />
    </>
  );
}
