import { describeArea } from '../platform/area.js';
import { systemClock } from '../platform/clock.js';
import { runMigrations, openDatabase } from '../platform/database.js';
import {
  ADMIN_SETTINGS,
  loadEnvironment,
  readSettings,
} from '../platform/settings.js';

/**
 * Makes a command's action. `run` gets `{db, clock, settings, area}` on a
 * migrated database, and then the command's arguments and options.
 */
export const withServices =
  run =>
  async (...input) => {
    const settings = readSettings(loadEnvironment(), ADMIN_SETTINGS);
    await runMigrations(settings.DATABASE_URL);
    const db = openDatabase(settings.DATABASE_URL);
    const area = describeArea(settings, systemClock.now());
    try {
      await run({ db, clock: systemClock, settings, area }, ...input);
    } finally {
      await db.destroy();
    }
  };
