import { lruMemoize } from '@reduxjs/toolkit';

const STORAGE_KEY = 'civar.presentedNotifications';
const MAX_STORED_KEY_COUNT = 300;
// iOS holds 64 pending notifications and Android 50.
const MAX_SCHEDULED_COUNT = 48;
// The notifier rejects a `dueAt` that has passed by the time of the call.
const MIN_SCHEDULE_LEAD_MS = 5000;

/**
 * Displays and schedules system notifications so that no `key` alerts twice.
 * It stores the presented keys: those that were displayed or scheduled.
 */
export function createPresenter({ notifier, storage }) {
  let lastOperation = Promise.resolve();

  async function runOperation(operation) {
    const storedJson = await storage.getItem(STORAGE_KEY);
    const presentedKeys = new Set(JSON.parse(storedJson));
    const scheduledKeys = new Set(await notifier.listScheduledKeys());
    try {
      await operation({ presentedKeys, scheduledKeys });
    } finally {
      const latestKeys = [...presentedKeys].slice(-MAX_STORED_KEY_COUNT);
      await storage.setItem(STORAGE_KEY, JSON.stringify(latestKeys));
    }
  }

  /** Runs operations in order. A failure loses an alert, but not its history. */
  function enqueueOperation(operation) {
    lastOperation = lastOperation
      .then(() => runOperation(operation))
      .catch(() => {});
    return lastOperation;
  }

  async function cancelScheduled(key, presentedKeys) {
    await notifier.cancelScheduled(key);
    presentedKeys.delete(key);
  }

  /** Displays a push. It replaces a scheduled copy, which can be an hour late. */
  const displayPush = notification =>
    enqueueOperation(async ({ presentedKeys, scheduledKeys }) => {
      const { key } = notification;
      if (scheduledKeys.has(key)) {
        await cancelScheduled(key, presentedKeys);
      }
      if (!presentedKeys.has(key)) {
        presentedKeys.add(key);
        await notifier.display(notification);
      }
    });

  /**
   * Makes the system's schedule match `reminders`, ordered by `dueAt`. One that
   * is overdue stays scheduled, because its alarm has yet to fire.
   */
  const syncReminders = reminders =>
    enqueueOperation(async ({ presentedKeys, scheduledKeys }) => {
      const validKeys = new Set(reminders.map(({ key }) => key));
      for (const key of scheduledKeys) {
        if (!validKeys.has(key)) {
          await cancelScheduled(key, presentedKeys);
        }
      }
      const upcomingReminders = reminders
        .filter(({ dueAt }) => dueAt > Date.now() + MIN_SCHEDULE_LEAD_MS)
        .filter(({ key }) => scheduledKeys.has(key) || !presentedKeys.has(key));
      for (const { key } of upcomingReminders.slice(MAX_SCHEDULED_COUNT)) {
        if (scheduledKeys.has(key)) {
          await cancelScheduled(key, presentedKeys);
        }
      }
      for (const reminder of upcomingReminders.slice(0, MAX_SCHEDULED_COUNT)) {
        await notifier.schedule(reminder);
        // Reinserted, so that a key scheduled long ago is not evicted.
        presentedKeys.delete(reminder.key);
        presentedKeys.add(reminder.key);
      }
    });

  /** Removes every displayed and scheduled notification. */
  const clearAll = () =>
    enqueueOperation(async ({ presentedKeys }) => {
      presentedKeys.clear();
      await notifier.cancelAll();
    });

  return { displayPush, syncReminders, clearAll };
}

/** Returns the one presenter of `device`. */
export const getPresenter = lruMemoize(createPresenter);
