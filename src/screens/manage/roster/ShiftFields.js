import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  changeShiftEnd,
  changeShiftStart,
} from '@civar/domain/roster/shiftTimes';
import FormField from '../../../components/form/FormField';
import { useArea } from '../../../hooks/useArea';
import DateTimeField from '../kit/fields/DateTimeField';
import PlaceField from '../kit/fields/PlaceField';
import { formatDuration } from './formatting';
import { usePharmacyPredicate } from './usePharmacyPredicate';

/** The fields of a `shiftSchema` form. `children` render below the times. */
export default function ShiftFields({ form, children }) {
  const { t } = useTranslation();
  const area = useArea();
  const isPharmacy = usePharmacyPredicate();
  const { control, clearErrors, setValue } = form;
  const shift = useWatch({ control });

  // Errors on the times depend on all three of these values.
  useEffect(() => {
    clearErrors(['starts_at', 'ends_at']);
  }, [clearErrors, shift.pharmacy_place_id, shift.starts_at, shift.ends_at]);

  function setTimes({ starts_at, ends_at }) {
    setValue('starts_at', starts_at);
    setValue('ends_at', ends_at);
  }

  return (
    <>
      <PlaceField
        form={form}
        name="pharmacy_place_id"
        label={t('roster.shift.pharmacy')}
        predicate={isPharmacy}
      />
      <DateTimeField
        form={form}
        name="starts_at"
        label={t('roster.shift.starts')}
        onChange={instant => setTimes(changeShiftStart(shift, instant, area))}
      />
      <DateTimeField
        form={form}
        name="ends_at"
        label={t('roster.shift.ends')}
        hint={formatDuration(shift, t)}
        onChange={instant => setTimes(changeShiftEnd(shift, instant, area))}
      />
      {children}
      <FormField
        form={form}
        name="note"
        label={t('roster.shift.note')}
        hint={t('roster.shift.noteHint')}
      />
    </>
  );
}
