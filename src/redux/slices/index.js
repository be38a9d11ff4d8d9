import { draftsSlice } from './drafts';
import { notificationsSlice } from './notifications';
import { prefsSlice } from './prefs';
import { readingSlice } from './reading';
import { recentSearchesSlice } from './recentSearches';
import { sessionSlice } from './session';
import { locationSlice } from './location';

/** Each slice is persisted under its own storage key. */
export const persistedSlices = [
  prefsSlice,
  sessionSlice,
  draftsSlice,
  notificationsSlice,
  readingSlice,
  recentSearchesSlice,
];

export const transientSlices = [locationSlice];
