import { sql } from 'kysely';
import { getDemoId, storeDemoImage } from '../../dev/town/fixtures.js';
import { DEMO_ACCOUNTS, seedMembers } from '../../dev/town/members.js';
import { REVIEWS_BY_PLACE, seedReviews } from '../../dev/town/reviews/index.js';
import { CREATE_STEPS_TABLE } from '../../dev/town/steps.js';
import { addPlace, addPlaces } from '../support/factories/guide.js';
import { signIn } from '../support/factories/members.js';
import { addReview } from '../support/factories/reviews.js';
import { test } from './fixtures.js';

const HOTEL_LINK = `places/${getDemoId('Kaplıca Otel')}`;
const LONGEST_NAME =
  'Hacımustafaoğlu Büyük Termal Konağı, Kür Merkezi ve Geleneksel Türk Hamamı Oteli';

async function seedAndSignIn(server, role) {
  const photos = [await storeDemoImage(server, 'hotel-day')];
  await addPlaces(
    server,
    'hotel',
    Object.keys(REVIEWS_BY_PLACE).map(name => ({
      id: getDemoId(name),
      name,
      photos,
    })),
  );
  await sql.raw(CREATE_STEPS_TABLE).execute(server.db);
  await seedMembers(server);
  await seedReviews(server);
  return signIn(server, { id: getDemoId(DEMO_ACCOUNTS[role]) });
}

test('reviews as a member', async ({ server, app, takeScreenshot, t }) => {
  const member = await seedAndSignIn(server, 'member');
  const place = await addPlace(server, 'hotel', { name: LONGEST_NAME });
  await addReview(server, place, { member, hidden: true, body: 'Too hot.' });
  await app.open({ as: member, link: HOTEL_LINK });
  await app.getButton(t('reviews.write')).waitFor();
  await takeScreenshot('reviews-place', { height: 1700 });
  await app.getButton(t('reviews.write')).click();
  await app.getRadio(t('reviews.stars', { count: 4 })).click();
  await app.getField(t('reviews.own')).fill('Warm pools and quiet rooms.');
  await takeScreenshot('reviews-editor');
  await app.getButton(t('reviews.editor.save')).click();
  await app.getButton(`${t('common.seeAll')}: ${t('reviews.title')}`).click();
  await takeScreenshot('reviews-all');
  await app.getButton(`${t('reviews.report.open')}: Burak Şahin`).click();
  await takeScreenshot('reviews-report');
  await app.getButton(t('blocks.block')).click();
  await app.getButton(t('blocks.confirm')).click();
  await app.getButton(t('common.back')).click();
  await app.getButton(`${t('common.seeAll')}: ${t('reviews.title')}`).waitFor();
  await app.getButton(t('common.back')).click();
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(RegExp(`^${t('blocks.title')}`)).click();
  await takeScreenshot('reviews-blocked');
  await app.getButton(t('common.back')).click();
  await app.getButton(RegExp(`^${t('reviews.mine.title')}`)).click();
  await takeScreenshot('reviews-mine');
  await app.getButton(t('reviews.editOwn')).first().click();
  await app.setOffline(true);
  await app.getButton(t('reviews.editor.save')).click();
  await takeScreenshot('reviews-offline');
});

test('reviews as an owner', async ({ server, app, takeScreenshot, t }) => {
  await app.open({ as: await seedAndSignIn(server, 'owner') });
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(RegExp(`^${t('manage.title')}`)).click();
  await app.getButton(RegExp(`^${t('reviews.reply.waiting')}`)).click();
  await takeScreenshot('reviews-owner');
  await app.getButton(`${t('reviews.reply.write')}: Burak Şahin`).click();
  await takeScreenshot('reviews-reply');
});

test('reviews as an admin', async ({ server, app, takeScreenshot, t }) => {
  await app.open({ as: await seedAndSignIn(server, 'admin') });
  await app.getTab(t('tabs.profile')).click();
  await app.getButton(RegExp(`^${t('manage.title')}`)).click();
  await app.getButton(RegExp(`^${t('moderation.title')}`)).click();
  await takeScreenshot('reviews-moderation');
});
