import { toCalendarDate, countDaysBetween } from '@civar/domain/areaTime';

// Next year's date falls one weekday on, and so does the commonest slip. So a
// weekday may choose the year only well within a year of today.
const WEEKDAY_DECIDES_WITHIN_DAYS = 270;

function realDay({ year, month, day }) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 2000 && year < 2100
    ? date.toISOString().slice(0, 10)
    : null;
}

export const fallsOn = (day, weekday) =>
  toCalendarDate(day).getDay() === weekday;

/** The day that a written date means, or null. With no year, the nearest. */
export function resolveDay(date, weekday, today) {
  if (date.year) {
    return realDay(date);
  }
  const away = day => Math.abs(countDaysBetween(today, day));
  const days = [1, 0, -1]
    .map(ahead => realDay({ ...date, year: parseInt(today, 10) + ahead }))
    .filter(Boolean)
    .sort((a, b) => away(a) - away(b));
  const onWeekday = days.find(
    day => fallsOn(day, weekday) && away(day) < WEEKDAY_DECIDES_WITHIN_DAYS,
  );
  return onWeekday ?? days[0] ?? null;
}

/** Whether a file has dates such as 11/25/2026, and none such as 25/11/2026. */
export function seemsMonthFirst(dates) {
  const numeric = dates.filter(date => date.separator);
  return (
    numeric.some(({ month, separator }) => month > 12 && separator !== '.') &&
    !numeric.some(({ day }) => day > 12)
  );
}
