import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addPlace } from '../support/factories/guide.js';
import { addMember } from '../support/factories/members.js';
import { listNotifications } from '../support/factories/notifications.js';
import { addReview } from '../support/factories/reviews.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
const member = await addMember(server);

const addHotel = fields =>
  addPlace(server, 'hotel', { name: 'Kaplıca Otel', ...fields });
const saveReview = (place, body, { api } = member) =>
  api.put(`/places/${place.id}/review`, body);
const listReviews = async (place, query = '') =>
  (await server.api.get(`/places/${place.id}/reviews${query}`)).body;

test('a second save changes only the given fields of the same review', async () => {
  const hotel = await addHotel();
  const first = await saveReview(hotel, { stars: 4, body: 'Warm pools.' });
  const { body } = await saveReview(hotel, { stars: 2 });
  assert.deepEqual(
    [body.id, body.stars, body.body],
    [first.body.id, 2, 'Warm pools.'],
  );
});

test('a save with a stale updated_at is a conflict', async () => {
  const hotel = await addHotel();
  const { updated_at } = (await saveReview(hotel, { stars: 4 })).body;
  await saveReview(hotel, { stars: 3, updated_at });
  assert.equal((await saveReview(hotel, { stars: 1, updated_at })).status, 409);
  assert.equal((await listReviews(hotel)).items[0].stars, 3);
});

for (const [name, input, expectedFields] of [
  ['no stars', { body: 'Fine.' }, { stars: 'required' }],
  ['0 stars', { stars: 0 }, { stars: 'too_small:1' }],
  ['6 stars', { stars: 6 }, { stars: 'too_big:5' }],
  ['3.5 stars', { stars: 3.5 }, { stars: 'invalid' }],
  ['a NUL character', { stars: 3, body: 'a\0' }, { body: 'bad_characters' }],
  [
    '1001 characters',
    { stars: 3, body: 'ş'.repeat(1001) },
    { body: 'too_long:1000' },
  ],
]) {
  test(`a review with ${name} is rejected`, async () => {
    const { status, body } = await saveReview(await addHotel(), input);
    assert.deepEqual([status, body.error.fields], [422, expectedFields]);
  });
}

test('a review of 1000 characters is accepted', async () => {
  const input = { stars: 3, body: 'ş'.repeat(1000) };
  assert.equal(
    (await saveReview(await addHotel(), input)).body.body,
    input.body,
  );
});

test('a null body clears the text', async () => {
  const hotel = await addHotel();
  await saveReview(hotel, { stars: 3, body: 'Fine.' });
  assert.equal((await saveReview(hotel, { body: null })).body.body, '');
});

test('consecutive blank lines in a review become one', async () => {
  const input = { stars: 3, body: 'Pools:\r\nwarm.\n\n \n\r\n\nRooms: quiet.' };
  assert.equal(
    (await saveReview(await addHotel(), input)).body.body,
    'Pools:\nwarm.\n\nRooms: quiet.',
  );
});

test('a category without reviews rejects a review', async () => {
  const taxi = await addPlace(server, 'taxi', { name: 'Merkez Taksi' });
  const { body } = await saveReview(taxi, { stars: 5 });
  assert.deepEqual(body.error.fields, { place_id: 'reviews_disabled' });
});

test("disabling a category's reviews removes them from the public list", async () => {
  const sight = await addPlace(server, 'sight', { name: 'Saat Kulesi' });
  await addReview(server, sight);
  assert.equal((await listReviews(sight)).total, 1);
  await server.awaitWrite(
    server.db
      .updateTable('categories')
      .set({ reviews_enabled: false })
      .where('slug', '=', 'sight')
      .execute(),
  );
  assert.equal((await listReviews(sight)).total, 0);
});

test('an unpublished place neither accepts nor lists reviews', async () => {
  const draft = await addHotel({ status: 'draft' });
  assert.equal((await saveReview(draft, { stars: 5 })).status, 404);
  assert.equal((await listReviews(draft)).error.code, 'not_found');
});

test('an owner cannot review their own place', async () => {
  const hotel = await addHotel();
  const owner = await addMember(server, { owns: [hotel] });
  assert.equal((await saveReview(hotel, { stars: 5 }, owner)).status, 403);
});

test('the summary counts visible reviews by stars', async () => {
  const hotel = await addHotel();
  for (const stars of [5, 5, 3]) {
    await addReview(server, hotel, { stars });
  }
  await addReview(server, hotel, { stars: 1, hidden: true });
  assert.deepEqual((await listReviews(hotel)).summary, {
    rating_avg: 4.3,
    rating_count: 3,
    star_counts: { 1: 0, 2: 0, 3: 1, 4: 0, 5: 2 },
  });
});

test('cursor pages return each review once when timestamps are equal', async () => {
  const hotel = await addHotel();
  await Promise.all([1, 2, 3].map(() => addReview(server, hotel)));
  const first = await listReviews(hotel, '?per_page=2');
  const second = await listReviews(hotel, `?per_page=2&before=${first.next}`);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, second.next], [3, 3, null]);
});

test("the public list has only the author's current name and avatar", async () => {
  const hotel = await addHotel();
  const author = await addMember(server);
  await addReview(server, hotel, { member: author });
  await listReviews(hotel);
  await author.api.put('/me', { display_name: 'Ayşe Demir' });
  assert.deepEqual((await listReviews(hotel)).items[0].author, {
    display_name: 'Ayşe Demir',
    avatar_url: null,
  });
});

test('an edited hidden review is visible only to its author', async () => {
  const hotel = await addHotel();
  await addReview(server, hotel, { member, hidden: true });
  await saveReview(hotel, { body: 'Reworded.' });
  const { body } = await member.api.get(`/me/places/${hotel.id}/review-status`);
  assert.deepEqual([body.review.body, body.review.hidden], ['Reworded.', true]);
  assert.equal((await listReviews(hotel)).total, 0);
});

test("/me/reviews lists only the caller's reviews, with their places", async () => {
  const hotel = await addHotel();
  const author = await addMember(server);
  await addReview(server, hotel);
  const review = await addReview(server, hotel, { member: author });
  const { items } = (await author.api.get('/me/reviews')).body;
  assert.deepEqual(
    items.map(({ id, place }) => [id, place.name]),
    [[review.id, 'Kaplıca Otel']],
  );
});

test("an owner's reply is public until it is cleared", async () => {
  const hotel = await addHotel();
  const owner = await addMember(server, { owns: [hotel] });
  const path = `/reviews/${(await addReview(server, hotel)).id}/reply`;
  await owner.api.put(path, { owner_reply: 'Thank you.' });
  assert.equal((await listReviews(hotel)).items[0].owner_reply, 'Thank you.');
  await owner.api.put(path, { owner_reply: ' ' });
  assert.equal((await listReviews(hotel)).items[0].owner_reply, null);
});

/** Saves `replies` to one review in order. Returns its author's history. */
async function listNotificationsAfterReplies(hotel, replies) {
  const owner = await addMember(server, { owns: [hotel] });
  const author = await addMember(server, { language: 'en' });
  const review = await addReview(server, hotel, { member: author });
  for (const owner_reply of replies) {
    await owner.api.put(`/reviews/${review.id}/reply`, { owner_reply });
  }
  return listNotifications(author);
}

test("an owner's reply notifies the review's author", async () => {
  const hotel = await addHotel();
  const [{ body, target_id }] = await listNotificationsAfterReplies(hotel, [
    'Thank you.',
  ]);
  assert.deepEqual(
    [body, target_id],
    ['Kaplıca Otel replied to you.', hotel.id],
  );
});

test('an edited or reposted reply does not notify again', async () => {
  const replies = ['Thanks.', 'Thank you.', null, 'Come again.'];
  const history = await listNotificationsAfterReplies(
    await addHotel(),
    replies,
  );
  assert.equal(history.length, 1);
});

test('a blank reply notifies nobody', async () => {
  assert.deepEqual(
    await listNotificationsAfterReplies(await addHotel(), [' ']),
    [],
  );
});

test('a reply does not reveal a hidden review to the owner', async () => {
  const hotel = await addHotel();
  const { api } = await addMember(server, { owns: [hotel] });
  const review = await addReview(server, hotel, { hidden: true });
  const { status } = await api.put(`/reviews/${review.id}/reply`, {
    owner_reply: 'Thank you.',
  });
  assert.equal(status, 404);
});

test("another place's owner cannot reply", async () => {
  const review = await addReview(server, await addHotel());
  const { api } = await addMember(server, { owns: [await addHotel()] });
  const { status } = await api.put(`/reviews/${review.id}/reply`, {
    owner_reply: 'Come to us.',
  });
  assert.equal(status, 403);
});

test("an owner's unanswered list holds only visible text reviews of their places", async () => {
  const hotel = await addHotel();
  const { api } = await addMember(server, { owns: [hotel] });
  const unanswered = await addReview(server, hotel, { body: 'Good.' });
  await addReview(server, hotel, { body: '' });
  await addReview(server, hotel, { body: 'Good.', owner_reply: 'Thank you.' });
  await addReview(server, hotel, { body: 'Good.', hidden: true });
  await addReview(server, await addHotel(), { body: 'Good.' });
  const { body } = await api.get('/manage/owner-reviews?status=unanswered');
  assert.deepEqual(
    body.items.map(({ id }) => id),
    [unanswered.id],
  );
});
