import { addAdmin } from '../../support/factories/members.js';
import { summarizeRow } from '../../support/roster.js';

export async function openRoster(server, app) {
  await app.open({ as: await addAdmin(server) });
  await navigateToRoster(app);
}

export async function navigateToRoster(app) {
  await app.getTab('Profile').click();
  await app.getButton('Manage').click();
  await app.getButton(/^Roster:/).click();
}

export async function pickTime(page, button, time) {
  await button.click();
  await page.locator('input[type=time]').fill(time);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Returns every saved shift as 'pharmacy | start | end'. */
export async function listSavedShifts(server) {
  const { body } = await server.api.get(
    '/duty-shifts?to=2028-01-01T00:00:00Z&per_page=500',
  );
  return body.items.map(
    shift => `${shift.pharmacy.name} | ${summarizeRow(shift)}`,
  );
}
