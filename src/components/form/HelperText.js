import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { describeFieldError } from '../../api/errors';
import ThemedText from '../ThemedText';

/**
 * Shows the translated `error` code, or else `hint`, plus an optional `count`.
 */
export default function HelperText({ error, hint, count }) {
  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(
        describeFieldError(error),
        { queue: true },
      );
    }
  }, [error]);

  if (!error && !hint && !count) {
    return null;
  }
  return (
    <View style={styles.note}>
      <ThemedText
        variant="caption"
        color={error ? 'bad' : 'muted'}
        role={error ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {error ? describeFieldError(error) : hint}
      </ThemedText>
      {Boolean(count) && (
        <ThemedText variant="caption" color="muted">
          {count}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12, paddingTop: 4, paddingHorizontal: 4 },
  message: { flex: 1 },
});
