import { api } from '../api';
import { defineDeleteMutation, defineSaveMutation } from './mutations';
import { definePaginatedQuery } from '../pagination';

const LIST_TAGS = ['ManagedNewsList', 'News', 'Home'];
const ARTICLE_TAGS = ['AuthorArticleCount', ...LIST_TAGS];

const managedNewsApi = api
  .enhanceEndpoints({
    addTagTypes: ['ManagedArticle', 'ManagedAuthor', ...ARTICLE_TAGS],
  })
  .injectEndpoints({
    endpoints: build => ({
      managedArticles: build.infiniteQuery({
        ...definePaginatedQuery(params => ({
          url: '/manage/articles',
          params,
        })),
        providesTags: ['ManagedNewsList'],
      }),
      managedArticle: build.query({
        query: id => `/manage/articles/${id}`,
        providesTags: ['ManagedArticle'],
      }),
      saveArticle: build.mutation(
        defineSaveMutation('/articles', ['ManagedArticle', ...ARTICLE_TAGS]),
      ),
      deleteArticle: build.mutation(
        defineDeleteMutation('/articles', ARTICLE_TAGS),
      ),
      managedAuthors: build.infiniteQuery({
        ...definePaginatedQuery(params => ({ url: '/manage/authors', params })),
        providesTags: ['ManagedNewsList'],
      }),
      allAuthors: build.query({
        query: () => ({ url: '/manage/authors', params: { per_page: 500 } }),
        transformResponse: page => page.items,
        providesTags: ['ManagedNewsList'],
      }),
      managedAuthor: build.query({
        query: id => `/manage/authors/${id}`,
        providesTags: ['ManagedAuthor', 'AuthorArticleCount'],
      }),
      saveAuthor: build.mutation(
        defineSaveMutation('/authors', ['ManagedAuthor', ...LIST_TAGS]),
      ),
      deleteAuthor: build.mutation(defineDeleteMutation('/authors', LIST_TAGS)),
    }),
  });

export const {
  useManagedArticlesInfiniteQuery,
  useManagedArticleQuery,
  useSaveArticleMutation,
  useDeleteArticleMutation,
  useManagedAuthorsInfiniteQuery,
  useAllAuthorsQuery,
  useManagedAuthorQuery,
  useSaveAuthorMutation,
  useDeleteAuthorMutation,
} = managedNewsApi;
