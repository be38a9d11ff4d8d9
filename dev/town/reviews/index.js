import { HOUR } from '@civar/domain/areaTime';
import { upsertReport } from '../../../server/features/reviews/moderation/queries.js';
import { insertReviews } from '../../../server/features/reviews/queries.js';
import { getDemoId } from '../fixtures.js';
import { DEMO_RESIDENTS } from '../members.js';
import { seedOnce } from '../steps.js';
import { lodgingReviews } from './lodging.js';
import { restaurantReviews } from './restaurants.js';
import { sightReviews } from './sights.js';

export const REVIEWS_BY_PLACE = {
  ...lodgingReviews,
  ...restaurantReviews,
  ...sightReviews,
};

const STAR_OFFSETS = [0, 0, -1, 0, 1, 0, 0, -1];
const REVIEW_INTERVAL_HOURS = 200;

/** Builds reviews without text, with stars close to the first written review's. */
function buildRatingOnlyReviews(writtenReviews, count) {
  const authors = writtenReviews.map(({ author }) => author);
  return DEMO_RESIDENTS.filter(name => !authors.includes(name))
    .slice(0, count)
    .map((author, index) => ({
      author,
      stars: Math.min(5, writtenReviews[0].stars + STAR_OFFSETS[index]),
    }));
}

async function seedPlaceReviews(trx, placeName, writtenReviews, now) {
  // The name's length varies counts and dates deterministically.
  const seed = placeName.length;
  const reviews = [
    ...writtenReviews,
    ...buildRatingOnlyReviews(writtenReviews, seed % STAR_OFFSETS.length),
  ];
  for (const [
    index,
    { author, reports = [], ...fields },
  ] of reviews.entries()) {
    const ageHours = seed * 5 + index * REVIEW_INTERVAL_HOURS;
    const row = {
      ...fields,
      place_id: getDemoId(placeName),
      user_id: getDemoId(author),
    };
    const [review] = await insertReviews(
      trx,
      [row],
      new Date(now - ageHours * HOUR),
    );
    for (const [reporterIndex, reason] of reports.entries()) {
      const user_id = getDemoId(DEMO_RESIDENTS[reporterIndex]);
      await upsertReport(trx, { review_id: review.id, user_id, reason });
    }
  }
}

export const seedReviews = ({ db, clock }) =>
  seedOnce(db, 'reviews', async trx => {
    for (const [placeName, reviews] of Object.entries(REVIEWS_BY_PLACE)) {
      await seedPlaceReviews(trx, placeName, reviews, clock.now());
    }
  });
