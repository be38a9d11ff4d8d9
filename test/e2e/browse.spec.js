import { parseAreaTime, getPointNorth } from '../support/area.js';
import {
  addImage,
  addPlace,
  addPlaces,
  createDailyHours,
} from '../support/factories/guide.js';
import { expect, expectAccessible, test } from './support/test.js';

const addHotels = server =>
  addPlaces(server, 'hotel', [
    {
      name: 'Zafer Otel',
      ...getPointNorth(300),
      hours: createDailyHours('08:00', '22:00'),
    },
    {
      name: 'Çınar Otel',
      ...getPointNorth(1250),
      rating_avg: 4.8,
      rating_count: 9,
    },
    {
      name: 'Cem Otel',
      ...getPointNorth(800),
      hours: createDailyHours('09:00', '18:00'),
    },
  ]);

const expectOrder = (app, ...names) =>
  expect(app.getButton(/ Otel/)).toContainText(names);

test('Acceptance 1: empty category', async ({ app, page }) => {
  await app.open();
  await app.getTab('Guide').click();
  await expectAccessible(page);
  await app.getButton(/^Restaurants/).click();
  await expect(app.getText('No places in this category yet.')).toBeVisible();
  await app.getButton('Back to Guide').click();
  await expect(app.getHeading('Guide')).toBeVisible();
});

test('Acceptance 3: nearest sort without location', async ({
  server,
  app,
  page,
}) => {
  await addHotels(server);
  await app.open({ location: 'denied', spot: [0, 0] });
  await app.getButton('Hotels').click();
  await app.getRadio('Nearest').click();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await expect(app.getRadio('A–Z')).toBeChecked();
  await expectOrder(app, 'Cem', 'Çınar', 'Zafer');
  await expectAccessible(page);
  await app.getButton('Open Settings').click();
  expect(await app.getLastOpened()).toBe('app-settings:');

  await app.setControls({ location: 'found' });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expectOrder(app, 'Zafer', 'Cem', 'Çınar');
});

test('location that is off or slow says so, and can be retried', async ({
  server,
  app,
}) => {
  await addHotels(server);
  await app.open({ location: 'off', spot: [0, 0], accuracy: 2000 });
  await app.getButton('Hotels').click();
  await app.getRadio('Nearest').click();
  await expect(app.getText('location is switched off')).toBeVisible();
  await app.setControls({ location: 'timeout' });
  await app.getButton('Retry').click();
  await expect(app.getText('wasn’t found in time')).toBeVisible();
  await app.setControls({ location: 'found' });
  await app.getButton('Retry').click();
  await expect(app.getButton(/^Zafer/)).toContainText('~1.0 km');
});

test('lists sort and filter, ask for location only when needed, and remember', async ({
  server,
  app,
}) => {
  await addHotels(server);
  await app.open({ spot: [0, 0] });
  await app.getButton('Hotels').click();
  await app.getRadio('Top rated').click();
  await expectOrder(app, 'Çınar', 'Cem', 'Zafer');
  expect((await app.getControls()).locationPrompts).toBe(0);

  await app.getRadio('Nearest').click();
  await expectOrder(app, '300 m', '800 m', '1.3 km');
  await app.getCheckbox('Open now').click();
  await expect(app.getButton(/ Otel/)).toHaveText([/Zafer/]);

  await app.relaunch();
  await app.getButton('Hotels').click();
  await expectOrder(app, 'Zafer', 'Cem', 'Çınar');
  expect((await app.getControls()).locationPrompts).toBe(0);
});

test('a status changes by itself as time passes', async ({ server, app }) => {
  await addHotels(server);
  await app.open();
  await app.getButton('Hotels').click();
  const zafer = app.getButton(/^Zafer/);
  await expect(zafer).toContainText('Open · closes 22:00');
  await app.setTime(parseAreaTime('2026-10-15 21:40'));
  await expect(zafer).toContainText('Closes in 20 min');
  await app.setTime(parseAreaTime('2026-10-15 22:00'));
  await expect(zafer).toContainText('Closed · opens tomorrow 08:00');
  await app.setControls({ language: 'tr' });
  await expect(zafer).toContainText('Kapalı · yarın 08:00’de açılır');
});

test('a place can be called, found, shared and saved', async ({
  server,
  app,
  page,
}) => {
  const { id } = await addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    description: '<script>alert(1)</script>',
    address: 'Hamam Caddesi 12',
    landmark: 'Beside the baths',
    phone: '+902585550112',
    hours: createDailyHours('08:00', '22:00'),
    photos: [await addImage(server), await addImage(server)],
  });
  await app.open({ link: `places/${id}`, map: 'failing' });
  await expect(app.getText('<script>alert(1)</script>')).toBeVisible();
  await expect(app.getText('Hamam Caddesi 12')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Next photo').click();
  await expect(app.getText('2 / 2')).toBeVisible();

  await app.getButton('Call').click();
  expect(await app.getLastOpened()).toBe('tel:+902585550112');
  await app.getButton('Share').click();
  expect(await app.getLastOpened()).toBe(
    `Kaplıca Otel\nBeside the baths\n0258 555 01 12\nhttps://civar.example/places/${id}`,
  );
  await app.getButton('Save').click();

  await app.setControls({ language: 'tr' });
  await app.getButton('Yol tarifi').click();
  await app.getRadio('Arabayla').click();
  await expectAccessible(page);
  await app.getButton('Haritada aç').click();
  expect(await app.getLastOpened()).toBe(
    'https://maps.apple.com/?daddr=37.900000,29.100000&dirflg=d',
  );

  await app.getButton('Geri').click();
  await app.getTab('Rehber').click();
  await app.getButton('Kaydedilen yerler').click();
  await expect(app.getButton(/^Kaplıca Otel/)).toBeVisible();
});

test('a place with only a name and a point has no empty part', async ({
  server,
  app,
}) => {
  const { id } = await addPlace(server, 'taxi', { name: 'Çarşı Taksi' });
  await app.open({ link: `places/${id}`, map: 'none' });
  await expect(app.getButton('Directions')).toBeVisible();
  await expect(app.getButton('Call')).toBeHidden();
  await expect(app.getHeading()).toHaveText(['Çarşı Taksi', 'Location']);
});

test('distances can be measured from a place, with no permission', async ({
  server,
  app,
}) => {
  const [, cinar] = await addHotels(server);
  await app.open({ link: `places/${cinar.id}`, location: 'denied' });
  await expectOrder(app, '450 m away', '950 m away');
  await app.getSwitch('Measure from here').click();
  await app.getButton('Back').click();
  await app.getButton('Hotels').click();
  await expect(app.getText('Distances from Çınar Otel')).toBeVisible();
  await expectOrder(app, 'Çınar', '450 m', '950 m');
  await app.getButton('Reset').click();
  await expectOrder(app, 'Cem', 'Çınar', 'Zafer');
  expect((await app.getControls()).locationPrompts).toBe(0);
});
