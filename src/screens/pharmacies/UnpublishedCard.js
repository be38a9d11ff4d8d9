import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ThemedText from '../../components/ThemedText';

/** Replaces the duty cards when the roster has no shift. */
export default function UnpublishedCard({ message, children }) {
  return (
    <Card padded>
      <View style={styles.line}>
        <IconTile icon="calendar-alert" tone="warn" />
        <ThemedText variant="title" style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
