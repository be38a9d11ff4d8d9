import { api } from './api';
import { definePaginatedQuery } from './pagination';

/** Clears the cached copy on a 404, so that it cannot reappear offline. */
async function evictMissingArticle(_id, { queryFulfilled, updateCachedData }) {
  try {
    await queryFulfilled;
  } catch ({ error }) {
    if (error?.status === 404) {
      updateCachedData(() => null);
    }
  }
}

const newsApi = api
  .enhanceEndpoints({ addTagTypes: ['News'] })
  .injectEndpoints({
    endpoints: build => ({
      articles: build.infiniteQuery({
        ...definePaginatedQuery(params => ({ url: '/articles', params })),
        providesTags: ['News'],
      }),
      article: build.query({
        query: id => `/articles/${encodeURIComponent(id)}`,
        providesTags: ['News'],
        onQueryStarted: evictMissingArticle,
      }),
      authors: build.infiniteQuery({
        ...definePaginatedQuery(() => ({ url: '/authors' })),
        providesTags: ['News'],
      }),
      author: build.query({
        query: id => `/authors/${encodeURIComponent(id)}`,
        providesTags: ['News'],
      }),
    }),
  });

export const {
  useArticlesInfiniteQuery,
  useArticleQuery,
  useAuthorsInfiniteQuery,
  useAuthorQuery,
} = newsApi;

export const {
  articles: articlesEndpoint,
  article: articleEndpoint,
  authors: authorsEndpoint,
} = newsApi.endpoints;
