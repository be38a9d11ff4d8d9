import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { createPressSource } from './notificationPresses';

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

/** On Android the library parses the title and body as HTML. */
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;

/** Creates the topic's Android channel, or renames it after a language change. */
const createChannel = ({ topic, topicName }) =>
  notifee.createChannel({
    id: topic,
    name: topicName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

function buildSystemNotification(notification) {
  const { key, topic, title, body, target_type, target_id } = notification;
  return {
    id: key,
    title: escapeText(title),
    body: escapeText(body),
    // The library rejects null values.
    data: { target_type: target_type ?? '', target_id: target_id ?? '' },
    android: {
      channelId: topic,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

/** Call before `AppRegistry.registerComponent`, to receive background events. */
export const createNotifier = () => ({
  async getSettings() {
    const settings = await notifee.getNotificationSettings();
    return {
      permission: PERMISSIONS[settings.authorizationStatus],
      hasExactAlarms:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async requestPermission() {
    const settings = await notifee.requestPermission();
    return PERMISSIONS[settings.authorizationStatus];
  },

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async display(notification) {
    await createChannel(notification);
    await notifee.displayNotification(buildSystemNotification(notification));
  },

  async schedule(notification) {
    await createChannel(notification);
    await notifee.createTriggerNotification(
      buildSystemNotification(notification),
      { type: TriggerType.TIMESTAMP, timestamp: notification.dueAt },
    );
  },

  listScheduledKeys: () => notifee.getTriggerNotificationIds(),
  cancelScheduled: key => notifee.cancelTriggerNotification(key),
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToPresses: createPressSource(),
});
