import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import { MODERATION_STATUSES } from '@civar/domain/schemas/review';
import { useModerationReviewsInfiniteQuery } from '../../../api/moderation';
import Badge from '../../../components/Badge';
import ReviewItem from '../../../components/reviews/ReviewItem';
import ListScreen from '../kit/ListScreen';
import StatusBadge from '../kit/StatusBadge';
import ModerationActions from './ModerationActions';

function ModerationBadges({ review: { hidden, report_reasons } }) {
  const { t } = useTranslation();
  if (!hidden && report_reasons.length === 0) {
    return null;
  }
  const countReports = reason =>
    report_reasons.filter(entry => entry === reason).length;
  return (
    <View style={styles.badges}>
      {hidden && <StatusBadge status="hidden" />}
      {[...new Set(report_reasons)].map(reason => (
        <Badge
          key={reason}
          tone={hidden ? 'muted' : 'bad'}
          icon="flag-outline"
          label={joinWithDot(
            t(`reviews.report.reasons.${reason}`),
            countReports(reason),
          )}
        />
      ))}
    </View>
  );
}

export default function ModerationScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('moderation.title')}
      useListQuery={useModerationReviewsInfiniteQuery}
      statuses={MODERATION_STATUSES}
      empty={{ title: t('reviews.empty'), hint: t('moderation.emptyHint') }}
      renderRow={review => (
        <ReviewItem review={review} detail={review.place.name}>
          <ModerationBadges review={review} />
          <ModerationActions review={review} />
        </ReviewItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
