import { api } from './api';
import { definePaginatedQuery, flattenPages } from './pagination';
import { createSuccessHandler } from './successHandler';

/** Marks the cached notification `key` as read, or all if it is undefined. */
const markCachedRead = key => (dispatch, getState) => {
  const { selectCachedArgsForQuery, updateQueryData } = notificationsApi.util;
  const markPages = data =>
    flattenPages(data)
      .filter(item => key === undefined || item.key === key)
      .forEach(item => {
        item.read_at ??= new Date().toISOString();
      });
  selectCachedArgsForQuery(getState(), 'notifications').forEach(language =>
    dispatch(updateQueryData('notifications', language, markPages)),
  );
};

function updateReadState(key, unread, dispatch) {
  dispatch(markCachedRead(key));
  dispatch(
    api.util.updateQueryData('unreadNotifications', undefined, () => unread),
  );
}

const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Notification', 'NotificationSettings'] })
  .injectEndpoints({
    endpoints: build => ({
      notifications: build.infiniteQuery({
        ...definePaginatedQuery(language => ({
          url: '/me/notifications',
          params: { language },
        })),
        providesTags: ['Notification'],
      }),
      unreadNotifications: build.query({
        query: () => '/me/notifications/unread',
        providesTags: ['Notification'],
      }),
      markNotificationRead: build.mutation({
        query: key => ({
          url: `/me/notifications/${encodeURIComponent(key)}/read`,
          method: 'PUT',
        }),
        extraOptions: { silent: true },
        onQueryStarted: createSuccessHandler(updateReadState),
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({ url: '/me/notifications/read', method: 'PUT' }),
        onQueryStarted: createSuccessHandler(updateReadState),
      }),
      saveDevice: build.mutation({
        query: body => ({ url: '/me/device', method: 'PUT', body }),
        extraOptions: { silent: true },
      }),
      /** Reads the system settings again on each return to the foreground. */
      notificationSettings: build.query({
        queryFn: async (_arg, { extra }) => ({
          data: await extra.device.notifier.getSettings(),
        }),
        providesTags: ['NotificationSettings'],
      }),
    }),
  });

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useSaveDeviceMutation,
  useNotificationSettingsQuery,
} = notificationsApi;
