import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import BottomSheet from '../../../components/modals/BottomSheet';
import { useTheme } from '../../../styles/theme';
import { wallClock } from './wallClock';

// British English has Turkey's 24-hour clock and its week from Monday.
const LOCALES = { en: 'en-GB', tr: 'tr-TR' };

/** The iOS picker is a bare view, so it gets the app's sheet and a Done button. */
export default function DatePicker({
  mode,
  value,
  min,
  max,
  onPick,
  onDismiss,
}) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const clock = wallClock({ mode, min, max });
  const [selected, setChosen] = useState(() => clock.toDate(value));

  return (
    <BottomSheet
      visible
      title={mode === 'date' ? t('common.pickDate') : t('common.pickTime')}
      onClose={onDismiss}
    >
      <DateTimePicker
        {...clock.pickerProps}
        value={selected}
        onValueChange={(event, date) => setChosen(date)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LOCALES[i18n.language]}
        accentColor={colors.link}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onPick(clock.toText(selected))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
