import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import OfflineBar from '../states/OfflineBar';
import Header from './Header';

/**
 * Screen layout: header, offline bar, optional `toolbar` and keyboard-avoiding
 * content. Other props go to `Header`.
 */
export default function Screen({ toolbar, white, children, ...headerProps }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, white && styles.white]}
    >
      <Header {...headerProps} />
      <OfflineBar />
      {toolbar && <Toolbar>{toolbar}</Toolbar>}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A bar pinned below the header. */
export function Toolbar({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.bg },
    white: { backgroundColor: colors.surface },
    toolbar: {
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingTop: 6,
      paddingBottom: 12,
      borderBottomWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
  }),
);
