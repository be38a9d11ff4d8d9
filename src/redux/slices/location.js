import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { MINUTE } from '@civar/domain/areaTime';
import { selectOriginPlace } from '../guide';
import { prefsChanged } from './prefs';

// After a timeout, the previous position is used only up to this age.
const MAX_POSITION_AGE_MS = 15 * MINUTE;

/** Prompts only if `ask` is true; otherwise runs only after an earlier prompt. */
export const updatePosition = createAsyncThunk(
  'location/updatePosition',
  async ({ ask }, { dispatch, extra }) => {
    const result = await extra.device.location.locate({ ask });
    dispatch(prefsChanged({ locationAsked: true }));
    return { ...result, finishedAt: Date.now() };
  },
  {
    condition: ({ ask }, { getState }) =>
      ask ? !getState().location.locating : getState().prefs.locationAsked,
  },
);

/** Selects the stored sort; 'name' if 'nearest' has lost its only origin. */
export function selectSort(state) {
  const { sort, locationAsked } = state.prefs;
  const canSortByDistance =
    locationAsked || state.location.locating || selectOriginPlace(state);
  return sort === 'nearest' && !canSortByDistance ? 'name' : sort;
}

/** Stores `sort`. Only 'nearest' requests the location permission. */
export const changeSort = sort => (dispatch, getState) => {
  dispatch(prefsChanged({ sort }));
  if (sort === 'nearest' && !selectOriginPlace(getState())) {
    dispatch(updatePosition({ ask: true }));
  }
};

/** The position is held in memory only: never persisted or sent to the server. */
export const locationSlice = createSlice({
  name: 'location',
  initialState: { position: null, locatedAt: 0, error: null, locating: false },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(updatePosition.pending, (state, { meta }) => {
        if (meta.arg.ask) {
          state.locating = true;
          state.error = null;
        }
      })
      .addCase(
        updatePosition.fulfilled,
        (state, { payload: { status, position, finishedAt } }) => {
          const isExpired = finishedAt - state.locatedAt > MAX_POSITION_AGE_MS;
          if (position) {
            // A new object would re-sort and render every mounted list.
            if (!shallowEqual(state.position, position)) {
              state.position = position;
            }
            state.locatedAt = finishedAt;
          } else if (status !== 'timeout' || isExpired) {
            state.position = null;
          }
          state.error = position ? null : status;
          state.locating = false;
        },
      ),
});
