import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { selectOriginPlace } from '../guide';
import { prefsChanged } from './prefs';

/** Prompts only if `ask` is true; otherwise runs only after an earlier prompt. */
export const updatePosition = createAsyncThunk(
  'location/updatePosition',
  async ({ ask }, { dispatch, extra }) => {
    const result = await extra.device.location.locate({ ask });
    dispatch(prefsChanged({ locationAsked: true }));
    return result;
  },
  {
    condition: ({ ask }, { getState }) =>
      ask ? !getState().location.locating : getState().prefs.locationAsked,
  },
);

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
  initialState: { position: null, error: null, locating: false },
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
        (state, { payload: { status, position } }) => ({
          position: position ?? (status === 'timeout' ? state.position : null),
          error: position ? null : status,
          locating: false,
        }),
      ),
});
