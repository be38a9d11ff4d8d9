import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useKeyboard';
import { GUTTER } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

/** A bar pinned to the bottom of the screen, inside the safe area. */
export default function Footer({ style, children }) {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + 12 }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    footer: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingTop: 12,
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
  }),
);
