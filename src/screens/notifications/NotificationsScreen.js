import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  useMarkAllNotificationsReadMutation,
  useNotificationsInfiniteQuery,
} from '../../api/notifications';
import IconButton from '../../components/IconButton';
import PaginatedList from '../../components/layout/PaginatedList';
import Screen from '../../components/layout/Screen';
import MemberGate from '../../components/MemberGate';
import TextLink from '../../components/TextLink';
import { useProfile } from '../../hooks/useProfile';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import HistoryItem from './HistoryItem';
import PermissionBanner from '../../components/notifications/PermissionBanner';
import { useUnreadCount } from '../../hooks/useUnreadCount';

const MIN_WIDTH_FOR_LABEL = 320;

function MarkAllReadButton() {
  const { t } = useTranslation();
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();
  const unreadCount = useUnreadCount();
  const { width, fontScale } = useWindowDimensions();
  const showsLabel = width / fontScale >= MIN_WIDTH_FOR_LABEL;
  const buttonProps = {
    label: t('notifications.markAllRead'),
    disabled: unreadCount === 0 || isLoading,
    onPress: () => markAllRead(),
  };
  return showsLabel ? (
    <TextLink {...buttonProps} />
  ) : (
    <IconButton icon="check-all" {...buttonProps} />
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
      trailing={profile && <MarkAllReadButton />}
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
});
