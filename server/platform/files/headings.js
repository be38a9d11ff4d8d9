import { foldText } from '@civar/domain/text';

const LONGEST_HEADING = 80;

/** Fits a heading that has one of `words` and none of `unless`. */
export const heading = (words, unless) =>
  new RegExp(`^${unless ? `(?!.*\\b(${unless})\\b)` : ''}.*\\b(${words})\\b`);

/** Words that make a name somebody or something else's: 'İlçe Adı'. */
export const NOT_ITS_NAME =
  'il|ilcesi|ilce|mahalle\\w*|semt|bolge\\w*|sokak|cadde|eczaci\\w*|sahi[bp]\\w*|yetkili\\w*|soyad\\w*|' +
  'kategori\\w*|turu?|tipi?|kodu?|no|id|gln|sayisi|faks|posta|e?mail|dosya|' +
  'city|district|street|owner|pharmacist|contact|category|type|code|number|file|alt|old';

export const NAME_WORDS = 'ad|adi|isim|ismi|name|unvani?';

const LATITUDE = 'enlem\\w*|lat|latitude';
const LONGITUDE = 'boylam\\w*|lng|lon|long|longitude';

export const POINT_HEADINGS = {
  latitude: [heading(LATITUDE, LONGITUDE), heading('y', 'x')],
  longitude: [heading(LONGITUDE, LATITUDE), heading('x', 'y')],
  point: [
    heading(`koordinat\\w*|coordinates?|${LATITUDE}`),
    /^(konumu?|lokasyon|location|gps)$/,
  ],
};

export const POINT_REQUIRED = [
  ['latitude', 'point'],
  ['longitude', 'point'],
];

export const CONTACT_HEADINGS = {
  landmark: [heading('(adres|yol)?tarifi?|landmark|directions')],
  phone: [
    heading('tel|telno|tlf|telefon\\w*|(tele)?phone'),
    heading('gsm|cep|mobile|iletisim', 'adres\\w*'),
  ],
  address: [
    heading('adresi?|address', 'e?posta|e?mail|kep|web|internet|kodu|no|id'),
  ],
};

function wordsOf(text) {
  const holdsDateOrTime = /^[^([]*\d[./:-]\d/.test(text);
  return text.length > LONGEST_HEADING || holdsDateOrTime
    ? ''
    : foldText(text.replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2'))
        .replace(/([a-z])(\d)/g, '$1 $2')
        .replace(/[^a-z\d]+/g, ' ')
        .trim();
}

/**
 * Maps each field to the positions of its columns. `patterns` lists each
 * field's headings, best first. A heading goes to the first field that it fits,
 * and a field takes only the columns that fit it best.
 */
export function findColumns(headings, patterns) {
  const unclaimed = headings.map(wordsOf);
  const columns = {};
  for (const [field, choices] of Object.entries(patterns)) {
    for (const pattern of choices) {
      const fitting = [...unclaimed.keys()].filter(at =>
        pattern.test(unclaimed[at]),
      );
      fitting.forEach(at => (unclaimed[at] = ''));
      if (fitting.length > 0) {
        columns[field] ??= fitting;
      }
    }
  }
  return columns;
}

/**
 * Makes a reader of a row's text by field. Of several columns it takes the
 * filled one with the plainest heading: 'name' before 'name:en'.
 */
export function fieldReader(headings, columns) {
  const ordered = Object.entries(columns).map(([field, positions]) => [
    field,
    positions.toSorted((a, b) => headings[a].length - headings[b].length),
  ]);
  return cells =>
    Object.fromEntries(
      ordered.map(([field, positions]) => [
        field,
        cells[positions.find(at => cells[at])] ?? '',
      ]),
    );
}
