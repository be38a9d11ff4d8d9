import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clashFinder } from '@civar/domain/shiftClashes';
import { assertProperty } from '../support/property.js';

const anyShift = fc
  .tuple(fc.constantFrom('a', 'b'), fc.nat(30), fc.integer({ min: 1, max: 4 }))
  .map(([pharmacy_place_id, starts_at, length]) => ({
    pharmacy_place_id,
    starts_at,
    ends_at: starts_at + length,
  }));

const overlap = (a, b) =>
  a.pharmacy_place_id === b.pharmacy_place_id &&
  a.starts_at < b.ends_at &&
  b.starts_at < a.ends_at;

test('a shift clashes exactly when it overlaps one that was let in', () => {
  assertProperty(fc.array(anyShift, { maxLength: 40 }), shifts => {
    const clashOf = clashFinder([]);
    const admitted = [];
    for (const shift of shifts) {
      const clash = clashOf(shift);
      assert.equal(
        clash !== null,
        admitted.some(other => overlap(shift, other)),
      );
      if (clash) {
        assert.ok(overlap(shift, clash.other));
        assert.equal(
          clash.status === 'exists',
          JSON.stringify(shift) === JSON.stringify(clash.other),
        );
      } else {
        admitted.push(shift);
      }
    }
  });
});
