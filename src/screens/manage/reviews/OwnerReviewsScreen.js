import { useTranslation } from 'react-i18next';
import { REPLY_STATUSES } from '@civar/domain/schemas/review';
import { useOwnerReviewsInfiniteQuery } from '../../../api/reviews';
import ReplyButton from '../../reviews/ReplyButton';
import ReviewItem from '../../../components/reviews/ReviewItem';
import ListScreen from '../kit/ListScreen';

export default function OwnerReviewsScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('reviews.title')}
      useListQuery={useOwnerReviewsInfiniteQuery}
      statuses={REPLY_STATUSES}
      empty={{ title: t('reviews.empty') }}
      renderRow={review => (
        <ReviewItem review={review} detail={review.place.name}>
          <ReplyButton review={review} />
        </ReviewItem>
      )}
    />
  );
}
