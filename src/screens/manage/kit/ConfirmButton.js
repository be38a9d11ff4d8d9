import { useState } from 'react';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';

/**
 * A button that asks before it runs the async `onConfirm`. `message` states the
 * consequences, `children` go in the sheet, and other props go to `Button`.
 */
export default function ConfirmButton({
  label,
  kind = 'danger',
  title,
  message,
  confirmLabel = label,
  onConfirm,
  children,
  ...buttonProps
}) {
  const [isOpen, setOpen] = useState(false);
  const [isBusy, setBusy] = useState(false);

  async function confirmAction() {
    setBusy(true);
    await onConfirm();
    setBusy(false);
    setOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        kind={kind}
        {...buttonProps}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        title={title}
        message={message}
        kind={kind === 'danger' ? 'danger' : 'primary'}
        confirmLabel={confirmLabel}
        busy={isBusy}
        onConfirm={confirmAction}
        onClose={() => setOpen(false)}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
