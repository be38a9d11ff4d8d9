import { equalsAny } from '../../../platform/conditions.js';
import {
  createForbiddenError,
  createValidationError,
} from '../../../platform/errors.js';
import { countRows } from '../../../platform/records.js';
import { isPlaceOwner } from './queries.js';

/** Throws a 403 unless `member` is an admin or owns the place. */
export async function requireManagedPlace(db, member, placeId) {
  if (
    member.role !== 'admin' &&
    !(await isPlaceOwner(db, placeId, member.id))
  ) {
    throw createForbiddenError();
  }
}

/**
 * Throws a 422 on `field` if a shift of one of `placeIds` has not ended. The
 * caller must hold the places' row locks, which writers of shifts also take.
 */
export async function requireNoUnfinishedShifts(trx, placeIds, field, now) {
  const shifts = trx
    .selectFrom('duty_shifts')
    .where(equalsAny('pharmacy_place_id', placeIds))
    .where('ends_at', '>', now);
  if ((await countRows(shifts)) > 0) {
    throw createValidationError({ [field]: 'has_shifts' });
  }
}

/** Throws a 422 for 0,0, which clients send when they have no position. */
export function requireNonZeroPin({ lat, lng }) {
  if (lat === 0 && lng === 0) {
    throw createValidationError({ lat: 'zero_coordinates' });
  }
}
