import { draftsSlice } from './drafts';
import { prefsSlice } from './prefs';
import { sessionSlice } from './session';
import { locationSlice } from './location';

/** Each slice is persisted under its own storage key. */
export const persistedSlices = [prefsSlice, sessionSlice, draftsSlice];

export const transientSlices = [locationSlice];
