import { getPointNorth } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { createWorkbook } from '../support/files.js';
import { addPharmacies } from './support/pharmacies.js';
import {
  listSavedShifts,
  navigateToRoster,
  openRoster,
  pickTime,
} from './support/roster.js';
import { expect, test } from './support/test.js';

let yeniPinar;

test.beforeEach(async ({ server, app }) => {
  await addPharmacies(server);
  yeniPinar = await addPlace(server, 'pharmacy', {
    name: 'Yeni Pınar Eczanesi',
  });
  await openRoster(server, app);
  await app.getButton('Import roster').click();
});

async function previewLines(app, lines) {
  await app.getField('Dates and pharmacies').fill(lines.join('\n'));
  await app.getButton('Preview').click();
}

async function pickFile(page, app, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton(/^Choose a file/).click();
  await (
    await fileChooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('a month’s roster is pasted, resolved in place and imported', async ({
  server,
  app,
}) => {
  const names = ['ŞİFA', 'Pinar Ecz.', '*Güneş Eczanesi*'];
  await previewLines(app, [
    '[15.10.2026 14:32] Ecz. Ayşe Kaya: Kasım nöbet listesi 💊',
    ...Array.from(
      { length: 30 },
      (_, index) => `${index + 1} Kasım ${names[index % 3]}`,
    ),
    '1 Kasım Şifa 18:00-09:00',
  ]);
  await expect(app.getButton('Import 20 shifts')).toBeDisabled();

  await app.getRadio('Yeni Pınar Eczanesi').first().click();
  await app.getButton('Skip row').click();
  await app.getButton('Import 30 shifts').click();

  await expect(app.getHeading('Sunday 1 November')).toBeVisible();
  const shifts = await listSavedShifts(server);
  expect(shifts).toHaveLength(30);
  expect(shifts.slice(-3)).toEqual([
    'Şifa Eczanesi | 11-28 09:00 | 11-29 09:00',
    'Yeni Pınar Eczanesi | 11-29 09:00 | 11-30 09:00',
    'Güneş Eczanesi | 11-30 09:00 | 12-01 09:00',
  ]);
});

test('hours edited on one row apply to the similar rows', async ({
  server,
  app,
  page,
}) => {
  await previewLines(app, [
    "Nöbetler 18:30'da başlar",
    '1 Kasım Şifa',
    '2 Kasım Güneş',
  ]);
  await app.getButton('Edit times').first().click();
  await pickTime(page, app.getButton(/^Starts, time/), '18:30');
  await app.getButton('Apply').click();
  await app.getButton('Import 2 shifts').click();

  await expect(app.getText('2 shifts imported')).toBeVisible();
  expect(await listSavedShifts(server)).toEqual([
    'Şifa Eczanesi | 11-01 18:30 | 11-02 09:00',
    'Güneş Eczanesi | 11-02 18:30 | 11-03 09:00',
  ]);
});

test('a workbook fills in the phone that a pharmacy lacks', async ({
  server,
  app,
  page,
}) => {
  const workbook = await createWorkbook([
    ['Nöbet Tarihi', 'Eczane Adı', 'Tel'],
    [new Date('2026-11-01Z'), 'YENİ PINAR', '555 01 99'],
  ]);
  await pickFile(page, app, 'kasim.xlsx', workbook);
  await expect(app.getSwitch('Fill in missing details')).toBeChecked();
  await app.getButton('Import 1 shift').click();

  await expect(app.getText('Details added to 1 pharmacy')).toBeVisible();
  const { body } = await server.api.get(`/places/${yeniPinar.id}`);
  expect(body.phone).toBe('+902585550199');
});

test('a pharmacy missing from the guide is added from its row', async ({
  server,
  app,
}) => {
  const point = getPointNorth(9000);
  await previewLines(app, [
    'Tarih;Eczane;Tel;Enlem;Boylam',
    `1.11.2026;ZENCEFİL;555 01 77;${point.lat};${point.lng}`,
  ]);
  await app.getButton('Add as a new pharmacy').click();
  await app.getButton('Publish').click();
  await app.getButton('Import 1 shift').click();

  await expect(app.getText('1 shift imported')).toBeVisible();
  const { body } = await server.api.get('/places?q=zencefil');
  expect(body.items).toMatchObject([
    { name: 'Zencefil Eczanesi', phone: '+902585550177', ...point },
  ]);
});

test('a file with no pharmacy column names the missing heading', async ({
  app,
  page,
}) => {
  await pickFile(
    page,
    app,
    'kasim.csv',
    Buffer.from('Tarih;Tel\n1.11.2026;5550112'),
  );
  await expect(app.getText('Head it “Eczane” or “Pharmacy”.')).toBeVisible();
});

test('a shift saved after the preview blocks the whole import', async ({
  server,
  app,
}) => {
  await previewLines(app, ['1 Kasım Şifa', '2 Kasım Yeni Pınar']);
  await expect(app.getButton('Import 2 shifts')).toBeEnabled();
  await addShift(server, yeniPinar, '2026-11-02 18:00', '2026-11-03 08:00');
  await app.getButton('Import 2 shifts').click();

  await expect(
    app.getText('Already on duty Mon 2 Nov · 18:00 – 08:00'),
  ).toBeVisible();
  expect(await listSavedShifts(server)).toHaveLength(1);
});

test('pasted text survives a restart', async ({ app }) => {
  await app.getField('Dates and pharmacies').fill('1 Kasım Şifa');
  await app.relaunch();
  await navigateToRoster(app);
  await app.getButton('Import roster').click();

  await expect(app.getField('Dates and pharmacies')).toHaveValue(
    '1 Kasım Şifa',
  );
});
