import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRating } from '@civar/domain/format/text';
import { useCategory } from '../../hooks/useGuide';
import Star from '../Star';
import ThemedText from '../ThemedText';

/** Renders nothing if `place` has no ratings or its category disables reviews. */
export default function Rating({ place }) {
  const { t, i18n } = useTranslation();
  const category = useCategory(place.category_id);
  if (!category?.reviews_enabled || place.rating_count === 0) {
    return null;
  }
  const rating = formatRating(place.rating_avg, i18n.language);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('place.rated', { rating })} (${place.rating_count})`}
      style={styles.rating}
    >
      <Star />
      <ThemedText variant="label">
        {rating}{' '}
        <ThemedText variant="meta" color="muted">
          ({place.rating_count})
        </ThemedText>
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
