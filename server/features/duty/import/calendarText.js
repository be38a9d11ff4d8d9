import { getAreaDay, getAreaTime } from '@civar/domain/areaTime';
import { foldText } from '@civar/domain/text';

// Parses dates, times and weekdays in Turkish or English text.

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

function createIndexLookup(names) {
  const patterns = names.map(name => new RegExp(`^(${name})$`));
  return word => patterns.findIndex(pattern => pattern.test(word));
}
const getMonthIndex = createIndexLookup(MONTHS);
const getWeekdayIndex = createIndexLookup(WEEKDAYS);

// Excludes proper names such as '19 Mayıs Eczanesi' and 'Pazar Caddesi'.
const NOT_IN_PROPER_NAME = '(?![a-z]| ?(?:ecz|mah|mh|cad|cd|sok|sk|bul|blv))';
export const MONTH_PATTERN = `(${MONTHS.join('|')})${NOT_IN_PROPER_NAME}`;
const YEAR = '(?:[ ,./-]*(20\\d\\d)|[ ./-](\\d\\d)(?![\\d:.]))?';

const padTwoDigits = number => String(number).padStart(2, '0');

const createDateParts = (day, month, year) => ({
  day: Number(day),
  month: /\d/.test(month) ? Number(month) : getMonthIndex(month) + 1,
  year: year && Number(year.padStart(4, '20')),
});

function formatTime(hour, minute, meridiem) {
  const hours = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return `${padTwoDigits(hours)}:${minute}`;
}

function parseTimestamp(text, area) {
  const instant = Date.parse(text.toUpperCase());
  return Number.isNaN(instant)
    ? null
    : {
        dates: [
          createDateParts(...getAreaDay(instant, area).split('-').reverse()),
        ],
        times: [getAreaTime(instant, area)],
      };
}

/** `[pattern, parse]` pairs in priority order. Matches never overlap. */
const FORMATS = [
  [
    '(\\d{4}-\\d\\d-\\d\\d(?:t[\\d:.]{8,15}-\\d\\d:\\d\\d|[t ][\\d:.]{5,15}(?:z|\\+\\d\\d(?::?\\d\\d)?)))',
    ([text], area) => parseTimestamp(text, area),
  ],
  [
    '(\\d{4})([./-])(\\d\\d?)\\2(\\d\\d?)(?:t(?=\\d)|(?!\\d))',
    ([year, , month, day]) => ({ dates: [createDateParts(day, month, year)] }),
  ],
  [
    '(\\d\\d?)([./-])(\\d\\d?)\\2(\\d{4}|[2-9]\\d)(?!\\d)',
    ([day, separator, month, year]) => ({
      dates: [{ ...createDateParts(day, month, year), separator }],
    }),
  ],
  [
    `(?<!\\d[:.])(?:(\\d\\d?) ?[-–] ?)?(\\d\\d?)[ ./-]*${MONTH_PATTERN}${YEAR}`,
    ([first, last, month, year]) => ({
      dates: [first, last]
        .filter(Boolean)
        .map(day => createDateParts(day, month, year)),
    }),
  ],
  [
    `\\b${MONTH_PATTERN}\\.? (\\d\\d?)(?:st|nd|rd|th)?(?![\\d:.])${YEAR}`,
    ([month, day, year]) => ({ dates: [createDateParts(day, month, year)] }),
  ],
  [
    '(\\d\\d?)[:.](\\d\\d)(?:[:.]\\d\\d(?:\\.\\d+)?)?(?!\\.?\\d)(?: ?([ap])m\\b)?',
    parts => ({ times: [formatTime(...parts.slice(0, 3))] }),
  ],
  [
    `\\b(${WEEKDAYS.join('|')})${NOT_IN_PROPER_NAME}`,
    ([name]) => ({ weekdays: [getWeekdayIndex(name)] }),
  ],
  ['24 ?(?:saat|hours)(?: acik)?', () => ({})],
].map(([source, parse]) => [new RegExp(`(?<!\\d)${source}`, 'g'), parse]);

/** Like `foldText`, but every index in the result is valid in `text`. */
export const foldPreservingIndexes = text =>
  text.replace(/[\u00c0-\u017f]/g, letter => foldText(letter)[0]).toLowerCase();

/**
 * Returns the unvalidated `dates` (`{day, month, year?}`), `times` and
 * `weekdays` in `text`, in source order. `tokens` are the matched substrings
 * and `rest` the substrings around them.
 */
export function scanCalendar(text, area) {
  const matches = [];
  let remaining = foldPreservingIndexes(text);
  for (const [pattern, parse] of text ? FORMATS : []) {
    remaining = remaining.replace(pattern, (matchedText, ...groups) => {
      const value = parse(groups, area);
      if (value) {
        matches.push({
          ...value,
          from: groups.at(-2),
          length: matchedText.length,
        });
      }
      return '\0'.repeat(matchedText.length);
    });
  }
  matches.sort((a, b) => a.from - b.from);
  const collect = kind => matches.flatMap(match => match[kind] ?? []);
  const gapStarts = [0, ...matches.map(({ from, length }) => from + length)];
  return {
    dates: collect('dates'),
    times: collect('times'),
    weekdays: collect('weekdays'),
    tokens: matches.map(({ from, length }) => text.slice(from, from + length)),
    rest: gapStarts.map((start, index) =>
      text.slice(start, matches[index]?.from),
    ),
  };
}

export const hasDate = (text, area) =>
  scanCalendar(text, area).dates.length > 0;

const MONTH_NAME = new RegExp(`\\b${MONTH_PATTERN}`, 'g');

/** Returns `{text, hasYear}` if `title` names exactly one month, or else null. */
export function findMonth(title) {
  const names = foldText(title).match(MONTH_NAME);
  const [year = ''] = /\b20\d\d\b/.exec(title) ?? [];
  return names?.length === 1
    ? { text: `${names[0]} ${year}`.trim(), hasYear: Boolean(year) }
    : null;
}

const CLOCK =
  /(?<![\d/]|\d[.:]|no\W{0,2})(?:[01]?\d|2[0-4])[:.][0-5]\d(?!\d|\.\d)/;
const SPOKEN_TIME =
  /\bsaat ?\d|\d ?(y?[ae] (kadar|dek)|[dt][ae]n (sonra|itibaren)|[ap]m\b)|\d ?- ?\d\d? arasi\b|gece ?yarisi|midnight|(until|till) \d/;
const UNTIL = [
  /(?<![\d:.])([01]?\d|2[0-4])(?:[:.]([0-5]\d))? ?(?:y?[ae] )?(?:kadar|dek)/,
  /(?:until|till) ([01]?\d|2[0-4])[:.]([0-5]\d)(?: ?([ap])m)?/,
];

export const mentionsTime = text =>
  [CLOCK, SPOKEN_TIME].some(pattern => pattern.test(foldText(text)));

/** Returns the end time in a `note` such as "23:00'e kadar", if any. */
export function parseUntilTime(note) {
  const text = foldText(note).replace(/gece ?yarisina|midnight/, '24:00');
  const [, hour, minute = '00', meridiem] =
    UNTIL[0].exec(text) ?? UNTIL[1].exec(text) ?? [];
  return hour && formatTime(hour, minute, meridiem);
}
