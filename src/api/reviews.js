import { patchCardRating } from '../redux/cardRatings';
import { api } from './api';
import { definePaginatedQuery } from './pagination';
import { createSuccessHandler } from './successHandler';

// These errors mean that the cached review is outdated.
const STALE_STATUSES = [404, 409];

const providePlaceTag = (_data, _error, id) => [{ type: 'Place', id }];

/** `invalidatesTags` for a mutation whose argument has a `place_id`. */
export const getReviewTags = (_data, error, { place_id }) =>
  !error || STALE_STATUSES.includes(error.status)
    ? ['Review', 'Home', { type: 'Place', id: place_id }]
    : [];

const cacheOwnReview = ({ place_id }, review, dispatch) =>
  dispatch(
    api.util.updateQueryData('reviewStatus', place_id, status => {
      status.review = review;
    }),
  );

const reviewsApi = api
  .enhanceEndpoints({ addTagTypes: ['Review'] })
  .injectEndpoints({
    endpoints: build => ({
      placeReviews: build.infiniteQuery({
        ...definePaginatedQuery(id => ({ url: `/places/${id}/reviews` })),
        providesTags: providePlaceTag,
        onQueryStarted: createSuccessHandler((id, { pages }, dispatch) =>
          dispatch(patchCardRating(id, pages.at(-1).summary)),
        ),
      }),
      reviewStatus: build.query({
        query: id => `/me/places/${id}/review-status`,
        providesTags: providePlaceTag,
      }),
      myReviews: build.infiniteQuery({
        ...definePaginatedQuery(() => ({ url: '/me/reviews' })),
        providesTags: ['Review'],
      }),
      ownerReviews: build.infiniteQuery({
        ...definePaginatedQuery(params => ({
          url: '/manage/owner-reviews',
          params,
        })),
        providesTags: ['Review'],
      }),
      saveReview: build.mutation({
        query: ({ place_id, ...body }) => ({
          url: `/places/${place_id}/review`,
          method: 'PUT',
          body,
        }),
        extraOptions: { inlineStatuses: [422, 'offline'] },
        invalidatesTags: getReviewTags,
        onQueryStarted: createSuccessHandler(cacheOwnReview),
      }),
      deleteReview: build.mutation({
        query: ({ place_id }) => ({
          url: `/places/${place_id}/review`,
          method: 'DELETE',
        }),
        invalidatesTags: getReviewTags,
        onQueryStarted: createSuccessHandler((review, _data, dispatch) =>
          cacheOwnReview(review, null, dispatch),
        ),
      }),
      saveReply: build.mutation({
        query: ({ id, owner_reply, updated_at }) => ({
          url: `/reviews/${id}/reply`,
          method: 'PUT',
          body: { owner_reply, updated_at },
        }),
        extraOptions: { inlineStatuses: [422] },
        invalidatesTags: getReviewTags,
      }),
    }),
  });

export const {
  useDeleteReviewMutation,
  useMyReviewsInfiniteQuery,
  useOwnerReviewsInfiniteQuery,
  usePlaceReviewsInfiniteQuery,
  useReviewStatusQuery,
  useSaveReplyMutation,
  useSaveReviewMutation,
} = reviewsApi;
