import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';

/** A card of rows under an optional `title`. */
export default function ProfileGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <ThemedText
          variant="overline"
          color="muted"
          heading={2}
          style={styles.title}
        >
          {title}
        </ThemedText>
      )}
      <Card divided>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { paddingTop: 4, paddingHorizontal: 4 },
});
