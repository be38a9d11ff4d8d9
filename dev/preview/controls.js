import { useSyncExternalStore } from 'react';

const KEY = 'preview.controls';
const listeners = new Set();

let state = {
  offline: false,
  // Metres east and north of the area's centre.
  spot: [120, -220],
  accuracy: 10,
  location: 'found',
  map: 'drawn',
  notificationPermission: 'undetermined',
  hasExactAlarms: true,
  scheduledNotifications: [],
  // An empty string uses the browser's setting.
  language: '',
  scheme: '',
  ...JSON.parse(localStorage.getItem(KEY)),
  // Device calls recorded since the page loaded.
  opened: [],
  locationPrompts: 0,
  notificationPrompts: 0,
  displayedNotifications: [],
  banner: null,
};

/** Simulated device state, set by the panel and tests and read by stand-ins. */
export const controls = {
  get: () => state,
  set(changes) {
    state = { ...state, ...changes };
    localStorage.setItem(KEY, JSON.stringify(state));
    listeners.forEach(listener => listener());
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const useControls = () =>
  useSyncExternalStore(controls.subscribe, controls.get);
