import { seedDemoTown } from '../../dev/town/index.js';
import { parseAreaTime } from '../support/area.js';
import { addPlace, addShift } from '../support/factories/guide.js';
import { test } from './fixtures.js';

const LONGEST_NAME =
  'Şehit Öğretmen Sebahattin Abdülkadir Hacımustafaoğlu Cumhuriyet Meydanı Eczanesi';

test('browsing the demo town', async ({ server, app, takeScreenshot, t }) => {
  await seedDemoTown(server.services);
  await app.open();
  await takeScreenshot('home-first');
  await app.getButton(t('location.nearestFirst')).click();
  await takeScreenshot('home');
  await takeScreenshot('home-whole', { height: 2000 });
  await app.getTab(t('tabs.guide')).click();
  await takeScreenshot('guide');
  await app.getButton(RegExp(`^${t('categories.hotel.name')}`)).click();
  await takeScreenshot('place-list');
  await app.getButton(/^Kaplıca Otel/).click();
  await takeScreenshot('place');
  await takeScreenshot('place-whole', { height: 3000 });
  await app.getButton(t('place.save')).click();
  await app.getButton(t('place.directions')).click();
  await takeScreenshot('directions');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('common.back')).click();
  await app.getTab(t('tabs.guide')).click();
  await app.getButton(t('saved.title')).click();
  await takeScreenshot('saved-places');
  await app.getTab(t('tabs.guide')).click();
  await app.getButton(RegExp(`^${t('categories.pharmacy.name')}`)).click();
  await takeScreenshot('pharmacies');
  await takeScreenshot('pharmacies-whole', { height: 1500 });
  await app.getRadio(/18/).click();
  await takeScreenshot('pharmacies-day');
  await app.getRadio(t('dates.today')).click();
  await app.setOffline(true);
  await app.setTime(parseAreaTime('2026-10-16 08:35'));
  await takeScreenshot('pharmacies-last-hour');
});

test('an empty town, and one with bare places', async ({
  server,
  app,
  page,
  takeScreenshot,
  t,
}) => {
  let failRequest;
  const requestFailure = new Promise(resolve => (failRequest = resolve));
  await page.route('**/api/home', route =>
    requestFailure.then(() => route.abort()),
  );
  await app.open({ location: 'denied' });
  await takeScreenshot('state-loading');
  failRequest();
  await takeScreenshot('state-retry');
  await page.unroute('**/api/home');
  await app.getButton(t('common.retry')).click();
  await takeScreenshot('home-empty');
  await app.getButton(t('categories.hotel.short')).click();
  await takeScreenshot('state-empty');

  const name = LONGEST_NAME;
  await addPlace(server, 'hotel', { name });
  await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const pharmacy = await addPlace(server, 'pharmacy', { name });
  await addShift(server, pharmacy, '2026-10-15 21:30', '2026-10-16 08:30');
  await app.pullToRefresh();
  await app.getRadio(t('guide.sort.nearest')).click();
  await takeScreenshot('place-list-bare');
  await app.getButton(/^Şehit/).click();
  await takeScreenshot('place-bare');
  await app.openLink('duty');
  await takeScreenshot('pharmacies-bare');
});
