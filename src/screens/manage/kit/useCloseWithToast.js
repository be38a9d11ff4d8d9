import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../../utils/toast';

/** Returns a function that shows a success toast and leaves the screen. */
export function useCloseWithToast() {
  const navigation = useNavigation();
  return (title, hint) => {
    showToast('ok', title, hint);
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
