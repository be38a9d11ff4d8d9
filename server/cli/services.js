import { describeArea } from '../platform/area.js';
import { systemClock } from '../platform/clock.js';
import { runMigrations, openDatabase } from '../platform/database.js';
import { CommandError } from '../platform/errors.js';
import {
  ADMIN_SETTINGS,
  loadEnvironment,
  readSettings,
} from '../platform/settings.js';

function readAdminSettings() {
  const env = loadEnvironment();
  try {
    return readSettings(env, ADMIN_SETTINGS);
  } catch (error) {
    throw new CommandError(
      `${error.message} For the development database, use npm run dev:admin instead.`,
    );
  }
}

/**
 * Returns a command's action. `run` receives `{db, clock, settings, area}` for a
 * migrated database, followed by the command's arguments and options.
 */
export const runWithServices =
  run =>
  async (...input) => {
    const settings = readAdminSettings();
    await runMigrations(settings.DATABASE_URL);
    const db = openDatabase(settings.DATABASE_URL);
    const area = describeArea(settings, systemClock.now());
    try {
      await run({ db, clock: systemClock, settings, area }, ...input);
    } finally {
      await db.destroy();
    }
  };
