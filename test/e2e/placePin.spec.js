import { getPointNorth } from '../support/area.js';
import { addPlaces } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { openHubTile } from './support/manage.js';
import { expect, test } from './support/test.js';

test('an ambiguous address is resolved by choosing a street', async ({
  server,
  app,
}) => {
  const village = getPointNorth(8000);
  await addPlaces(server, 'hotel', [
    { name: 'Ada Otel', address: 'Dere Sokak 1', ...getPointNorth(300) },
    { name: 'Köy Otel', address: 'Dere Sokak 2', ...village },
  ]);
  await app.open({ as: await addAdmin(server) });
  await openHubTile(app, 'Places');
  await app.getButton('Add a place').click();
  await app.getField('Address').fill('Dere Sk. No:5');
  await app.getButton('Find on map').click();
  await expect(app.getText('Several streets have this name')).toBeVisible();

  await app.getRadio(/8.0 km from the centre/).click();
  await expect(app.getField('Latitude')).toHaveValue(village.lat.toFixed(6));
});
