import { foldText } from '@civar/domain/text';
import { scanCalendar } from './calendarText.js';

const FILLER =
  /\b(saat\w*|arasi\w*|tarih\w*|gunu?|ertesi|sabah\w*|nobet\w*|ile|[dt][ae]n|y?[ae]|kadar|itibaren|from|to|until|next|day)\b/g;

// A spreadsheet turns 18.30 into 18.3, and 18.00 into 18.
const asClock = text =>
  text
    .replace(/^(\d\d?) ?[-–] ?(\d\d?)$/, '$1:00-$2:00')
    .replace(
      /^(\d\d?)(?:[.,]([03]|\d\d))?$/,
      (_, hour, minute = '') => `${hour}:${minute.padEnd(2, '0')}`,
    );

/** Under a date heading, '01.11' is a day with no year and not a time. */
function scanDateCell(text, area) {
  const [, day, month, rest] = /^(\d\d?)[./](\d\d?)\.?( .*|)$/.exec(text) ?? [];
  const found = scanCalendar(day ? rest : text, area);
  if (day) {
    found.dates.unshift({ day: Number(day), month: Number(month) });
  }
  // Databases export a bare date with midnight attached.
  return found.times.join() === '00:00' ? { ...found, times: [] } : found;
}

const hasStrayDigits = found => /\d/.test(found.rest.join(''));

/**
 * What a row's `date`, `weekday`, `hours`, `start` and `end` cells say:
 * `{dates, weekday, startTime, endTime}`. `problem` tells of what cannot be
 * read, and `hasWords` of words that may change the meaning, such as 'gündüz'.
 */
function readWhen(
  { date = '', weekday = '', hours = '', start = '', end = '' },
  area,
) {
  const dated = scanDateCell(date, area);
  const [first, span, last] = [start, hours, end].map(text =>
    scanCalendar(asClock(text), area),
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
    hasWords: /[a-z]/.test(words.replace(FILLER, '')),
    problem: (badDate && 'bad_date') || (badTime && 'bad_time') || null,
  };
}

const hasHours = when => Boolean(when.startTime ?? when.endTime);
const isBlankDate = when => when.dates.length === 0 && !when.problem;

/** A row under a merged or unrepeated date takes it, and blank hours likewise. */
function continued(above, when, { mayBeUsual, datesMayTrail }) {
  const borrowsHours = hasHours(above) && !hasHours(when);
  return {
    ...(borrowsHours ? above : when),
    written: [above.written, when.written].filter(Boolean).join(' · '),
    dates: hasHours(when) ? above.dates.slice(0, 1) : above.dates,
    weekday: when.weekday ?? above.weekday,
    problem: above.problem,
    guess: (datesMayTrail && 'day') || (borrowsHours && mayBeUsual && 'hours'),
  };
}

/** Gives each entry its `when`. A date that only heads the rows below is dropped. */
export function dateEntries(entries, area) {
  const whens = entries.map(entry => readWhen(entry, area));
  const blankMeansUsual = whens.some(
    when => !isBlankDate(when) && !hasHours(when),
  );
  // A pharmacy above the first date hints that each date follows its pharmacy.
  const datesMayTrail = entries
    .slice(
      0,
      whens.findIndex(when => !isBlankDate(when)),
    )
    .some(entry => entry.isKnown);
  const aboveByBlock = new Map();

  return entries.flatMap((entry, at) => {
    const [when, next] = [whens[at], whens[at + 1]];
    const above = aboveByBlock.get(entry.block);
    if (isBlankDate(when)) {
      const mayBeUsual = blankMeansUsual || Boolean(entry.hours);
      return {
        ...entry,
        when: above
          ? continued(above, when, { mayBeUsual, datesMayTrail })
          : when,
      };
    }
    aboveByBlock.set(entry.block, when);
    const isHeading =
      !entry.name && !entry.note && !when.problem && next && isBlankDate(next);
    return isHeading ? [] : { ...entry, when };
  });
}
