import { expect } from './test.js';

/** Launches the app as `member` and waits until its socket is authenticated. */
export async function openWithSocket({ page, app }, member, options) {
  const socketReady = page
    .waitForEvent('websocket')
    .then(socket =>
      socket.waitForEvent(
        'framereceived',
        ({ payload }) => JSON.parse(payload).type === 'ready',
      ),
    );
  await app.open({ as: member, ...options });
  await socketReady;
}

export const expectScheduledCount = (app, count) =>
  expect
    .poll(async () => (await app.getControls()).scheduledNotifications.length)
    .toBe(count);

export const listDisplayedTitles = async app =>
  (await app.getControls()).displayedNotifications.map(({ title }) => title);
