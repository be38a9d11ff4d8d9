import { getEndOfDay } from '@civar/domain/areaTime';
import { getRosterEnd } from '@civar/domain/duty';
import { computeDigest } from '../../platform/cachedHandler.js';
import { attachPharmacies, getPharmacyIds, listShifts } from './queries.js';

/**
 * Loads the `shifts` that overlap a range, by default from now to the end of the
 * roster's last day, and a `version` that changes with any of them.
 */
export const loadPublicRoster = (
  { db, area },
  parentScope,
  { from, to } = {},
) =>
  parentScope.loadPart(`roster:${from}:${to}`, async scope => {
    const { now } = scope;
    const rows = await listShifts(
      db,
      from ?? now,
      to ?? getRosterEnd(now, area),
    );
    const shifts = await attachPharmacies(db, rows);
    scope.addTags(
      'duty_shifts',
      ...getPharmacyIds(rows).map(id => `places.id:${id}`),
    );
    scope.expireAt(getEndOfDay(now, area));
    if (!from) {
      shifts.forEach(shift => scope.expireAt(shift.ends_at));
    }
    return { shifts, version: computeDigest(JSON.stringify(shifts)) };
  });
