import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../hooks/useUnreadCount';

/** The header button that opens Notifications, with its unread badge. */
export function useNotificationsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return {
    icon: 'bell-outline',
    label:
      count > 0
        ? t('notifications.titleWithUnread', { count })
        : t('notifications.title'),
    dot: count > 0,
    onPress: () => navigation.navigate('Notifications'),
  };
}
