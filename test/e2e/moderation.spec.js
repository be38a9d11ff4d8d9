import { addAdmin, addMember } from '../support/factories/members.js';
import { addReport, addReview } from '../support/factories/reviews.js';
import { test } from './support/reviews.js';
import { expect, expectAccessible } from './support/test.js';

const REVIEW_BODY = 'Cheap flats, call me.';

const addAdvertReview = async (server, hotel) =>
  addReview(server, hotel, {
    member: await addMember(server, { display_name: 'Oğuz Tekin' }),
    stars: 1,
    body: REVIEW_BODY,
  });

async function openModeration(app, server) {
  await app.open({ as: await addAdmin(server) });
  await app.getTab('Profile').click();
  await app.getButton(/^Manage/).click();
  await app.getButton('Moderation: 1').click();
}

test('a member reports a review with a reason', async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addAdvertReview(server, hotel);
  await app.open({ as: member, link: `places/${hotel.id}` });
  await expect(app.getButton('Write review')).toBeVisible();
  await app.getButton('Report or block: Oğuz Tekin').click();
  await app.getRadio('Spam or advertising').click();
  await app.getButton('Send report').click();
  await expect(app.getText('Report sent')).toBeVisible();
  const { api } = await addAdmin(server);
  const { items } = (await api.get('/manage/reviews')).body;
  expect(items[0].report_reasons).toEqual(['spam']);
});

test("a blocked author's review disappears until they are unblocked", async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addAdvertReview(server, hotel);
  await app.open({ as: member, link: `places/${hotel.id}` });
  await expect(app.getButton('Write review')).toBeVisible();
  await app.getButton('Report or block: Oğuz Tekin').click();
  await app.getButton('Block this person').click();
  await app.getButton('Block').click();
  await expect(app.getText(REVIEW_BODY)).toBeHidden();

  await app.getButton('Back').click();
  await app.getTab('Profile').click();
  await app.getButton(/^Blocked people/).click();
  await app.getButton('Unblock: Oğuz Tekin').click();
  await expect(app.getHeading('You haven’t blocked anyone')).toBeVisible();
  await app.openLink(`places/${hotel.id}`);
  await expect(app.getText(REVIEW_BODY)).toBeVisible();
});

test('an admin hides a reported review, and the rating excludes it', async ({
  server,
  app,
  page,
  hotel,
}) => {
  await addReview(server, hotel, { stars: 5 });
  await addReport(server, await addAdvertReview(server, hotel));
  await openModeration(app, server);
  await expect(app.getText('Spam or advertising · 1')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Hide').first().click();
  await app.getButton('Hide review').click();
  await expect(app.getButton('Restore')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Moderation: 0')).toBeVisible();
  await app.openLink(`places/${hotel.id}`);
  await expect(app.getText('5.0 (1)')).toBeVisible();
  await expect(app.getText(REVIEW_BODY)).toBeHidden();
});

test('dismissing a report removes the review from the Reported filter', async ({
  server,
  app,
  hotel,
}) => {
  await addReport(server, await addAdvertReview(server, hotel));
  await openModeration(app, server);
  await app.getRadio('Reported').click();
  await app.getButton('Dismiss report').click();
  await expect(app.getHeading('Nothing matches')).toBeVisible();
});

test('an owner can reply to a review but not write one', async ({
  server,
  app,
  hotel,
}) => {
  await addReview(server, hotel, { body: 'Parking is tight.' });
  const owner = await addMember(server, { owns: [hotel] });
  await app.open({ as: owner, link: `places/${hotel.id}` });
  await app.getButton('Reply: Deniz Arslan').click();
  await app.getField('Your reply').fill('We have added six spaces.');
  await app.getButton('Save reply').click();
  await expect(app.getField('Your reply')).toBeHidden();
  await expect(app.getText('We have added six spaces.')).toBeVisible();
  await expect(app.getButton('Write review')).toBeHidden();
});
