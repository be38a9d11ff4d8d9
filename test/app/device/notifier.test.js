import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import validateAndroidChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateAndroidNotification from 'react-native-notify-kit/dist/validators/validateAndroidNotification.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger.js';
import { createNotifier } from '../../../src/device/native/notifier';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOTIFICATION = {
  key: 'n1',
  topic: 'system',
  topicName: 'Duyurular',
  title: 'Tea & <b>cake</b>',
  body: 'Ages <12\nFree',
  target_type: null,
  target_id: null,
};
const PRESS = { key: 'n1', target_type: 'event', target_id: 'e1' };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: {
    notification: { id: 'n1', data: { target_type: 'event', target_id: 'e1' } },
  },
};

const emitBackgroundEvent = event =>
  notifee.onBackgroundEvent.mock.lastCall[0](event);
const emitForegroundEvent = event =>
  notifee.onForegroundEvent.mock.lastCall[0](event);

async function subscribeListener(notifier) {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'authorization status %i is %s, read without a prompt',
  async (authorizationStatus, permission) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus,
      android: { alarm: 1 },
    });

    expect(await createNotifier().getSettings()).toMatchObject({ permission });
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  },
);

test.each([
  [-1, true],
  [0, false],
  [1, true],
])(
  'alarm setting %i gives hasExactAlarms %p',
  async (alarm, hasExactAlarms) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: 1,
      android: { alarm },
    });

    expect(await createNotifier().getSettings()).toMatchObject({
      hasExactAlarms,
    });
  },
);

test("a notification with no target passes the library's validation", async () => {
  await createNotifier().display(NOTIFICATION);

  const [payload] = notifee.displayNotification.mock.lastCall;
  const [channel] = notifee.createChannel.mock.lastCall;
  expect(validateNotification(payload).id).toBe('n1');
  expect(validateAndroidNotification(payload.android)).toMatchObject({
    channelId: validateAndroidChannel(channel).id,
    smallIcon: 'ic_notification',
  });
});

test('a reminder is scheduled as an alarm at its due time', async () => {
  const dueAt = Date.now() + 3_600_000;

  await createNotifier().schedule({ ...NOTIFICATION, dueAt });

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateTrigger(trigger)).toMatchObject({
    timestamp: dueAt,
    alarmManager: expect.any(Object),
  });
});

test.each([
  ['android', 'Tea &amp; &lt;b&gt;cake&lt;/b&gt;', 'Ages &lt;12<br>Free'],
  ['ios', NOTIFICATION.title, NOTIFICATION.body],
])('text is displayed literally on %s', async (platform, title, body) => {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  await createNotifier().display(NOTIFICATION);
  replacement.restore();

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title,
    body,
  });
});

test('a background press is held until a listener subscribes', async () => {
  const notifier = createNotifier();
  await emitBackgroundEvent(PRESS_EVENT);

  const listener = await subscribeListener(notifier);

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('the press that launched the app reaches the listener', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);

  const listener = await subscribeListener(createNotifier());

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('a press reported by all three sources is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);
  const notifier = createNotifier();
  await emitBackgroundEvent(PRESS_EVENT);

  const listener = await subscribeListener(notifier);
  await emitForegroundEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a dismissal is not a press', async () => {
  const listener = await subscribeListener(createNotifier());

  await emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});
