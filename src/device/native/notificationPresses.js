import notifee, { EventType } from 'react-native-notify-kit';

/**
 * Returns `subscribeToPresses`. One press can arrive through several of the
 * library's three sources, and before the app has a listener.
 */
export function createPressSource() {
  const pressedKeys = new Set();
  let listener = null;
  let pendingPress = null;

  function flushPendingPress() {
    if (listener && pendingPress) {
      listener(pendingPress);
      pendingPress = null;
    }
  }

  function handlePress({ id: key, data }) {
    if (!pressedKeys.has(key)) {
      pressedKeys.add(key);
      pendingPress = {
        key,
        target_type: data?.target_type || null,
        target_id: data?.target_id || null,
      };
      flushPendingPress();
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(newListener) {
    listener = newListener;
    flushPendingPress();
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    notifee
      .getInitialNotification()
      .then(initial => initial && handlePress(initial.notification));
    return () => {
      listener = null;
      unsubscribe();
    };
  };
}
