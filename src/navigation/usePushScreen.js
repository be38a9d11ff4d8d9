import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `pushScreen(name, params)`, for screens that link to each other.
 * `navigate` would move an earlier screen with the same `params.id` to the top,
 * with its scroll position, and remove it from the back stack.
 */
export function usePushScreen() {
  const navigation = useNavigation();
  const { key: sourceKey } = useRoute();
  return (name, params) => navigation.navigate(name, { ...params, sourceKey });
}
