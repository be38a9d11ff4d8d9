import { isMultiDayEvent } from '../events.js';
import { joinWithDot } from './text.js';

// `dates` is the result of `createDates`.

function formatDate(instant, dates, pattern) {
  const day = dates.getDay(instant);
  return dates.formatDay(
    day,
    dates.isCurrentYear(day) ? pattern : 'shortWithYear',
  );
}

/** Returns '20:30 – 23:00'. */
const formatEventTimes = (event, dates) =>
  `${dates.formatTime(event.starts_at)} – ${dates.formatTime(event.ends_at)}`;

/** Labels the start and end times if they are a day or more apart. */
export const describeEventTimes = (event, t, dates) =>
  isMultiDayEvent(event)
    ? t('events.multiDayTimes', {
        start: dates.formatTime(event.starts_at),
        end: dates.formatTime(event.ends_at),
      })
    : formatEventTimes(event, dates);

/** Includes both years unless both days are in the current year. */
function formatDayRange(event, dates) {
  const days = [dates.getDay(event.starts_at), dates.getDay(event.ends_at)];
  const isCurrentYear = days.every(day => dates.isCurrentYear(day));
  const pattern = isCurrentYear ? 'short' : 'shortWithYear';
  return days.map(day => dates.formatDay(day, pattern)).join(' – ');
}

/** Returns the start day in `pattern`, or '16 Oct – 18 Oct' if multi-day. */
export const formatEventDays = (event, dates, pattern) =>
  isMultiDayEvent(event)
    ? formatDayRange(event, dates)
    : formatDate(event.starts_at, dates, pattern);

/** Returns 'Fri 16 Oct · 20:30', or only the days if multi-day. */
export const formatEventSchedule = (event, dates, pattern = 'medium') =>
  joinWithDot(
    formatEventDays(event, dates, pattern),
    !isMultiDayEvent(event) && dates.formatTime(event.starts_at),
  );

/** Returns the label for a row under a day heading. */
export const formatEventRange = (event, dates) =>
  isMultiDayEvent(event)
    ? formatEventDays(event, dates)
    : formatEventTimes(event, dates);
