import { defineAllPagesQuery } from './allPages';
import { api } from './api';

const getBlockTags = (_data, error) => (error ? [] : ['Block']);

const blocksApi = api
  .enhanceEndpoints({ addTagTypes: ['Block'] })
  .injectEndpoints({
    endpoints: build => ({
      blockedMembers: build.query({
        ...defineAllPagesQuery('/me/blocks'),
        providesTags: ['Block'],
      }),
      blockMember: build.mutation({
        query: user_id => ({
          url: '/me/blocks',
          method: 'POST',
          body: { user_id },
        }),
        invalidatesTags: getBlockTags,
      }),
      unblockMember: build.mutation({
        query: id => ({ url: `/me/blocks/${id}`, method: 'DELETE' }),
        invalidatesTags: getBlockTags,
      }),
    }),
  });

export const {
  useBlockedMembersQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
} = blocksApi;
