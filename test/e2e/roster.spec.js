import { addShift } from '../support/factories/guide.js';
import { addPharmacies } from './support/pharmacies.js';
import { listSavedShifts, openRoster, pickTime } from './support/roster.js';
import { expect, test } from './support/test.js';

const TODAY_SHIFT = 'Şifa Eczanesi | 10-15 09:00 | 10-16 09:00';

test.beforeEach(async ({ server, app }) => {
  const [sifa] = await addPharmacies(server);
  await addShift(server, sifa, '2026-10-15 09:00', '2026-10-16 09:00');
  await openRoster(server, app);
});

test('Acceptance 7: duty now (an overlapping shift is rejected)', async ({
  server,
  app,
  page,
}) => {
  await app.getButton('Add shift').click();
  await app.getButton('Pharmacy').click();
  await app.getRadio(/^Şifa/).click();
  await pickTime(page, app.getButton(/^Starts, time/), '18:30');
  await app.getButton('Save').click();

  await expect(
    app.getText('Shifts for the same pharmacy may not overlap.'),
  ).toBeVisible();
  await expect(app.getText('Şifa Eczanesi is already on duty')).toBeVisible();
  await expect(app.getText('Thu 15 Oct · 09:00 – 09:00')).toBeVisible();
  expect(await listSavedShifts(server)).toEqual([TODAY_SHIFT]);
});

test('a shift added in a gap runs from handover to handover', async ({
  server,
  app,
}) => {
  await app.getButton('Add shift: Friday 16 October').click();
  await app.getButton('Pharmacy').click();
  await app.getRadio(/^Pınar/).click();
  await app.getButton('Save').click();

  await expect(app.getHeading('17–29 October')).toBeVisible();
  expect(await listSavedShifts(server)).toEqual([
    TODAY_SHIFT,
    'Pınar Eczanesi | 10-16 09:00 | 10-17 09:00',
  ]);
});

test('shortening a shift marks the uncovered night', async ({ app, page }) => {
  await app.getButton(/^Şifa/).click();
  await pickTime(page, app.getButton(/^Ends, time/), '23:00');
  await app.getButton('Save').click();

  await expect(
    app.getText('No pharmacy is on duty after 23:00.'),
  ).toBeVisible();
});

test('removing a shift turns its day into a gap', async ({ server, app }) => {
  await app.getButton(/^Şifa/).click();
  await app.getButton('Remove shift').click();
  await app.getButton('Remove').click();

  await expect(app.getHeading('15–29 October')).toBeVisible();
  expect(await listSavedShifts(server)).toEqual([]);
});

test('a gap is filled with one tap a day', async ({ server, app, page }) => {
  await app.getButton('Fill in').click();
  await pickTime(page, app.getButton(/^Starts/), '18:30');
  await app.getButton(/^Pınar/).click();
  await app.getButton(/^Şifa/).click();
  await app.getButton('Undo').click();
  await app.getButton(/^Güneş/).click();
  await app.getButton('Review 2 shifts').click();
  await app.getButton('Import 2 shifts').click();

  await expect(app.getHeading('18–29 October')).toBeVisible();
  expect(await listSavedShifts(server)).toEqual([
    TODAY_SHIFT,
    'Pınar Eczanesi | 10-16 18:30 | 10-17 09:00',
    'Güneş Eczanesi | 10-17 18:30 | 10-18 09:00',
  ]);
});
