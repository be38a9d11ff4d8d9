import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isEventOpen } from '@civar/domain/events';
import { useNotificationSettingsQuery } from '../../../api/notifications';
import Banner from '../../../components/Banner';
import { useNow } from '../../../hooks/useNow';
import {
  selectTopicsEnabled,
  topicToggled,
} from '../../../redux/slices/notifications';
import PermissionBanner from '../../../components/notifications/PermissionBanner';

/** Warns a follower of `event` if the topic or the system blocks its alerts. */
export default function MutedBanner({ event }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTopicEnabled = useSelector(selectTopicsEnabled).events;
  const permission = useNotificationSettingsQuery().data?.permission;
  if (!isEventOpen(event, useNow())) {
    return null;
  }
  if (isTopicEnabled) {
    return permission === 'denied' && <PermissionBanner />;
  }
  return (
    <Banner
      tone="warn"
      icon="bell-off-outline"
      title={t('events.muted')}
      hint={t('events.mutedHint')}
      action={{
        label: t('events.unmute'),
        onPress: () => dispatch(topicToggled('events')),
      }}
    />
  );
}
