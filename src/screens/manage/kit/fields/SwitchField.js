import { useController } from 'react-hook-form';
import SwitchRow from '../../../../components/form/SwitchRow';

/** Binds a `SwitchRow` to the boolean field `name`. */
export default function SwitchField({ form, name, label, hint }) {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow
      title={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
      flush
    />
  );
}
