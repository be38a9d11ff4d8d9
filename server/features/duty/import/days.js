import { toCalendarDate, countDaysBetween } from '@civar/domain/areaTime';

// A mistyped weekday often matches the same date in an adjacent year, so the
// weekday selects the year only within this many days of today.
const MAX_WEEKDAY_INFERENCE_DAYS = 270;

function toValidDay({ year, month, day }) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 2000 && year < 2100
    ? date.toISOString().slice(0, 10)
    : null;
}

export const isOnWeekday = (day, weekday) =>
  toCalendarDate(day).getDay() === weekday;

/**
 * Returns `date` as a day, or null if it is invalid. Without a year, returns
 * the occurrence nearest to `today`.
 */
export function resolveDay(date, weekday, today) {
  if (date.year) {
    return toValidDay(date);
  }
  const countDaysFromToday = day => Math.abs(countDaysBetween(today, day));
  const days = [1, 0, -1]
    .map(ahead => toValidDay({ ...date, year: parseInt(today, 10) + ahead }))
    .filter(Boolean)
    .sort((a, b) => countDaysFromToday(a) - countDaysFromToday(b));
  const onWeekday = days.find(
    day =>
      isOnWeekday(day, weekday) &&
      countDaysFromToday(day) < MAX_WEEKDAY_INFERENCE_DAYS,
  );
  return onWeekday ?? days[0] ?? null;
}

/** True if `dates` has values like 11/25/2026 and none like 25/11/2026. */
export function isMonthFirst(dates) {
  const numeric = dates.filter(date => date.separator);
  return (
    numeric.some(({ month, separator }) => month > 12 && separator !== '.') &&
    !numeric.some(({ day }) => day > 12)
  );
}
