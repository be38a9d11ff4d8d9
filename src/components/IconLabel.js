import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import ThemedText from './ThemedText';

/** One line of text with a leading icon. `strong` emphasises both. */
export default function IconLabel({ icon, strong, style, children }) {
  return (
    <View style={[styles.fact, style]}>
      <Icon name={icon} size={15} color={strong ? 'link' : 'muted'} />
      <ThemedText
        variant={strong ? 'label' : 'meta'}
        color={strong ? 'ink' : 'muted'}
        lines={1}
        style={styles.text}
      >
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
