import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBroadcastTargetsQuery } from '../../../api/broadcasts';
import Button from '../../../components/Button';
import { useDates } from '../../../hooks/useDates';
import PlaceField from '../kit/PlaceField';
import SelectField from '../kit/SelectField';

const TARGET_TYPES = ['event', 'article', 'place', 'author', 'duty'];

function RecordField({ targetType, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatRelativeDay, getDay } = useDates();
  const query = useBroadcastTargetsQuery(targetType);
  const options = (query.currentData ?? []).map(record => {
    const instant = record.starts_at ?? record.published_at;
    return {
      value: record.id,
      label: record.title ?? record.name,
      hint: instant && formatRelativeDay(getDay(instant), 'short'),
    };
  });
  const retryButton = (
    <Button
      kind="secondary"
      label={t('common.retry')}
      busy={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
  return (
    <SelectField
      {...fieldProps}
      options={options}
      footer={!query.currentData && retryButton}
    />
  );
}

/** The fields `target_type` and `target_id`. */
export default function TargetFields({ form }) {
  const { t } = useTranslation();
  const targetType = useWatch({ control: form.control, name: 'target_type' });
  const idFieldProps = targetType && {
    form,
    name: 'target_id',
    label: t(`broadcast.targets.${targetType}`),
  };
  return (
    <>
      <SelectField
        form={form}
        name="target_type"
        label={t('broadcast.target')}
        optional
        options={TARGET_TYPES.map(value => ({
          value,
          label: t(`broadcast.targets.${value}`),
        }))}
        onChange={() => form.setValue('target_id', null)}
      />
      {targetType === 'place' && <PlaceField {...idFieldProps} />}
      {['event', 'article', 'author'].includes(targetType) && (
        <RecordField {...idFieldProps} targetType={targetType} />
      )}
    </>
  );
}
