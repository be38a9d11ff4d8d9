import { api } from './api';

const homeApi = api.injectEndpoints({
  endpoints: build => ({
    home: build.query({ query: () => '/home', providesTags: ['Home'] }),
  }),
});

export const { useHomeQuery } = homeApi;

export const selectHomeEntry = homeApi.endpoints.home.select();

export const selectHome = state => selectHomeEntry(state).data;

export const selectPublicUrl = state => selectHome(state)?.public_url;
