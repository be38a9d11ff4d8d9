import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import Avatar from '../Avatar';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import { useDates } from '../../hooks/useDates';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { getAuthorName } from './authorName';
import StarRating from './StarRating';

function OwnerReply({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.reply}>
      <View style={styles.replyHeader}>
        <Icon name="check-decagram" size={16} color="link" />
        <ThemedText
          variant="meta"
          font="bold"
          color="link"
          style={styles.shrink}
        >
          {t('reviews.reply.heading')}
        </ThemedText>
      </View>
      <ThemedText selectable>{children}</ThemedText>
    </View>
  );
}

/**
 * A review with its owner reply, then `children`. `leading` and `title` replace
 * the author's avatar and name, `detail` precedes the date, and `action` holds
 * IconButton props.
 */
export default function ReviewItem({
  review,
  leading,
  title,
  detail,
  action,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeAgo } = useDates();
  const authorName = getAuthorName(review.author, t);
  return (
    <View style={styles.review}>
      <View style={styles.header}>
        {leading ?? (
          <Avatar name={authorName} path={review.author.avatar_url} />
        )}
        <View style={styles.byline}>
          <View style={styles.names}>
            <ThemedText variant="strong" lines={2}>
              {title ?? authorName}
            </ThemedText>
            <ThemedText variant="meta" color="muted">
              {joinWithDot(detail, formatTimeAgo(review.created_at))}
            </ThemedText>
          </View>
          <StarRating value={review.stars} />
        </View>
        {action && (
          <IconButton
            size={20}
            color="muted"
            {...action}
            style={styles.action}
          />
        )}
      </View>
      {Boolean(review.body) && (
        <ThemedText selectable>{review.body}</ThemedText>
      )}
      {Boolean(review.owner_reply) && (
        <OwnerReply>{review.owner_reply}</OwnerReply>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    review: { gap: 10, padding: 16 },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    byline: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 8,
      rowGap: 2,
    },
    names: { flexGrow: 1, flexShrink: 1, minWidth: 130 },
    shrink: { flexShrink: 1 },
    action: { marginHorizontal: -12 },
    reply: {
      gap: 4,
      padding: 12,
      borderRadius: RADIUS.control,
      backgroundColor: colors.tint,
    },
    replyHeader: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  }),
);
