import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRating } from '@civar/domain/format/text';
import { STAR_VALUES } from '@civar/domain/schemas/review';
import ThemedText from '../../components/ThemedText';
import { createThemedStyles } from '../../styles/theme';
import StarRating from '../../components/reviews/StarRating';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

function RatingBar({ stars, count, total }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const starsLabel = t('reviews.stars', { count: stars });
  return (
    <View
      accessible
      role="img"
      aria-label={`${starsLabel}: ${t('reviews.count', { count })}`}
      style={styles.barRow}
    >
      <ThemedText variant="badge">{stars}</ThemedText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / total}%` }]} />
      </View>
      <ThemedText variant="caption" color="muted" style={styles.count}>
        {count}
      </ThemedText>
    </View>
  );
}

export default function RatingSummary({ summary }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { rating_avg, rating_count, star_counts } = summary;
  const rating = formatRating(rating_avg, i18n.language);
  return (
    <View style={styles.summary}>
      <View style={styles.average}>
        <ThemedText
          variant="display"
          maxFontSizeMultiplier={1.3}
          style={styles.figure}
        >
          {rating}
        </ThemedText>
        <StarRating value={rating_avg} label={t('place.rated', { rating })} />
        <ThemedText variant="meta" color="muted">
          {t('reviews.count', { count: rating_count })}
        </ThemedText>
      </View>
      <View style={styles.bars}>
        {DESCENDING_STAR_VALUES.map(stars => (
          <RatingBar
            key={stars}
            stars={stars}
            count={star_counts[stars]}
            total={rating_count}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    average: { minWidth: 92, alignItems: 'center', gap: 4 },
    figure: { fontSize: 44, lineHeight: 50 },
    bars: { flex: 1, gap: 4 },
    barRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    track: {
      flex: 1,
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.sunken,
    },
    fill: { height: 8, borderRadius: 4, backgroundColor: colors.brand },
    count: { minWidth: 22, textAlign: 'right' },
  }),
);
