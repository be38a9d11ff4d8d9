import { useTranslation } from 'react-i18next';
import {
  useDeletePlaceMutation,
  useSavePlaceMutation,
} from '../../../api/manage/places';
import ConfirmButton from '../kit/ConfirmButton';
import DeleteButton from '../kit/DeleteButton';
import FormBody from '../kit/FormBody';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import OwnersSection from './OwnersSection';
import PlaceSections from './PlaceSections';
import { usePlaceForm } from './usePlaceForm';

export default function AdminPlaceForm({ place }) {
  const { t } = useTranslation();
  const form = usePlaceForm(place);
  const closeWithToast = useCloseWithToast();
  const [savePlace] = useSavePlaceMutation();
  const [deletePlace] = useDeletePlaceMutation();
  const { id, name, status = 'draft' } = place;

  const createSaveHandler = (newStatus, successKey) =>
    form.submit(
      values => savePlace({ ...values, status: newStatus }),
      () => closeWithToast(t(successKey)),
    );

  const actions = [
    {
      label: t(
        status === 'draft' ? 'manage.form.saveDraft' : 'manage.form.save',
      ),
      kind: status === 'published' ? 'primary' : 'secondary',
      onPress: createSaveHandler(status, 'manage.form.saved'),
    },
    status !== 'published' && {
      label: t('manage.form.publish'),
      onPress: createSaveHandler('published', 'managePlaces.published'),
    },
  ];

  return (
    <FormBody form={form} actions={actions}>
      <PlaceSections form={form} />
      {place.owners && (
        <OwnersSection place={place} onChange={form.acceptVersion} />
      )}
      {status === 'published' && (
        <ConfirmButton
          kind="secondary"
          icon="eye-off-outline"
          label={t('managePlaces.hide')}
          title={t('managePlaces.hideTitle', { name })}
          message={t('managePlaces.hideMessage')}
          confirmLabel={t('managePlaces.hideConfirm')}
          onConfirm={createSaveHandler('hidden', 'managePlaces.hidden')}
        />
      )}
      {id && (
        <DeleteButton
          form={form}
          label={t('managePlaces.delete')}
          title={t('managePlaces.deleteTitle', { name })}
          message={t('managePlaces.deleteMessage')}
          onDelete={() => deletePlace(id)}
        />
      )}
    </FormBody>
  );
}
