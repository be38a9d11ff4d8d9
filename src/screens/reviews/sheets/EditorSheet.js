import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import { showToast } from '../../../utils/toast';
import InlineConfirmSheet from './InlineConfirmSheet';

/**
 * A sheet for a `useSchemaForm` form that confirms before discarding changes or
 * deleting. `onSave(values)` and the optional `onDelete()` return mutation
 * results. Its labels are read from the translations under `keyPrefix`.
 */
export default function EditorSheet({
  form,
  keyPrefix,
  onSave,
  onDelete,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [pendingAction, setPendingAction] = useState(null);
  const [isDeleting, setDeleting] = useState(false);

  function closeWithToast(messageKey) {
    showToast('ok', t(`${keyPrefix}.${messageKey}`));
    onClose();
  }

  function submitForm() {
    // The keyboard would cover an error toast.
    Keyboard.dismiss();
    form.submit(onSave, () => closeWithToast('saved'))();
  }

  async function deleteRecord() {
    setDeleting(true);
    const { error } = await onDelete();
    if (error) {
      setDeleting(false);
      setPendingAction(null);
    } else {
      closeWithToast('deleted');
    }
  }

  const confirmations = {
    discard: {
      title: t('reviews.discard.title'),
      message: t('reviews.discard.message'),
      confirmLabel: t('reviews.discard.confirm'),
      cancelLabel: t('reviews.discard.cancel'),
      onConfirm: onClose,
    },
    delete: {
      title: t(`${keyPrefix}.deleteTitle`),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t(`${keyPrefix}.delete`),
      busy: isDeleting,
      onConfirm: deleteRecord,
    },
  };

  return (
    <InlineConfirmSheet
      {...sheetProps}
      confirmation={confirmations[pendingAction]}
      onCancel={() => setPendingAction(null)}
      onClose={isDirty ? () => setPendingAction('discard') : onClose}
      footer={
        <Button
          label={t(`${keyPrefix}.save`)}
          busy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children}
      {onDelete && (
        <Button
          compact
          kind="danger"
          icon="trash-can-outline"
          label={t(`${keyPrefix}.delete`)}
          onPress={() => setPendingAction('delete')}
        />
      )}
    </InlineConfirmSheet>
  );
}
