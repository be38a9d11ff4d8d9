import { expect } from './test.js';

/** Resolves when the next socket that `page` opens is authenticated. */
export async function waitForSocketReady(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent(
    'framereceived',
    ({ payload }) => JSON.parse(payload).type === 'ready',
  );
}

/** Launches the app as `member` and waits until its socket is authenticated. */
export const openWithSocket = ({ page, app }, member, options) =>
  Promise.all([waitForSocketReady(page), app.open({ as: member, ...options })]);

export const expectScheduledCount = (app, count) =>
  expect
    .poll(async () => (await app.getControls()).scheduledNotifications.length)
    .toBe(count);

export const listDisplayedTitles = async app =>
  (await app.getControls()).displayedNotifications.map(({ title }) => title);
