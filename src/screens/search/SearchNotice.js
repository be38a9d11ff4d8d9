import { Image, StyleSheet, View } from 'react-native';
import illustration from '../../../assets/art/empty.png';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';

/** An empty state that is compact enough to stay above the keyboard. */
export default function SearchNotice({ title, hint, children }) {
  return (
    <Card padded style={styles.card}>
      <View style={styles.row}>
        <Image source={illustration} style={styles.illustration} />
        <View role="status" aria-live="polite" style={styles.text}>
          <ThemedText variant="title">{title}</ThemedText>
          <ThemedText variant="meta" color="muted">
            {hint}
          </ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  illustration: { width: 104, height: 80 },
  text: { flex: 1, gap: 4 },
});
