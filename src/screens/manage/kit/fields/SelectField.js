import { useState } from 'react';
import { useController } from 'react-hook-form';
import PickerInput from './PickerInput';
import SelectSheet from '../../../../components/modals/SelectSheet';

/**
 * Binds a `SelectSheet` to the field `name`. `optional` allows clearing it to
 * null. `onChange` runs when the value changes. Other props go to the sheet.
 */
export default function SelectField({
  form,
  name,
  label,
  hint,
  optional,
  options,
  onChange,
  getLabel = value => options.find(option => option.value === value)?.label,
  ...sheetProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setOpen] = useState(false);

  function changeValue(value) {
    if (value !== field.value) {
      field.onChange(value);
      onChange?.(value);
    }
  }

  return (
    <>
      <PickerInput
        label={label}
        text={getLabel(field.value)}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        onClear={optional && (() => changeValue(null))}
      />
      <SelectSheet
        {...sheetProps}
        visible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onSelect={changeValue}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
