import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// An instant is a Date, epoch milliseconds or ISO text. A day is '2026-10-15'
// and a time is '18:30', both on the area's wall clock. `area.offsets` lists
// `{from, minutes}` oldest first, because Hermes mishandles zone names.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMs = instant =>
  typeof instant === 'string' ? Date.parse(instant) : +instant;

function offsetAt(ms, { offsets }) {
  const period = offsets.findLast(
    ({ from }, index) => index === 0 || toMs(from) <= ms,
  );
  return period.minutes * MINUTE;
}

/** A date whose fields date-fns reads as the area's wall clock. */
export function wallClock(instant, area) {
  const ms = toMs(instant);
  return new UTCDateMini(ms + offsetAt(ms, area));
}

/** The wall-clock date at which a day begins. */
export const dayStart = day => new UTCDateMini(Date.parse(`${day}T00:00:00Z`));

const asDay = date => lightFormat(date, 'yyyy-MM-dd');

export const dayOf = (instant, area) => asDay(wallClock(instant, area));

export const timeOf = (instant, area) =>
  lightFormat(wallClock(instant, area), 'HH:mm');

export const minutesOf = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const dayAfter = (day, count = 1) =>
  asDay(addDays(dayStart(day), count));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(dayStart(to), dayStart(from));

/**
 * The instant, in milliseconds, at which the wall clock shows `wall`. A time
 * shown twice takes its first showing, and one that is skipped moves forward.
 */
export function fromWallClock(wall, area) {
  const [early, late] = [-DAY, DAY].map(
    side => +wall - offsetAt(+wall + side, area),
  );
  const shows = ms => +wallClock(ms, area) === +wall;
  return !shows(early) && shows(late) ? late : early;
}

export const instantAt = (day, time, area) =>
  fromWallClock(+dayStart(day) + minutesOf(time) * MINUTE, area);

/** The first instant after `after` at which the wall clock shows `time`. */
export function nextTimeOfDay(time, after, area) {
  const day = dayOf(after, area);
  const sameDay = instantAt(day, time, area);
  return sameDay > toMs(after) ? sameDay : instantAt(dayAfter(day), time, area);
}

/** The midnight that ends the day `daysAhead` days from `now`. */
export const endOfDay = (now, area, daysAhead = 0) =>
  instantAt(dayAfter(dayOf(now, area), daysAhead + 1), '00:00', area);
