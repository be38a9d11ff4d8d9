import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../src/components/Button.js';
import BottomSheet from '../../../src/components/modals/BottomSheet.js';

const INPUT = {
  padding: 16,
  border: '1px solid #8a9094',
  borderRadius: 12,
  font: '17px Lato-Bold',
};

export default function DatePicker({
  mode,
  value,
  min,
  max,
  onPick,
  onDismiss,
}) {
  const { t } = useTranslation();
  const input = useRef(null);
  const title = t(mode === 'date' ? 'common.pickDate' : 'common.pickTime');
  return (
    <BottomSheet visible title={title} onClose={onDismiss}>
      <input
        ref={input}
        required
        aria-label={title}
        type={mode}
        defaultValue={value}
        min={min}
        max={max}
        style={INPUT}
      />
      <Button
        label={t('common.done')}
        onPress={() =>
          input.current.reportValidity() && onPick(input.current.value)
        }
      />
    </BottomSheet>
  );
}
