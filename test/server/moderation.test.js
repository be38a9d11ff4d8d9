import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addReport, addReview } from '../support/factories/reviews.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
const admin = await addAdmin(server);
const member = await addMember(server, { display_name: 'Işıl Güneş' });
const hotel = await addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
beforeEach(() => server.db.deleteFrom('reviews').execute());

const listReviews = async (query = '') =>
  (await admin.api.get(`/manage/reviews${query}`)).body.items;
const listBodies = async query =>
  (await listReviews(query)).map(({ body }) => body);
const reportReview = (review, body = {}) =>
  member.api.post(`/reviews/${review.id}/reports`, body);
const setHidden = (review, hidden) =>
  admin.api.put(`/reviews/${review.id}/hidden`, { hidden });

test('reported reviews are listed before newer ones', async () => {
  const old = await addReview(server, hotel, {
    body: 'old',
    created_at: '2025-01-01T00:00:00Z',
  });
  await addReview(server, hotel, { body: 'new' });
  await reportReview(old);
  assert.deepEqual(await listBodies(), ['old', 'new']);
});

test("a member's second report replaces the first", async () => {
  const review = await addReview(server, hotel);
  await reportReview(review, { reason: 'spam' });
  await reportReview(review, { reason: 'offensive' });
  assert.deepEqual((await listReviews())[0].report_reasons, ['offensive']);
});

test('a member cannot report their own review', async () => {
  const review = await addReview(server, hotel, { member });
  assert.equal((await reportReview(review)).status, 403);
});

test('a hidden review cannot be reported', async () => {
  const review = await addReview(server, hotel, { hidden: true });
  assert.equal((await reportReview(review)).status, 404);
});

test('hiding moves a review from the reported to the hidden status', async () => {
  const review = await addReview(server, hotel, { body: 'advert' });
  await addReport(server, review);
  await setHidden(review, true);
  assert.deepEqual(await listBodies('?status=reported'), []);
  assert.deepEqual(await listBodies('?status=hidden'), ['advert']);
});

test('a restored review is not reported again', async () => {
  const review = await addReview(server, hotel, { body: 'fair', hidden: true });
  await addReport(server, review);
  await setHidden(review, false);
  assert.deepEqual(await listBodies('?status=reported'), []);
  assert.deepEqual(await listBodies('?status=visible'), ['fair']);
});

/** Deletes the member's review, posts a new one and returns it. */
async function repostReview() {
  const path = `/places/${hotel.id}/review`;
  await member.api.delete(path);
  return (await member.api.put(path, { stars: 1 })).body;
}

test('a hidden review that is deleted and posted again stays hidden', async () => {
  await setHidden(await addReview(server, hotel, { member }), true);
  await repostReview();
  assert.equal((await repostReview()).hidden, true);
});

test('after a reposted review is restored, the next one is visible', async () => {
  await setHidden(await addReview(server, hotel, { member }), true);
  await setHidden(await repostReview(), false);
  assert.equal((await repostReview()).hidden, false);
});

test('dismissing reports keeps the review visible', async () => {
  const review = await addReview(server, hotel);
  await addReport(server, review);
  await admin.api.delete(`/reviews/${review.id}/reports`);
  const [{ hidden, report_reasons }] = await listReviews();
  assert.deepEqual([hidden, report_reasons], [false, []]);
});

test('search matches the folded body, place name and author name', async () => {
  const sight = await addPlace(server, 'sight', { name: 'Çifte Hamam' });
  await addReview(server, hotel, { body: 'Çok SICAK', member });
  await addReview(server, sight, { body: '100% taş' });
  assert.deepEqual(await listBodies('?q=sicak'), ['Çok SICAK']);
  assert.deepEqual(await listBodies('?q=cifte'), ['100% taş']);
  assert.deepEqual(await listBodies('?q=isil+kaplica'), ['Çok SICAK']);
  assert.deepEqual(await listBodies('?q=%25'), ['100% taş']);
});

test('blocking twice lists the member once', async () => {
  const { api } = await addMember(server);
  await api.post('/me/blocks', { user_id: member.id });
  await api.post('/me/blocks', { user_id: member.id });
  assert.deepEqual((await api.get('/me/blocks')).body.items, [
    { id: member.id, display_name: 'Işıl Güneş', avatar_url: null },
  ]);
});

test("unblocking removes only the caller's block", async () => {
  const [first, second] = [await addMember(server), await addMember(server)];
  await first.api.post('/me/blocks', { user_id: member.id });
  await second.api.post('/me/blocks', { user_id: member.id });
  await first.api.delete(`/me/blocks/${member.id}`);
  assert.equal((await first.api.get('/me/blocks')).body.total, 0);
  assert.equal((await second.api.get('/me/blocks')).body.total, 1);
});

test('blocking oneself or an unknown member is rejected', async () => {
  for (const user_id of [member.id, randomUUID()]) {
    assert.equal(
      (await member.api.post('/me/blocks', { user_id })).status,
      422,
    );
  }
});
