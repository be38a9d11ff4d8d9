import { getDistanceMetres } from '@civar/domain/distance';
import { fixedGeocoder } from '../../dev/standIns/geocoder.js';
import { offsetPoint } from '../../dev/town/offset.js';
import {
  addPlace,
  addShift,
  createSolidImage,
} from '../support/factories/guide.js';
import { addOwnedHotel } from '../support/factories/manage.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { startAppDriver } from './support/appDriver.js';
import { openHubTile } from './support/manage.js';
import { expect, expectAccessible, test } from './support/test.js';

test.use({ serverOptions: { geocoder: fixedGeocoder } });

const getPublicPlace = async (server, { id }) =>
  (await server.api.get(`/places/${id}`)).body;

async function openEditor(app, place, member) {
  await app.open({ as: member, link: `places/${place.id}` });
  await app.getButton('Edit').click();
}

async function saveForm(app) {
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
}

test('Acceptance 2: admin creates a place', async ({ server, app, page }) => {
  await app.open({ as: await addAdmin(server), spot: [0, 0] });
  await openHubTile(app, 'Places');
  await app.getButton('Add a place').first().click();
  await app.getField('Name').fill('Ada Otel');
  await app.getButton('Category').click();
  await app.getRadio('Hotels').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getField('Address').fill('Hamam Caddesi 12');
  await app.getButton('Find on map').click();
  await expect(app.getText('The door was found')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Map/ })).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Publish').click();
  await expect(app.getButton(/^Ada Otel/)).toContainText('Published');

  await app.getButton('Back').click();
  await expect(app.getButton('Places: 1 published')).toBeVisible();
  await app.getButton('Back').click();
  await app.getTab('Guide').click();
  await app.getButton(/^Hotels/).click();
  await app.getRadio('Nearest').click();
  await expect(app.getButton(/^Ada Otel/)).toContainText('354 m');
});

test('Acceptance 10: owner edit approval', async ({ server, app, browser }) => {
  const { hotel, owner } = await addOwnedHotel(server);
  await openEditor(app, hotel, owner);
  await app.getField('Phone').fill('555 01 99');
  await app.getButton('Send for approval').click();
  await expect(app.getText('Sent for approval')).toBeVisible();
  await app.relaunch();
  await app.openLink(`places/${hotel.id}`);
  await app.getButton('Call').click();
  expect(await app.getLastOpened()).toBe('tel:+902585550112');

  const adminPage = await browser.newPage({ reducedMotion: 'reduce' });
  const adminApp = await startAppDriver(adminPage, server);
  await adminApp.open({ as: await addAdmin(server) });
  await openHubTile(adminApp, 'Owner edits: 1');
  await adminApp.getButton(/^Kaplıca Otel/).click();
  await expect(adminApp.getText(/^0258/)).toHaveText([
    '0258 555 01 12',
    '0258 555 01 99',
  ]);
  await adminApp.getButton('Approve').click();
  await adminApp.getButton('Approve edit').click();
  await expect(adminApp.getText('The owner has been notified.')).toBeVisible();
  await adminPage.close();
  await adminApp.stop();

  await app.pullToRefresh();
  await expect(async () => {
    await app.getButton('Call').click();
    expect(await app.getLastOpened()).toBe('tel:+902585550199');
  }).toPass();
});

test('an owner has no Edit button on another place', async ({
  server,
  app,
}) => {
  const { hotel, owner } = await addOwnedHotel(server);
  const otherHotel = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  await app.open({ as: owner, link: `places/${hotel.id}` });
  await expect(app.getButton('Edit')).toBeVisible();
  await app.openLink(`places/${otherHotel.id}`);
  await expect(app.getHeading('Ada Otel')).toBeVisible();
  await expect(app.getButton('Edit')).toBeHidden();
});

test('a pin taken from the position can be moved on the map', async ({
  server,
  app,
  page,
}) => {
  const { hotel } = await addOwnedHotel(server);
  await openEditor(app, hotel, await addAdmin(server));
  await app.setControls({ spot: [0, 1000] });
  await app.getButton('I’m here now').click();
  await expect(app.getText('Pinned where you are')).toBeVisible();
  const map = page.getByRole('img', { name: /^Map\. Tap/ });
  const { width, height } = await map.boundingBox();
  // The drawn map has its pin at (50%, 60%) and 1.5 m per pixel.
  await map.click({ position: { x: width / 2 + 40, y: height * 0.6 } });
  await saveForm(app);

  const expectedPin = offsetPoint(server.area.center, [60, 1000]);
  expect(
    getDistanceMetres(await getPublicPlace(server, hotel), expectedPin),
  ).toBeLessThan(3);
});

test('split overnight hours are copied to another day', async ({
  server,
  app,
  page,
}) => {
  const lunch = { open: '11:00', close: '14:00' };
  const { hotel } = await addOwnedHotel(server, { hours: { fri: [lunch] } });
  await openEditor(app, hotel, await addAdmin(server));
  await app.getButton(/^Friday/).click();
  await app.getButton('Add hours after a break').click();
  await app.getButton('Closes: 18:00').click();
  await app.getField('Pick a time').fill('02:00');
  await page
    .getByRole('dialog', { name: 'Pick a time' })
    .getByText('Done')
    .click();
  await expect(app.getText('Closes the next day.')).toBeVisible();
  await app.getCheckbox('Saturday').click();
  await app.getButton('Done').click();
  await saveForm(app);

  const periods = [lunch, { open: '15:00', close: '02:00' }];
  const { hours } = await getPublicPlace(server, hotel);
  expect(hours).toEqual({ fri: periods, sat: periods });
});

test('uploaded photos are saved in the chosen order', async ({
  server,
  app,
  page,
}) => {
  const { hotel } = await addOwnedHotel(server);
  const uploads = [];
  page.on('response', response => {
    if (response.url().endsWith('/api/images')) {
      uploads.push(response.json());
    }
  });
  const buffer = await createSolidImage().png().toBuffer();
  await openEditor(app, hotel, await addAdmin(server));
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Add photos').click();
  await (
    await fileChooser
  ).setFiles(
    ['a.png', 'b.png', 'c.png'].map(name => ({
      name,
      buffer,
      mimeType: 'image/png',
    })),
  );
  await app.getButton('Move up: Photo 3').click();
  await app.getButton('Remove: Photo 1').click();
  await saveForm(app);

  const [, second, third] = await Promise.all(uploads);
  const { photos } = await getPublicPlace(server, hotel);
  expect(photos).toEqual([third.url, second.url]);
});

test('granting ownership does not conflict with unsaved input', async ({
  server,
  app,
}) => {
  const hotel = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const member = await addMember(server);
  await openEditor(app, hotel, await addAdmin(server));
  await app.getField('Name').fill('Yeni Otel');
  await app.getField('Owner’s e-mail').fill(member.email);
  await app.getButton('Add owner').click();
  await expect(app.getButton('Remove Deniz Arslan')).toBeVisible();
  await expect(app.getText('Someone else changed')).toBeHidden();
  await saveForm(app);
  expect((await getPublicPlace(server, hotel)).name).toBe('Yeni Otel');
});

test('hiding a pharmacy on duty explains the refusal', async ({
  server,
  app,
}) => {
  const pharmacy = await addPlace(server, 'pharmacy', { name: 'Şifa' });
  await addShift(server, pharmacy, '2026-10-15 09:00', '2026-10-16 09:00');
  await openEditor(app, pharmacy, await addAdmin(server));
  await app.getButton('Hide from the guide').click();
  await app.getButton('Hide').click();
  await expect(app.getText('Remove its unfinished duty shifts')).toBeVisible();
});

test('a new category appears in the Guide in its chosen position', async ({
  server,
  app,
}) => {
  await app.open({ as: await addAdmin(server) });
  await openHubTile(app, 'Categories');
  await app.getButton('Add a category').click();
  await app.getField('Name').fill('Tea gardens');
  await app.getButton('Kind').click();
  await app.getRadio('Restaurant').click();
  await saveForm(app);
  await app.getButton('Move up: Tea gardens').click();
  await app.getButton('Back').click();
  await expect(app.getHeading('Manage')).toBeVisible();
  await app.getButton('Back').click();
  await app.getTab('Guide').click();
  await expect(app.getButton(/^(Tea gardens|Sightseeing)/)).toContainText([
    'Tea gardens',
    'Sightseeing',
  ]);
});
