import { foldText } from '@civar/domain/text';
import { namesTime, scanCalendar } from './calendarText.js';
import { saysPharmacy } from './names.js';

// Reads what no heading explains: a cell of several names, or a pasted line.

const BETWEEN_NAMES =
  /[\n\t,;|/+&]| [-–—] | ve | VE |(?<=eczanes[iİı]|ecz\.)[ -](?!\()/iu;
const BRACKETED = /\(([^()]*)\)/g;
const PHONE =
  /(?<![\d.:/-])(?:\+90 ?|0 ?)?(?:\(?0?[2-5]\d\d\)?[ -]?)?[2-9]\d\d[ -]?\d\d[ -]?\d\d(?![\d:]|\.\d)/;
const COORDINATE = /(?<![\d.,])\d\d[.,]\d{4,}(?![\d.])/g;
const DAY_AND_MONTH = /^\d\d?\.(0[1-9]|1[0-2])\b/;
const UNTIL_PHRASE = /(?:saat )?\d\d?(?:[:.]\d\d)? ?['’]?y?[ae] kadar.*/i;
const ADDRESS =
  /\b(mah|mh|mahallesi|cad|cd|caddesi|sok|sk|sokak|sokagi|bulv|blv|bulvari|no)\b(?!\W*ecz)/;
const LANDMARK = /\b(karsisi|yani|arkasi|alti|ustu|civari|girisi|onu)\W*$/;

const trimmed = text =>
  text.replace(/^[\s,;:.)–—-]+|(?<![\s,;:(–—-])[\s,;:(–—-]+$/g, '');

/**
 * The pharmacies that some texts name, as `{name, isKnown, unsureName, asides}`.
 * Beside other text a bare name is unsure: 'Merkez' may be the district.
 */
export function namesIn(texts, directory) {
  const isKnown = text => directory.named(text).length > 0;
  const parts = texts
    .flatMap(text => (isKnown(text) ? text : text.split(BETWEEN_NAMES)))
    .map(trimmed)
    .filter(part => /\p{L}/u.test(part));
  const isName = part => isKnown(part) || saysPharmacy(part);
  const names = parts.filter(isName);
  if (names.length === 0) {
    return [{ name: parts.join(' '), asides: [] }];
  }
  const asides = parts.filter(part => !isName(part));
  return names.map(name => ({
    name,
    asides,
    isKnown: isKnown(name),
    unsureName: parts.length > 1 && !saysPharmacy(name),
  }));
}

/** Parts a text from the remarks on hours in it: "Şifa (23:00'e kadar)". */
export function liftRemarks(text, isRemark = namesTime) {
  const remarks = [];
  const lift = (whole, remark) =>
    isRemark(remark) ? remarks.push(remark) && ' ' : whole;
  const rest = text
    .replace(BRACKETED, lift)
    .replace(UNTIL_PHRASE, whole => lift(whole, whole));
  return { rest: rest.trim(), remarks };
}

/** A mistyped date must not pass for a blank one, which takes the date above. */
function garbledDate([first, ...others], texts) {
  const standsInItsPlace =
    /\p{L}/u.test(first) && !saysPharmacy(first) && others.some(saysPharmacy);
  return standsInItsPlace
    ? first
    : texts.find(text => /\d[./-]\d|^\d+ \p{L}/u.test(text));
}

/** A pasted row's fields, told apart by their looks; `texts` hold its names. */
export function readLooseRow(cells, area) {
  const fields = { remarks: [], texts: [] };
  const calendar = [];
  const degrees = [];
  const hasWords = text =>
    /\p{L}/u.test(scanCalendar(text, area).rest.join(''));

  for (const cell of cells.filter(Boolean)) {
    fields.phone ||= PHONE.exec(cell.replace(COORDINATE, ''))?.[0];
    degrees.push(...(cell.match(COORDINATE) ?? []).slice(0, 2));
    const { rest: text, remarks } = liftRemarks(
      cell.replace(COORDINATE, '').replace(PHONE, ''),
      remark => namesTime(remark) && hasWords(remark),
    );
    const found = scanCalendar(text, area);
    fields.remarks.push(...remarks);
    if (found.dates.length === 0 && ADDRESS.test(foldText(text))) {
      fields.address ??= text;
    } else if (found.dates.length === 0 && LANDMARK.test(foldText(text))) {
      fields.landmark ??= text;
    } else {
      calendar.push(...found.taken);
      fields.texts.push(...found.rest);
    }
  }
  const when = calendar.join(' ');
  const { dates, weekdays } = scanCalendar(when, area);
  const isDated =
    dates.length + weekdays.length > 0 || DAY_AND_MONTH.test(when);
  return {
    ...fields,
    ...(isDated
      ? { date: when }
      : { date: garbledDate(cells, fields.texts), hours: when }),
    latitude: degrees[0],
    longitude: degrees[1],
  };
}
