import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addPeriod } from '@civar/domain/hoursEdits';
import { MAX_PERIODS_PER_DAY } from '@civar/domain/schemas/place';
import Button from '../../../components/Button';
import HelperText from '../../../components/form/HelperText';
import IconButton from '../../../components/IconButton';
import { WallClockInput } from '../kit/fields/DateTimeField';

function PeriodRow({ period, number, onChange, onRemove }) {
  const { t } = useTranslation();
  const isOvernight = period.close <= period.open && period.close !== '00:00';
  return (
    <View>
      <View style={styles.row}>
        {['open', 'close'].map(field => (
          <WallClockInput
            key={field}
            mode="time"
            label={t(`managePlaces.hours.${field}`)}
            value={period[field]}
            onChange={time => onChange({ ...period, [field]: time })}
            style={styles.time}
          />
        ))}
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            size={20}
            color="bad"
            label={t('managePlaces.hours.removePeriod', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <HelperText hint={isOvernight && t('managePlaces.hours.overnight')} />
    </View>
  );
}

export default function PeriodList({ periods, onChange }) {
  const { t } = useTranslation();
  const replacePeriod = (targetIndex, newPeriod) =>
    onChange(
      periods.map((period, index) =>
        index === targetIndex ? newPeriod : period,
      ),
    );
  const removePeriod = targetIndex =>
    onChange(periods.filter((_, index) => index !== targetIndex));

  return (
    <>
      {periods.map((period, index) => (
        <PeriodRow
          key={index}
          period={period}
          number={index + 1}
          onChange={newPeriod => replacePeriod(index, newPeriod)}
          onRemove={periods.length > 1 && (() => removePeriod(index))}
        />
      ))}
      {periods.length < MAX_PERIODS_PER_DAY && (
        <Button
          compact
          kind="tonal"
          icon="plus"
          label={t('managePlaces.hours.addPeriod')}
          onPress={() => onChange(addPeriod(periods))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  time: { flex: 1 },
});
