import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardListItem } from '../../components/Card';
import PaginatedList from '../../components/layout/PaginatedList';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import { CARD_GAP } from '../../styles/metrics';
import { usePlace } from '../../hooks/usePlace';
import PlaceReviewItem from './PlaceReviewItem';
import RatingCard from './RatingCard';
import { useSheet } from './sheets/useSheet';
import { usePlaceReviews } from './usePlaceReviews';

export default function ReviewsScreen({ route }) {
  const { t } = useTranslation();
  const place = usePlace(route.params.id).currentData;
  const reviews = usePlaceReviews(route.params.id);
  const editor = useSheet();
  return (
    <Screen title={t('reviews.title')}>
      <PaginatedList
        query={reviews.query}
        data={reviews.items}
        ListEmptyComponent={null}
        ListHeaderComponent={
          place && (
            <Section title={place.name} style={styles.header}>
              <RatingCard place={place} reviews={reviews} editor={editor} />
            </Section>
          )
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} count={reviews.items.length}>
            <PlaceReviewItem
              review={item}
              canReply={reviews.isOwner}
              onEdit={editor.open}
            />
          </CardListItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -8, marginBottom: CARD_GAP },
});
