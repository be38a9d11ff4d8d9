import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import {
  HOUR,
  MINUTE,
  toCalendarDate,
  getAreaDay,
  countDaysBetween,
  getAreaTime,
  toMs,
} from '../areaTime.js';

// date-fns abbreviates Cumartesi to Cts; Turkish phones and calendars use Cmt.
const localizeTurkishDay = (...args) =>
  tr.localize.day(...args).replace('Cts', 'Cmt');

const LOCALES = {
  en: enGB,
  tr: { ...tr, localize: { ...tr.localize, day: localizeTurkishDay } },
};
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Creates formatters for days ('2026-10-15') and instants in the area's zone. */
export function createDates({ t, language, area, now }) {
  const today = getAreaDay(now, area);
  const countDaysAhead = day => countDaysBetween(today, day);
  const isCurrentYear = day => day.slice(0, 4) === today.slice(0, 4);

  /** `pattern` is a key under `dates.patterns`. */
  const formatDay = (day, pattern) =>
    format(toCalendarDate(day), t(`dates.patterns.${pattern}`), {
      locale: LOCALES[language],
    });

  /** Returns Yesterday, Today or Tomorrow, or else `day` in `pattern`. */
  function formatRelativeDay(day, pattern) {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysAhead(day)];
    return relativeKey ? t(`dates.${relativeKey}`) : formatDay(day, pattern);
  }

  function formatTimeAgo(instant) {
    const elapsedMs = now - toMs(instant);
    const day = getAreaDay(instant, area);
    if (elapsedMs < MINUTE) {
      return t('dates.justNow');
    }
    if (elapsedMs < HOUR) {
      return t('dates.minutesAgo', { count: Math.floor(elapsedMs / MINUTE) });
    }
    if (day === today) {
      return t('dates.hoursAgo', { count: Math.floor(elapsedMs / HOUR) });
    }
    return formatRelativeDay(
      day,
      isCurrentYear(day) ? 'short' : 'shortWithYear',
    );
  }

  return {
    now,
    area,
    today,
    countDaysAhead,
    isCurrentYear,
    formatDay,
    formatRelativeDay,
    formatTimeAgo,
    getDay: instant => getAreaDay(instant, area),
    formatTime: instant => getAreaTime(instant, area),
  };
}
