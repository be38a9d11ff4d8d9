import {
  addImage,
  addPlace,
  createDailyHours,
} from '../support/factories/guide.js';
import { addHotels, expectHotelOrder } from './support/hotels.js';
import { expect, expectAccessible, test } from './support/test.js';

async function openHotel(server, app, { fields, controls } = {}) {
  const hotel = await addPlace(server, 'hotel', {
    name: 'Kaplıca Otel',
    address: 'Hamam Caddesi 12',
    landmark: 'Beside the baths',
    phone: '+902585550112',
    hours: createDailyHours('08:00', '22:00'),
    ...fields,
  });
  await app.open({ link: `places/${hotel.id}`, ...controls });
  return hotel;
}

test('markup in a description renders as text', async ({ server, app }) => {
  const description = '<script>alert(1)</script>';
  await openHotel(server, app, { fields: { description } });
  await expect(app.getText(description)).toBeVisible();
});

test('the gallery advances to the next photo', async ({
  server,
  app,
  page,
}) => {
  const photos = [await addImage(server), await addImage(server)];
  await openHotel(server, app, { fields: { photos } });
  await app.getButton('Next photo').click();
  await expect(app.getText('2 / 2')).toBeVisible();
  await expectAccessible(page);
});

test('Share sends the name, landmark, phone and link', async ({
  server,
  app,
}) => {
  const { id } = await openHotel(server, app);
  await app.getButton('Share').click();
  expect(await app.getLastOpened()).toBe(
    `Kaplıca Otel\nBeside the baths\n0258 555 01 12\nhttps://civar.example/places/${id}`,
  );
});

test('a saved place is listed under Saved places', async ({ server, app }) => {
  await openHotel(server, app);
  await app.getButton('Save').click();
  await app.getButton('Back').click();
  await app.getTab('Guide').click();
  await app.getButton('Saved places').click();
  await expect(app.getButton(/^Kaplıca Otel/)).toBeVisible();
});

test('directions keep the decimal point in Turkish', async ({
  server,
  app,
  page,
}) => {
  await openHotel(server, app, { controls: { language: 'tr' } });
  await app.getButton('Yol tarifi').click();
  await app.getRadio('Arabayla').click();
  await expectAccessible(page);
  await app.getButton('Haritada aç').click();
  expect(await app.getLastOpened()).toBe(
    'https://maps.apple.com/?daddr=37.900000,29.100000&dirflg=d',
  );
});

test('directions default to driving beyond walking distance', async ({
  server,
  app,
}) => {
  await addHotels(server);
  await app.open({ spot: [0, 12_000] });
  await app.getButton('Hotels').click();
  await app.getRadio('Nearest').click();
  await app.getButton(/^Cem/).click();
  await app.getButton('Directions').click();
  await expect(app.getRadio('Driving')).toBeChecked();
});

test('the address and Directions remain when the map fails', async ({
  server,
  app,
}) => {
  await openHotel(server, app, { controls: { map: 'failing' } });
  await expect(app.getText('Hamam Caddesi 12')).toBeVisible();
  await expect(app.getButton('Directions')).toBeVisible();
});

test('a place with only a name and coordinates has no empty section', async ({
  server,
  app,
}) => {
  const { id } = await addPlace(server, 'taxi', { name: 'Çarşı Taksi' });
  await app.open({ link: `places/${id}`, map: 'none' });
  await expect(app.getButton('Directions')).toBeVisible();
  await expect(app.getButton('Call')).toBeHidden();
  await expect(app.getHeading()).toHaveText(['Çarşı Taksi', 'Location']);
});

test('"Measure from here" needs no location permission', async ({
  server,
  app,
}) => {
  const [, cinar] = await addHotels(server);
  await app.open({ link: `places/${cinar.id}`, location: 'denied' });
  await expectHotelOrder(app, '450 m away', '950 m away');
  await app.getSwitch('Measure from here').click();
  await app.getButton('Back').click();
  await app.getButton('Hotels').click();
  await expect(app.getText('Distances from Çınar Otel')).toBeVisible();
  await expectHotelOrder(app, 'Çınar', '450 m', '950 m');
  await app.getButton('Reset').click();
  await expectHotelOrder(app, 'Cem', 'Çınar', 'Zafer');
  expect((await app.getControls()).locationPrompts).toBe(0);
});

test('Back retraces a round trip through nearby places', async ({
  server,
  app,
}) => {
  const [zafer] = await addHotels(server);
  await app.open({ link: `places/${zafer.id}` });
  await app.getButton(/^Cem/).click();
  await app.getButton(/^Zafer/).click();
  for (const name of ['Cem Otel', 'Zafer Otel']) {
    await app.getButton('Back').click();
    await expect(app.getHeading(name).first()).toBeVisible();
  }
});
