import { WEEKDAYS } from '@civar/domain/hours';
import { addOwnedHotel } from '../support/factories/manage.js';
import { expect, test } from './support/test.js';

test('closing the sheet copies the hours to the selected days', async ({
  server,
  app,
}) => {
  const { hotel, owner } = await addOwnedHotel(server, { hours: { mon: [] } });
  await app.open({ as: owner, link: `places/${hotel.id}` });
  await app.getButton('Edit').click();
  await app.getButton(/^Monday/).click();
  await app.getRadio('24 hours').click();
  await app.getCheckbox('Every day').click();
  await app.getButton('Close').click();

  await expect(app.getButton(/Open 24 hours$/)).toHaveCount(WEEKDAYS.length);
});
