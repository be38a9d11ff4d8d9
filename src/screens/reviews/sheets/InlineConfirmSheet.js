import BottomSheet from '../../../components/modals/BottomSheet';
import { Confirmation } from '../../../components/modals/ConfirmSheet';

/**
 * A BottomSheet whose content is replaced while `confirmation` is set, because
 * iOS cannot reliably dismiss two stacked modals at once. `confirmation` holds a
 * `title` and the props of `Confirmation`.
 */
export default function InlineConfirmSheet({
  confirmation,
  onCancel,
  ...sheetProps
}) {
  if (!confirmation) {
    return <BottomSheet {...sheetProps} />;
  }
  return (
    <BottomSheet
      visible={sheetProps.visible}
      title={confirmation.title}
      onClose={onCancel}
    >
      <Confirmation {...confirmation} onCancel={onCancel} />
    </BottomSheet>
  );
}
