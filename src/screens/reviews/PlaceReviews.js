import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import { useCategory } from '../../hooks/useGuide';
import PlaceReviewItem from './PlaceReviewItem';
import RatingCard from './RatingCard';
import { useSheet } from './sheets/useSheet';
import { usePlaceReviews } from './usePlaceReviews';

const PREVIEW_COUNT = 3;

function ReviewsSection({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviews = usePlaceReviews(place.id);
  const editor = useSheet();
  // A newer review must not unmount a row whose reply editor is open.
  const [pinnedReviewId, setPinnedReviewId] = useState(null);
  const previewItems = reviews.items.filter(
    ({ id }, index) => index < PREVIEW_COUNT || id === pinnedReviewId,
  );
  const hasReviews = reviews.items.length > 0;
  const openAllReviews = () => navigation.navigate('Reviews', { id: place.id });
  return (
    <Section
      title={t('reviews.title')}
      onSeeAll={hasReviews ? openAllReviews : undefined}
    >
      <RatingCard place={place} reviews={reviews} editor={editor} />
      {hasReviews && (
        <Card divided>
          {previewItems.map(review => (
            <PlaceReviewItem
              key={review.id}
              review={review}
              canReply={reviews.isOwner}
              onEdit={editor.open}
              onReplyOpen={() => setPinnedReviewId(review.id)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

/** Place Detail's reviews. Renders nothing if the category disables them. */
export default function PlaceReviews({ place }) {
  const category = useCategory(place.category_id);
  return category?.reviews_enabled ? <ReviewsSection place={place} /> : null;
}
