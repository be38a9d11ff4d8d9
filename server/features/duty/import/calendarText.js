import { getAreaDay, getAreaTime } from '@civar/domain/areaTime';
import { foldText } from '@civar/domain/text';

// Finds the dates, times and weekdays in what a roster says, in Turkish or English.

const MONTHS = [
  'ocak|oca|january|jan',
  'subat|sub|february|feb',
  'mart|march|mar',
  'nisan|nis|april|apr',
  'mayis|may',
  'haziran|haz|june|jun',
  'temmuz|tem|july|jul',
  'agustos|agu|august|aug',
  'eylul|eyl|september|sept|sep',
  'ekim|eki|october|oct',
  'kasim|kas|november|nov',
  'aralik|ara|december|dec',
];
const WEEKDAYS = [
  'pazar|paz|pz|sunday|sun',
  'pazartesi|p\\.?tesi|pzt|monday|mon',
  'sali|sal|tuesday|tue',
  'carsamba|car|crs|wednesday|wed',
  'persembe|per|prs|thursday|thu',
  'cuma|cum|friday|fri',
  'cumartesi|c\\.?tesi|cmt|cts|saturday|sat',
];

function positionIn(names) {
  const patterns = names.map(name => new RegExp(`^(${name})$`));
  return word => patterns.findIndex(pattern => pattern.test(word));
}
const [monthIndex, weekdayIndex] = [MONTHS, WEEKDAYS].map(positionIn);

// '19 Mayıs Eczanesi' and 'Pazar Caddesi' name no day.
const NOT_A_NAME = '(?![a-z]| ?(?:ecz|mah|mh|cad|cd|sok|sk|bul|blv))';
const MONTH = `(${MONTHS.join('|')})${NOT_A_NAME}`;
const YEAR = '(?:[ ,./-]*(20\\d\\d)|[ ./-](\\d\\d)(?![\\d:.]))?';

const pad = number => String(number).padStart(2, '0');

const date = (day, month, year) => ({
  day: Number(day),
  month: /\d/.test(month) ? Number(month) : monthIndex(month) + 1,
  year: year && Number(year.padStart(4, '20')),
});

function time(hour, minute, half) {
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${pad(hours)}:${minute}`;
}

function zoned(text, area) {
  const instant = Date.parse(text.toUpperCase());
  return Number.isNaN(instant)
    ? null
    : {
        dates: [date(...getAreaDay(instant, area).split('-').reverse())],
        times: [getAreaTime(instant, area)],
      };
}

/** Tried in this order; what one form takes is hidden from the rest. */
const FORMS = [
  [
    '(\\d{4}-\\d\\d-\\d\\d(?:t[\\d:.]{8,15}-\\d\\d:\\d\\d|[t ][\\d:.]{5,15}(?:z|\\+\\d\\d(?::?\\d\\d)?)))',
    ([text], area) => zoned(text, area),
  ],
  [
    '(\\d{4})([./-])(\\d\\d?)\\2(\\d\\d?)(?:t(?=\\d)|(?!\\d))',
    ([year, , month, day]) => ({ dates: [date(day, month, year)] }),
  ],
  [
    '(\\d\\d?)([./-])(\\d\\d?)\\2(\\d{4}|[2-9]\\d)(?!\\d)',
    ([day, separator, month, year]) => ({
      dates: [{ ...date(day, month, year), separator }],
    }),
  ],
  [
    `(?<!\\d[:.])(?:(\\d\\d?) ?[-–] ?)?(\\d\\d?)[ ./-]*${MONTH}${YEAR}`,
    ([first, last, month, year]) => ({
      dates: [first, last].filter(Boolean).map(day => date(day, month, year)),
    }),
  ],
  [
    `\\b${MONTH}\\.? (\\d\\d?)(?:st|nd|rd|th)?(?![\\d:.])${YEAR}`,
    ([month, day, year]) => ({ dates: [date(day, month, year)] }),
  ],
  [
    '(\\d\\d?)[:.](\\d\\d)(?:[:.]\\d\\d(?:\\.\\d+)?)?(?!\\.?\\d)(?: ?([ap])m\\b)?',
    parts => ({ times: [time(...parts.slice(0, 3))] }),
  ],
  [
    `\\b(${WEEKDAYS.join('|')})${NOT_A_NAME}`,
    ([name]) => ({ weekdays: [weekdayIndex(name)] }),
  ],
  ['24 ?(?:saat|hours)(?: acik)?', () => ({})],
].map(([source, read]) => [new RegExp(`(?<!\\d)${source}`, 'g'), read]);

/** Folds letter by letter, so that positions stay those of the text. */
const foldInPlace = text =>
  text.replace(/[\u00c0-\u017f]/g, letter => foldText(letter)[0]).toLowerCase();

/**
 * The `dates` (`{day, month, year?}`), `times` and `weekdays` in a text, in the
 * order written and not yet checked. `rest` is the text around them.
 */
export function scanCalendar(text, area) {
  const finds = [];
  let unread = foldInPlace(text);
  for (const [pattern, read] of text ? FORMS : []) {
    unread = unread.replace(pattern, (whole, ...groups) => {
      const value = read(groups, area);
      if (value) {
        finds.push({ ...value, from: groups.at(-2), length: whole.length });
      }
      return '\0'.repeat(whole.length);
    });
  }
  finds.sort((a, b) => a.from - b.from);
  const all = kind => finds.flatMap(find => find[kind] ?? []);
  const gaps = [0, ...finds.map(({ from, length }) => from + length)];
  return {
    dates: all('dates'),
    times: all('times'),
    weekdays: all('weekdays'),
    taken: finds.map(({ from, length }) => text.slice(from, from + length)),
    rest: gaps.map((start, at) => text.slice(start, finds[at]?.from)),
  };
}

const CLOCK =
  /(?<![\d/]|\d[.:]|no\W{0,2})(?:[01]?\d|2[0-4])[:.][0-5]\d(?!\d|\.\d)/;
const SPOKEN_TIME =
  /\bsaat ?\d|\d ?(y?[ae] (kadar|dek)|[dt][ae]n (sonra|itibaren)|[ap]m\b)|\d ?- ?\d\d? arasi\b|gece ?yarisi|midnight|(until|till) \d/;
const UNTIL = [
  /(?<![\d:.])([01]?\d|2[0-4])(?:[:.]([0-5]\d))? ?(?:y?[ae] )?(?:kadar|dek)/,
  /(?:until|till) ([01]?\d|2[0-4])[:.]([0-5]\d)(?: ?([ap])m)?/,
];

export const namesTime = text =>
  [CLOCK, SPOKEN_TIME].some(form => form.test(foldText(text)));

/** The end that a note gives, as in "23:00'e kadar", if it gives one. */
export function untilTime(note) {
  const text = foldText(note).replace(/gece ?yarisina|midnight/, '24:00');
  const [, hour, minute = '00', half] =
    UNTIL[0].exec(text) ?? UNTIL[1].exec(text) ?? [];
  return hour && time(hour, minute, half);
}
