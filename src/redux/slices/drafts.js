import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

const initialState = { byKey: {} };

/**
 * Unsent form input. A draft is `{changes, updatedAt}`: the edited fields, and
 * the record's `updated_at` at the first edit.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved({ byKey }, { payload: { key, changes, updatedAt } }) {
      byKey[key] = { updatedAt, ...byKey[key], changes };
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
