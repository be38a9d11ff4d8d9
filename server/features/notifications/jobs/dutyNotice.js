import { getAreaDay, getEndOfDay, toInstant } from '@civar/domain/areaTime';
import { compareNames } from '@civar/domain/text';
import { listPublicShifts } from '../../duty/queries.js';
import { isNotYetNotified, notifyMembers } from '../create.js';

const NOTICE_TIME = '18:00';
// A shift that ends by this time is a day shift.
const NIGHT_START_TIME = '21:00';

// The topic is opt-in, so a member with no device is not a subscriber.
const listSubscribers = (db, idempotencyKey) =>
  db
    .selectFrom('devices')
    .select('user_id')
    .where(eb => eb(eb.val('pharmacy'), '=', eb.fn.any('topics')))
    .where(isNotYetNotified('devices.user_id', idempotencyKey))
    .execute();

/** From NOTICE_TIME until midnight, names tonight's duty pharmacies once. */
export async function sendDutyNotice({ db, area }, now) {
  const day = getAreaDay(now, area);
  if (now < toInstant(day, NOTICE_TIME, area)) {
    return;
  }
  const nightStart = Math.max(now, toInstant(day, NIGHT_START_TIME, area));
  const shifts = await listPublicShifts(db, nightStart, getEndOfDay(now, area));
  if (shifts.length === 0) {
    return;
  }
  const namesById = new Map(
    shifts.map(({ pharmacy }) => [pharmacy.id, pharmacy.name]),
  );
  const message = {
    kind: 'duty_tonight',
    params: { names: [...namesById.values()].sort(compareNames) },
    idempotency_key: `duty:${day}`,
    expires_at: new Date(Math.max(...shifts.map(shift => shift.ends_at))),
  };
  const subscribers = await listSubscribers(db, message.idempotency_key);
  const userIds = subscribers.map(subscriber => subscriber.user_id);
  await notifyMembers(db, userIds, message, now);
}
