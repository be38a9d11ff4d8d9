import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findConflictingFields, getChangedFields } from '@civar/domain/changes';
import { getPlaceChanges } from '@civar/domain/placeEdits';
import { typedPinSchema } from '@civar/domain/schemas/place';
import { validate } from '@civar/domain/schemas/validate';
import { assertProperty } from '../support/property.js';

const jsonValue = fc.json({ maxDepth: 2 }).map(json => JSON.parse(json));
const record = fc.record(
  { a: jsonValue, b: jsonValue },
  { noNullPrototype: true },
);

test('applying the changed fields to the original gives the new values', () => {
  assertProperty(record, record, (original, values) =>
    assert.deepEqual(
      { ...original, ...getChangedFields(original, values) },
      values,
    ),
  );
});

test('a copy of a record has no changed fields', () => {
  assertProperty(record, original =>
    assert.deepEqual(getChangedFields(original, structuredClone(original)), {}),
  );
});

test('a different key order is not a change', () => {
  const original = { hours: { mon: [], fri: [] } };
  assert.deepEqual(
    getChangedFields(original, { hours: { fri: [], mon: [] } }),
    {},
  );
});

test('a different photo order is a change', () => {
  const values = { photos: ['b', 'a'] };
  assert.deepEqual(getChangedFields({ photos: ['a', 'b'] }, values), values);
});

test('a pin moved due north includes its longitude', () => {
  assert.deepEqual(getPlaceChanges({ lat: 37, lng: 29 }, { lat: 38 }), {
    lat: 38,
    lng: 29,
  });
});

test('a typed coordinate may have a decimal comma', () => {
  const { value } = validate(typedPinSchema, { lat: '38,6674', lng: ' 29.1 ' });
  assert.deepEqual(value, { lat: 38.6674, lng: 29.1 });
});

test('an empty coordinate is required, not zero', () => {
  const { fields } = validate(typedPinSchema, { lat: ' ', lng: '29' });
  assert.deepEqual(fields, { lat: 'required' });
});

test('a field conflicts only if both sides changed it to different values', () => {
  const original = { name: 'Ada', phone: '1', address: 'Ova 1' };
  const changes = { name: 'Ada Otel', phone: '2', address: 'Ova 2' };
  const current = { name: 'Ada Palas', phone: '2', address: 'Ova 1' };
  assert.deepEqual(findConflictingFields(original, changes, current), ['name']);
});
