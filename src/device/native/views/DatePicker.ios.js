import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import BottomSheet from '../../../components/modals/BottomSheet';
import { useTheme } from '../../../styles/theme';
import { createWallClockAdapter } from './wallClock';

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
  const adapter = createWallClockAdapter({ mode, min, max });
  const [selected, setSelected] = useState(() => adapter.toDate(value));

  return (
    <BottomSheet
      visible
      title={mode === 'date' ? t('common.pickDate') : t('common.pickTime')}
      onClose={onDismiss}
    >
      <DateTimePicker
        {...adapter.pickerProps}
        value={selected}
        onValueChange={(event, date) => setSelected(date)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LOCALES[i18n.language]}
        accentColor={colors.link}
        themeVariant={dark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onPick(adapter.toText(selected))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
