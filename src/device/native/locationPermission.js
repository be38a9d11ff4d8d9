import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const IOS_PERMISSIONS = { granted: 'granted', disabled: 'off' };

async function requestIosPermission() {
  const authorization = await Geolocation.requestAuthorization('whenInUse');
  return IOS_PERMISSIONS[authorization] ?? 'denied';
}

async function requestAndroidPermission() {
  const { ACCESS_COARSE_LOCATION: coarse, ACCESS_FINE_LOCATION: fine } =
    PermissionsAndroid.PERMISSIONS;

  // A coarse grant is final: fine location is not requested again.
  if (await PermissionsAndroid.check(coarse)) {
    return 'granted';
  }
  const results = await PermissionsAndroid.requestMultiple([fine, coarse]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED)
    ? 'granted'
    : 'denied';
}

let pendingPrompt = null;

/**
 * Resolves to 'granted', 'denied' or 'off', or to null if no prompt is pending.
 * Callers share one prompt: on iOS a second would leave the first unanswered.
 */
export async function resolvePermission({ ask }) {
  if (ask && !pendingPrompt) {
    pendingPrompt = (
      Platform.OS === 'ios'
        ? requestIosPermission()
        : requestAndroidPermission()
    )
      .catch(() => 'denied')
      .finally(() => {
        pendingPrompt = null;
      });
  }
  return pendingPrompt;
}
