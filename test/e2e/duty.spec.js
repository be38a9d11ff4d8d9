import { parseAreaTime, getPointNorth } from '../support/area.js';
import {
  addPlaces,
  addShift,
  createDailyHours,
} from '../support/factories/guide.js';
import { addPharmacies } from './support/pharmacies.js';
import { expect, expectAccessible, test } from './support/test.js';

test('Acceptance 7: duty now', async ({ server, app, page }) => {
  const [sifa] = await addPharmacies(server);
  await addShift(
    server,
    sifa,
    '2026-10-15 09:00',
    '2026-10-16 09:00',
    'Ring twice',
  );
  server.clock.set(parseAreaTime('2026-10-15 22:00'));
  await app.open();
  await expect(app.getButton('Call Şifa Eczanesi')).toBeInViewport();
  await expectAccessible(page);
  await app.getButton('Full duty roster').click();
  await expect(app.getHeading('On duty now')).toBeVisible();
  await expect(app.getButton(/Ring twice/)).toContainText(
    /Şifa Eczanesi.*On duty until 09:00 tomorrow/,
  );
  await expectAccessible(page);
  await app.getButton('Share Şifa Eczanesi').click();
  expect(await app.getLastOpened()).toContain(
    'On duty 15 Oct 09:00 until 16 Oct 09:00\nRing twice\nOpposite the hospital\n0258 555 01 12',
  );
});

test('Home shows the two nearest the centre, then the two nearest the user', async ({
  server,
  app,
}) => {
  for (const pharmacy of await addPharmacies(server)) {
    await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');
  }
  await app.open({ spot: [0, 2000] });
  await expect(app.getButton(/On duty/)).toHaveText([/Şifa/, /Pınar/]);
  await expect(app.getText(/\d m$/)).toBeHidden();
  await expect(app.getText('Sorted from the town centre.')).toBeVisible();
  await app.getButton('Nearest first').click();
  await expect(app.getButton(/On duty/)).toHaveText([/Güneş.*500 m/, /Pınar/]);
});

test('an evening shift is found by day, and an empty roster says so', async ({
  server,
  app,
}) => {
  const [sifa] = await addPharmacies(server);
  server.clock.set(parseAreaTime('2026-10-15 14:00'));
  await app.open();
  const unpublished = app.getText('Duty roster not yet published for today');
  await expect(unpublished).toBeVisible();

  await addShift(server, sifa, '2026-10-15 18:30', '2026-10-16 08:30');
  await app.pullToRefresh();
  await expect(app.getText('Later today, from 18:30')).toBeVisible();
  await expect(unpublished).toBeHidden();

  await app.setOffline(true);
  await app.setTime(parseAreaTime('2026-10-16 08:30'));
  await expect(unpublished).toBeVisible();
  await expect(app.getText('Şifa')).toBeHidden();
});

test('the strip and the picker reach 14 days ahead', async ({
  server,
  app,
  page,
}) => {
  const [sifa, pinar] = await addPharmacies(server);
  await addShift(server, sifa, '2026-10-18 09:00', '2026-10-19 09:00');
  await addShift(server, pinar, '2026-10-29 18:30', '2026-10-30 08:30');
  await app.open({ link: 'duty' });
  await expect(app.getRadio(/Today|October/)).toHaveCount(15);
  await app.getRadio('Sunday 18 October').click();
  await expect(app.getButton(/Sun 09:00 until Mon 09:00/)).toContainText(
    'Şifa',
  );
  await app.getRadio('Monday 19 October').click();
  await expect(app.getText('not yet published for this day')).toBeVisible();

  await app.getButton('Pick a date').click();
  const picker = page.locator('input[type=date]');
  await expect(picker).toHaveAttribute('max', '2026-10-29');
  await picker.fill('2026-10-29');
  await app.getButton('Done').click();
  await expect(app.getButton(/Thu 18:30 until Fri 08:30/)).toContainText(
    'Pınar',
  );
});

test('the roster offers a taxi that can be called, and 112', async ({
  server,
  app,
}) => {
  await addPlaces(server, 'taxi', [
    { name: 'No Phone', ...getPointNorth(10) },
    {
      name: 'Closed',
      ...getPointNorth(20),
      phone: '4440123',
      hours: createDailyHours('08:00', '18:00'),
    },
    { name: 'Gece Taksi', ...getPointNorth(900), phone: '+902585550199' },
  ]);
  await app.open({ link: 'duty' });
  await app.getButton('Call Gece Taksi').click();
  await app.getButton('Call 112 Emergency').click();
  expect((await app.getControls()).opened).toEqual([
    'tel:112',
    'tel:+902585550199',
  ]);
});

test('a pharmacy’s page shows its next shift and the shift note', async ({
  server,
  app,
}) => {
  const [sifa] = await addPharmacies(server);
  await addShift(
    server,
    sifa,
    '2026-10-17 18:30',
    '2026-10-18 08:30',
    'Ring twice',
  );
  await app.open({ link: `places/${sifa.id}` });
  await expect(
    app.getText('On duty 17 Oct 18:30 until 18 Oct 08:30'),
  ).toBeVisible();
  await expect(app.getText('Ring twice')).toBeVisible();
});

test('filtered pharmacies appear above the keyboard', async ({
  server,
  app,
  page,
}) => {
  const pharmacies = await addPlaces(
    server,
    'pharmacy',
    Array.from({ length: 12 }, (_, index) => ({ name: `Eczane ${index}` })),
  );
  for (const pharmacy of pharmacies.slice(0, 3)) {
    await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');
  }
  await page.setViewportSize({ width: 390, height: 480 });
  await app.open({ link: 'duty' });
  await app.getSearchBox('Filter by name').fill('11');
  await expect(app.getButton(/^Eczane 11/)).toBeInViewport({ ratio: 1 });
});
