import { createSlice } from '@reduxjs/toolkit';

/** Preferences of this device. They outlast a sign-out. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    topicsEnabled: { events: true, news: true, pharmacy: false },
    permissionAsked: false,
  },
  reducers: {
    topicToggled(state, { payload: topic }) {
      state.topicsEnabled[topic] = !state.topicsEnabled[topic];
    },
    permissionRequested(state) {
      state.permissionAsked = true;
    },
  },
});

export const { topicToggled, permissionRequested } = notificationsSlice.actions;

export const selectTopicsEnabled = state => state.notifications.topicsEnabled;
