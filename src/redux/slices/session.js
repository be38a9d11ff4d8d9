import { createSlice } from '@reduxjs/toolkit';
import { api, entriesRestored } from '../../api/api';
import { isProfileUpdate, meEndpoint } from '../../api/me';
import i18n from '../../i18n';
import { showToast } from '../../utils/toast';
import { selectPublicEntries } from '../persistence/policy';

/** The signed-in profile. Tokens are stored only in the keychain. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { profile: null },
  reducers: {
    /** Dispatched on an interactive sign-in, not when a session resumes. */
    signedIn: (_state, { payload }) => ({ profile: payload }),
    /** Every slice with personal data must reset on this action. */
    signedOut: () => ({ profile: null }),
  },
  extraReducers: builder =>
    builder
      .addMatcher(meEndpoint.matchFulfilled, (_state, { payload }) => ({
        profile: payload,
      }))
      .addMatcher(isProfileUpdate, (state, { payload }) => {
        // The response can arrive after sign-out.
        if (state.profile?.id === payload.id) {
          state.profile = payload;
        }
      }),
});

export const { signedIn, signedOut } = sessionSlice.actions;

/** Removes tokens and personal data. Public cache entries are retained. */
export const clearSession =
  () =>
  (dispatch, getState, { http }) => {
    const publicEntries = selectPublicEntries(getState());
    const cleared = http.storeTokens(null);
    dispatch(api.util.getRunningQueriesThunk()).forEach(request =>
      request.abort(),
    );
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    dispatch(entriesRestored(publicEntries));
    return cleared;
  };

/** Clears a session that the server ended, and tells the member. */
export const clearRevokedSession = () => dispatch => {
  dispatch(clearSession());
  showToast('bad', i18n.t('auth.revoked.title'), i18n.t('auth.revoked.hint'));
};

/** Reconciles the persisted profile with the keychain at launch. */
export const resumeSession =
  () =>
  async (dispatch, getState, { http }) => {
    const tokens = await http.readTokens();
    if (tokens) {
      dispatch(meEndpoint.initiate(undefined, { subscribe: false }));
    } else if (tokens === null && getState().session.profile) {
      dispatch(clearSession());
    }
  };
