import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekdayName } from '@civar/domain/format/hours';
import { WEEKDAYS } from '@civar/domain/hours';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import BottomSheet from '../../../components/modals/BottomSheet';
import SegmentedControl from '../../../components/SegmentedControl';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';
import PeriodList from './PeriodList';

export const DEFAULT_PERIODS = [{ open: '09:00', close: '18:00' }];

const PERIODS_BY_MODE = {
  open: DEFAULT_PERIODS,
  allDay: [{ open: '00:00', close: '00:00' }],
  closed: [],
};

function getMode(periods) {
  if (periods.length === 0) {
    return 'closed';
  }
  return periods.every(({ open, close }) => open === close) ? 'allDay' : 'open';
}

/**
 * Edits the `periods` of `weekday`, and calls `onChange(weekdays, periods)`. The
 * copy to other days is applied however the sheet is closed.
 */
export default function DayHoursSheet({
  visible,
  weekday,
  periods,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const dates = useDates();
  // State, because the two times of a period can be equal between two picks.
  const [mode, setMode] = useState(getMode(periods));
  const [copyTargets, setCopyTargets] = useState({});
  const otherWeekdays = WEEKDAYS.filter(other => other !== weekday);

  function changeMode(newMode) {
    if (newMode !== mode) {
      setMode(newMode);
      onChange([weekday], PERIODS_BY_MODE[newMode]);
    }
  }

  const isEveryDaySelected = otherWeekdays.every(other => copyTargets[other]);
  const toggleEveryDay = () =>
    setCopyTargets(
      Object.fromEntries(
        otherWeekdays.map(other => [other, !isEveryDaySelected]),
      ),
    );

  function copyAndClose() {
    onChange(
      otherWeekdays.filter(other => copyTargets[other]),
      periods,
    );
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={getWeekdayName(weekday, dates)}
      footer={<Button label={t('common.done')} onPress={copyAndClose} />}
      onClose={copyAndClose}
    >
      <SegmentedControl
        label={t('managePlaces.fields.hours')}
        options={Object.keys(PERIODS_BY_MODE).map(value => ({
          value,
          label: t(`managePlaces.hours.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'open' && (
        <PeriodList
          periods={periods}
          onChange={newPeriods => onChange([weekday], newPeriods)}
        />
      )}
      <ThemedText variant="label" heading={3}>
        {t('managePlaces.hours.copy')}
      </ThemedText>
      <View style={styles.chips}>
        <Chip
          label={t('managePlaces.hours.everyDay')}
          selected={isEveryDaySelected}
          onPress={toggleEveryDay}
          style={styles.wideChip}
        />
        {otherWeekdays.map(other => (
          <Chip
            key={other}
            label={getWeekdayName(other, dates)}
            selected={Boolean(copyTargets[other])}
            onPress={() =>
              setCopyTargets({ ...copyTargets, [other]: !copyTargets[other] })
            }
            style={styles.chip}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wideChip: { flexBasis: '100%' },
  chip: { flexGrow: 1, flexBasis: '40%' },
});
