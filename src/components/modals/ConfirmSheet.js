import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ThemedText from '../ThemedText';
import BottomSheet from './BottomSheet';

/** A confirmation dialog. `message` states the action's consequences. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  kind = 'danger',
  busy,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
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
        label={t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
