import { getISODay } from 'date-fns/getISODay';
import { getAreaDay, getEndOfDay, toCalendarDate, toMs } from './areaTime.js';

export const EVENT_STATUSES = ['pending', 'published', 'cancelled', 'rejected'];

export const PUBLIC_EVENT_STATUSES = ['published', 'cancelled'];

export const ATTENDANCE_STATES = ['going', 'maybe', 'not_going'];

export const isPublicEvent = event =>
  PUBLIC_EVENT_STATUSES.includes(event.status);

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
