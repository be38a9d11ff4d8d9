import { addPlace } from '../support/factories/guide.js';
import { expect, test } from './support/test.js';

/** Simulates the app's return to the foreground. */
const resumeApp = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('resuming the app offline keeps the data that no screen shows', async ({
  server,
  app,
  page,
}) => {
  const { id } = await addPlace(server, 'hotel', {
    name: 'Ada Otel',
    description: 'Two warm pools.',
  });
  await app.open({ link: `places/${id}` });
  await expect(app.getText('Two warm pools.')).toBeVisible();
  await app.getButton('Back').click();
  await expect(page.getByText('Two warm pools.')).toHaveCount(0);
  await app.setOffline(true);
  await resumeApp(page);
  await app.openLink(`places/${id}`);
  await expect(app.getText('Two warm pools.')).toBeVisible();
});

test('resuming the app refreshes the open screen', async ({
  server,
  app,
  page,
}) => {
  const { id } = await addPlace(server, 'hotel', {
    name: 'Ada Otel',
    description: 'Two warm pools.',
  });
  await app.open({ link: `places/${id}` });
  await expect(app.getText('Two warm pools.')).toBeVisible();
  await server.awaitWrite(
    server.db.updateTable('places').set({ description: 'A sauna.' }).execute(),
  );
  await resumeApp(page);
  await expect(app.getText('A sauna.')).toBeVisible();
});
