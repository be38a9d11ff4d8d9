import { StyleSheet, View } from 'react-native';

/** A labelled column of `RadioOption`s. */
export default function RadioGroup({ label, style, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
