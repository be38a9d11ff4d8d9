import { foldPreservingIndexes, MONTH_PATTERN } from './calendarText.js';

// Removes the parts of chat messages and web pages that are not roster data.

const DATE = '\\d\\d?[./]\\d\\d?(?:[./]\\d{2,4})?';
const TIME = '\\d\\d?:\\d\\d(?::\\d\\d)?(?:\\s?[AP]M)?';
// WhatsApp writes '[15.10.2026 14:32] Ayşe: ' in a copy and
// '15.10.2026 14:32 - Ayşe: ' in an export.
const MESSAGE_PREFIX = new RegExp(
  `^\\u200e?(?:\\[(?:${DATE},? ${TIME}|${TIME},? ${DATE})\\] [^:\\n]{1,60}` +
    `|${DATE},? ${TIME} - (?:[^:\\d\\n]{1,60}|\\+[\\d ]{8,20})):(?: |$)`,
  'gm',
);
const EMPHASIS = /\*|(?<![\p{L}\d])_|_(?![\p{L}\d])/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}•]|\ufe0f|\u200d/gu;

// '1, 8 ve 15 Kasım' or '2-9-16 Kasım'. '7-8 Kasım' is a range, and '1,8 Kasım'
// is a CSV row number followed by a date.
const DAY_LIST = new RegExp(
  `(?<![\\d:./-])(?:(?:\\d\\d?(?:, | ve | and )){1,30}|(?:\\d\\d?[-,]){2,30})\\d\\d? ${MONTH_PATTERN}(?: 20\\d\\d)?`,
  'g',
);
const BOILERPLATE = new RegExp(
  [
    '\\bnobetci eczane(?:ler|si|miz)?(?: ?:|$)',
    '\\b(?:nobetci(?:dir)?|gunu|arasi(?:nda)?|tarihinde|aksamindan|sabahina kadar|(?:is )?on duty)\\b(?! ?ecz(?:anesi|\\.))\\.?',
    "(?<=[a-z]|\\d{4})['’][dt][ae]\\b",
    '\\b(?:adres|address|tel|telefon|phone) ?:',
    '^(?:yol tarifi(?: al)?|harita(?:da goster)?|konumu? (?:gor|goster)|hemen ara)$',
  ].join('|'),
  'g',
);

/** Replaces the parts of `text` whose folded form matches `pattern`. */
function replaceFolded(text, pattern, getReplacement) {
  let result = '';
  let start = 0;
  for (const match of foldPreservingIndexes(text).matchAll(pattern)) {
    const end = match.index + match[0].length;
    result += text.slice(start, match.index);
    result += getReplacement(text.slice(match.index, end));
    start = end;
  }
  return result + text.slice(start);
}

/** Rewrites '1, 8 Kasım' as '1 Kasım ve 8 Kasım'. */
export const expandDayLists = text =>
  replaceFolded(text, DAY_LIST, list => {
    const [, days, month] = /^(.*\d) (\p{L}+(?: \d{4})?)$/u.exec(list);
    return days
      .match(/\d+/g)
      .map(day => `${day} ${month}`)
      .join(' ve ');
  });

/** Runs before cells are split, because prefixes and day lists contain commas. */
export const normalizeMessageText = text =>
  expandDayLists(
    text.replace(MESSAGE_PREFIX, '').replace(EMPHASIS, '').replace(EMOJI, ' '),
  );

/** Removes labels, link texts and phrases such as 'günü nöbetçi eczane:'. */
export const removeBoilerplate = text =>
  replaceFolded(text, BOILERPLATE, () => '').trim();
