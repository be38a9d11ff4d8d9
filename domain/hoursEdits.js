const LUNCH_BREAK = { start: '12:00', end: '13:00' };

function addHoursToTime(time, hourCount) {
  const [hour, minute] = time.split(':');
  const newHour = (Number(hour) + hourCount) % 24;
  return `${String(newHour).padStart(2, '0')}:${minute}`;
}

const endsByLateEvening = ({ open, close }) => open < close && close < '23:00';

/**
 * Returns a day's `periods` with one more for the user to adjust. It never
 * starts after midnight, which would mean the early morning of the same day.
 */
export function addPeriod(periods) {
  const last = periods.at(-1);
  if (endsByLateEvening(last)) {
    const open = addHoursToTime(last.close, 1);
    return [...periods, { open, close: addHoursToTime(open, 3) }];
  }
  if (last.open < LUNCH_BREAK.start) {
    return [
      ...periods.slice(0, -1),
      { open: last.open, close: LUNCH_BREAK.start },
      { open: LUNCH_BREAK.end, close: last.close },
    ];
  }
  return [{ open: '08:00', close: '11:00' }, ...periods];
}
