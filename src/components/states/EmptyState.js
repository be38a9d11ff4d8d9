import { Image, StyleSheet, View } from 'react-native';
import empty from '../../../assets/art/empty.png';
import retry from '../../../assets/art/retry.png';
import Button from '../Button';
import ThemedText from '../ThemedText';

const ILLUSTRATIONS = { empty, retry };

/** An illustration, title, hint and optional button (`action` is its props). */
export default function EmptyState({
  illustration = 'empty',
  title,
  hint,
  action,
}) {
  return (
    <View style={styles.notice}>
      <Image source={ILLUSTRATIONS[illustration]} style={styles.illustration} />
      <ThemedText variant="header" heading={2} center>
        {title}
      </ThemedText>
      {Boolean(hint) && (
        <ThemedText color="muted" center style={styles.hint}>
          {hint}
        </ThemedText>
      )}
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
  },
  illustration: { width: 260, height: 200, marginBottom: 8 },
  hint: { maxWidth: 290 },
  action: { minWidth: 220, marginTop: 16 },
});
