import { isAnyOf } from '@reduxjs/toolkit';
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
    saveLanguage: build.mutation({
      query: language => ({ url: '/me', method: 'PUT', body: { language } }),
      extraOptions: { silent: true },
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
  useSaveLanguageMutation,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useDeleteAccountMutation,
} = meApi;

export const meEndpoint = meApi.endpoints.me;

/** Matches the mutation results whose payload is the updated profile. */
export const isProfileUpdate = isAnyOf(
  meApi.endpoints.updateProfile.matchFulfilled,
  meApi.endpoints.saveLanguage.matchFulfilled,
  meApi.endpoints.uploadAvatar.matchFulfilled,
);
