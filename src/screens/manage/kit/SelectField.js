import { useState } from 'react';
import { useController } from 'react-hook-form';
import PickerInput from './PickerInput';
import SelectSheet from './SelectSheet';

/**
 * Binds a `SelectSheet` to the field `name`. `optional` allows clearing it to
 * null. Other props go to the sheet.
 */
export default function SelectField({
  form,
  name,
  label,
  hint,
  optional,
  options,
  getLabel = value => options.find(option => option.value === value)?.label,
  ...sheetProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerInput
        label={label}
        text={getLabel(field.value)}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        onClear={optional && (() => field.onChange(null))}
      />
      <SelectSheet
        {...sheetProps}
        visible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
