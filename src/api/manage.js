import { api } from './api';

/**
 * Defines a mutation for `useDraftForm`: a POST to `url` for a new record, or a
 * PUT for one with an `id`.
 */
export const defineSaveMutation = (url, invalidatesTags) => ({
  query: ({ id, ...body }) =>
    id
      ? { url: `${url}/${id}`, method: 'PUT', body }
      : { url, method: 'POST', body },
  extraOptions: { inlineStatuses: [422] },
  invalidatesTags: (_record, error) => (error ? [] : invalidatesTags),
});

/** Defines a mutation that deletes the record whose id is its argument. */
export const defineDeleteMutation = (url, invalidatesTags) => ({
  query: id => ({ url: `${url}/${id}`, method: 'DELETE' }),
  invalidatesTags,
});

const manageApi = api.injectEndpoints({
  endpoints: build => ({
    manageSummary: build.query({ query: () => '/manage/summary' }),
  }),
});

export const { useManageSummaryQuery } = manageApi;
