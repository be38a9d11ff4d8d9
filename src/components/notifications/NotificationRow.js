import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconTile from '../IconTile';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';
import { useDates } from '../../hooks/useDates';
import { createThemedStyles } from '../../styles/theme';
import { getNotificationIcon } from './icons';

/** The text is never truncated, because a broadcast has no detail screen. */
export default function NotificationRow({ notification, isUnread, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body, sent_at } = notification;
  const timeAgo = useDates().formatTimeAgo(sent_at);
  const label = [title, body, timeAgo, isUnread && t('notifications.unread')]
    .filter(Boolean)
    .join(', ');
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { label, onPress })} style={styles.row}>
      <IconTile {...getNotificationIcon(notification)} size={40} />
      <View style={styles.text}>
        <ThemedText variant="strong">{title}</ThemedText>
        <ThemedText variant="meta" color={isUnread ? 'ink' : 'muted'}>
          {body}
        </ThemedText>
        <ThemedText variant="caption" color="muted">
          {timeAgo}
        </ThemedText>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Container>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    text: { flex: 1, gap: 2 },
    dot: { width: 10, height: 10, marginTop: 5, borderRadius: 5 },
    unreadDot: { backgroundColor: colors.link },
  }),
);
