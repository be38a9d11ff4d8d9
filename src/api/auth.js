import i18n from '../i18n';
import { clearSession, signedIn } from '../redux/slices/session';
import { api, selectOnline } from './api';

const FORM_OPTIONS = { inlineStatuses: [422] };

/** A mutation that mails a code and resolves to `{challenge_id}`. */
const defineChallengeMutation = url => ({
  query: fields => ({
    url,
    method: 'POST',
    body: { ...fields, language: i18n.language },
  }),
  extraOptions: FORM_OPTIONS,
});

/** A mutation that starts a session. Its tokens never enter the Redux store. */
const defineSessionMutation = url => ({
  async queryFn(body, { dispatch, extra }, _options, sendRequest) {
    const { data, error } = await sendRequest({ url, method: 'POST', body });
    if (error) {
      return { error };
    }
    await extra.http.storeTokens(data);
    dispatch(signedIn(data.profile));
    return { data: data.profile };
  },
  extraOptions: FORM_OPTIONS,
});

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation(defineChallengeMutation('/auth/sign-up')),
    requestCode: build.mutation(defineChallengeMutation('/auth/request-code')),
    requestReset: build.mutation(
      defineChallengeMutation('/auth/request-reset'),
    ),
    signIn: build.mutation(defineSessionMutation('/auth/sign-in')),
    verifyCode: build.mutation(defineSessionMutation('/auth/verify-code')),
    resetPassword: build.mutation(
      defineSessionMutation('/auth/reset-password'),
    ),
  }),
});

export const {
  useSignInMutation,
  useVerifyCodeMutation,
  useResetPasswordMutation,
} = authApi;

/** Ends the session. Local data is cleared even if the request fails. */
export const signOut =
  () =>
  async (dispatch, getState, { http }) => {
    if (selectOnline(getState())) {
      await http
        .request({ url: '/auth/sign-out', method: 'POST' })
        .catch(() => {});
    }
    await dispatch(clearSession());
  };
