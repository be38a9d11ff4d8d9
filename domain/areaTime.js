import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// An instant is a Date, epoch milliseconds or ISO text. A day is '2026-10-15'
// and a time is '18:30', both on the area's wall clock. `area.offsets` lists
// `{from, minutes}` oldest first, because Hermes mishandles zone names.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMs = instant =>
  typeof instant === 'string' ? Date.parse(instant) : +instant;

function getOffsetMs(ms, { offsets }) {
  const period = offsets.findLast(
    ({ from }, index) => index === 0 || toMs(from) <= ms,
  );
  return period.minutes * MINUTE;
}

/** Returns epoch milliseconds shifted by the area's UTC offset. */
export const toWallClock = (instant, area) =>
  toMs(instant) + getOffsetMs(toMs(instant), area);

const formatWallClock = (instant, area) =>
  new Date(toWallClock(instant, area)).toISOString();

export const getAreaDay = (instant, area) =>
  formatWallClock(instant, area).slice(0, 10);

export const getAreaTime = (instant, area) =>
  formatWallClock(instant, area).slice(11, 16);

/** Converts `day` to a Date for date-fns. Only the calendar fields are valid. */
export const toCalendarDate = day => parseISO(`${day}T12:00`);

export const toMinutes = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const addCalendarDays = (day, count = 1) =>
  lightFormat(addDays(toCalendarDate(day), count), 'yyyy-MM-dd');

export const countDaysBetween = (from, to) =>
  differenceInCalendarDays(toCalendarDate(to), toCalendarDate(from));

/**
 * The inverse of `toWallClock`. An ambiguous time resolves to its first
 * occurrence, and a skipped time moves forward.
 */
export function fromWallClock(wallClockMs, area) {
  const [early, late] = [-DAY, DAY].map(
    deltaMs => wallClockMs - getOffsetMs(wallClockMs + deltaMs, area),
  );
  const matchesWallClock = ms => toWallClock(ms, area) === wallClockMs;
  return !matchesWallClock(early) && matchesWallClock(late) ? late : early;
}

export const toInstant = (day, time, area) =>
  fromWallClock(toMs(`${day}T00:00:00Z`) + toMinutes(time) * MINUTE, area);

/** Returns the first instant after `after` whose area time is `time`. */
export function getNextTimeOfDay(time, after, area) {
  const day = getAreaDay(after, area);
  const sameDay = toInstant(day, time, area);
  return sameDay > toMs(after)
    ? sameDay
    : toInstant(addCalendarDays(day), time, area);
}

/** Returns the midnight that ends the day `daysAhead` days after `now`. */
export const getEndOfDay = (now, area, daysAhead = 0) =>
  toInstant(
    addCalendarDays(getAreaDay(now, area), daysAhead + 1),
    '00:00',
    area,
  );
