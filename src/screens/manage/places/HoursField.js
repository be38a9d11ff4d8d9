import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeDayHours, getWeekdayName } from '@civar/domain/format/hours';
import { WEEKDAYS } from '@civar/domain/hours';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import DayHoursSheet, { DEFAULT_PERIODS } from './DayHoursSheet';

const createHours = (weekdays, periods) =>
  Object.fromEntries(weekdays.map(weekday => [weekday, periods]));

/** Binds weekly opening hours, or null for unknown, to the field `name`. */
export default function HoursField({ form, name }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { value: hours, onChange } = useController({
    control: form.control,
    name,
  }).field;
  const [sheet, setSheet] = useState({
    weekday: WEEKDAYS[0],
    visible: false,
    key: 0,
  });
  const [hoursToRestore, setHoursToRestore] = useState(
    createHours(WEEKDAYS, DEFAULT_PERIODS),
  );
  // A new key resets the sheet's state.
  const openSheet = weekday =>
    setSheet({ weekday, visible: true, key: sheet.key + 1 });
  const closeSheet = () => setSheet({ ...sheet, visible: false });

  function toggleHours(isShown) {
    setHoursToRestore(hours ?? hoursToRestore);
    onChange(isShown ? hoursToRestore : null);
  }

  return (
    <>
      <SwitchRow
        title={t('managePlaces.hours.show')}
        hint={t('managePlaces.hours.showHint')}
        value={Boolean(hours)}
        onChange={toggleHours}
        flush
      />
      {hours && (
        <Card outlined divided>
          {WEEKDAYS.map(weekday => (
            <ListRow
              key={weekday}
              title={getWeekdayName(weekday, dates)}
              titleVariant="label"
              trailing={
                <ThemedText variant="meta" color="muted">
                  {describeDayHours(hours[weekday], t)}
                </ThemedText>
              }
              onPress={() => openSheet(weekday)}
              style={styles.day}
            />
          ))}
        </Card>
      )}
      <DayHoursSheet
        key={sheet.key}
        visible={sheet.visible}
        weekday={sheet.weekday}
        periods={hours?.[sheet.weekday] ?? []}
        onChange={(weekdays, periods) =>
          onChange({ ...hours, ...createHours(weekdays, periods) })
        }
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: 4, minHeight: 46, paddingLeft: 14, paddingRight: 6 },
});
