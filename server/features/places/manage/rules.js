import {
  createForbiddenError,
  createValidationError,
} from '../../../platform/errors.js';
import { countRows } from '../../../platform/records.js';
import { requireStoredImages } from '../../images/references.js';
import { selectManagedPlaces } from './queries.js';

export async function requireManagedPlace(db, member, placeId) {
  const places = selectManagedPlaces(db, member).where('id', '=', placeId);
  if ((await countRows(places)) === 0) {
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
    .where(eb => eb('pharmacy_place_id', '=', eb.fn.any(eb.val(placeIds))))
    .where('ends_at', '>', now);
  if ((await countRows(shifts)) > 0) {
    throw createValidationError({ [field]: 'has_shifts' });
  }
}

export const requireStoredPhotos = (db, photos) =>
  requireStoredImages(db, 'photos', photos);
