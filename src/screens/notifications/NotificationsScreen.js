import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useMarkAllNotificationsReadMutation,
  useNotificationsInfiniteQuery,
} from '../../api/notifications';
import PaginatedList from '../../components/layout/PaginatedList';
import Screen from '../../components/layout/Screen';
import MemberGate from '../../components/MemberGate';
import TextLink from '../../components/TextLink';
import { useProfile } from '../../hooks/useProfile';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import HistoryItem from './HistoryItem';
import PermissionBanner from '../../components/notifications/PermissionBanner';
import { useUnreadCount } from '../../hooks/useUnreadCount';

function MarkAllReadLink() {
  const { t } = useTranslation();
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();
  const unreadCount = useUnreadCount();
  return (
    <TextLink
      label={t('notifications.markAllRead')}
      disabled={unreadCount === 0 || isLoading}
      onPress={() => markAllRead()}
      style={styles.markAllRead}
    />
  );
}

function History({ navigation }) {
  const { t, i18n } = useTranslation();
  const query = useNotificationsInfiniteQuery(i18n.language);
  const openNotification = useOpenNotification(navigation);
  return (
    <PaginatedList
      query={query}
      initialNumToRender={10}
      empty={{
        title: t('notifications.empty'),
        hint: t('notifications.emptyHint'),
      }}
      ListHeaderComponent={<PermissionBanner style={styles.banner} />}
      renderItem={row => <HistoryItem {...row} onOpen={openNotification} />}
    />
  );
}

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen
      title={t('notifications.title')}
      trailing={profile && <MarkAllReadLink />}
    >
      <MemberGate
        title={t('notifications.signedOut')}
        hint={t('notifications.signedOutHint')}
      >
        <History navigation={navigation} />
      </MemberGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 16 },
  markAllRead: { maxWidth: 140 },
});
