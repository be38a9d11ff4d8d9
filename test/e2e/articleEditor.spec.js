import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import {
  addArticle,
  addArticles,
  addAuthor,
} from '../support/factories/news.js';
import { listNotifications } from '../support/factories/notifications.js';
import { pickImage, selectText } from './support/articles.js';
import { openHubTile } from './support/manage.js';
import { expect, test } from './support/test.js';

async function openList(server, app, title) {
  const admin = await addAdmin(server);
  await app.open({ as: admin });
  await openHubTile(app, `${title}:`);
  return admin;
}

async function startStory(server, app) {
  await openList(server, app, 'Stories');
  await app.getButton('Write a story').first().click();
  await app.getField('Title').fill('The last coppersmith');
}

async function openArticle(server, app, fields) {
  const { id } = await addArticle(server, { title: 'Market day', ...fields });
  const admin = await openList(server, app, 'News');
  await app.getButton(/^Market day/).click();
  const loadArticle = async () =>
    (await admin.api.get(`/manage/articles/${id}`)).body;
  return { id, admin, loadArticle };
}

test('an admin writes and publishes a story', async ({ server, app, page }) => {
  await addAuthor(server);
  await addAuthor(server, { name: 'Deniz Kaya' });
  await addPlace(server, 'hotel', { name: 'Ada Otel' });
  const reader = await addMember(server);
  await startStory(server, app);
  await app.getField('Text').fill('He opens at dawn.');
  await selectText(app.getField('Text'), 'dawn');
  await app.getCheckbox('Bold').click();
  await page.keyboard.press('End');
  await pickImage(page, app.getButton('Insert a picture'));
  await app.getField('Caption').fill('The workshop');
  await app.getButton('Next').click();
  await app.getButton('Author').click();
  await app.getRadio('Elif Karaca').click();
  await pickImage(page, app.getButton('Add a picture'));
  await app.getButton('Link a place').click();
  await app.getRadio(/^Ada Otel/).click();
  await app.getSwitch('Notify readers').click();
  await app.getButton('Preview').click();
  await expect(app.getText('He opens at dawn.')).toBeVisible();
  await app.getButton('Back to editing').click();
  await app.getButton('Publish').click();

  await expect(app.getButton(/^The last coppersmith.*Published/)).toBeVisible();
  const [{ id }] = (await server.api.get('/articles?type=story')).body.items;
  expect((await server.api.get(`/articles/${id}`)).body).toMatchObject({
    body: expect.stringMatching(
      /^He opens at \*\*dawn\*\*\.\n\n!\[The workshop\]\(\S+\)$/,
    ),
    cover_url: expect.stringContaining('/api/images/'),
    author: { name: 'Elif Karaca' },
    places: [{ name: 'Ada Otel' }],
  });
  expect(await listNotifications(reader)).toMatchObject([{ target_id: id }]);
});

test('the first article of a town gets its author without losing text', async ({
  server,
  app,
}) => {
  await startStory(server, app);
  await app.getField('Text').fill('He opens at dawn.');
  await app.getButton('Next').click();
  await app.getButton('Save draft').click();
  await expect(app.getText('This is required.')).toBeVisible();
  await app.getButton('New author').click();
  await app.getField('Name').fill('Deniz Kaya');
  await app.getButton('Add author').click();
  await expect(app.getButton('Author: Deniz Kaya')).toBeVisible();
  await app.getButton('Save draft').click();
  await app.getButton(/^The last coppersmith.*Deniz Kaya.*Draft/).click();
  await expect(app.getField('Text')).toHaveValue('He opens at dawn.');
});

test('the only author of a town is preselected', async ({ server, app }) => {
  await addAuthor(server);
  await startStory(server, app);
  await app.getButton('Next').click();
  await expect(app.getButton('Author: Elif Karaca')).toBeVisible();
});

test('typing continues at the right position after each formatting button', async ({
  server,
  app,
  page,
}) => {
  await startStory(server, app);
  await page.keyboard.type('\nBring ');
  await app.getCheckbox('Bold').click();
  await page.keyboard.type('these ');
  await app.getCheckbox('Bold').click();
  await page.keyboard.type('things:\n');
  await app.getCheckbox('Bulleted list').click();
  await page.keyboard.type('tin\ncopper\n\nSee ');
  await app.getButton('Link').click();
  await app.getField('Web address').fill('example.com');
  await app.getButton('Add link').click();
  await expect(app.getField('Text')).toHaveValue(
    'Bring **these** things:\n• tin\n• copper\n\nSee [example.com](https://example.com)',
  );
});

test('the formatting buttons follow the cursor', async ({ server, app }) => {
  await openArticle(server, app, { body: 'It opens at **dawn** today.' });
  await selectText(app.getField('Text'), 'dawn');
  await expect(app.getCheckbox('Bold')).toBeChecked();
  await app.getField('Text').press('End');
  await expect(app.getCheckbox('Bold')).not.toBeChecked();
});

test('text typed just before leaving survives a restart', async ({
  server,
  app,
}) => {
  await openArticle(server, app);
  await app.getField('Text').fill('The market opens at nine.');
  await app.getButton('Back').click();
  await app.relaunch();
  await openHubTile(app, 'News:');
  await app.getButton(/^Market day.*Unsent changes/).click();
  await expect(app.getField('Text')).toHaveValue('The market opens at nine.');
});

test('an unsent story is resumed from the list', async ({ server, app }) => {
  await startStory(server, app);
  await app.getField('Text').fill('He opens at dawn.');
  await app.getButton('Back').click();
  await app.getButton('Continue').click();
  await expect(app.getField('Text')).toHaveValue('He opens at dawn.');
});

test('choosing the other editor’s value in a conflict loads the concurrent text', async ({
  server,
  app,
}) => {
  const { id, admin } = await openArticle(server, app);
  await app.getField('Text').fill('The market opens at nine.');
  await admin.api.put(`/articles/${id}`, { body: 'The market is closed.' });
  await app.getButton('Next').click();
  await app.getButton('Save').click();
  await app.getButton('Compare').click();
  await app.getRadio('Theirs').click();
  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await expect(app.getField('Text')).toHaveValue('The market is closed.');
});

test('an edit to a 100,000-character body changes nothing else', async ({
  server,
  app,
  page,
}) => {
  const body = Array(1000).fill('a'.repeat(98)).join('\n\n');
  const { loadArticle } = await openArticle(server, app, { body });
  await app.getField('Text').last().press('Control+End');
  await page.keyboard.type('!!');
  await app.getButton('Next').click();
  await app.getButton('Save').click();
  await expect(app.getText('Your article is updated')).toBeVisible();
  expect((await loadArticle()).body).toBe(`${body}!!`);
});

test('a scheduled article becomes public at its time', async ({
  server,
  app,
}) => {
  const { id, loadArticle } = await openArticle(server, app, {
    status: 'draft',
    published_at: null,
  });
  await app.getButton('Next').click();
  await app.getRadio('At a set time').click();
  await app.getButton('Schedule').click();
  await expect(app.getButton(/^Market day.*Scheduled/)).toBeVisible();
  expect((await server.api.get(`/articles/${id}`)).status).toBe(404);
  server.clock.set(new Date((await loadArticle()).published_at));
  expect((await server.api.get(`/articles/${id}`)).status).toBe(200);
});

test('an article published in the current minute is not shown as scheduled', async ({
  server,
  app,
}) => {
  await openArticle(server, app, { status: 'draft', published_at: null });
  server.clock.set(new Date(+server.clock.now() + 30_000));
  await app.getButton('Next').click();
  await app.getButton('Publish').click();
  await expect(app.getButton(/^Market day.*Published/)).toBeVisible();
});

test('unpublishing moves an article to the drafts', async ({ server, app }) => {
  const { id } = await openArticle(server, app);
  await app.getButton('Next').click();
  await app.getButton('Unpublish').click();
  await app.getButton('Move to drafts').click();
  await expect(app.getButton(/^Market day.*Draft/)).toBeVisible();
  expect((await server.api.get(`/articles/${id}`)).status).toBe(404);
});

test('the list combines search and status', async ({ server, app }) => {
  await addArticles(server, [
    { title: 'Çarşı reopens' },
    { title: 'Çarşı closes', status: 'draft' },
    { title: 'Road works', status: 'draft' },
  ]);
  await openList(server, app, 'News');
  await app.getRadio('Draft').click();
  await app.getSearchBox('Search this list').fill('carsi');
  await expect(app.getButton(/Elif Karaca/)).toHaveText([/Çarşı closes/]);
});

test('an author is created with a photo', async ({ server, app, page }) => {
  await openList(server, app, 'Authors');
  await app.getButton('New author').first().click();
  await app.getField('Name').fill('Deniz Kaya');
  await pickImage(page, app.getButton('Add a picture'));
  await expect(app.getButton('Change picture')).toBeVisible();
  await app.getButton('Save').click();
  await expect(app.getButton(/^Deniz Kaya/)).toBeVisible();
  expect((await server.api.get('/authors')).body.items).toMatchObject([
    { name: 'Deniz Kaya', photo_url: expect.stringContaining('/api/images/') },
  ]);
});

test('an author can be deleted only after their articles', async ({
  server,
  app,
}) => {
  await addArticle(server, { title: 'Market day' });
  await openList(server, app, 'Authors');
  await app.getButton(/^Elif Karaca/).click();
  await expect(app.getText('This author has 1 article')).toBeVisible();
  await expect(app.getButton('Delete author')).toHaveCount(0);
  await app.getButton('Show articles').click();
  await app.getButton(/^Market day/).click();
  await app.getButton('Next').click();
  await app.getButton('Delete article').click();
  await app.getButton('Delete').click();
  await expect(app.getText('No articles yet')).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('Delete author').click();
  await app.getButton('Delete').click();
  await expect(app.getText('No authors yet')).toBeVisible();
});
