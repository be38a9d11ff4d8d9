import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { permissionAnswer } from './locationPermission';

const FIX_TIMEOUT_MS = 15_000;
const FIX_MAX_AGE_MS = 60_000;

// Android starts its own timer only after the "turn on location" dialog.
const DEADLINE_MS = 30_000;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

function statusOf({ code, message }) {
  switch (code) {
    case PERMISSION_DENIED:
      return 'denied';
    case SETTINGS_NOT_SATISFIED:
      return 'off';
    case POSITION_UNAVAILABLE:
      // iOS gives this code for "no fix here" too, and only the text differs.
      return Platform.OS === 'android' || /turned off/.test(message)
        ? 'off'
        : 'timeout';
    default:
      return 'timeout';
  }
}

const found = ({ latitude, longitude, accuracy }) => ({
  status: 'found',
  position: { lat: latitude, lng: longitude, accuracy },
});

function readPosition({ ask }) {
  let deadline;
  return new Promise((resolve, reject) => {
    deadline = setTimeout(() => resolve({ status: 'timeout' }), DEADLINE_MS);
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(found(coords)),
      reject,
      {
        accuracy: { android: 'high', ios: 'hundredMeters' },
        timeout: FIX_TIMEOUT_MS,
        maximumAge: FIX_MAX_AGE_MS,
        showLocationDialog: ask,
        // GPS alone will do when Google's "location accuracy" is off.
        forceRequestLocation: true,
      },
    );
  })
    .catch(error => ({ status: statusOf(error) }))
    .finally(() => clearTimeout(deadline));
}

export const location = {
  // Without `ask` the read itself is the permission check. iOS has no other
  // that stays silent once "Allow Once" has lapsed.
  async locate({ ask = false } = {}) {
    const answer = await permissionAnswer({ ask });
    return answer === 'denied' || answer === 'off'
      ? { status: answer }
      : readPosition({ ask });
  },
};
