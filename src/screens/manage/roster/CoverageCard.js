import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mergeGaps } from '@civar/domain/roster/coverage';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { formatDayRange } from './formatting';

/** Warns of the first gap in the summary's `roster`. Renders nothing without one. */
export default function CoverageCard({ roster }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const days = roster.days.map(({ day, is_covered }) => ({
    day,
    isCovered: is_covered,
  }));
  const gap = mergeGaps(days).find(({ isCovered }) => !isCovered);
  if (!gap) {
    return null;
  }
  const coveredCount = days.filter(({ isCovered }) => isCovered).length;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name="alert" size={24} color="warn" />
        <View style={styles.text}>
          <ThemedText variant="title" heading={2}>
            {t('roster.hub.gap', {
              range: formatDayRange(gap.day, gap.lastDay, dates),
            })}
          </ThemedText>
          <ThemedText variant="meta" color="warn">
            {t(gap.day === gap.lastDay ? 'roster.gap.day' : 'roster.gap.days')}
          </ThemedText>
        </View>
      </View>
      <View>
        <View aria-hidden style={styles.bar}>
          {days.map(({ day, isCovered }) => (
            <View
              key={day}
              style={[styles.segment, isCovered && styles.covered]}
            />
          ))}
        </View>
        <View style={styles.legend}>
          <ThemedText variant="badge" color="ok">
            {t('roster.hub.covered', { count: coveredCount })}
          </ThemedText>
          <ThemedText variant="badge" color="warn">
            {t('roster.hub.missing', { count: days.length - coveredCount })}
          </ThemedText>
        </View>
      </View>
      <Button
        compact
        icon="tray-arrow-down"
        label={t('roster.import.title')}
        onPress={() => navigation.navigate('RosterImport')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 16,
      borderRadius: RADIUS.card,
      backgroundColor: colors.warnFill,
    },
    heading: { flexDirection: 'row', gap: 12 },
    text: { flex: 1, gap: 2 },
    bar: { flexDirection: 'row', gap: 3 },
    segment: {
      flex: 1,
      height: 12,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: colors.warn,
      backgroundColor: colors.surface,
    },
    covered: { borderColor: colors.ok, backgroundColor: colors.ok },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      paddingTop: 4,
    },
  }),
);
