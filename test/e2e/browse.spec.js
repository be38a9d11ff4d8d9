import { parseAreaTime } from '../support/area.js';
import { addPlace } from '../support/factories/guide.js';
import { addHotels, expectHotelOrder } from './support/hotels.js';
import { expect, expectAccessible, test } from './support/test.js';

async function openHotelList(server, app, controls) {
  await addHotels(server);
  await app.open({ spot: [0, 0], ...controls });
  await app.getButton('Hotels').click();
}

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
  await openHotelList(server, app, { location: 'denied' });
  await app.getRadio('Nearest').click();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await expect(app.getRadio('A–Z')).toBeChecked();
  await expectHotelOrder(app, 'Cem', 'Çınar', 'Zafer');
  await expectAccessible(page);
  await app.getButton('Open Settings').click();
  expect(await app.getLastOpened()).toBe('app-settings:');
});

test('a permission granted in Settings applies on resume', async ({
  server,
  app,
  page,
}) => {
  await openHotelList(server, app, { location: 'denied' });
  await app.getRadio('Nearest').click();
  await app.getButton('Open Settings').click();
  await app.setControls({ location: 'found' });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expectHotelOrder(app, 'Zafer', 'Cem', 'Çınar');
});

test('the location banner names the cause of each failure', async ({
  server,
  app,
}) => {
  await openHotelList(server, app, { location: 'off' });
  await app.getRadio('Nearest').click();
  await expect(app.getText('location is switched off')).toBeVisible();
  await app.setControls({ location: 'timeout' });
  await app.getButton('Retry').click();
  await expect(app.getText('wasn’t found in time')).toBeVisible();
});

test('a coarse position gives approximate distances', async ({
  server,
  app,
}) => {
  await openHotelList(server, app, { accuracy: 2000 });
  await app.getRadio('Nearest').click();
  await expect(app.getButton(/^Zafer/)).toContainText('~1.0 km');
});

test('only the nearest sort requests the location', async ({ server, app }) => {
  await openHotelList(server, app);
  await app.getRadio('Top rated').click();
  await expectHotelOrder(app, 'Çınar', 'Cem', 'Zafer');
  expect((await app.getControls()).locationPrompts).toBe(0);
  await app.getRadio('Nearest').click();
  await expectHotelOrder(app, '300 m', '800 m', '1.3 km');
  expect((await app.getControls()).locationPrompts).toBe(1);
});

test('the sort is restored after a relaunch without a prompt', async ({
  server,
  app,
}) => {
  await openHotelList(server, app);
  await app.getRadio('Nearest').click();
  await app.relaunch();
  await app.getButton('Hotels').click();
  await expectHotelOrder(app, 'Zafer', 'Cem', 'Çınar');
  expect((await app.getControls()).locationPrompts).toBe(0);
});

test('"Open now" hides closed places and unknown hours', async ({
  server,
  app,
}) => {
  await openHotelList(server, app);
  await app.getCheckbox('Open now').click();
  await expect(app.getButton(/ Otel/)).toHaveText([/Zafer/]);
});

test('"Open now" is not offered when no place has hours', async ({
  server,
  app,
}) => {
  await addPlace(server, 'hotel', { name: 'Ada Otel' });
  await app.open();
  await app.getButton('Hotels').click();
  await expect(app.getButton(/^Ada Otel/)).toBeVisible();
  await expect(app.getCheckbox('Open now')).toBeHidden();
});

test('a place with no address shows its distance from the centre', async ({
  server,
  app,
}) => {
  await openHotelList(server, app);
  await expect(app.getButton(/^Cem/)).toContainText('800 m from the centre');
});

test('pulling to refresh updates the position', async ({ server, app }) => {
  await openHotelList(server, app);
  await app.getRadio('Nearest').click();
  await expectHotelOrder(app, 'Zafer', 'Cem', 'Çınar');
  await app.setControls({ spot: [0, 2000] });
  await app.pullToRefresh();
  await expectHotelOrder(app, 'Çınar', 'Cem', 'Zafer');
});

test('the opening status updates as time passes', async ({ server, app }) => {
  await openHotelList(server, app);
  const hotelCard = app.getButton(/^Zafer/);
  await expect(hotelCard).toContainText('Open · closes 22:00');
  await app.setTime(parseAreaTime('2026-10-15 21:40'));
  await expect(hotelCard).toContainText('Closes in 20 min');
  await app.setTime(parseAreaTime('2026-10-15 22:00'));
  await expect(hotelCard).toContainText('Closed · opens tomorrow 08:00');
});

test('the interface follows the system language', async ({ server, app }) => {
  await openHotelList(server, app);
  await app.setControls({ language: 'tr' });
  await expect(app.getButton(/^Cem/)).toContainText(
    'Kapalı · yarın 09:00’da açılır',
  );
});
