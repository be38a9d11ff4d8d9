import { getEndOfDay } from '@civar/domain/areaTime';
import { getRosterEnd } from '@civar/domain/duty';
import { computeDigest } from '../../platform/cachedHandler.js';
import { loadCategoryRows } from '../places/cachedCards.js';
import { listPublicShifts } from './queries.js';

/**
 * The shifts that touch a range, by default from now to the end of the roster's
 * last day, with a version that changes when any of them does.
 */
export const loadPublicRoster = (
  { db, area },
  parentScope,
  { from, to } = {},
) =>
  parentScope.loadPart(`roster:${from}:${to}`, async scope => {
    const { now } = scope;
    const shifts = await listPublicShifts(
      db,
      from ?? now,
      to ?? getRosterEnd(now, area),
    );
    scope.addTags('duty_shifts', ...(await getPharmacyTags(db, scope)));
    scope.expireAt(getEndOfDay(now, area));
    if (!from) {
      shifts.forEach(shift => scope.expireAt(shift.ends_at));
    }
    return { shifts, version: computeDigest(JSON.stringify(shifts)) };
  });

async function getPharmacyTags(db, scope) {
  const categories = await loadCategoryRows(db, scope);
  return categories
    .filter(({ kind }) => kind === 'pharmacy')
    .map(({ id }) => `places.category_id:${id}`);
}
