import BlockedMembersScreen from './BlockedMembersScreen';
import MyReviewsScreen from './MyReviewsScreen';
import ReviewsScreen from './ReviewsScreen';

export const reviewScreens = {
  Reviews: ReviewsScreen,
  MyReviews: MyReviewsScreen,
  BlockedMembers: BlockedMembersScreen,
};
