import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '@civar/domain/schemas/review';
import Star from '../Star';

/** Five stars filled up to `value`, which may be fractional. */
export default function StarRating({ value, label }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('reviews.stars', { count: value })}
      style={styles.stars}
    >
      {STAR_VALUES.map((stars, index) => (
        <Star key={stars} fraction={Math.min(1, Math.max(0, value - index))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
