import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getEndAfterMove } from '@civar/domain/events';
import DateTimeField, { DateTimeInput } from '../kit/fields/DateTimeField';

/** The start and end of an event. Changing the start moves the end with it. */
export default function EventTimeFields({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'starts_at',
  });

  function changeStart(startsAt) {
    const endsAt = getEndAfterMove(form.getValues(), startsAt);
    field.onChange(startsAt);
    form.setValue('ends_at', endsAt, { shouldValidate: true });
  }

  return (
    <>
      <DateTimeInput
        label={t('managedEvents.fields.start')}
        defaultTime="19:00"
        value={field.value}
        error={fieldState.error?.message}
        onChange={changeStart}
      />
      <DateTimeField
        form={form}
        name="ends_at"
        label={t('managedEvents.fields.end')}
      />
    </>
  );
}
