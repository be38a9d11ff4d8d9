import { randomUUID } from 'node:crypto';
import { unwrapNullable } from '../../../scripts/api/routes.js';

// A mutation is `{label, value, isInvalid}`. If `isInvalid` is false, the value
// is an edge case that the route may accept or reject.

const NESTING_DEPTH = 1000;

const VALUES_BY_TYPE = {
  string: 'text',
  number: 1,
  boolean: true,
  array: [],
  object: { toString: 1 },
};

const INVALID_VALUES = {
  NUL: 'a\0b',
  'lone surrogate': 'ab\ud83d',
  'long text': 'a'.repeat(200_000),
  'huge number': 1e308,
  'int32 overflow': 2 ** 31,
  'deep array': JSON.parse(
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  ),
};

const INVALID_URL_VALUES = {
  NUL: 'a%00b',
  'long text': 'a'.repeat(5000),
};

const toMutations = (valuesByLabel, isInvalid) =>
  Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    value,
    isInvalid,
  }));

function getEdgeValues(schema) {
  if (schema.enum) {
    return Object.fromEntries(schema.enum.map(option => [option, option]));
  }
  if (schema.format === 'uuid') {
    return { 'unknown id': randomUUID(), 'malformed id': '1234' };
  }
  if (schema.format === 'date-time') {
    return {
      'year 0': '0000-01-01T00:00:00Z',
      'year 1900': '1900-01-01T00:00:00+23:59',
      'year 2999': '2999-12-31T23:59:59.999-23:59',
      '31 February': '2026-02-31T00:00:00Z',
    };
  }
  if (schema.type === 'number' || schema.type === 'integer') {
    return {
      minimum: schema.minimum,
      maximum: schema.maximum,
      tiny: 5e-324,
      huge: '9'.repeat(30),
    };
  }
  if (schema.type === 'string') {
    const { maxLength = 100 } = schema;
    return {
      empty: '',
      blank: ' \n ',
      emoji: '😀',
      'SQL and pattern syntax': `%_'";:*&|!(\\`,
      'unknown image': `/api/images/${randomUUID()}`,
      'maximum length': 'ş'.repeat(maxLength),
      // U+FB2C becomes three code points in NFC.
      'longer when normalized': '\ufb2c'.repeat(maxLength),
    };
  }
  return {};
}

/** Returns the mutations of a value with `schema`, whose valid value is `valid`. */
function listValueMutations(nullableSchema, valid) {
  const schema = unwrapNullable(nullableSchema);
  const wrongTypes = { ...VALUES_BY_TYPE };
  delete wrongTypes[schema.type === 'integer' ? 'number' : schema.type];
  // Only pasted roster text has no length limit or format.
  const isFreeText =
    schema.type === 'string' && Object.keys(schema).length === 1;
  return [
    ...toMutations(wrongTypes, true),
    ...toMutations(INVALID_VALUES, !isFreeText),
    ...toMutations({ null: null }, !schema.isNullable),
    ...toMutations(getEdgeValues(schema), false),
    ...listBodyMutations(schema, valid),
  ];
}

/** Returns copies of `valid` that each have one nested field or item replaced. */
export function listBodyMutations(schema = {}, valid = {}) {
  const { items, properties = {} } = unwrapNullable(schema);
  if (items) {
    return listValueMutations(items, valid[0]).map(mutation => ({
      ...mutation,
      label: `[0] ${mutation.label}`,
      value: [mutation.value],
    }));
  }
  return Object.entries(properties).flatMap(([key, fieldSchema]) =>
    listValueMutations(fieldSchema, valid[key]).map(mutation => ({
      ...mutation,
      label: `${key}: ${mutation.label}`,
      value: { ...valid, [key]: mutation.value },
    })),
  );
}

/** Returns copies of `valid` that each have one URL parameter replaced. */
export function listUrlMutations({ properties = {} } = {}, valid = {}) {
  return Object.entries(properties).flatMap(([key, schema]) =>
    [
      ...toMutations(INVALID_URL_VALUES, true),
      ...toMutations(
        { 'lone surrogate': 'ab%ED%A0%BD', 'truncated UTF-8': 'ab%F0%9F' },
        false,
      ),
      ...toMutations({ repeated: `1&${key}=2` }, true),
      ...toMutations(getEdgeValues(schema), false).map(mutation => ({
        ...mutation,
        value: encodeURIComponent(mutation.value),
      })),
    ].map(mutation => ({
      ...mutation,
      label: `${key}: ${mutation.label}`,
      value: { ...valid, [key]: mutation.value },
    })),
  );
}
