import { restrictScreens } from '../manage/kit/restrictScreens';
import ModerationScreen from '../manage/reviews/ModerationScreen';
import OwnerReviewsScreen from '../manage/reviews/OwnerReviewsScreen';
import BlockedMembersScreen from './BlockedMembersScreen';
import MyReviewsScreen from './MyReviewsScreen';
import ReviewsScreen from './ReviewsScreen';

export const reviewScreens = {
  Reviews: ReviewsScreen,
  MyReviews: MyReviewsScreen,
  BlockedMembers: BlockedMembersScreen,
  ...restrictScreens('owner', { OwnerReviews: OwnerReviewsScreen }),
  ...restrictScreens('admin', { Moderation: ModerationScreen }),
};
