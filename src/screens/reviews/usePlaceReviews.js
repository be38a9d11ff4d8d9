import { useMemo } from 'react';
import { flattenPages } from '../../api/pagination';
import {
  usePlaceReviewsInfiniteQuery,
  useReviewStatusQuery,
} from '../../api/reviews';
import { useProfile } from '../../hooks/useProfile';
import { useBlockedMembers } from '../../hooks/useBlockedMembers';

/** Merges `pages` into one list: `ownReview` first, blocked authors removed. */
function personalizeReviews(pages, ownReview, blockedMembers = []) {
  const excludedUserIds = new Set([
    ownReview?.user_id,
    ...blockedMembers.map(({ id }) => id),
  ]);
  const otherReviews = flattenPages({ pages }).filter(
    review => !excludedUserIds.has(review.user_id),
  );
  return ownReview ? [ownReview, ...otherReviews] : otherReviews;
}

/** Combines a place's public reviews with the member's own review and blocks. */
export function usePlaceReviews(placeId) {
  const profile = useProfile();
  const query = usePlaceReviewsInfiniteQuery(placeId);
  const status = useReviewStatusQuery(placeId, { skip: !profile });
  const blockedMembers = useBlockedMembers().currentData?.items;
  const pages = query.currentData?.pages;
  const ownReview = status.currentData?.review;
  const items = useMemo(
    () => personalizeReviews(pages ?? [], ownReview, blockedMembers),
    [pages, ownReview, blockedMembers],
  );
  return {
    query,
    items,
    ownReview,
    summary: pages?.[0].summary,
    isOwner: Boolean(status.currentData?.is_owner),
    isStatusPending: Boolean(profile) && !status.currentData && !status.error,
  };
}
