import { addCalendarDays } from '@civar/domain/areaTime';
import { foldText } from '@civar/domain/text';
import { scanCalendar } from './calendarText.js';

const FILLER =
  /\b(saat\w*|arasi\w*|tarih\w*|gunu?|ertesi|sabah\w*|nobet\w*|ile|[dt][ae]n|y?[ae]|kadar|itibaren|from|to|until|next|day)\b/g;

// An optional weekday, then '01.11' or '1/11'.
const DAY_AND_MONTH = /^(\p{L}+ )?(\d\d?)[./](0?[1-9]|1[0-2])\.?( .*|)$/u;
const SERIAL_DATE = /^[45]\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

/** Converts an unformatted spreadsheet date: '46327' is 2026-11-01. */
const fromSerialDate = text =>
  SERIAL_DATE.test(text)
    ? addCalendarDays(SERIAL_DATE_EPOCH, Number(text))
    : text;

// A spreadsheet turns 18.30 into 18.3, and 18.00 into 18.
const toClockText = text =>
  text
    .replace(/^(\d\d?) ?[-–] ?(\d\d?)$/, '$1:00-$2:00')
    .replace(
      /^(\d\d?)(?:[.,]([03]|\d\d))?$/,
      (_, hour, minute = '') => `${hour}:${minute.padEnd(2, '0')}`,
    );

/** In a date cell, '01.11' is a day and month, not a time. */
function scanDateCell(text, area) {
  const [, prefix = '', day, month, suffix] = DAY_AND_MONTH.exec(text) ?? [];
  const found = scanCalendar(
    day ? prefix + suffix : fromSerialDate(text),
    area,
  );
  if (day) {
    found.dates.unshift({ day: Number(day), month: Number(month) });
  }
  // Databases export a bare date with midnight attached.
  return found.times.join() === '00:00' ? { ...found, times: [] } : found;
}

const hasStrayDigits = found => /\d/.test(found.rest.join(''));

/**
 * Parses a row's date and time cells into `{dates, weekday, startTime,
 * endTime}`. `problem` is a parse error code. `hasWords` is true if unparsed
 * words, such as 'gündüz', may change the meaning.
 */
function parseSchedule(
  { date = '', weekday = '', hours = '', start = '', end = '' },
  area,
) {
  const dated = scanDateCell(date, area);
  const [first, span, last] = [start, hours, end].map(text =>
    scanCalendar(toClockText(text), area),
  );
  const cells = [dated, first, span, last];

  const fromDates =
    [first, span, dated].find(found => found.dates.length > 0)?.dates ?? [];
  const fromTimes =
    [first, span, dated].find(found => found.times.length > 0)?.times ?? [];
  const words = foldText(cells.flatMap(found => found.rest).join(' '));
  const isEndAlone =
    fromTimes.length === 1 &&
    last.times.length === 0 &&
    /kadar|until/.test(words);
  const [startTime, spanEnd] = isEndAlone
    ? [undefined, ...fromTimes]
    : fromTimes;

  const badDate =
    hasStrayDigits(dated) ||
    fromDates.length + last.dates.length > 2 ||
    (fromDates.length === 0 &&
      /\p{L}/u.test([dated, first].flatMap(found => found.rest).join('')));
  const badTime =
    cells.some(hasStrayDigits) ||
    fromTimes.length > 2 ||
    [...fromTimes, ...last.times].some(
      time => !/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time),
    );

  return {
    written: [...new Set([date, weekday, start, hours, end])]
      .filter(Boolean)
      .join(' · '),
    dates: fromDates.length > 0 ? [...fromDates, ...last.dates] : [],
    weekday: [dated, first, scanCalendar(weekday, area)].flatMap(
      found => found.weekdays,
    )[0],
    startTime,
    endTime: last.times[0] ?? spanEnd,
    hasEndColumn: last.dates.length > 0,
    hasWords: /[a-z]/.test(words.replace(FILLER, '')),
    problem: (badDate && 'bad_date') || (badTime && 'bad_time') || null,
  };
}

const hasHours = schedule => Boolean(schedule.startTime ?? schedule.endTime);
const isBlankDate = schedule =>
  schedule.dates.length === 0 && !schedule.problem;

/**
 * A row with a blank date inherits the `previous` date, and its hours if blank.
 */
function inheritSchedule(previous, schedule, { mayBeUsual, datesMayTrail }) {
  const inheritsHours = hasHours(previous) && !hasHours(schedule);
  return {
    ...(inheritsHours ? previous : schedule),
    written: [previous.written, schedule.written].filter(Boolean).join(' · '),
    dates: hasHours(schedule) ? previous.dates.slice(0, 1) : previous.dates,
    weekday: schedule.weekday ?? previous.weekday,
    problem: previous.problem,
    inferred:
      (datesMayTrail && 'day') || (inheritsHours && mayBeUsual && 'hours'),
  };
}

/** Adds `schedule` to each entry, and drops date-only heading entries. */
export function attachSchedules(entries, area) {
  const schedules = entries.map(entry => parseSchedule(entry, area));
  const blankMeansUsual = schedules.some(
    schedule => !isBlankDate(schedule) && !hasHours(schedule),
  );
  // A pharmacy before the first date suggests that dates follow their
  // pharmacies.
  const datesMayTrail = entries
    .slice(
      0,
      schedules.findIndex(schedule => !isBlankDate(schedule)),
    )
    .some(entry => entry.isKnown);
  const previousByBlock = new Map();

  return entries.flatMap((entry, index) => {
    const [schedule, next] = [schedules[index], schedules[index + 1]];
    const previous = previousByBlock.get(entry.block);
    if (isBlankDate(schedule)) {
      const mayBeUsual = blankMeansUsual || Boolean(entry.hours);
      return {
        ...entry,
        schedule: previous
          ? inheritSchedule(previous, schedule, { mayBeUsual, datesMayTrail })
          : schedule,
      };
    }
    previousByBlock.set(entry.block, schedule);
    const isHeading =
      !entry.name &&
      !entry.note &&
      !schedule.problem &&
      next &&
      isBlankDate(next);
    return isHeading ? [] : { ...entry, schedule };
  });
}
