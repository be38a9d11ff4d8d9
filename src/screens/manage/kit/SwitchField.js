import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import SwitchRow from '../../../components/form/SwitchRow';

/** Binds a `SwitchRow` to the boolean field `name`. */
export default function SwitchField({ form, name, label, hint }) {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow
      title={label}
      hint={hint}
      value={field.value}
      onChange={field.onChange}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
