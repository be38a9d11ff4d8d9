import { HOUR } from '@civar/domain/areaTime';
import { createPresenter } from '../../src/notifications/presenter';
import { createMemoryStorage } from './support/memoryStorage';

let scheduledKeys;
let device;
let presenter;

const createReminder = (key, hoursAhead = 1) => ({
  key,
  dueAt: Date.now() + hoursAhead * HOUR,
});

const createReminders = count =>
  Array.from({ length: count }, (_, index) =>
    createReminder(`r${index}`, index + 1),
  );

beforeEach(() => {
  scheduledKeys = new Set();
  device = {
    storage: createMemoryStorage(),
    notifier: {
      display: jest.fn(),
      schedule: async ({ key }) => scheduledKeys.add(key),
      listScheduledKeys: async () => [...scheduledKeys],
      cancelScheduled: async key => scheduledKeys.delete(key),
      cancelAll: async () => scheduledKeys.clear(),
    },
  };
  presenter = createPresenter(device);
});

test('a push that is repeated after a relaunch is displayed once', async () => {
  await presenter.displayPush({ key: 'a' });

  await createPresenter(device).displayPush({ key: 'a' });

  expect(device.notifier.display).toHaveBeenCalledTimes(1);
});

test('a push replaces a reminder whose alarm has not fired', async () => {
  await presenter.syncReminders([createReminder('a')]);

  await presenter.displayPush({ key: 'a' });

  expect(device.notifier.display).toHaveBeenCalledTimes(1);
  expect([...scheduledKeys]).toEqual([]);
});

test('a push is not displayed after its alarm has fired', async () => {
  await presenter.syncReminders([createReminder('a')]);
  scheduledKeys.delete('a');

  await presenter.displayPush({ key: 'a' });

  expect(device.notifier.display).not.toHaveBeenCalled();
});

test("a pushed reminder is not scheduled when the phone's clock is slow", async () => {
  await presenter.displayPush({ key: 'a' });

  await presenter.syncReminders([createReminder('a')]);

  expect([...scheduledKeys]).toEqual([]);
});

test('a reminder in the past is not scheduled', async () => {
  await presenter.syncReminders([
    createReminder('past', -22),
    createReminder('future'),
  ]);

  expect([...scheduledKeys]).toEqual(['future']);
});

test('an overdue alarm stays scheduled', async () => {
  await presenter.syncReminders([createReminder('a')]);

  await presenter.syncReminders([createReminder('a', -0.5)]);

  expect([...scheduledKeys]).toEqual(['a']);
});

test('following again reschedules a cancelled reminder', async () => {
  await presenter.syncReminders([createReminder('a')]);
  await presenter.syncReminders([]);
  expect([...scheduledKeys]).toEqual([]);

  await presenter.syncReminders([createReminder('a')]);

  expect([...scheduledKeys]).toEqual(['a']);
});

test('signing in again reschedules the cleared reminders', async () => {
  await presenter.syncReminders([createReminder('a')]);
  await presenter.clearAll();

  await presenter.syncReminders([createReminder('a')]);

  expect([...scheduledKeys]).toEqual(['a']);
});

test('sooner reminders displace later ones at the limit of 48', async () => {
  const reminders = createReminders(60);
  await presenter.syncReminders(reminders.slice(12));

  await presenter.syncReminders(reminders);

  expect(scheduledKeys).toEqual(
    new Set(reminders.slice(0, 48).map(({ key }) => key)),
  );
});

test('a notifier error does not block later pushes', async () => {
  device.notifier.display.mockRejectedValueOnce(new Error('Not authorized'));
  await presenter.displayPush({ key: 'a' });

  await presenter.displayPush({ key: 'b' });

  expect(device.notifier.display).toHaveBeenLastCalledWith({ key: 'b' });
});
