import { seedDemoTown } from '../../dev/town/index.js';
import { addPlace } from '../support/factories/guide.js';
import { test } from './fixtures.js';

const LONGEST_NAME =
  'Şehit Öğretmen Sebahattin Abdülkadir Hacımustafaoğlu Cumhuriyet Meydanı Kaplıca';

test('searching the demo town', async ({ server, app, takeScreenshot, t }) => {
  await seedDemoTown(server.services);
  await addPlace(server, 'hotel', { name: LONGEST_NAME });
  await app.open();
  await app.getButton(t('location.nearestFirst')).click();
  await app.getButton(t('search.title')).click();
  const field = app.getSearchBox(t('search.title'));
  await takeScreenshot('search-first');
  await field.fill('kaplica');
  await takeScreenshot('search-results', { height: 1300 });
  await field.fill('eczane');
  await takeScreenshot('search-duty');
  await field.fill('kaplca');
  await takeScreenshot('search-empty');
  await app.setOffline(true);
  await field.fill('hamam');
  await takeScreenshot('search-offline');
  await field.fill('');
  await takeScreenshot('search-recent');
});
