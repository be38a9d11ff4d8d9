import {
  DAY,
  HOUR,
  addCalendarDays,
  countDaysBetween,
  getAreaDay,
  getAreaTime,
  getNextTimeOfDay,
  toInstant,
  toMs,
} from '../areaTime.js';

/** A shift up to this long probably ends on the next day: '08:30–09:00'. */
export const MIN_USUAL_DURATION = HOUR;

/** Allows a month-long shift, but not a mistyped year. */
export const MAX_SHIFT_DAYS = 31;

const toShiftTimes = (start, end) => ({
  starts_at: new Date(start).toISOString(),
  ends_at: new Date(end).toISOString(),
});

const getUsualEnd = (start, endTime, area) =>
  getNextTimeOfDay(endTime, toMs(start) + MIN_USUAL_DURATION, area);

export const getShiftDuration = shift =>
  toMs(shift.ends_at) - toMs(shift.starts_at);

/** Returns `{starts_at, ends_at}` on `day`, by default handover to handover. */
export function createShiftTimes(
  day,
  area,
  { startTime = area.duty_handover, endTime = area.duty_handover } = {},
) {
  const start = toInstant(day, startTime, area);
  return toShiftTimes(start, getUsualEnd(start, endTime, area));
}

/** Returns the wall-clock times of `shift`, starting on `day`. */
export function moveShiftToDay(shift, day, area) {
  const dayCount = countDaysBetween(getAreaDay(shift.starts_at, area), day);
  const moveInstant = instant =>
    toInstant(
      addCalendarDays(getAreaDay(instant, area), dayCount),
      getAreaTime(instant, area),
      area,
    );
  return toShiftTimes(moveInstant(shift.starts_at), moveInstant(shift.ends_at));
}

/** Sets the start. The end moves by the same number of days. */
export const changeShiftStart = (shift, startsAt, area) => ({
  ...moveShiftToDay(shift, getAreaDay(startsAt, area), area),
  starts_at: startsAt,
});

/**
 * Sets the end. If only the time of a one-day shift changes, the end day follows
 * it, so that 09:00–23:00 lasts 14 hours and not 38.
 */
export function changeShiftEnd(shift, endsAt, area) {
  const endTime = getAreaTime(endsAt, area);
  const isTimeChange = endTime !== getAreaTime(shift.ends_at, area);
  return toShiftTimes(
    shift.starts_at,
    isTimeChange && getShiftDuration(shift) <= DAY + MIN_USUAL_DURATION
      ? getUsualEnd(shift.starts_at, endTime, area)
      : endsAt,
  );
}
