import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeDayHours, getWeekdayName } from '@civar/domain/format/hours';
import { WEEKDAYS } from '@civar/domain/hours';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/modals/BottomSheet';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import DayHoursEditor, { DEFAULT_PERIODS } from './DayHoursEditor';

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
  const [sheet, setSheet] = useState({ weekday: WEEKDAYS[0], visible: false });
  const [hoursToRestore, setHoursToRestore] = useState(
    createHours(WEEKDAYS, DEFAULT_PERIODS),
  );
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
        style={styles.toggle}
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
              onPress={() => setSheet({ weekday, visible: true })}
              style={styles.day}
            />
          ))}
        </Card>
      )}
      <BottomSheet
        visible={sheet.visible}
        title={getWeekdayName(sheet.weekday, dates)}
        onClose={closeSheet}
      >
        <DayHoursEditor
          key={sheet.weekday}
          weekday={sheet.weekday}
          periods={hours?.[sheet.weekday] ?? []}
          onChange={(weekdays, periods) =>
            onChange({ ...hours, ...createHours(weekdays, periods) })
          }
          onDone={closeSheet}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 0, paddingVertical: 0 },
  day: { gap: 4, minHeight: 46, paddingLeft: 14, paddingRight: 6 },
});
