import { MINUTE } from '../areaTime.js';

const CLOSING_SOON_MINUTES = 30;

/** Returns i18n parameters for strings with `_tomorrow` and `_later` contexts. */
export function getTimeParams(instant, dates) {
  const day = dates.getDay(instant);
  const daysAhead = dates.countDaysAhead(day);
  return {
    time: dates.formatTime(instant),
    context: ['today', 'tomorrow'][daysAhead] ?? 'later',
    weekday:
      daysAhead > 1 &&
      dates.formatDay(day, daysAhead < 7 ? 'shortWeekday' : 'medium'),
  };
}

/** Converts a place status to Badge props `{tone, label}`. */
export function describeStatus(status, t, dates) {
  const { open, onDuty, staysOpenForDuty, allDay, changesAt } = status;
  if (changesAt === null) {
    return open
      ? { tone: 'ok', label: t('status.allDay') }
      : { tone: 'bad', label: t('status.closed') };
  }
  const timeParams = getTimeParams(changesAt, dates);
  const count = Math.ceil((changesAt - dates.now) / MINUTE);
  if (onDuty) {
    return { tone: 'ok', label: t('status.onDuty', timeParams) };
  }
  if (staysOpenForDuty) {
    return { tone: 'ok', label: t('status.openUntil', timeParams) };
  }
  if (!open) {
    return { tone: 'bad', label: t('status.opens', timeParams) };
  }
  if (count <= CLOSING_SOON_MINUTES) {
    return { tone: 'warn', label: t('status.closesIn', { count }) };
  }
  return {
    tone: 'ok',
    label: allDay ? t('status.allDay') : t('status.open', timeParams),
  };
}
