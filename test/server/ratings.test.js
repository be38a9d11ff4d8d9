import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addPlace } from '../support/factories/guide.js';
import { addAdmin, addMember } from '../support/factories/members.js';
import { addReview } from '../support/factories/reviews.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({
  env: { RATE_LIMIT_PER_MINUTE: '10000' },
});
after(server.stop);
const admin = await addAdmin(server);

const addHotel = () => addPlace(server, 'hotel', { name: 'Kaplıca Otel' });
const addMembers = length =>
  Promise.all(Array.from({ length }, () => addMember(server)));

async function getRating(place) {
  const { body } = await server.api.get(`/places/${place.id}`);
  return [body.rating_avg, body.rating_count];
}

/** The reference result, in integer arithmetic: `[average, count]`. */
function computeExpectedRating(starValues) {
  const count = starValues.length;
  const sum = starValues.reduce((total, stars) => total + stars, 0);
  return [count && Math.floor((20 * sum + count) / (2 * count)) / 10, count];
}

test('the average rounds half up', async () => {
  const hotel = await addHotel();
  for (const stars of [4, 4, 4, 5]) {
    await addReview(server, hotel, { stars });
  }
  assert.deepEqual(await getRating(hotel), [4.3, 4]);
});

test('50 members saving, changing and deleting concurrently leave an exact rating', async () => {
  const hotel = await addHotel();
  const path = `/places/${hotel.id}/review`;
  const members = await addMembers(50);
  const finalStars = await Promise.all(
    members.map(async ({ api }, index) => {
      const stars = 1 + (index % 5);
      assert.equal((await api.put(path, { stars: 6 - stars })).status, 200);
      assert.equal((await api.put(path, { stars })).status, 200);
      if (index % 3 > 0) {
        return [stars];
      }
      assert.equal((await api.delete(path)).status, 204);
      return [];
    }),
  );
  assert.deepEqual(
    await getRating(hotel),
    computeExpectedRating(finalStars.flat()),
  );
});

test('concurrent first saves by one member create one review', async () => {
  const hotel = await addHotel();
  const { api } = await addMember(server);
  const responses = await Promise.all(
    [1, 2, 3].map(() => api.put(`/places/${hotel.id}/review`, { stars: 5 })),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.deepEqual(await getRating(hotel), [5, 1]);
});

test('concurrent account deletions update every reviewed place', async () => {
  const hotels = [await addHotel(), await addHotel(), await addHotel()];
  const members = await addMembers(8);
  for (const hotel of hotels) {
    await addReview(server, hotel, { stars: 5 });
    for (const member of members) {
      await addReview(server, hotel, { member, stars: 1 });
    }
  }
  await Promise.all(members.map(({ api }) => api.delete('/me')));
  for (const hotel of hotels) {
    assert.deepEqual(await getRating(hotel), [5, 1]);
  }
});

test('any sequence of saves, deletions, hides and restores leaves an exact rating', async () => {
  const hotel = await addHotel();
  const path = `/places/${hotel.id}/review`;
  const members = await addMembers(6);
  const steps = fc.sample(
    fc.record({
      action: fc.constantFrom('save', 'save', 'delete', 'hide', 'restore'),
      member: fc.constantFrom(...members),
      stars: fc.integer({ min: 1, max: 5 }),
    }),
    { seed: 1923, numRuns: 120 },
  );
  const model = new Map();
  for (const { action, member, stars } of steps) {
    const review = model.get(member);
    if (action === 'save') {
      const { body } = await member.api.put(path, { stars });
      model.set(member, { ...review, id: body.id, stars });
    } else if (action === 'delete') {
      await member.api.delete(path);
      model.set(member, { hidden: review?.hidden });
    } else if (review?.id) {
      const hidden = action === 'hide';
      await admin.api.put(`/reviews/${review.id}/hidden`, { hidden });
      model.set(member, { ...review, hidden });
    }
    const visible = [...model.values()].filter(
      ({ id, hidden }) => id && !hidden,
    );
    assert.deepEqual(
      await getRating(hotel),
      computeExpectedRating(visible.map(entry => entry.stars)),
    );
  }
});

test('a cached category list reflects a saved and a deleted review', async () => {
  const sight = await addPlace(server, 'sight', { name: 'Ak Teraslar' });
  const member = await addMember(server);
  await addReview(server, sight, { member, stars: 2 });
  async function getListedRating() {
    const [card] = (await server.api.get('/places?category=sight')).body.items;
    return [card.rating_avg, card.rating_count];
  }
  assert.deepEqual(await getListedRating(), [2, 1]);
  await member.api.put(`/places/${sight.id}/review`, { stars: 5 });
  assert.deepEqual(await getListedRating(), [5, 1]);
  await member.api.delete(`/places/${sight.id}/review`);
  assert.deepEqual(await getListedRating(), [0, 0]);
});

test("a review does not change the place's updated_at", async () => {
  const hotel = await addHotel();
  await addReview(server, hotel);
  const { body } = await server.api.get(`/places/${hotel.id}`);
  assert.equal(body.updated_at, hotel.updated_at.toISOString());
});

test('a server started after a review reports the same category versions', async t => {
  const hotel = await addHotel();
  await server.api.get('/categories');
  await addReview(server, hotel);
  const secondServer = await startTestServer({
    env: { DATABASE_URL: server.settings.DATABASE_URL },
  });
  t.after(secondServer.stop);
  assert.deepEqual(
    (await secondServer.api.get('/categories')).body,
    (await server.api.get('/categories')).body,
  );
});
