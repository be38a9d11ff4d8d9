import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useNotificationSettingsQuery } from '../../api/notifications';
import Banner from '../Banner';
import { useDevice } from '../../device/DeviceContext';
import { requestNotificationPermission } from '../../notifications/permission';

/** Renders nothing once the system permits notifications. */
export default function PermissionBanner({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useDevice();
  const permission = useNotificationSettingsQuery().data?.permission;
  const action = {
    undetermined: {
      label: t('notifications.turnOn'),
      onPress: () => dispatch(requestNotificationPermission()),
    },
    denied: {
      label: t('notifications.openSettings'),
      onPress: () => links.openSettings(),
    },
  }[permission];
  return (
    action && (
      <Banner
        icon="bell-off-outline"
        title={t('notifications.alertsOff')}
        hint={t('notifications.alertsOffHint')}
        action={action}
        style={style}
      />
    )
  );
}
