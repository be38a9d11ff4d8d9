import { api } from './api';

const searchApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.query({
      query: q => ({ url: '/search', params: { q } }),
      keepUnusedDataFor: 60,
    }),
  }),
});

export const { useSearchQuery } = searchApi;
