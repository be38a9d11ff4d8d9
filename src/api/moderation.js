import { api } from './api';
import { definePaginatedQuery } from './pagination';
import { getReviewTags } from './reviews';

const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    moderationReviews: build.infiniteQuery({
      ...definePaginatedQuery(params => ({ url: '/manage/reviews', params })),
      providesTags: ['Review'],
    }),
    reportReview: build.mutation({
      query: ({ id, reason }) => ({
        url: `/reviews/${id}/reports`,
        method: 'POST',
        body: { reason },
      }),
    }),
    dismissReports: build.mutation({
      query: ({ id }) => ({ url: `/reviews/${id}/reports`, method: 'DELETE' }),
      invalidatesTags: getReviewTags,
    }),
    setReviewHidden: build.mutation({
      query: ({ id, hidden, updated_at }) => ({
        url: `/reviews/${id}/hidden`,
        method: 'PUT',
        body: { hidden, updated_at },
      }),
      invalidatesTags: getReviewTags,
    }),
  }),
});

export const {
  useDismissReportsMutation,
  useModerationReviewsInfiniteQuery,
  useReportReviewMutation,
  useSetReviewHiddenMutation,
} = moderationApi;
