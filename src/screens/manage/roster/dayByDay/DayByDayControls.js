import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { addCalendarDays } from '@civar/domain/areaTime';
import IconButton from '../../../../components/IconButton';
import { draftRemoved, selectDraft } from '../../../../redux/slices/drafts';
import ConfirmButton from '../../kit/ConfirmButton';
import { WallClockInput } from '../../kit/fields/DateTimeField';
import { DRAFT_KEY } from './useDayByDayEntry';

export function DayStepper({ day, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        kind="tonal"
        icon="chevron-left"
        label={t('roster.dayByDay.previous')}
        onPress={() => onChange(addCalendarDays(day, -1))}
      />
      <WallClockInput
        mode="date"
        label={t('roster.dayByDay.day')}
        value={day}
        onChange={onChange}
        style={styles.grow}
      />
      <IconButton
        kind="tonal"
        icon="chevron-right"
        label={t('roster.dayByDay.next')}
        onPress={() => onChange(addCalendarDays(day))}
      />
    </View>
  );
}

export function HoursInputs({ startTime, endTime, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <WallClockInput
        mode="time"
        label={t('roster.shift.starts')}
        value={startTime}
        onChange={time => onChange({ startTime: time })}
        style={styles.grow}
      />
      <WallClockInput
        mode="time"
        label={t('roster.shift.ends')}
        value={endTime}
        onChange={time => onChange({ endTime: time })}
        style={styles.grow}
      />
    </View>
  );
}

export function DiscardButton({ onDiscard }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasDraft = useSelector(state => Boolean(selectDraft(state, DRAFT_KEY)));

  function discardDraft() {
    dispatch(draftRemoved(DRAFT_KEY));
    onDiscard();
  }

  return (
    <ConfirmButton
      compact
      disabled={!hasDraft}
      label={t('common.clear')}
      title={t('manage.form.discardTitle')}
      message={t('manage.form.discardMessage')}
      confirmLabel={t('manage.form.discardConfirm')}
      onConfirm={discardDraft}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  grow: { flex: 1 },
});
