import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCoordinatePair } from '@civar/domain/schemas/place';

for (const text of [
  '38.6674, 29.4058',
  '38.6674,29.4058',
  '(38,6674, 29,4058)',
  '38,6674 29,4058',
]) {
  test(`"${text}" is a coordinate pair`, () => {
    assert.deepEqual(parseCoordinatePair(text), { lat: 38.6674, lng: 29.4058 });
  });
}

for (const text of ['', '38,6674', '38.6674, 29.4', '138.6674, 29.4058']) {
  test(`"${text}" is not a coordinate pair`, () => {
    assert.equal(parseCoordinatePair(text), undefined);
  });
}
