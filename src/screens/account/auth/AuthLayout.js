import { useState } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import ThemedText from '../../../components/ThemedText';
import { createThemedStyles } from '../../../styles/theme';
import Wordmark from '../Wordmark';
import AuthHeader from './AuthHeader';
import OfflineNotice from './OfflineNotice';

const FORM_HEIGHT = 560;
const COMPACT_BELOW_HEIGHT = 630;
const MIN_HEADER_HEIGHT = 184;
const MAX_HEADER_HEIGHT = 284;

const getHeaderHeight = availableHeight =>
  Math.min(
    Math.max(availableHeight - FORM_HEIGHT, MIN_HEADER_HEIGHT),
    MAX_HEADER_HEIGHT,
  );

/**
 * Layout of the sign-in steps. To keep the form visible, a short screen omits
 * the wordmark, and the header collapses above the keyboard.
 */
export default function AuthLayout({ title, hint, closable, children }) {
  const styles = useStyles();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const isCompact = height < COMPACT_BELOW_HEIGHT;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={styles.screen}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
      >
        <AuthHeader
          closable={closable}
          height={isCompact ? undefined : getHeaderHeight(height)}
        />
        <ScreenScroll contentStyle={styles.content}>
          <View style={styles.heading}>
            {height >= FORM_HEIGHT + MIN_HEADER_HEIGHT && <Wordmark />}
            <ThemedText variant="display" heading={1} center>
              {title}
            </ThemedText>
            <ThemedText color="muted" center>
              {hint}
            </ThemedText>
          </View>
          <OfflineNotice />
          {children}
        </ScreenScroll>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    content: { paddingHorizontal: 24, paddingTop: 20 },
    heading: { gap: 4, paddingBottom: 8 },
  }),
);
