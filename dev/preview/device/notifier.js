import { controls } from '../controls.js';
import { links } from './links.js';

const ALARM_POLL_INTERVAL_MS = 1000;

let pressListener = null;

function displayNotification(notification) {
  const { notificationPermission, displayedNotifications } = controls.get();
  if (notificationPermission === 'granted') {
    controls.set({
      banner: notification,
      displayedNotifications: [...displayedNotifications, notification],
    });
  }
}

const listScheduledExcept = key =>
  controls.get().scheduledNotifications.filter(other => other.key !== key);

const cancelScheduled = key =>
  controls.set({ scheduledNotifications: listScheduledExcept(key) });

function fireDueAlarms() {
  for (const notification of controls.get().scheduledNotifications) {
    if (notification.dueAt <= Date.now()) {
      cancelScheduled(notification.key);
      displayNotification(notification);
    }
  }
}

setInterval(fireDueAlarms, ALARM_POLL_INTERVAL_MS);

export function pressBanner() {
  pressListener?.(controls.get().banner);
  controls.set({ banner: null });
}

/** Displays notifications as a banner. An unanswered prompt is granted. */
export const notifier = {
  getSettings: async () => ({
    permission: controls.get().notificationPermission,
    hasExactAlarms: controls.get().hasExactAlarms,
  }),
  async requestPermission() {
    const { notificationPermission, notificationPrompts } = controls.get();
    const answer = notificationPermission === 'denied' ? 'denied' : 'granted';
    controls.set({
      notificationPermission: answer,
      notificationPrompts: notificationPrompts + 1,
    });
    return answer;
  },
  openAlarmSettings: () => links.open('alarm-settings:'),
  display: async notification => displayNotification(notification),
  schedule: async notification =>
    controls.set({
      scheduledNotifications: [
        ...listScheduledExcept(notification.key),
        notification,
      ],
    }),
  listScheduledKeys: async () =>
    controls.get().scheduledNotifications.map(({ key }) => key),
  cancelScheduled: async key => cancelScheduled(key),
  cancelAll: async () =>
    controls.set({ scheduledNotifications: [], banner: null }),
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
