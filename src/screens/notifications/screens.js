import BroadcastScreen from '../manage/broadcast/BroadcastScreen';
import { restrictScreens } from '../manage/kit/restrictScreens';
import NotificationsScreen from './NotificationsScreen';

export const notificationScreens = {
  Notifications: NotificationsScreen,
  ...restrictScreens('admin', { Broadcast: BroadcastScreen }),
};
