import { sql } from 'kysely';
import { seedNews } from '../../dev/town/news/index.js';
import { seedPlaces } from '../../dev/town/places/index.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { addArticles, addAuthor } from '../support/factories/news.js';
import { test } from './fixtures.js';

const LONGEST_NAME =
  'Prof. Dr. Sebahattin Abdülkadir Hacımustafaoğlu Karaosmanoğlu Büyükçekmeceligil';

test('reading the demo news', async ({
  server,
  app,
  page,
  takeScreenshot,
  t,
}) => {
  await sql.raw(CREATE_STEPS_TABLE).execute(server.db);
  await seedPlaces(server.services);
  await server.awaitWrite(seedNews(server.services));
  await app.open();
  await app.getButton(/^New taxi rank/).scrollIntoViewIfNeeded();
  await takeScreenshot('news-home');
  await app.getButton(`${t('common.seeAll')}: ${t('news.latestNews')}`).click();
  await takeScreenshot('news-list');
  await app.getRadio(t('news.segments.authors')).click();
  await takeScreenshot('news-authors');
  await app.getRadio(t('news.segments.stories')).click();
  await takeScreenshot('news-stories');
  await app.getButton(/^The woman who keeps/).click();
  await takeScreenshot('news-article');
  await takeScreenshot('news-article-whole', { height: 4220 });
  await app.getButton(t('news.saved.add')).click();
  await app.getButton(t('common.ok')).click();
  await app.getHeading('What goes on the fire').scrollIntoViewIfNeeded();
  await app.getButton(t('news.textSize.title')).click();
  await app.getRadio(t('news.textSize.large')).click();
  await takeScreenshot('news-text-size');
  await app.getButton(t('common.close')).click();
  await app.getButton(/Born two streets/).click();
  await takeScreenshot('news-author');
  await app.getButton(t('common.back')).click();
  await page.waitForTimeout(400);
  await app.getButton(t('common.back')).click();
  await app.getButton(t('news.saved.title')).click();
  await takeScreenshot('news-saved');
});

test('no news, and articles without images', async ({
  server,
  app,
  takeScreenshot,
  t,
}) => {
  await app.open();
  await app.getTab(t('tabs.news')).click();
  await takeScreenshot('news-empty');
  const author = await addAuthor(server, { name: LONGEST_NAME });
  await addArticles(
    server,
    ['news', 'news', 'story'].map(type => ({
      type,
      title: `${LONGEST_NAME} ${LONGEST_NAME}`,
      author_id: author.id,
    })),
  );
  await app.pullToRefresh();
  await takeScreenshot('news-list-bare');
  await app.getRadio(t('news.segments.stories')).click();
  await takeScreenshot('news-stories-bare');
  await app.getButton(/^Prof/).click();
  await takeScreenshot('news-article-bare');
  await app.openLink(`authors/${author.id}`);
  await takeScreenshot('news-author-bare');
});
