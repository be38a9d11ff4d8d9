import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3000;

let currentToast = null;

/** Shows the unexpired toast, if any, in the topmost `ToastHost`. */
export function showCurrentToast() {
  const visibilityTime = currentToast && currentToast.until - Date.now();
  if (visibilityTime > 0) {
    // The library avoids the keyboard only on iOS.
    const position = Keyboard.isVisible() ? 'top' : 'bottom';
    Toast.show({ props: currentToast, position, visibilityTime });
  }
}

export function dismissToast() {
  currentToast = null;
  Toast.hide();
}

/** `tone` is 'ok' or 'bad'. */
export function showToast(tone, title, hint) {
  currentToast = { tone, title, hint, until: Date.now() + DURATION_MS };
  showCurrentToast();
  AccessibilityInfo.announceForAccessibility(`${title} ${hint ?? ''}`);
}
