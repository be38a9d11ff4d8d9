import { sql } from 'kysely';
import { seedNews } from '../../dev/town/news/index.js';
import { seedPlaces } from '../../dev/town/places/index.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { addAdmin } from '../support/factories/members.js';
import { addArticle, addAuthor } from '../support/factories/news.js';
import { test } from './fixtures.js';

const LONGEST_NAME =
  'Prof. Dr. Sebahattin Abdülkadir Hacımustafaoğlu Karaosmanoğlu Büyükçekmeceligil';

test('editing articles and authors', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  const pressButton = key => app.getButton(t(key)).click();
  const openTile = key => app.getButton(RegExp(`^${t(key)}:`)).click();
  await sql.raw(CREATE_STEPS_TABLE).execute(server.db);
  await seedPlaces(server.services);
  await server.awaitWrite(seedNews(server.services));
  const author = await addAuthor(server, { name: LONGEST_NAME });
  await addArticle(server, {
    type: 'story',
    title: LONGEST_NAME,
    author_id: author.id,
    status: 'draft',
  });
  await app.open({ as: await addAdmin(server) });
  await app.getTab(t('tabs.profile')).click();
  await pressButton('manage.title');
  await takeScreenshot('editor-hub');

  await openTile('news.segments.stories');
  await takeScreenshot('editor-list');
  await app.getButton(/^The woman who keeps/).click();
  await takeScreenshot('editor-text');
  await app
    .getField(t('manageArticles.caption'))
    .first()
    .scrollIntoViewIfNeeded();
  await takeScreenshot('editor-image');
  await pressButton('manageArticles.preview');
  await takeScreenshot('editor-preview');
  await pressButton('manageArticles.closePreview');
  await pressButton('manageArticles.next');
  await takeScreenshot('editor-published', { height: 1450 });
  await pressButton('common.back');
  await pressButton('common.back');

  await pressButton('manageArticles.story.new');
  await takeScreenshot('editor-new');
  await app.getField(t('manageArticles.title')).fill(LONGEST_NAME);
  await pressButton('manageArticles.next');
  await pressButton('manageAuthors.new');
  await takeScreenshot('editor-new-author');
  await pressButton('common.close');
  await app.getRadio(t('manageArticles.timing.later')).click();
  await takeScreenshot('editor-schedule', { height: 1150 });
  await pressButton('common.back');
  await pressButton('common.back');
  await app.getButton(t('manageArticles.resume')).scrollIntoViewIfNeeded();
  await takeScreenshot('editor-unsent');
  await pressButton('common.back');

  await openTile('news.segments.authors');
  await takeScreenshot('editor-authors');
  await app.getButton(/^Elif/).click();
  await takeScreenshot('editor-author', { height: 950 });
});
