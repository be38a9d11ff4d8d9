import { addCalendarDays } from '../areaTime.js';
import { WEEKDAYS } from '../hours.js';

const REFERENCE_MONDAY = '2024-01-01';

/** Returns the localised name of `weekday`, such as 'Monday' for 'mon'. */
export const getWeekdayName = (weekday, dates) =>
  dates.formatDay(
    addCalendarDays(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)),
    'weekday',
  );

/** Formats one day's opening `periods`, one per line. */
export function describeDayHours(periods, t) {
  if (!periods?.length) {
    return t('status.closed');
  }
  return periods
    .map(({ open, close }) =>
      open === close ? t('status.allDay') : `${open} – ${close}`,
    )
    .join('\n');
}
