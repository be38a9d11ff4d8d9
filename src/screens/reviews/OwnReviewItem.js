import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ReviewItem from '../../components/reviews/ReviewItem';

/** The member's own review. Other props go to `ReviewItem`. */
export default function OwnReviewItem({ review, onEdit, children, ...props }) {
  const { t } = useTranslation();
  const editAction = {
    icon: 'pencil-outline',
    color: 'link',
    label: t('reviews.editOwn'),
    onPress: onEdit,
  };
  return (
    <ReviewItem review={review} action={onEdit && editAction} {...props}>
      {review.hidden && (
        <Banner
          tone="warn"
          icon="eye-off-outline"
          title={t('reviews.hidden')}
          hint={t('reviews.hiddenHint')}
        />
      )}
      {children}
    </ReviewItem>
  );
}
