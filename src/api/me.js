import { api } from './api';

const meApi = api.injectEndpoints({
  endpoints: build => ({
    me: build.query({ query: () => '/me', providesTags: ['Me'] }),
  }),
});

export const meEndpoint = meApi.endpoints.me;
