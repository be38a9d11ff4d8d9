import {
  HOUR,
  addCalendarDays,
  countDaysBetween,
  getAreaDay,
  toInstant,
} from '@civar/domain/areaTime';
import { insertEvents } from '../../../server/features/events/queries.js';
import { findPublishedPlace } from '../../../server/features/places/queries.js';
import { getDemoId, storeDemoImage } from '../fixtures.js';
import { DEMO_ACCOUNTS, DEMO_RESIDENTS } from '../members.js';
import { seedOnce } from '../steps.js';
import { CYCLE_DAYS, SCHEDULE } from './schedule.js';

const CYCLE_START_DAY = '2020-01-20';
const PAST_DAYS = 10;
const MIN_ATTENDEES = 5;

/** Returns the ids of the demo members in `names` that were not deleted. */
async function findProfileIds(trx, names) {
  const profiles = await trx
    .selectFrom('profiles')
    .select('id')
    .where('id', 'in', names.map(getDemoId))
    .execute();
  return profiles.map(({ id }) => id);
}

async function seedAttendance(trx, event, cycleDay, now) {
  const attendeeCount = MIN_ATTENDEES + ((cycleDay + event.title.length) % 8);
  const names = DEMO_RESIDENTS.slice(0, attendeeCount);
  if (cycleDay % 5 === 4) {
    names.push(DEMO_ACCOUNTS.member);
  }
  for (const user_id of await findProfileIds(trx, names)) {
    await trx
      .insertInto('attendance')
      .values({
        event_id: event.id,
        user_id,
        state: 'going',
        followed_at: now,
        updated_at: now,
      })
      .execute();
  }
}

async function seedEvent(trx, services, day, template) {
  const { cycleDay, time, hours, venue, art, ...fields } = template;
  const now = services.clock.now();
  const startMs = toInstant(day, time, services.area);
  const isPending = fields.status === 'pending';
  if (isPending && startMs < now) {
    return;
  }
  const creatorName = isPending ? DEMO_ACCOUNTS.owner : DEMO_ACCOUNTS.admin;
  const row = {
    status: 'published',
    ...fields,
    image_url: await storeDemoImage(services, art),
    place_id: (await findPublishedPlace(trx, getDemoId(venue)))?.id,
    created_by: (await findProfileIds(trx, [creatorName]))[0],
    starts_at: new Date(startMs),
    ends_at: new Date(startMs + hours * HOUR),
  };
  const [event] = await insertEvents(trx, [row], now);
  if (!isPending) {
    await seedAttendance(trx, event, cycleDay, now);
  }
}

/** Extends the events to cover PAST_DAYS ago through one full cycle ahead. */
export async function seedEvents(services) {
  const today = getAreaDay(services.clock.now(), services.area);
  for (let dayOffset = -PAST_DAYS; dayOffset <= CYCLE_DAYS; dayOffset += 1) {
    const day = addCalendarDays(today, dayOffset);
    const cycleDay = countDaysBetween(CYCLE_START_DAY, day) % CYCLE_DAYS;
    for (const template of SCHEDULE.filter(
      item => item.cycleDay === cycleDay,
    )) {
      await seedOnce(services.db, `event ${day} ${template.time}`, trx =>
        seedEvent(trx, services, day, template),
      );
    }
  }
}
