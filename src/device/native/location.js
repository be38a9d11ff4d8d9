import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { resolvePermission } from './locationPermission';

const FIX_TIMEOUT_MS = 15_000;
const FIX_MAX_AGE_MS = 60_000;

// Android starts its own timer only after the "turn on location" dialog.
const TOTAL_TIMEOUT_MS = 30_000;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

function getErrorStatus({ code, message }) {
  switch (code) {
    case PERMISSION_DENIED:
      return 'denied';
    case SETTINGS_NOT_SATISFIED:
      return 'off';
    case POSITION_UNAVAILABLE:
      // iOS also uses this code when it has no fix; only `message` differs.
      return Platform.OS === 'android' || /turned off/.test(message)
        ? 'off'
        : 'timeout';
    default:
      return 'timeout';
  }
}

const createFoundResult = ({ latitude, longitude, accuracy }) => ({
  status: 'found',
  position: { lat: latitude, lng: longitude, accuracy },
});

function readPosition({ ask }) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), TOTAL_TIMEOUT_MS);
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(createFoundResult(coords)),
      reject,
      {
        accuracy: { android: 'high', ios: 'hundredMeters' },
        timeout: FIX_TIMEOUT_MS,
        maximumAge: FIX_MAX_AGE_MS,
        showLocationDialog: ask,
        // Falls back to GPS when Google Location Accuracy is off.
        forceRequestLocation: true,
      },
    );
  })
    .catch(error => ({ status: getErrorStatus(error) }))
    .finally(() => clearTimeout(timer));
}

export const location = {
  // Without `ask` the read itself is the permission check. Every other check on
  // iOS prompts again after "Allow Once" expires.
  async locate({ ask = false } = {}) {
    const permission = await resolvePermission({ ask });
    return permission === 'denied' || permission === 'off'
      ? { status: permission }
      : readPosition({ ask });
  },
};
