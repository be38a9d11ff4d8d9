import { sql } from 'kysely';
import { seedEvents } from './events/index.js';
import { seedMembers } from './members.js';
import { seedNotifications } from './notifications.js';
import { seedPendingEdits } from './pendingEdits.js';
import { seedNews } from './news/index.js';
import { seedPlaces } from './places/index.js';
import { seedReviews } from './reviews/index.js';
import { seedRoster } from './roster.js';
import { CREATE_STEPS_TABLE } from './steps.js';

/** Ilıcapınar and all its people and places are fictional. */
export const DEMO_AREA = {
  AREA_NAME: 'Ilıcapınar',
  AREA_CENTER: '37.9640,29.0480',
  AREA_PHONE_CODE: '258',
};

const SEEDERS = [
  seedPlaces,
  seedMembers,
  seedReviews,
  seedRoster,
  seedEvents,
  seedNews,
  seedPendingEdits,
  seedNotifications,
];

/** Runs at every start. Each seeder is idempotent. */
export async function seedDemoTown(services) {
  await sql.raw(CREATE_STEPS_TABLE).execute(services.db);
  for (const runSeeder of SEEDERS) {
    await runSeeder(services);
  }
  await services.feed.flushChanges();
}
