import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import illustration from '../../../assets/art/home-header.png';
import GradientOverlay from '../../components/GradientOverlay';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { CARD_GAP, GUTTER, RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import DutySummary from '../pharmacies/DutySummary';

export default function DutyToday() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dates = useDates();

  return (
    <View style={styles.section}>
      <View style={styles.band}>
        <GradientOverlay colors={[colors.action, colors.brand]} />
        <View style={styles.canvas}>
          <Image source={illustration} style={styles.illustration} />
        </View>
      </View>
      <View style={styles.heading}>
        <ThemedText variant="label" color="onBrand" maxFontSizeMultiplier={1.3}>
          {dates.formatDay(dates.today, 'full')}
        </ThemedText>
        <ThemedText
          variant="headline"
          color="onBrand"
          heading={2}
          maxFontSizeMultiplier={1.3}
        >
          {t('duty.title')}
        </ThemedText>
      </View>
      <DutySummary />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  band: {
    position: 'absolute',
    top: -GUTTER,
    left: -GUTTER,
    right: -GUTTER,
    height: 196,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.band,
    borderBottomRightRadius: RADIUS.band,
  },
  // minWidth clips the illustration on narrow screens, so it clears the title.
  canvas: { minWidth: 376, alignItems: 'flex-end' },
  illustration: { width: 390, height: 116 },
  heading: { gap: 2, minHeight: 76, maxWidth: 220, paddingTop: 8 },
});
