import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';

/** A card of fields with an optional `title` and `hint`. */
export default function FormSection({ title, hint, children }) {
  return (
    <Card padded style={styles.card}>
      {Boolean(title) && (
        <View style={styles.heading}>
          <ThemedText variant="section" heading={2}>
            {title}
          </ThemedText>
          {Boolean(hint) && (
            <ThemedText variant="meta" color="muted">
              {hint}
            </ThemedText>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { gap: 2 },
});
