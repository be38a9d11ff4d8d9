import { createSlice } from '@reduxjs/toolkit';

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: {
    // Null uses the system setting.
    language: null,
    theme: null,
    sort: 'name',
    travelMode: 'walking',
    // Stored because iOS cannot check the permission without prompting.
    locationAsked: false,
    // The place selected with "Measure from here".
    originPlaceId: null,
    savedPlaceIds: [],
  },
  reducers: {
    prefsChanged: (state, { payload }) => ({ ...state, ...payload }),
    originPlaceChanged(state, { payload: id }) {
      state.originPlaceId = id;
      if (id) {
        state.sort = 'nearest';
      } else if (state.sort === 'nearest' && !state.locationAsked) {
        state.sort = 'name';
      }
    },
    placeSaveToggled(state, { payload: id }) {
      const ids = state.savedPlaceIds;
      state.savedPlaceIds = ids.includes(id)
        ? ids.filter(other => other !== id)
        : [id, ...ids];
    },
  },
});

export const { prefsChanged, originPlaceChanged, placeSaveToggled } =
  prefsSlice.actions;
