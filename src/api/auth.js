import i18n from '../i18n';
import { signedIn } from '../redux/slices/session';
import { api } from './api';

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
    signOut: build.mutation({
      query: () => ({ url: '/auth/sign-out', method: 'POST' }),
      extraOptions: { silent: true },
    }),
  }),
});

export const {
  useSignInMutation,
  useVerifyCodeMutation,
  useResetPasswordMutation,
  useSignOutMutation,
} = authApi;
