import { getISODay } from 'date-fns/getISODay';
import {
  DAY,
  MINUTE,
  toCalendarDate,
  getAreaDay,
  fromWallClock,
  toMinutes,
  toWallClock,
} from './areaTime.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export const getWeekday = (instant, area) =>
  WEEKDAYS[getISODay(toCalendarDate(getAreaDay(instant, area))) - 1];

/** A closing time at or before the opening time falls on the next day. */
const getDurationMinutes = ({ open, close }) =>
  (toMinutes(close) - toMinutes(open) + DAY_MINUTES) % DAY_MINUTES ||
  DAY_MINUTES;

/** Lists each period as `{start, length}`, in minutes from Monday 00:00. */
const listSpans = hours =>
  WEEKDAYS.flatMap((weekday, index) =>
    (hours[weekday] ?? []).map(period => ({
      start: index * DAY_MINUTES + toMinutes(period.open),
      length: getDurationMinutes(period),
    })),
  );

const wrapToWeek = minutes =>
  ((minutes % WEEK_MINUTES) + WEEK_MINUTES) % WEEK_MINUTES;

const getRemainingMinutes = ({ start, length }, minute) =>
  length - wrapToWeek(minute - start);

const findSpanAt = (spans, minute) =>
  spans.find(span => getRemainingMinutes(span, minute) > 0);

/** Merges adjacent periods. Returns null if the place never closes. */
function findClosingMinute(spans, from) {
  for (let minute = from; minute < from + WEEK_MINUTES;) {
    const span = findSpanAt(spans, minute);
    if (!span) {
      return minute;
    }
    minute += getRemainingMinutes(span, minute);
  }
  return null;
}

const findOpeningMinute = (spans, from) =>
  spans.length > 0
    ? from + Math.min(...spans.map(({ start }) => wrapToWeek(start - from)))
    : null;

/**
 * Returns a function that maps weekly hours to `{open, allDay, changesAt}` at
 * `now`, or to null for unknown hours. `changesAt` is null if the state is
 * constant.
 */
export function createOpeningStateGetter(now, area) {
  const wallClockMs = toWallClock(now, area);
  const monday =
    wallClockMs -
    (wallClockMs % DAY) -
    WEEKDAYS.indexOf(getWeekday(now, area)) * DAY;
  const minute = Math.floor((wallClockMs - monday) / MINUTE);

  return hours => {
    if (!hours) {
      return null;
    }
    const spans = listSpans(hours);
    const span = findSpanAt(spans, minute);
    const change = (span ? findClosingMinute : findOpeningMinute)(
      spans,
      minute,
    );
    return {
      open: Boolean(span),
      allDay: Boolean(span) && (change === null || span.length === DAY_MINUTES),
      changesAt:
        change === null ? null : fromWallClock(monday + change * MINUTE, area),
    };
  };
}
