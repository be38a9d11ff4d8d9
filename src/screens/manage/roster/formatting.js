import { DAY, HOUR, MINUTE } from '@civar/domain/areaTime';
import { joinWithDot } from '@civar/domain/format/text';
import { formatPhone } from '@civar/domain/phone';
import { getShiftDuration } from '@civar/domain/roster/shiftTimes';

export const formatContact = ({ address, landmark, phone }) =>
  joinWithDot(address, landmark, phone && formatPhone(phone));

/** Formats `day` in `pattern`, with the year unless it is the current one. */
export const formatRosterDay = (day, dates, pattern = 'medium') =>
  dates.formatDay(
    day,
    dates.isCurrentYear(day) ? pattern : `${pattern}WithYear`,
  );

/** Returns '24 October', '24–29 October' or '30 October – 2 November'. */
export function formatDayRange(firstDay, lastDay, dates) {
  const end = formatRosterDay(lastDay, dates, 'long');
  if (firstDay === lastDay) {
    return end;
  }
  return firstDay.slice(0, 7) === lastDay.slice(0, 7)
    ? `${dates.formatDay(firstDay, 'dayOfMonth')}–${end}`
    : `${formatRosterDay(firstDay, dates, 'long')} – ${end}`;
}

/**
 * Returns 'Fri 23 Oct · 18:00 – 09:00'. The start day is omitted if it equals
 * `impliedDay`. A shift longer than 24 hours shows both days.
 */
export function formatShiftTimes(shift, dates, impliedDay) {
  const [start, end] = [shift.starts_at, shift.ends_at].map(instant => ({
    date: formatRosterDay(dates.getDay(instant), dates),
    time: dates.formatTime(instant),
  }));
  if (getShiftDuration(shift) > DAY) {
    return `${start.date} ${start.time} – ${end.date} ${end.time}`;
  }
  const hours = `${start.time} – ${end.time}`;
  return dates.getDay(shift.starts_at) === impliedDay
    ? hours
    : `${start.date} · ${hours}`;
}

export function formatDuration(shift, t) {
  const duration = getShiftDuration(shift);
  const minutes = Math.round((duration % HOUR) / MINUTE);
  return duration > 0
    ? t(
        minutes ? 'roster.shift.durationWithMinutes' : 'roster.shift.duration',
        {
          hours: Math.floor(duration / HOUR),
          minutes,
        },
      )
    : undefined;
}
