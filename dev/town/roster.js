import {
  addCalendarDays,
  getAreaDay,
  countDaysBetween,
  toInstant,
} from '@civar/domain/areaTime';
import {
  insertShifts,
  listPublicShifts,
} from '../../server/features/duty/queries.js';
import { selectCards } from '../../server/features/places/queries.js';
import { getDemoId } from './fixtures.js';
import { pharmacies } from './places/pharmacies.js';
import { seedOnce } from './steps.js';

const DAYS_AHEAD = 21;
const NOTE = 'After midnight, ring the bell by the side window.';

/** Adds two shifts on `day` from the rotation, unless it already has shifts. */
async function seedDay(trx, day, area, now) {
  const [starts_at, ends_at] = [day, addCalendarDays(day)].map(
    boundaryDay => new Date(toInstant(boundaryDay, area.duty_handover, area)),
  );
  const rotation = await selectCards(trx)
    .innerJoin('categories', 'categories.id', 'places.category_id')
    .where('categories.kind', '=', 'pharmacy')
    .where(
      'places.id',
      'in',
      pharmacies.map(({ name }) => getDemoId(name)),
    )
    .orderBy('places.id')
    .execute();
  const existingShifts = await listPublicShifts(trx, starts_at, ends_at);
  if (rotation.length < 2 || existingShifts.length > 0) {
    return;
  }
  const dayIndex = countDaysBetween('2020-01-01', day);
  const shifts = [0, Math.floor(rotation.length / 2)].map(offset => ({
    pharmacy_place_id: rotation[(dayIndex + offset) % rotation.length].id,
    starts_at,
    ends_at,
    note: offset > 0 && dayIndex % 3 === 0 ? NOTE : null,
  }));
  await insertShifts(trx, shifts, now);
}

/** Extends the roster to cover yesterday through DAYS_AHEAD. */
export async function seedRoster({ db, area, clock }) {
  const now = clock.now();
  for (let dayOffset = -1; dayOffset <= DAYS_AHEAD; dayOffset += 1) {
    const day = addCalendarDays(getAreaDay(now, area), dayOffset);
    await seedOnce(db, `roster ${day}`, trx => seedDay(trx, day, area, now));
  }
}
