import {
  HOUR,
  addCalendarDays,
  getAreaDay,
  getEndOfDay,
  getNextTimeOfDay,
  toMs,
} from './areaTime.js';

export const ROSTER_DAYS = 15;

export const listRosterDays = (now, area) =>
  Array.from({ length: ROSTER_DAYS }, (_, dayOffset) =>
    addCalendarDays(getAreaDay(now, area), dayOffset),
  );

export const getRosterEnd = (now, area) =>
  getEndOfDay(now, area, ROSTER_DAYS - 1);

/** A shift includes its start and excludes its end. */
export const isShiftActive = (shift, now) =>
  toMs(shift.starts_at) <= toMs(now) && toMs(now) < toMs(shift.ends_at);

/** A day's roster is the shifts that start on it. */
export const filterShiftsByDay = (shifts, day, area) =>
  shifts.filter(shift => getAreaDay(shift.starts_at, area) === day);

/**
 * Returns the shifts active at `now` (`current`) and those that start later
 * today or before the next handover (`later`). `published` is true if a shift
 * is active or starts before that handover.
 */
export function getDutyState(shifts, now, area) {
  const handover = getNextTimeOfDay(area.duty_handover, now, area);
  const horizon = Math.max(handover, getEndOfDay(now, area));
  const current = shifts.filter(shift => isShiftActive(shift, now));
  const later = shifts.filter(
    ({ starts_at }) => toMs(starts_at) > toMs(now) && toMs(starts_at) < horizon,
  );
  const published =
    current.length > 0 || later.some(shift => toMs(shift.starts_at) < handover);
  return { current, later, published };
}

/** Returns the active or next shift of the pharmacy `placeId`, if any. */
export const findNextShift = (shifts, placeId, now) =>
  shifts
    .filter(shift => shift.pharmacy_place_id === placeId)
    .filter(shift => toMs(shift.ends_at) > toMs(now))
    .sort((a, b) => toMs(a.starts_at) - toMs(b.starts_at))[0];

/** Returns the end of `shift`, extended by its pharmacy's adjacent shifts. */
export function getDutyEnd(shift, shifts) {
  const next = shifts.find(
    other =>
      other.pharmacy_place_id === shift.pharmacy_place_id &&
      isShiftActive(other, shift.ends_at),
  );
  return next ? getDutyEnd(next, shifts) : toMs(shift.ends_at);
}

/** Returns the shifts active when the duty ends, or null before its last hour. */
export function findSuccessorShifts(shift, shifts, now) {
  const end = getDutyEnd(shift, shifts);
  return end - toMs(now) <= HOUR
    ? shifts.filter(other => isShiftActive(other, end))
    : null;
}
