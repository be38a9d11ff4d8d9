import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import illustration from '../../../assets/art/home-header.png';
import Button from '../../components/Button';
import GradientOverlay from '../../components/GradientOverlay';
import TextLink from '../../components/TextLink';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { useDuty } from '../../hooks/useDuty';
import { CARD_GAP, GUTTER, RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import DutyCard from '../pharmacies/DutyCard';
import NearestFirst from '../pharmacies/NearestFirst';
import UnpublishedCard from '../pharmacies/UnpublishedCard';

/** Picks the two nearest current shifts, then the nearest upcoming ones. */
const pickVisibleShifts = ({ current, later }) => [
  ...current.slice(0, 2),
  ...later.slice(0, current.length > 0 ? 1 : 2),
];

export default function DutyToday() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dates = useDates();
  const duty = useDuty();
  const openRoster = () => navigation.navigate('Pharmacies');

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
      {!duty.published && (
        <UnpublishedCard message={t('duty.unpublished')}>
          <Button
            compact
            kind="tonal"
            label={t('duty.all')}
            onPress={openRoster}
          />
        </UnpublishedCard>
      )}
      {pickVisibleShifts(duty).map(shift => (
        <DutyCard key={shift.id} shift={shift} duty={duty} />
      ))}
      {duty.published && (
        <NearestFirst>
          <TextLink more label={t('duty.fullRoster')} onPress={openRoster} />
        </NearestFirst>
      )}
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
