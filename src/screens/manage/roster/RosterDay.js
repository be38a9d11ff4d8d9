import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isShiftActive } from '@civar/domain/duty';
import { joinWithDot } from '@civar/domain/format/text';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import {
  formatDayRange,
  formatRosterDay,
  formatShiftTimes,
} from './formatting';

function ShiftRow({ shift, day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const isActive = day === dates.today && isShiftActive(shift, dates.now);
  return (
    <ListRow
      title={shift.pharmacy.name}
      hint={joinWithDot(formatShiftTimes(shift, dates, day), shift.note)}
      trailing={isActive && <Badge tone="ok" label={t('roster.onDuty')} />}
      onPress={() => navigation.navigate('ShiftEditor', { id: shift.id })}
    />
  );
}

/** One item of `mergeGaps`: a day with its shifts, or a run of uncovered days. */
export default function RosterDay({
  day,
  lastDay,
  shifts,
  isCovered,
  nightGapFrom,
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const isRange = day !== lastDay;
  const dayTitle = formatRosterDay(day, dates, 'full');

  return (
    <View style={styles.day}>
      <View style={styles.heading}>
        <ThemedText variant="strong" heading={2} style={styles.title}>
          {isRange
            ? formatDayRange(day, lastDay, dates)
            : joinWithDot(day === dates.today && t('dates.today'), dayTitle)}
        </ThemedText>
        <TextLink
          icon="plus"
          label={t('roster.add')}
          name={`${t('roster.shift.add')}: ${dayTitle}`}
          onPress={() => navigation.navigate('ShiftEditor', { day })}
        />
      </View>
      <View style={styles.body}>
        {shifts.length > 0 && (
          <Card divided>
            {shifts.map(shift => (
              <ShiftRow key={shift.id} shift={shift} day={day} />
            ))}
          </Card>
        )}
        {!isCovered && (
          <Banner
            tone="warn"
            icon="alert"
            title={t(isRange ? 'roster.gap.days' : 'roster.gap.day')}
            action={{
              label: t('roster.gap.fill'),
              onPress: () =>
                navigation.navigate(
                  isRange ? 'RosterDayByDay' : 'ShiftEditor',
                  { day },
                ),
            }}
          />
        )}
        {nightGapFrom !== null && (
          <Banner
            tone="warn"
            icon="weather-night"
            title={t('roster.gap.night', {
              time: dates.formatTime(nightGapFrom),
            })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  body: { gap: 8 },
});
