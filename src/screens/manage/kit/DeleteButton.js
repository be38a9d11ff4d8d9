import { useTranslation } from 'react-i18next';
import ConfirmButton from './ConfirmButton';
import { useCloseWithToast } from './useCloseWithToast';

/**
 * A `ConfirmButton` that runs the mutation `onDelete`, then discards the draft
 * of `form`, if given, and leaves the screen. A screen in a nested stack passes
 * `onDeleted(toastTitle)` to leave the whole stack instead.
 */
export default function DeleteButton({ form, onDelete, onDeleted, ...props }) {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();

  async function deleteRecord() {
    const { error } = await onDelete();
    if (!error) {
      form?.discardDraft();
      const closeScreen = onDeleted ?? closeWithToast;
      closeScreen(t('manage.form.deleted'));
    }
  }

  return (
    <ConfirmButton
      icon="trash-can-outline"
      confirmLabel={t('manage.form.delete')}
      onConfirm={deleteRecord}
      {...props}
    />
  );
}
