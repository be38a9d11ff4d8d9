import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeDayHours, getWeekdayName } from '@civar/domain/format/hours';
import { WEEKDAYS, getWeekday } from '@civar/domain/hours';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Section from '../../../components/layout/Section';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

export default memo(function Hours({ hours }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const today = getWeekday(dates.now, dates.area);

  return (
    <Section title={t('place.hours')}>
      <Card style={styles.card}>
        {WEEKDAYS.map(weekday => {
          const isToday = weekday === today;
          const font = isToday ? 'bold' : 'regular';
          return (
            <View
              key={weekday}
              accessible
              style={[styles.day, isToday && styles.today]}
            >
              <ThemedText font={font}>
                {getWeekdayName(weekday, dates)}
              </ThemedText>
              {isToday && <Badge tone="onBrand" label={t('dates.today')} />}
              <ThemedText
                font={font}
                color={isToday ? 'ink' : 'muted'}
                style={styles.times}
              >
                {describeDayHours(hours[weekday], t)}
              </ThemedText>
            </View>
          );
        })}
      </Card>
    </Section>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { padding: 4 },
    day: {
      flexDirection: 'row',
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: RADIUS.control,
    },
    today: { backgroundColor: colors.tint },
    times: { flex: 1, textAlign: 'right' },
  }),
);
