import { api } from '../api';
import { defineDeleteMutation, defineSaveMutation } from './mutations';
import { definePaginatedQuery } from '../pagination';

const LIST_TAGS = ['PendingEdits', 'ManagedPlaces', 'ManagedPlace'];

const pendingEditsApi = api
  .enhanceEndpoints({ addTagTypes: [...LIST_TAGS, 'PendingEdit'] })
  .injectEndpoints({
    endpoints: build => ({
      pendingEdits: build.infiniteQuery({
        ...definePaginatedQuery(params => ({
          url: '/manage/pending-edits',
          params,
        })),
        providesTags: ['PendingEdits'],
      }),
      pendingEdit: build.query({
        query: id => `/manage/pending-edits/${id}`,
        providesTags: ['PendingEdit'],
      }),
      submitEdit: build.mutation(
        defineSaveMutation('/pending-edits', LIST_TAGS),
      ),
      decideEdit: build.mutation(
        defineSaveMutation('/pending-edits', edit => [
          ...LIST_TAGS,
          'PendingEdit',
          'Home',
          { type: 'Place', id: edit.place_id },
        ]),
      ),
      withdrawEdit: build.mutation(
        defineDeleteMutation('/pending-edits', LIST_TAGS),
      ),
    }),
  });

export const {
  usePendingEditsInfiniteQuery,
  usePendingEditQuery,
  useSubmitEditMutation,
  useDecideEditMutation,
  useWithdrawEditMutation,
} = pendingEditsApi;
