import { endOfDay } from '@civar/domain/areaTime';
import { rosterEnd } from '@civar/domain/duty';
import { fingerprint } from '../../platform/publicReply.js';
import { categoryRows } from '../places/guide.js';
import { shiftsTouching } from './queries.js';

/**
 * The shifts that touch a range, by default from now to the end of the roster's
 * last day, with a version that changes when any of them does.
 */
export const publicRoster = ({ db, area }, outer, { from, to } = {}) =>
  outer.part(`roster:${from}:${to}`, async scope => {
    const { now } = scope;
    const shifts = await shiftsTouching(
      db,
      from ?? now,
      to ?? rosterEnd(now, area),
    );
    scope.dependsOn('duty_shifts', ...(await pharmacyTags(db, scope)));
    scope.until(endOfDay(now, area));
    if (!from) {
      shifts.forEach(shift => scope.until(shift.ends_at));
    }
    return { shifts, version: fingerprint(JSON.stringify(shifts)) };
  });

async function pharmacyTags(db, scope) {
  const categories = await categoryRows(db, scope);
  return categories
    .filter(({ kind }) => kind === 'pharmacy')
    .map(({ id }) => `places.category_id:${id}`);
}
