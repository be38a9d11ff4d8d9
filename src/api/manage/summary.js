import { api } from '../api';

const summaryApi = api.injectEndpoints({
  endpoints: build => ({
    manageSummary: build.query({ query: () => '/manage/summary' }),
  }),
});

export const { useManageSummaryQuery } = summaryApi;
