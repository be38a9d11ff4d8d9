import { describeArea } from '../../server/platform/area.js';
import { readSettings } from '../../server/platform/settings.js';

/** Tests start at 20:41 on Thursday 15 October 2026, area time. */
export const NOW = '2026-10-15T20:41:00+03:00';

export const CENTER = { lat: 37.9, lng: 29.1 };

export const TEST_ENV = {
  DATABASE_URL: 'postgres://localhost/unused',
  // 4 test files with up to 3 servers each stay under max_connections = 100.
  DATABASE_POOL_SIZE: '6',
  PUBLIC_URL: 'https://civar.example',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Civar <hello@civar.example>',
  AREA_NAME: 'Denemeköy',
  AREA_CENTER: `${CENTER.lat},${CENTER.lng}`,
  AREA_PHONE_CODE: '258',
  PORT: '0',
};

/**
 * Returns the environment for a child process. Settings absent from TEST_ENV
 * and `overrides` are empty, so the shell and server/.env cannot supply them.
 */
export function createChildEnv(overrides) {
  const settingNames = Object.keys(readSettings(TEST_ENV));
  return {
    ...process.env,
    ...Object.fromEntries(settingNames.map(name => [name, ''])),
    ...TEST_ENV,
    ...overrides,
  };
}

export const createArea = env =>
  describeArea(readSettings({ ...TEST_ENV, ...env }), new Date(NOW));

export const area = createArea();

/** '2026-10-15 09:00' in the area's zone. */
export const parseAreaTime = text =>
  new Date(`${text.replace(' ', 'T')}:00+03:00`);

/** The point this many metres due north of the centre. */
export const getPointNorth = metres => ({
  lat: CENTER.lat + metres / 111_195.08,
  lng: CENTER.lng,
});
