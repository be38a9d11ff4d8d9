import { StyleSheet } from 'react-native';
import ThemedTextInput from '../../../../components/form/ThemedTextInput';
import { VARIANTS } from '../../../../styles/typography';

/** An input in the typography `variant` that grows with its text and never scrolls. */
export default function GrowingInput({ variant, label, style, ...props }) {
  return (
    <ThemedTextInput
      multiline
      scrollEnabled={false}
      aria-label={label}
      {...props}
      style={[styles.input, VARIANTS[variant], style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 0, flexBasis: 'auto', textAlignVertical: 'top' },
});
