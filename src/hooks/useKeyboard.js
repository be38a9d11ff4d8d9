import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Leaves room for the field's hint or error.
const INPUT_MARGIN = 28;

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

const isKeyboardVisible = () => Keyboard.isVisible();

/** Returns the bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isCovered = useSyncExternalStore(
    subscribeToKeyboard,
    isKeyboardVisible,
  );
  return isCovered ? 0 : bottom;
}

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) {
    return;
  }
  const [viewportRect, contentRect, inputRect] = [
    scrollView.getNativeScrollRef(),
    content,
    input,
  ].map(element => element.getBoundingClientRect());
  const hiddenHeight = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
  // Scrolling to the end of a taller input could hide its cursor.
  if (hiddenHeight > 0 && inputRect.height <= viewportRect.height) {
    scrollView.scrollTo({
      y: viewportRect.top - contentRect.top + hiddenHeight,
    });
  }
}

/**
 * Returns a ScrollView ref that keeps the focused input visible when the
 * keyboard shrinks the view on iOS. Android's ScrollView does this natively.
 */
export function useKeyboardAwareScrollRef() {
  const scrollRef = useRef(null);
  useEffect(() => {
    if (Platform.OS === 'ios') {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollToFocusedInput(scrollRef.current),
      );
      return () => subscription.remove();
    }
  }, []);
  return scrollRef;
}
