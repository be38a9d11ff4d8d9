import { getISODay } from 'date-fns/getISODay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { MINUTE, fromWallClock, minutesOf, wallClock } from './areaTime.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export const weekdayOf = (instant, area) =>
  WEEKDAYS[getISODay(wallClock(instant, area)) - 1];

/** A closing time at or before the opening time falls on the next day. */
const lengthOf = ({ open, close }) =>
  (minutesOf(close) - minutesOf(open) + DAY_MINUTES) % DAY_MINUTES ||
  DAY_MINUTES;

/** Every opening as `{start, length}`, in minutes from Monday's midnight. */
const spansOf = hours =>
  WEEKDAYS.flatMap((weekday, index) =>
    (hours[weekday] ?? []).map(period => ({
      start: index * DAY_MINUTES + minutesOf(period.open),
      length: lengthOf(period),
    })),
  );

const aroundWeek = minutes =>
  ((minutes % WEEK_MINUTES) + WEEK_MINUTES) % WEEK_MINUTES;

const minutesLeft = ({ start, length }, minute) =>
  length - aroundWeek(minute - start);

const spanAt = (spans, minute) =>
  spans.find(span => minutesLeft(span, minute) > 0);

/** Follows openings that touch one another; null if they never end. */
function closingMinute(spans, from) {
  for (let minute = from; minute < from + WEEK_MINUTES;) {
    const span = spanAt(spans, minute);
    if (!span) {
      return minute;
    }
    minute += minutesLeft(span, minute);
  }
  return null;
}

const openingMinute = (spans, from) =>
  spans.length > 0
    ? from + Math.min(...spans.map(({ start }) => aroundWeek(start - from)))
    : null;

/**
 * Makes a reader of weekly hours at `now`. It gives null for unknown hours, and
 * otherwise `{open, allDay, changesAt}`; `changesAt` is null if nothing changes.
 */
export function openingStateAt(now, area) {
  const wall = wallClock(now, area);
  const monday = +startOfISOWeek(wall);
  const minute = Math.floor((wall - monday) / MINUTE);

  return hours => {
    if (!hours) {
      return null;
    }
    const spans = spansOf(hours);
    const span = spanAt(spans, minute);
    const change = (span ? closingMinute : openingMinute)(spans, minute);
    return {
      open: Boolean(span),
      allDay: Boolean(span) && (change === null || span.length === DAY_MINUTES),
      changesAt:
        change === null ? null : fromWallClock(monday + change * MINUTE, area),
    };
  };
}
