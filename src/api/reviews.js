import { patchCardRating } from '../redux/cardRatings';
import { api } from './api';
import { definePaginatedQuery } from './pagination';

// These errors mean that the cached review is outdated.
const STALE_STATUSES = [404, 409];

const providePlaceTag = (_data, _error, id) => [{ type: 'Place', id }];

/** `invalidatesTags` for a mutation whose argument has a `place_id`. */
export const getReviewTags = (_data, error, { place_id }) =>
  !error || STALE_STATUSES.includes(error.status)
    ? ['Review', 'Home', { type: 'Place', id: place_id }]
    : [];

/** Returns an `onQueryStarted` that dispatches `createAction(arg, data)` on success. */
const dispatchOnSuccess =
  createAction =>
  (arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(createAction(arg, data)),
      () => {},
    );

const setOwnReview = ({ place_id }, review) =>
  api.util.updateQueryData('reviewStatus', place_id, status => {
    status.review = review;
  });

const reviewsApi = api
  .enhanceEndpoints({ addTagTypes: ['Review'] })
  .injectEndpoints({
    endpoints: build => ({
      placeReviews: build.infiniteQuery({
        ...definePaginatedQuery(id => ({ url: `/places/${id}/reviews` })),
        providesTags: providePlaceTag,
        onQueryStarted: dispatchOnSuccess((id, { pages }) =>
          patchCardRating(id, pages.at(-1).summary),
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
        onQueryStarted: dispatchOnSuccess(setOwnReview),
      }),
      deleteReview: build.mutation({
        query: ({ place_id }) => ({
          url: `/places/${place_id}/review`,
          method: 'DELETE',
        }),
        invalidatesTags: getReviewTags,
        onQueryStarted: dispatchOnSuccess(review => setOwnReview(review, null)),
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
