import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toInstant } from '@civar/domain/areaTime';
import HelperText from '../../../../components/form/HelperText';
import { useDevice } from '../../../../device/DeviceContext';
import { useDates } from '../../../../hooks/useDates';
import PickerInput from './PickerInput';

/**
 * Edits a day ('2026-10-15', `mode` 'date') or a time ('18:30', `mode` 'time')
 * with the device's picker. Other props go to `PickerInput`.
 */
export function WallClockInput({ mode, value, onChange, ...props }) {
  const { DatePicker } = useDevice().views;
  const dates = useDates();
  const [isOpen, setOpen] = useState(false);
  const formatDay = () =>
    dates.formatDay(
      value,
      dates.isCurrentYear(value) ? 'medium' : 'shortWithYear',
    );

  function pickValue(pickedValue) {
    setOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerInput
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        text={value && mode === 'date' ? formatDay() : value}
        {...props}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value || (mode === 'date' ? dates.today : undefined)}
          onPick={pickValue}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

/**
 * Edits an ISO instant (or null) as a day and a time in the area's zone.
 * `defaultTime` or today completes the first pick.
 */
export function DateTimeInput({
  label,
  value,
  onChange,
  defaultTime = '12:00',
  error,
  hint,
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const day = value ? dates.getDay(value) : null;
  const time = value ? dates.formatTime(value) : null;
  const changeInstant = (newDay, newTime) =>
    onChange(new Date(toInstant(newDay, newTime, dates.area)).toISOString());

  return (
    <View>
      <View style={styles.row}>
        <WallClockInput
          mode="date"
          label={label}
          name={t('manage.form.dateOf', { label })}
          value={day}
          isInvalid={Boolean(error)}
          onChange={newDay => changeInstant(newDay, time ?? defaultTime)}
          style={styles.day}
        />
        <WallClockInput
          mode="time"
          label={t('manage.form.time')}
          name={t('manage.form.timeOf', { label })}
          value={time}
          isInvalid={Boolean(error)}
          onChange={newTime => changeInstant(day ?? dates.today, newTime)}
          style={styles.time}
        />
      </View>
      <HelperText error={error} hint={hint} />
    </View>
  );
}

/** Binds a `DateTimeInput` to the field `name`. */
export default function DateTimeField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateTimeInput
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  day: { flex: 3 },
  time: { flex: 2 },
});
