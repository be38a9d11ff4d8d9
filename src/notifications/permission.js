import { api } from '../api/api';
import { permissionRequested } from '../redux/slices/notifications';

/** Shows the system's permission prompt, then reloads the settings. */
export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { device }) => {
    dispatch(permissionRequested());
    await device.push.requestPermission();
    dispatch(api.util.invalidateTags(['NotificationSettings']));
  };
