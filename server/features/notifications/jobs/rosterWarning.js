import { DAY, getAreaDay } from '@civar/domain/areaTime';
import { shiftsTouching } from '../../duty/queries.js';
import { isNotYetNotified, notifyMembers } from '../create.js';

const WARNING_LEAD_MS = 3 * DAY;

/**
 * Returns the end of the last shift before the first gap of a day or more.
 * `shifts` is ordered by start. Night-only rosters have shorter gaps every day.
 */
function getCoverageEnd(shifts, now) {
  let endMs = +now;
  for (const shift of shifts) {
    if (shift.starts_at - endMs >= DAY) {
      break;
    }
    endMs = Math.max(endMs, shift.ends_at);
  }
  return new Date(endMs);
}

/** Warns each admin once, three days before the roster runs out. */
export async function sendRosterWarning({ db, area }, now) {
  const shifts = await shiftsTouching(db, now, +now + WARNING_LEAD_MS + DAY);
  const endsAt = getCoverageEnd(shifts, now);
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
