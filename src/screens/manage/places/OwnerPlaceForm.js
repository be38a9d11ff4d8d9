import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPlaceChanges } from '@civar/domain/placeEdits';
import { useSubmitEditMutation } from '../../../api/manage/pendingEdits';
import Banner from '../../../components/Banner';
import { describeChangedFields } from '../approvals/changedFields';
import FormBody from '../kit/FormBody';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import PlaceSections from './PlaceSections';
import { usePlaceForm } from './usePlaceForm';

/** Starts from the place with the owner's pending edits applied. */
export default function OwnerPlaceForm({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = place.pending_edits;
  const editedPlace = Object.assign(
    {},
    place,
    ...edits.map(edit => edit.changes),
  );
  const form = usePlaceForm(editedPlace);
  const closeWithToast = useCloseWithToast();
  const [submitEdit] = useSubmitEditMutation();

  const submitAction = {
    label: t('manage.form.submit'),
    disabled: !form.hasDraft,
    onPress: form.submit(
      ({ id, updated_at, category_id, ...values }) =>
        submitEdit({
          place_id: id,
          updated_at,
          changes: getPlaceChanges(editedPlace, values),
        }),
      edit =>
        edit
          ? closeWithToast(t('approvals.sent'), t('approvals.sentHint'))
          : closeWithToast(t('approvals.withdrawn')),
    ),
  };

  return (
    <FormBody form={form} actions={[submitAction]}>
      {edits.map(edit => (
        <Banner
          key={edit.id}
          tone="warn"
          icon="clock-outline"
          title={t('approvals.waiting')}
          hint={describeChangedFields(edit, t)}
          action={{
            label: t('approvals.view'),
            onPress: () => navigation.navigate('PendingEdit', { id: edit.id }),
          }}
        />
      ))}
      <PlaceSections form={form} />
    </FormBody>
  );
}
