import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useBroadcastTargetQuery,
  useBroadcastTargetsQuery,
} from '../../../api/manage/broadcasts';
import Button from '../../../components/Button';
import { useDates } from '../../../hooks/useDates';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import PlaceField from '../kit/fields/PlaceField';
import SelectField from '../kit/fields/SelectField';

const TARGET_TYPES = ['event', 'article', 'place', 'author', 'duty'];

const getRecordLabel = record => record?.title ?? record?.name;

function RecordField({ targetType, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatRelativeDay, getDay } = useDates();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useBroadcastTargetsQuery({ targetType, q });
  const id = useWatch({ control: fieldProps.form.control, name: 'target_id' });
  const { currentData: target } = useBroadcastTargetQuery(
    id ? { targetType, id } : skipToken,
  );
  const options = (query.data ?? []).map(record => {
    const instant = record.starts_at ?? record.published_at;
    return {
      value: record.id,
      label: getRecordLabel(record),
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
      searchable
      findOptions={() => options}
      getLabel={() => getRecordLabel(target)}
      isLoading={query.isFetching}
      onSearch={setSearchText}
      footer={(query.isError || !query.data) && retryButton}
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
        <RecordField
          key={targetType}
          {...idFieldProps}
          targetType={targetType}
        />
      )}
    </>
  );
}
