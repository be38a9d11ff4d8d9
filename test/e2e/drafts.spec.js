import { addPlace } from '../support/factories/guide.js';
import { addAdmin } from '../support/factories/members.js';
import { openHubTile } from './support/manage.js';
import { expect, test } from './support/test.js';

const TYPED_NAME = 'Yeni Otel';

async function openEditor(app) {
  await openHubTile(app, 'Places');
  await app.getButton(/^Ada Otel/).click();
}

async function startDraft(server, app) {
  const hotel = await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const admin = await addAdmin(server);
  await app.open({ as: admin });
  await openEditor(app);
  await app.getField('Name').fill(TYPED_NAME);
  return { hotel, admin };
}

test('a draft survives a restart', async ({ server, app }) => {
  await startDraft(server, app);
  await app.relaunch();
  await openEditor(app);
  await expect(app.getText('Your draft is back')).toBeVisible();
  await expect(app.getField('Name')).toHaveValue(TYPED_NAME);
});

test('discarding a draft restores the saved values', async ({
  server,
  app,
}) => {
  await startDraft(server, app);
  await app.getButton('Back').click();
  await app.getButton(/^Ada Otel/).click();
  await app.getButton('Discard').click();
  await app.getButton('Discard changes').click();
  await expect(app.getField('Name')).toHaveValue('Ada Otel');
});

test('the end of a session removes drafts from storage', async ({
  server,
  app,
  page,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const { admin } = await startDraft(server, app);
  await expect.poll(readStorage).toContain(TYPED_NAME);
  await admin.api.post('/auth/sign-out');
  await app.getButton('Save').click();
  await expect(app.getText('This is for owners and editors')).toBeVisible();
  await expect.poll(readStorage).not.toContain(TYPED_NAME);
});

test('a conflict keeps both the typed and the concurrent change', async ({
  server,
  app,
}) => {
  const { hotel, admin } = await startDraft(server, app);
  await admin.api.put(`/places/${hotel.id}`, { landmark: 'By the bridge' });
  await app.getButton('Save').click();
  await expect(
    app.getText('Someone else changed this meanwhile'),
  ).toBeVisible();
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
  const { body } = await server.api.get(`/places/${hotel.id}`);
  expect(body).toMatchObject({ name: TYPED_NAME, landmark: 'By the bridge' });
});

test('a field that both users changed can take the other value', async ({
  server,
  app,
}) => {
  const { hotel, admin } = await startDraft(server, app);
  await app.getField('Phone').fill('555 01 99');
  await admin.api.put(`/places/${hotel.id}`, { name: 'Ada Palas' });
  await app.getButton('Save').click();
  await app.getButton('Compare').click();
  await expect(app.getText('Ada Palas')).toBeVisible();

  await app.getRadio('Theirs').click();
  await app.getButton('Done').click();
  await app.getButton('Save').click();
  await expect(app.getText('Saved')).toBeVisible();
  const { body } = await server.api.get(`/places/${hotel.id}`);
  expect(body).toMatchObject({ name: 'Ada Palas', phone: '+902585550199' });
});
