import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedValue } from '../../hooks/useAnimation';
import {
  useBottomInset,
  useKeyboardAwareScrollRef,
} from '../../hooks/useKeyboard';
import { RADIUS } from '../../styles/metrics';
import {
  FADE_MS,
  interpolateRange,
  createSpring,
  createTiming,
  useReducedMotion,
} from '../../styles/motion';
import { createThemedStyles } from '../../styles/theme';
import IconButton from '../IconButton';
import ToastHost from '../ToastHost';
import ThemedText from '../ThemedText';

/** Returns `[mounted, progress]`; `mounted` lasts through the exit animation. */
function usePresence(visible, reduced) {
  const progress = useAnimatedValue(0);
  const [keepMounted, setKeepMounted] = useState(false);
  useEffect(() => {
    if (visible) {
      setKeepMounted(true);
    }
    const animation =
      visible && !reduced
        ? createSpring(progress, 1, {
            friction: 8,
            tension: 40,
            overshootClamping: true,
          })
        : createTiming(progress, Number(visible), reduced ? FADE_MS : 300);
    animation.start(({ finished }) => finished && setKeepMounted(visible));
    return () => animation.stop();
  }, [visible, reduced, progress]);
  return [visible || keepMounted, progress];
}

/**
 * A modal bottom sheet. The scrim, the close button and Android's back button
 * call `onClose`. On iOS, a second sheet must be rendered as a child of the
 * first. A modal covers every screen, so it is hidden while a link or
 * notification has opened another one, unless `showsWhenBlurred` is set.
 */
export default function BottomSheet({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  showsWhenBlurred,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const scrollRef = useKeyboardAwareScrollRef();
  const reduced = useReducedMotion();
  const [mounted, progress] = usePresence(visible, reduced);
  const isShowable = useIsFocused() || showsWhenBlurred;
  if (!mounted || !isShowable) {
    return null;
  }
  const animation = reduced
    ? { opacity: progress }
    : { transform: [{ translateY: interpolateRange(progress, 700, 0) }] };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[styles.scrim, { opacity: progress }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { marginTop: top + 12, paddingBottom: bottom + 16 },
            animation,
          ]}
        >
          <View style={styles.head}>
            <View style={styles.titles}>
              <ThemedText variant="header" heading={2}>
                {title}
              </ThemedText>
              {Boolean(subtitle) && (
                <ThemedText variant="meta" color="muted" lines={2}>
                  {subtitle}
                </ThemedText>
              )}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.body}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    head: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 20,
      paddingRight: 10,
      paddingTop: 18,
      paddingBottom: 2,
    },
    titles: { flex: 1 },
    body: { gap: 14, paddingHorizontal: 20, paddingTop: 14 },
  }),
);
