import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const IOS_ANSWERS = { granted: 'granted', disabled: 'off' };

async function askIos() {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  return IOS_ANSWERS[answer] ?? 'denied';
}

async function askAndroid() {
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } =
    PermissionsAndroid.PERMISSIONS;

  // Someone who chose "approximate" is not asked again for "precise".
  if (await PermissionsAndroid.check(coarse)) {
    return 'granted';
  }
  const answers = await PermissionsAndroid.requestMultiple([fine, coarse]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED)
    ? 'granted'
    : 'denied';
}

let prompt = null;

/**
 * Resolves to 'granted', 'denied' or 'off', or to null when nobody is asking.
 * Callers share one prompt: on iOS a second would leave the first unanswered.
 */
export async function permissionAnswer({ ask }) {
  if (ask && !prompt) {
    prompt = (Platform.OS === 'ios' ? askIos() : askAndroid())
      .catch(() => 'denied')
      .finally(() => {
        prompt = null;
      });
  }
  return prompt;
}
