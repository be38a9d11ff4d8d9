import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  getDistanceMetres,
  formatDistance,
  getWalkingMinutes,
} from '@civar/domain/distance';
import { assertProperty } from '../support/property.js';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('distances agree with the values in the tests of mapado/haversine', () => {
  const lyon = { lat: 45.7597, lng: 4.8422 };
  const paris = { lat: 48.8567, lng: 2.3508 };
  const london = { lat: 51.509865, lng: -0.118092 };
  const newYork = { lat: 40.7033962, lng: -74.2351462 };
  for (const [a, b, expectedMetres] of [
    [lyon, paris, 392217.26],
    [lyon, newYork, 6163436.38],
    [london, paris, 343374.55],
    [london, newYork, 5586484.47],
    [{ lat: 45, lng: 0 }, { lat: -45, lng: 180 }, Math.PI * 6371008.8],
  ]) {
    assert.ok(Math.abs(getDistanceMetres(a, b) - expectedMetres) < 0.01);
  }
});

test('the distance from a point to itself is zero', () => {
  assertProperty(pointArbitrary, point => {
    assert.equal(getDistanceMetres(point, point), 0);
  });
});

test('distance is symmetric', () => {
  assertProperty(pointArbitrary, pointArbitrary, (a, b) => {
    assert.ok(Math.abs(getDistanceMetres(a, b) - getDistanceMetres(b, a)) < 1);
  });
});

test('distance satisfies the triangle inequality', () => {
  assertProperty(pointArbitrary, pointArbitrary, pointArbitrary, (a, b, c) => {
    assert.ok(
      getDistanceMetres(a, c) <=
        getDistanceMetres(a, b) + getDistanceMetres(b, c) + 1,
    );
  });
});

test('the unit changes to kilometres when the distance rounds to 1000 m', () => {
  assert.equal(formatDistance(999.4, 'en'), '999 m');
  assert.equal(formatDistance(999.6, 'en'), '1.0 km');
});

test('kilometres are rounded half up to one decimal', () => {
  assert.equal(formatDistance(1150, 'en'), '1.2 km');
  assert.equal(formatDistance(1250, 'en'), '1.3 km');
});

test('Turkish uses a decimal comma', () => {
  assert.equal(formatDistance(1250, 'tr'), '1,3 km');
});

test('a walking time is returned only under 2 km', () => {
  assert.deepEqual([5, 450, 1999, 2000].map(getWalkingMinutes), [
    1,
    7,
    31,
    null,
  ]);
});
