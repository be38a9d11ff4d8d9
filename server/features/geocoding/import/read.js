import { recaseUpperCase } from '@civar/domain/text';
import { isJson } from '../../../platform/files/contents.js';
import {
  POINT_HEADINGS,
  POINT_REQUIRED,
  createHeadingPattern,
} from '../../../platform/files/headings.js';
import { readPoint } from '../../../platform/files/points.js';
import { readTable } from '../../../platform/files/table.js';
import {
  getDoorKey,
  getLocalityKey,
  parseAddress,
  getStreetKey,
} from '../addressText.js';
import { readOverpass } from './overpass.js';

const MAX_TEXT_LENGTH = 300;
const NOT_A_NAME = 'kodu?|id|no|code|number|turu?|tipi?|type';
const STREET = 'soka[kg]i?|cadde\\w*|csbm|yol|street|road';

const HEADINGS = {
  ...POINT_HEADINGS,
  type: [new RegExp(`^((${STREET}) )+(turu?|tipi?|type)$`)],
  street: [createHeadingPattern(STREET, NOT_A_NAME)],
  neighbourhood: [
    createHeadingPattern(
      'mahalle\\w*|mah|koy|neighbou?rhood|quarter',
      NOT_A_NAME,
    ),
  ],
  door: [
    createHeadingPattern(
      'kapi\\w*|door|house ?(number|no)',
      'ic|kodu?|id|turu?|tipi?',
    ),
    /^((bina|street|building) )?(no|numara\w*|number)$/,
    createHeadingPattern(
      'no|numara\\w*|number',
      's|sira|ic|daire|kimlik|tel\\w*|ada|parsel|row|phone',
    ),
  ],
  address: [createHeadingPattern('adresi?|address', NOT_A_NAME)],
};

async function readDoors(bytes, area, limits) {
  const required = [
    ['street', 'address'],
    ['door', 'address'],
    ...POINT_REQUIRED,
  ];
  const { rows, sheet } = await readTable(bytes, {
    limits,
    headings: HEADINGS,
    required,
  });
  const located = rows.map(({ line, fields, overflows }) => ({
    line,
    fields: { street: '', ...fields },
    ...(overflows ? { problem: 'extra_cells' } : readPoint(fields, area)),
  }));
  return { rows: located, sheet };
}

function getAddressKeys({ street, type, neighbourhood, door, address = '' }) {
  const { after, inVillage, ...parsed } = parseAddress(address);
  return {
    ...parsed,
    ...(street && getStreetKey(street, type)),
    ...(neighbourhood && { neighbourhood: getLocalityKey(neighbourhood) }),
    ...(door && { door: getDoorKey(door) }),
  };
}

/** Returns `{address}`, or `{problem, field}`. Only a settlement has no street. */
function readAddress({ fields, point, problem, course }) {
  const tooLong = Object.keys(fields).find(
    field => fields[field].length > MAX_TEXT_LENGTH,
  );
  if (problem || tooLong) {
    return {
      field: tooLong,
      problem: problem ?? `too_long:${MAX_TEXT_LENGTH}`,
    };
  }
  const keys = getAddressKeys(fields);
  if ('street' in fields && !keys.street) {
    return { field: 'street', problem: 'required' };
  }
  // A spreadsheet turns door 3/1 into a date.
  const isDate = /\d{4}[./-]|[./-]\d{4}|\d[.-]\p{L}{3}/u.test(fields.door);
  if (fields.door && (!keys.door || isDate)) {
    return { field: 'door number', problem: 'invalid' };
  }
  const names = {
    street_name: recaseUpperCase(fields.street ?? '') || null,
    neighbourhood_name: recaseUpperCase(fields.neighbourhood ?? '') || null,
  };
  return { address: { ...keys, ...names, ...point, course } };
}

/** Returns `addresses`, and the `refused` rows as `{line, problem, field?}`. */
export async function readAddresses(bytes, area, limits) {
  const readRows = isJson(bytes) ? readOverpass : readDoors;
  const { rows, ...metadata } = await readRows(bytes, area, limits);
  const results = rows.map(row => ({ line: row.line, ...readAddress(row) }));
  return {
    ...metadata,
    addresses: results.flatMap(result => result.address ?? []),
    refused: results.filter(result => result.problem),
  };
}
