import { DAY, getAreaDay } from '@civar/domain/areaTime';
import {
  getLastCoveredDay,
  listCoverageDays,
} from '@civar/domain/roster/coverage';
import { listPublicShifts } from '../../duty/queries.js';
import { isNotYetNotified, notifyMembers } from '../create.js';

const WARNING_LEAD_MS = 3 * DAY;
// Includes the whole day after any end that is within the lead.
const LOOKAHEAD_MS = WARNING_LEAD_MS + 2 * DAY;

/** Returns the end of the last shift before the first uncovered day. */
function getCoverageEnd(shifts, now, area) {
  const days = listCoverageDays(shifts, now, area);
  const lastDay = getLastCoveredDay(days);
  const lastShifts = days.find(({ day }) => day === lastDay)?.shifts ?? [];
  return new Date(Math.max(now, ...lastShifts.map(shift => shift.ends_at)));
}

/** Warns each admin once, three days before the roster runs out. */
export async function sendRosterWarning({ db, area }, now) {
  const shifts = await listPublicShifts(db, now, +now + LOOKAHEAD_MS);
  const endsAt = getCoverageEnd(shifts, now, area);
  if (endsAt <= now || endsAt - now > WARNING_LEAD_MS) {
    return;
  }
  const message = {
    kind: 'roster_ending',
    params: { ends_at: endsAt },
    idempotency_key: `roster:${getAreaDay(endsAt, area)}`,
  };
  const admins = await db
    .selectFrom('profiles')
    .select('id')
    .where('is_admin', '=', true)
    .where(isNotYetNotified('profiles.id', message.idempotency_key))
    .execute();
  const userIds = admins.map(admin => admin.id);
  await notifyMembers(db, userIds, message, now);
}
