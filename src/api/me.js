import { api } from './api';
import { buildUploadRequest } from './images';

const meApi = api.injectEndpoints({
  endpoints: build => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'] }),
    updateProfile: build.mutation({
      query: body => ({ url: '/me', method: 'PUT', body }),
      // After a 409, the refetch supplies the current `updated_at`.
      invalidatesTags: (_profile, error) =>
        error?.status === 409 ? ['Me'] : [],
      extraOptions: { inlineStatuses: [422] },
    }),
    uploadAvatar: build.mutation({
      query: upload => buildUploadRequest('PUT', '/me/avatar', upload),
    }),
    deleteAvatar: build.mutation({
      query: () => ({ url: '/me/avatar', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
    deleteAccount: build.mutation({
      query: () => ({ url: '/me', method: 'DELETE' }),
      extraOptions: { inlineStatuses: [422] },
    }),
  }),
});

export const {
  useMeQuery,
  useUpdateProfileMutation,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useDeleteAccountMutation,
} = meApi;

export const {
  me: meEndpoint,
  updateProfile: updateProfileEndpoint,
  uploadAvatar: uploadAvatarEndpoint,
} = meApi.endpoints;

/** Sets the language of mail and notifications. A failure shows no toast. */
export const saveLanguage =
  language =>
  (dispatch, _getState, { http }) =>
    http.request({ url: '/me', method: 'PUT', body: { language } }).then(
      () => dispatch(api.util.invalidateTags(['Me'])),
      () => {},
    );
