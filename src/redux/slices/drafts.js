import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

const initialState = { byKey: {} };

/**
 * Unsent form input. A draft is `{changes, original, updatedAt}`: the edited
 * fields, their values before the edit, and the record's `updated_at` at the
 * first edit.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved({ byKey }, { payload: { key, changes, original, updatedAt } }) {
      byKey[key] = { updatedAt, ...byKey[key], changes, original };
    },
    draftRebased({ byKey }, { payload: { key, updatedAt } }) {
      if (byKey[key]) {
        byKey[key].updatedAt = updatedAt;
      }
    },
    draftRemoved({ byKey }, { payload: key }) {
      delete byKey[key];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { draftSaved, draftRebased, draftRemoved } = draftsSlice.actions;

export const selectDraft = (state, key) => state.drafts.byKey[key];
