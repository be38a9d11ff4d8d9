import { useTranslation } from 'react-i18next';
import { useDeleteEventMutation } from '../../../api/managedEvents';
import ConfirmButton from '../kit/ConfirmButton';
import { useCloseWithToast } from '../kit/useCloseWithToast';

export default function DeleteEventButton({ event }) {
  const { t } = useTranslation();
  const [deleteEvent] = useDeleteEventMutation();
  const closeScreen = useCloseWithToast();

  async function handleConfirm() {
    const { error } = await deleteEvent(event.id);
    if (!error) {
      closeScreen(t('manage.form.deleted'));
    }
  }

  return (
    <ConfirmButton
      compact
      icon="trash-can-outline"
      label={t('managedEvents.delete.label')}
      title={t('managedEvents.delete.title')}
      message={t('managedEvents.delete.message')}
      confirmLabel={t('manage.form.delete')}
      onConfirm={handleConfirm}
    />
  );
}
