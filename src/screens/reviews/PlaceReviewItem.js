import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { getAuthorName } from '../../components/reviews/authorName';
import OwnReviewItem from './OwnReviewItem';
import ReplyButton from './ReplyButton';
import ReviewItem from '../../components/reviews/ReviewItem';
import ReportSheet from './sheets/ReportSheet';
import { useSheet } from './sheets/useSheet';

/** A review in a place's list, with the actions available to the viewer. */
export default function PlaceReviewItem({
  review,
  canReply,
  onEdit,
  onReplyOpen,
}) {
  const { t } = useTranslation();
  const profile = useProfile();
  const requireSignIn = useRequireSignIn();
  const reportSheet = useSheet();
  if (review.user_id === profile?.id) {
    return (
      <OwnReviewItem review={review} title={t('reviews.own')} onEdit={onEdit} />
    );
  }
  return (
    <ReviewItem
      review={review}
      action={{
        icon: 'dots-vertical',
        label: `${t('reviews.report.open')}: ${getAuthorName(review.author, t)}`,
        onPress: () => requireSignIn(reportSheet.open),
      }}
    >
      {canReply && <ReplyButton review={review} onOpen={onReplyOpen} />}
      {reportSheet.hasOpened && (
        <ReportSheet
          key={reportSheet.key}
          review={review}
          {...reportSheet.props}
        />
      )}
    </ReviewItem>
  );
}
