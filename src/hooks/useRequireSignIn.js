import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useProfile } from './useProfile';

/**
 * Returns `requireSignIn(action)`. For a member it calls `action` immediately.
 * Otherwise it opens Sign In and calls `action` when this screen regains focus,
 * unless sign-in was cancelled.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const isMember = Boolean(useProfile()?.display_name);
  const pendingAction = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isMember) {
        action?.();
      }
    }, [isMember]),
  );

  return function requireSignIn(action) {
    if (isMember) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('SignIn');
    }
  };
}
