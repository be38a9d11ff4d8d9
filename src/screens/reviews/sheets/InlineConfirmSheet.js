import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import BottomSheet from '../../../components/modals/BottomSheet';
import ThemedText from '../../../components/ThemedText';

/**
 * A BottomSheet whose content is replaced while `confirmation` is set, because
 * iOS cannot reliably dismiss two stacked modals at once. `confirmation` is
 * `{title, message, confirmLabel, cancelLabel, busy, onConfirm}`.
 */
export default function InlineConfirmSheet({
  confirmation,
  onCancel,
  ...sheetProps
}) {
  const { t } = useTranslation();
  if (!confirmation) {
    return <BottomSheet {...sheetProps} />;
  }
  return (
    <BottomSheet
      visible={sheetProps.visible}
      title={confirmation.title}
      onClose={onCancel}
    >
      <ThemedText color="muted">{confirmation.message}</ThemedText>
      <Button
        kind="danger"
        label={confirmation.confirmLabel}
        busy={confirmation.busy}
        onPress={confirmation.onConfirm}
      />
      <Button
        kind="secondary"
        label={confirmation.cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
