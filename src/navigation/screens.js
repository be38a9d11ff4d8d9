import { accountScreens } from '../screens/account/screens';
import { eventScreens } from '../screens/events/screens';
import { guideScreens } from '../screens/guide/screens';
import { manageScreens } from '../screens/manage/screens';
import { newsScreens } from '../screens/news/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { reviewScreens } from '../screens/reviews/screens';
import { searchScreens } from '../screens/search/screens';

/** Screens of the root stack, by route name. */
export const SCREENS = {
  ...guideScreens,
  ...accountScreens,
  ...eventScreens,
  ...newsScreens,
  ...manageScreens,
  ...notificationScreens,
  ...searchScreens,
  ...reviewScreens,
};
