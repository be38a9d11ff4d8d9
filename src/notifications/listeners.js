import { setAttendanceEndpoint } from '../api/attendance';
import { signedIn, signedOut } from '../redux/slices/session';
import { requestNotificationPermission } from './permission';
import { getPresenter } from './presenter';

const isFollowConfirmed = action =>
  setAttendanceEndpoint.matchFulfilled(action) &&
  action.meta.arg.originalArgs.changes.following === true;

export function startNotificationListeners(startListening) {
  startListening({
    predicate: (action, state) =>
      (signedIn.match(action) || isFollowConfirmed(action)) &&
      !state.notifications.permissionAsked,
    effect: (_action, { dispatch }) =>
      dispatch(requestNotificationPermission()),
  });

  // Not done on unmount: Android unmounts the app when its activity closes, and
  // scheduled reminders must outlast that.
  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => getPresenter(extra.device).clearAll(),
  });
}
