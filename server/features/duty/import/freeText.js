import { foldText } from '@civar/domain/text';
import { mentionsTime, scanCalendar } from './calendarText.js';
import { removeBoilerplate } from './messageText.js';
import { hasPharmacyWord } from './names.js';

// Parses text that no header describes: a cell with several names, or a pasted
// line.

const NAME_SEPARATOR =
  /[\n\t,;|/+&]| [-–—] | ve | VE |(?<=eczanes[iİı]|\S ecz\.)[ -](?!\()/iu;
const BRACKETED = /\(([^()]*)\)/g;
const PHONE =
  /(?<![\d.:/-])(?:\+90 ?|0 ?)?(?:\(?0?[2-5]\d\d\)?[ -]?)?[2-9]\d\d[ -]?\d\d[ -]?\d\d(?![\d:]|\.\d)/;
const COORDINATE = /(?<![\d.,])\d\d[.,]\d{4,}(?![\d.])/g;
const DAY_AND_MONTH = /^\d\d?\.(0[1-9]|1[0-2])\b/;
// Anchored, because '3/11' elsewhere in a cell may be a door number.
const SLASHED_DAY_AND_MONTH = /^(\d\d?)\/(0[1-9]|1[0-2])(?![\d/])/;
const UNTIL_PHRASE = /(?:saat )?\d\d?(?:[:.]\d\d)? ?['’]?y?[ae] kadar.*/i;
const ADDRESS =
  /\b(mah|mh|mahallesi|cad|cd|caddesi|sok|sk|sokak|sokagi|bulv|blv|bulvari|no)\b(?!\W*ecz)/;
const LANDMARK = /\b(karsisi|yani|arkasi|alti|ustu|civari|girisi|onu)\W*$/;

const trimPunctuation = text =>
  text.replace(/^[\s,;:.)–—-]+|(?<![\s,;:(–—-])[\s,;:(–—-]+$/g, '');

/**
 * Returns the pharmacy names in `texts`, each as `{name, isPharmacyName,
 * isKnown, unsureName, asides}`. A name with no pharmacy word is ambiguous next
 * to other text: 'Merkez' may be the district.
 */
export function extractNames(texts, directory) {
  const isKnown = text => directory.findByName(text).length > 0;
  const parts = texts
    .flatMap(text => (isKnown(text) ? text : text.split(NAME_SEPARATOR)))
    .map(trimPunctuation)
    .filter(part => /\p{L}/u.test(part));
  const isName = part => isKnown(part) || hasPharmacyWord(part);
  const names = parts.filter(isName);
  if (names.length === 0) {
    return [{ name: parts.join(' '), asides: [] }];
  }
  const asides = parts.filter(part => !isName(part));
  return names.map(name => ({
    name,
    asides,
    isPharmacyName: true,
    isKnown: isKnown(name),
    unsureName: parts.length > 1 && !hasPharmacyWord(name),
  }));
}

/** Splits "Şifa (23:00'e kadar)" into `rest` and its `remarks` on hours. */
export function extractRemarks(text, isRemark = mentionsTime) {
  const remarks = [];
  function extractRemark(matchedText, remark) {
    if (!isRemark(remark)) {
      return matchedText;
    }
    remarks.push(remark);
    return ' ';
  }
  const rest = text
    .replace(BRACKETED, extractRemark)
    .replace(UNTIL_PHRASE, matchedText =>
      extractRemark(matchedText, matchedText),
    );
  return { rest: rest.trim(), remarks };
}

/**
 * Detects a malformed date, so that its row does not inherit the previous date.
 */
function findMalformedDate([first, ...others], texts, directory) {
  const isInDateColumn =
    /\p{L}/u.test(first) &&
    !hasPharmacyWord(first) &&
    others.some(hasPharmacyWord);
  return isInDateColumn
    ? first
    : texts.find(
        text =>
          /\d[./-]\d|^\d+ \p{L}/u.test(text) &&
          directory.findByName(text).length === 0,
      );
}

/** Classifies a row's `cells` by their content. `texts` holds the names. */
export function readHeaderlessRow(cells, directory, area) {
  const fields = { remarks: [], texts: [] };
  const calendar = [];
  const degrees = [];
  const hasWords = text =>
    /\p{L}/u.test(scanCalendar(text, area).rest.join(''));

  for (const rawCell of cells.filter(Boolean)) {
    const cell = removeBoilerplate(rawCell).replace(
      SLASHED_DAY_AND_MONTH,
      '$1.$2',
    );
    fields.phone ||= PHONE.exec(cell.replace(COORDINATE, ''))?.[0];
    degrees.push(...(cell.match(COORDINATE) ?? []).slice(0, 2));
    const { rest: text, remarks } = extractRemarks(
      cell.replace(COORDINATE, '').replace(PHONE, ''),
      remark => mentionsTime(remark) && hasWords(remark),
    );
    const found = scanCalendar(text, area);
    fields.remarks.push(...remarks);
    if (found.dates.length === 0 && ADDRESS.test(foldText(text))) {
      fields.address ??= text;
    } else if (found.dates.length === 0 && LANDMARK.test(foldText(text))) {
      fields.landmark ??= text;
    } else {
      calendar.push(...found.tokens);
      fields.texts.push(...found.rest);
    }
  }
  const calendarText = calendar.join(' ');
  const { dates, weekdays } = scanCalendar(calendarText, area);
  const isDated =
    dates.length + weekdays.length > 0 || DAY_AND_MONTH.test(calendarText);
  return {
    ...fields,
    ...(isDated
      ? { date: calendarText }
      : {
          date: findMalformedDate(cells, fields.texts, directory),
          hours: calendarText,
        }),
    latitude: degrees[0],
    longitude: degrees[1],
  };
}
