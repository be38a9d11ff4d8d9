import { getISODay } from 'date-fns/getISODay';
import {
  DAY,
  HOUR,
  getAreaDay,
  getEndOfDay,
  toCalendarDate,
  toMs,
} from './areaTime.js';

export const EVENT_STATUSES = ['pending', 'published', 'cancelled', 'rejected'];

export const PUBLIC_EVENT_STATUSES = ['published', 'cancelled'];

export const ATTENDANCE_STATES = ['going', 'maybe', 'not_going'];

const isPublicEvent = event => PUBLIC_EVENT_STATUSES.includes(event.status);

// An event runs from `starts_at` inclusive to `ends_at` exclusive.
export const hasEventEnded = (event, now) => toMs(event.ends_at) <= toMs(now);

export const isEventInProgress = (event, now) =>
  toMs(event.starts_at) <= toMs(now) && !hasEventEnded(event, now);

/** Returns the area's week, Monday to Sunday, as `{start, end}` in epoch ms. */
export function getWeekRange(now, area) {
  const isoDay = getISODay(toCalendarDate(getAreaDay(now, area)));
  return {
    start: getEndOfDay(now, area, -isoDay),
    end: getEndOfDay(now, area, 7 - isoDay),
  };
}

export const isEventInRange = (event, { start, end }) =>
  toMs(event.starts_at) < end && toMs(event.ends_at) > start;

/** False for an event that only runs past midnight. */
export const isMultiDayEvent = event =>
  toMs(event.ends_at) - toMs(event.starts_at) >= DAY;

/** Applies `changes` to `{state, following, going_count}`. */
export function applyAttendanceChanges(attendance, changes) {
  const updated = { ...attendance, ...changes };
  const countDelta =
    Number(updated.state === 'going') - Number(attendance.state === 'going');
  return {
    ...updated,
    going_count: Math.max(0, attendance.going_count + countDelta),
  };
}

/** True if the member follows the event or may attend it. */
export const isInterested = ({ state, following }) =>
  following || state === 'going' || state === 'maybe';

/** True while members can answer and follow the event. */
export const isEventOpen = (event, now) =>
  event.status === 'published' && !hasEventEnded(event, now);

/** An owner may edit only an event that has not been published. */
export const canEditEvent = (event, role) =>
  role === 'admin' || !isPublicEvent(event);

const DEFAULT_DURATION_MS = 2 * HOUR;

/**
 * Returns the `ends_at` that keeps the event's duration when it starts at
 * `newStart`. Missing or reversed times give DEFAULT_DURATION_MS.
 */
export function getEndAfterMove({ starts_at, ends_at }, newStart) {
  const durationMs = starts_at && ends_at ? toMs(ends_at) - toMs(starts_at) : 0;
  const endMs =
    toMs(newStart) + (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS);
  return new Date(endMs).toISOString();
}
