import { api } from '../api';
import { defineDeleteMutation, defineSaveMutation } from './mutations';

const LIST_TAGS = ['ManagedCategories', 'Home'];

const managedCategoriesApi = api
  .enhanceEndpoints({ addTagTypes: ['ManagedCategories', 'ManagedCategory'] })
  .injectEndpoints({
    endpoints: build => ({
      managedCategories: build.query({
        query: () => ({ url: '/manage/categories', params: { per_page: 500 } }),
        transformResponse: ({ items }) => items,
        providesTags: ['ManagedCategories'],
      }),
      managedCategory: build.query({
        query: id => `/manage/categories/${id}`,
        providesTags: ['ManagedCategory'],
      }),
      saveCategory: build.mutation(
        defineSaveMutation('/categories', [...LIST_TAGS, 'ManagedCategory']),
      ),
      deleteCategory: build.mutation(
        defineDeleteMutation('/categories', LIST_TAGS),
      ),
      reorderCategories: build.mutation({
        query: categories => ({
          url: '/categories/order',
          method: 'PUT',
          body: { ids: categories.map(({ id }) => id) },
        }),
        onQueryStarted(categories, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            api.util.updateQueryData(
              'managedCategories',
              undefined,
              () => categories,
            ),
          );
          queryFulfilled.catch(patch.undo);
        },
        invalidatesTags: LIST_TAGS,
      }),
    }),
  });

export const {
  useManagedCategoriesQuery,
  useManagedCategoryQuery,
  useSaveCategoryMutation,
  useDeleteCategoryMutation,
  useReorderCategoriesMutation,
} = managedCategoriesApi;
