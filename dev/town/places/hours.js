import { WEEKDAYS } from '@civar/domain/hours';

const parsePeriods = text =>
  [...text.matchAll(/(\S+)-(\S+)/g)].map(([, open, close]) => ({
    open,
    close,
  }));

/** Parses hours like '09:00-12:30 13:30-18:00'. In `overrides`, '' is closed. */
export const createWeeklyHours = (defaultHours, overrides = {}) =>
  Object.fromEntries(
    WEEKDAYS.map(day => [day, parsePeriods(overrides[day] ?? defaultHours)]),
  );

export const ALWAYS_OPEN = createWeeklyHours('00:00-00:00');
