import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createClashDetector } from '@civar/domain/roster/shiftClashes';
import { assertProperty } from '../support/property.js';

const anyShift = fc
  .tuple(fc.constantFrom('a', 'b'), fc.nat(30), fc.integer({ min: 1, max: 4 }))
  .map(([pharmacy_place_id, starts_at, length]) => ({
    pharmacy_place_id,
    starts_at,
    ends_at: starts_at + length,
  }));

const isOverlapping = (a, b) =>
  a.pharmacy_place_id === b.pharmacy_place_id &&
  a.starts_at < b.ends_at &&
  b.starts_at < a.ends_at;

test('a shift clashes exactly when it overlaps one that was accepted', () => {
  assertProperty(fc.array(anyShift, { maxLength: 40 }), shifts => {
    const detectClash = createClashDetector([]);
    const accepted = [];
    for (const shift of shifts) {
      const clash = detectClash(shift);
      assert.equal(
        clash !== null,
        accepted.some(other => isOverlapping(shift, other)),
      );
      if (clash) {
        assert.ok(isOverlapping(shift, clash.other));
        assert.equal(
          clash.status === 'exists',
          JSON.stringify(shift) === JSON.stringify(clash.other),
        );
      } else {
        accepted.push(shift);
      }
    }
  });
});
