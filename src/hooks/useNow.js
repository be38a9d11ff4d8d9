import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@civar/domain/areaTime';

const listeners = new Set();
let timer;
let appState;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function handleMinuteChange() {
  clearTimeout(timer);
  timer = setTimeout(
    handleMinuteChange,
    getCurrentMinute() + MINUTE - Date.now(),
  );
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  if (listeners.size === 0) {
    appState = AppState.addEventListener('change', handleMinuteChange);
    handleMinuteChange();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
      appState.remove();
    }
  };
}

/** Returns the current minute in epoch ms; updates each minute and on resume. */
export const useNow = () => useSyncExternalStore(subscribe, getCurrentMinute);
