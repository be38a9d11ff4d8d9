import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ThemedText from '../ThemedText';
import BottomSheet from './BottomSheet';

/** A sheet's question and buttons. `message` states the action's consequences. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  kind = 'danger',
  busy,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ThemedText color="muted">{message}</ThemedText>
      {children}
      <Button
        kind={kind}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        kind="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

/** A confirmation dialog. Other props go to `Confirmation`. */
export default function ConfirmSheet({
  visible,
  title,
  showsWhenBlurred,
  onClose,
  ...confirmationProps
}) {
  return (
    <BottomSheet
      visible={visible}
      title={title}
      showsWhenBlurred={showsWhenBlurred}
      onClose={onClose}
    >
      <Confirmation {...confirmationProps} onCancel={onClose} />
    </BottomSheet>
  );
}
