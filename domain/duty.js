import {
  HOUR,
  dayAfter,
  dayOf,
  endOfDay,
  nextTimeOfDay,
  toMs,
} from './areaTime.js';

export const ROSTER_DAYS = 15;

export const rosterDays = (now, area) =>
  Array.from({ length: ROSTER_DAYS }, (_, ahead) =>
    dayAfter(dayOf(now, area), ahead),
  );

export const rosterEnd = (now, area) => endOfDay(now, area, ROSTER_DAYS - 1);

/** A shift includes its start and excludes its end. */
export const covers = (shift, now) =>
  toMs(shift.starts_at) <= toMs(now) && toMs(now) < toMs(shift.ends_at);

/** A day's roster is the shifts that start on it. */
export const shiftsOn = (shifts, day, area) =>
  shifts.filter(shift => dayOf(shift.starts_at, area) === day);

/**
 * Who is on duty at `now` (`current`), and who starts later today or before the
 * next handover (`later`). The roster counts as `published` only if somebody is
 * on duty or starts before that handover.
 */
export function dutyAt(shifts, now, area) {
  const handover = nextTimeOfDay(area.duty_handover, now, area);
  const horizon = Math.max(handover, endOfDay(now, area));
  const current = shifts.filter(shift => covers(shift, now));
  const later = shifts.filter(
    ({ starts_at }) => toMs(starts_at) > toMs(now) && toMs(starts_at) < horizon,
  );
  const published =
    current.length > 0 || later.some(shift => toMs(shift.starts_at) < handover);
  return { current, later, published };
}

/** When a shift's pharmacy goes off duty, through its back-to-back shifts. */
export function dutyEnd(shift, shifts) {
  const next = shifts.find(
    other =>
      other.pharmacy_place_id === shift.pharmacy_place_id &&
      covers(other, shift.ends_at),
  );
  return next ? dutyEnd(next, shifts) : toMs(shift.ends_at);
}

/** In a duty's last hour, the shifts that cover its end; before that, null. */
export function takeover(shift, shifts, now) {
  const end = dutyEnd(shift, shifts);
  return end - toMs(now) <= HOUR
    ? shifts.filter(other => covers(other, end))
    : null;
}
