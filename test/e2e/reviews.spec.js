import { hashPassword } from '../../server/features/auth/passwords.js';
import { addPlace } from '../support/factories/guide.js';
import { addMember } from '../support/factories/members.js';
import { addReview } from '../support/factories/reviews.js';
import { expect, expectAccessible } from './support/test.js';
import { test } from './support/reviews.js';

async function saveReview(app, starsLabel, body) {
  await app.getRadio(starsLabel).click();
  await app.getField('Your review').fill(body);
  await app.getButton('Save review').click();
}

test('Acceptance 4: review and average', async ({
  server,
  app,
  page,
  hotel,
  member,
}) => {
  const otherMember = await addMember(server);
  await otherMember.api.put(`/places/${hotel.id}/review`, { stars: 4 });
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('Write review').click();
  await saveReview(app, '2 stars', 'The room was cold.');
  await expect(app.getText('3.0 (2)')).toBeVisible();
  await expect(
    page.getByRole('img', { name: '2 stars: 1 review' }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance 5: review updates, not duplicates', async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addReview(server, hotel, { member, stars: 2, body: 'Cold.' });
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('Edit review').click();
  await expect(app.getField('Your review')).toHaveValue('Cold.');
  await saveReview(app, '5 stars', 'They fixed the heating.');
  await expect(app.getText('5.0 (1)')).toBeVisible();
});

test('Acceptance 6: reviews disabled', async ({
  server,
  app,
  hotel,
  member,
}) => {
  const taxi = await addPlace(server, 'taxi', { name: 'Merkez Taksi' });
  await app.open({ as: member, link: `places/${hotel.id}` });
  await expect(app.getButton('Write review')).toBeVisible();
  await app.openLink(`places/${taxi.id}`);
  await expect(app.getHeading('Merkez Taksi')).toBeVisible();
  await expect(app.getButton('Write review')).toBeHidden();
});

test('Acceptance 11: offline cache', async ({
  server,
  app,
  page,
  hotel,
  member,
}) => {
  await addReview(server, hotel, { body: 'Lovely water.' });
  async function openHotel() {
    await app.getButton('Hotels').click();
    await app.getButton(/^Kaplıca Otel/).click();
    await expect(app.getText('Lovely water.')).toBeVisible();
  }
  await app.open({ as: member });
  await openHotel();
  await app.setOffline(true);
  await app.relaunch();
  await expect(app.getText('Offline – showing saved data')).toBeVisible();
  await openHotel();
  await app.getButton('Write review').click();
  await saveReview(app, '5 stars', 'Warm pools.');
  await expect(page.getByRole('alert')).toContainText(
    'Your review wasn’t sent.',
  );
  await expect(app.getField('Your review')).toHaveValue('Warm pools.');
});

test('the place list shows a new rating without reloading the category', async ({
  app,
  page,
  hotel,
  member,
}) => {
  await app.open({ as: member });
  await app.getButton('Hotels').click();
  await app.getButton(RegExp(`^${hotel.name}`)).click();
  await page.route(/\/api\/places\?/, route => route.abort());
  await app.getButton('Write review').click();
  await saveReview(app, '4 stars', '');
  await app.getButton('Back').click();
  await expect(app.getButton(RegExp(`^${hotel.name}`))).toContainText(
    '4.0 (1)',
  );
});

test('invalid input shows inline errors', async ({
  app,
  page,
  hotel,
  member,
}) => {
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('Write review').click();
  await app.getField('Your review').fill('a'.repeat(1001));
  await app.getButton('Save review').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose 1 to 5 stars.',
    'Use at most 1000 characters.',
  ]);
});

test('closing the editor asks before discarding typed text', async ({
  app,
  hotel,
  member,
}) => {
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('Write review').click();
  await app.getField('Your review').fill('Warm pools.');
  await app.getButton('Close').click();
  await app.getButton('Keep writing').click();
  await expect(app.getField('Your review')).toHaveValue('Warm pools.');
  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await app.getButton('Write review').click();
  await expect(app.getField('Your review')).toHaveValue('');
});

test('a save that conflicts with another device succeeds on retry', async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addReview(server, hotel, { member, stars: 2 });
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('Edit review').click();
  await member.api.put(`/places/${hotel.id}/review`, {
    body: 'From the tablet.',
  });
  await saveReview(app, '5 stars', 'From the phone.');
  await expect(
    app.getText('Someone else changed it in the meantime.'),
  ).toBeVisible();
  await expect(app.getText('From the tablet.')).toBeVisible();
  await app.getButton('Save review').click();
  await expect(app.getText('5.0 (1)')).toBeVisible();
});

test('a member deletes a hidden review from My reviews', async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addReview(server, hotel, { member, hidden: true });
  await app.open({ as: member });
  await app.getTab('Profile').click();
  await app.getButton(/^My reviews/).click();
  await expect(app.getText('Hidden by the editor')).toBeVisible();
  await app.getButton('Edit your review').click();
  await app.getButton('Delete review').click();
  await expect(app.getHeading('Delete your review?')).toBeVisible();
  await app.getButton('Delete review').click();
  await expect(
    app.getHeading('You haven’t written a review yet'),
  ).toBeVisible();
});

test('"See all" lists the own review first and loads further pages', async ({
  server,
  app,
  hotel,
  member,
}) => {
  await addReview(server, hotel, {
    member,
    body: 'Visit 0',
    created_at: new Date(0),
  });
  for (let index = 1; index <= 22; index += 1) {
    await addReview(server, hotel, {
      body: `Visit ${index}`,
      created_at: new Date(Date.UTC(2026, 0, index)),
    });
  }
  await app.open({ as: member, link: `places/${hotel.id}` });
  await app.getButton('See all: Reviews').click();
  await expect(app.getButton('See all: Reviews')).toBeHidden();
  const bodies = app.getText(/^Visit \d+$/);
  await expect(bodies.first()).toHaveText('Visit 0');
  await expect(async () => {
    await bodies.last().scrollIntoViewIfNeeded();
    expect(await bodies.last().textContent()).toBe('Visit 1');
  }).toPass();
});

test('a visitor who signs in returns to the editor with their existing review', async ({
  server,
  app,
  hotel,
}) => {
  const password = 'warm pools at dusk';
  const member = await addMember(server, {
    password_hash: await hashPassword(password),
  });
  await addReview(server, hotel, { member, body: 'Written last year.' });
  await app.open({ link: `places/${hotel.id}` });
  await app.getButton('Sign in to review').click();
  await app.getField('Email').fill(member.email);
  await app.getField('Password').fill(password);
  await app.getButton('Sign in').click();
  await expect(app.getField('Your review')).toHaveValue('Written last year.');
});
