import { foldText } from '@civar/domain/text';

const MAX_HEADING_LENGTH = 80;

/** Matches a heading with one of `words` and none of `excludedWords`. */
export const createHeadingPattern = (words, excludedWords) =>
  new RegExp(
    `^${excludedWords ? `(?!.*\\b(${excludedWords})\\b)` : ''}.*\\b(${words})\\b`,
  );

/** Words that mark the name of another entity, as in 'İlçe Adı'. */
export const OTHER_NAME_WORDS =
  'il|ilcesi|ilce|mahalle\\w*|semt|bolge\\w*|sokak|cadde|eczaci\\w*|sahi[bp]\\w*|yetkili\\w*|soyad\\w*|' +
  'kategori\\w*|turu?|tipi?|kodu?|no|id|gln|sayisi|faks|posta|e?mail|dosya|' +
  'city|district|street|owner|pharmacist|contact|category|type|code|number|file|alt|old';

export const NAME_WORDS = 'ad|adi|isim|ismi|name|unvani?';

const LATITUDE = 'enlem\\w*|lat|latitude';
const LONGITUDE = 'boylam\\w*|lng|lon|long|longitude';

export const POINT_HEADINGS = {
  latitude: [
    createHeadingPattern(LATITUDE, LONGITUDE),
    createHeadingPattern('y', 'x'),
  ],
  longitude: [
    createHeadingPattern(LONGITUDE, LATITUDE),
    createHeadingPattern('x', 'y'),
  ],
  point: [
    createHeadingPattern(`koordinat\\w*|coordinates?|${LATITUDE}`),
    /^(konumu?|lokasyon|location|gps)$/,
  ],
};

export const POINT_REQUIRED = [
  ['latitude', 'point'],
  ['longitude', 'point'],
];

export const CONTACT_HEADINGS = {
  landmark: [createHeadingPattern('(adres|yol)?tarifi?|landmark|directions')],
  phone: [
    createHeadingPattern('tel|telno|tlf|telefon\\w*|(tele)?phone'),
    createHeadingPattern('gsm|cep|mobile|iletisim', 'adres\\w*'),
  ],
  address: [
    createHeadingPattern(
      'adresi?|address',
      'e?posta|e?mail|kep|web|internet|kodu|no|id',
    ),
  ],
};

function normalizeHeading(text) {
  const holdsDateOrTime = /^[^([]*\d[./:-]\d/.test(text);
  return text.length > MAX_HEADING_LENGTH || holdsDateOrTime
    ? ''
    : foldText(text.replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2'))
        .replace(/([a-z])(\d)/g, '$1 $2')
        .replace(/[^a-z\d]+/g, ' ')
        .trim();
}

/**
 * Maps each field to its column indexes. `patterns` lists each field's heading
 * patterns in priority order. A heading is assigned to the first matching
 * field, and a field keeps only the columns of its first matching pattern.
 */
export function findColumns(headings, patterns) {
  const unassigned = headings.map(normalizeHeading);
  const columns = {};
  for (const [field, fieldPatterns] of Object.entries(patterns)) {
    for (const pattern of fieldPatterns) {
      const indexes = [...unassigned.keys()].filter(index =>
        pattern.test(unassigned[index]),
      );
      indexes.forEach(index => (unassigned[index] = ''));
      if (indexes.length > 0) {
        columns[field] ??= indexes;
      }
    }
  }
  return columns;
}

/**
 * Returns a function from a row's cells to its fields. For a field with several
 * columns, it reads the non-empty cell with the shortest heading: 'name' before
 * 'name:en'.
 */
export function createFieldReader(headings, columns) {
  const ordered = Object.entries(columns).map(([field, indexes]) => [
    field,
    indexes.toSorted((a, b) => headings[a].length - headings[b].length),
  ]);
  return cells =>
    Object.fromEntries(
      ordered.map(([field, indexes]) => [
        field,
        cells[indexes.find(index => cells[index])] ?? '',
      ]),
    );
}
