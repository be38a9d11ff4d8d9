import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { shiftSchema } from '@civar/domain/schemas/shift';
import { createShiftTimes } from '@civar/domain/roster/shiftTimes';
import {
  useDeleteShiftMutation,
  usePlannedShiftsQuery,
  useSaveShiftMutation,
} from '../../../api/manage/shifts';
import Banner from '../../../components/Banner';
import { useDates } from '../../../hooks/useDates';
import { selectCardsById } from '../../../redux/guide';
import DeleteButton from '../kit/DeleteButton';
import FormBody from '../kit/FormBody';
import FormScreen from '../kit/FormScreen';
import FormSection from '../kit/FormSection';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import { formatShiftTimes } from './formatting';
import ShiftFields from './ShiftFields';

/** Names the `clash` of a rejected save while its field error is displayed. */
function ClashBanner({ form, clash }) {
  const { t } = useTranslation();
  const dates = useDates();
  const cardsById = useSelector(selectCardsById);
  const { errors } = useFormState({ control: form.control });
  if (!errors.starts_at || !clash) {
    return null;
  }
  return (
    <Banner
      tone="bad"
      icon="alert-circle-outline"
      title={t('roster.shift.clash', {
        name: cardsById.get(clash.pharmacy_place_id)?.name,
      })}
      hint={formatShiftTimes(clash, dates)}
    />
  );
}

function ShiftForm({ shift, day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const closeWithToast = useCloseWithToast();
  const [saveShift, { error: saveError }] = useSaveShiftMutation();
  const [deleteShift] = useDeleteShiftMutation();
  const startDay = day ?? dates.today;
  const form = useDraftForm({
    // A draft holds only changed fields, so it is valid for one default day.
    name: shift.id ? 'shift' : `shift:${startDay}`,
    schema: shiftSchema,
    record: shift,
    defaults: {
      pharmacy_place_id: null,
      ...createShiftTimes(startDay, dates.area),
      note: '',
    },
  });

  return (
    <FormBody
      form={form}
      actions={[
        {
          label: t('manage.form.save'),
          onPress: form.submit(saveShift, () =>
            closeWithToast(t('roster.shift.saved')),
          ),
        },
      ]}
    >
      <FormSection>
        <ShiftFields form={form}>
          <ClashBanner form={form} clash={saveError?.clash} />
        </ShiftFields>
      </FormSection>
      {shift.id && (
        <DeleteButton
          form={form}
          label={t('roster.shift.remove')}
          title={t('roster.shift.removeTitle')}
          message={t('roster.shift.removeMessage', {
            name: shift.pharmacy.name,
            times: formatShiftTimes(shift, dates),
          })}
          confirmLabel={t('roster.shift.removeConfirm')}
          onDelete={() => deleteShift(shift.id)}
        />
      )}
    </FormBody>
  );
}

/** Edits the shift `id`, or adds one on `day` (default: today). */
export default function ShiftEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id, day } = route.params ?? {};
  const query = usePlannedShiftsQuery();
  const shifts = query.currentData?.items;
  const shiftQuery = {
    ...query,
    currentData: shifts && (shifts.find(shift => shift.id === id) ?? null),
  };
  return (
    <FormScreen
      title={t(id ? 'roster.shift.edit' : 'roster.shift.add')}
      query={id && shiftQuery}
    >
      {shift => <ShiftForm shift={shift} day={day} />}
    </FormScreen>
  );
}
