import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, toMs } from '@civar/domain/areaTime';
import {
  getLastCoveredDay,
  listCoverageDays,
  mergeGaps,
} from '@civar/domain/roster/coverage';
import { NOW, area, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';
import { buildShift } from '../support/roster.js';

const listDays = (...ranges) =>
  listCoverageDays(
    ranges.map(range => buildShift({ id: 'sifa' }, ...range)),
    NOW,
    area,
  );

test('an empty roster is one gap of 15 days', () => {
  assert.deepEqual(
    mergeGaps(listDays()).map(({ day, lastDay }) => [day, lastDay]),
    [['2026-10-15', '2026-10-29']],
  );
});

test('a shift that ends in the morning does not cover that day', () => {
  assert.equal(
    getLastCoveredDay(listDays(['10-14 09:00', '10-15 09:00'])),
    null,
  );
});

test('a weekly shift covers each of its nights', () => {
  assert.equal(
    getLastCoveredDay(listDays(['10-12 09:00', '10-19 09:00'])),
    '2026-10-18',
  );
});

test('the last covered day precedes the first gap', () => {
  const days = listDays(
    ['10-15 09:00', '10-16 09:00'],
    ['10-17 09:00', '10-18 09:00'],
  );
  assert.equal(getLastCoveredDay(days), '2026-10-15');
});

test('a day whose only shift ends at 23:00 has a night gap', () => {
  const [today] = listDays(['10-15 09:00', '10-15 23:00']);
  assert.equal(today.nightGapFrom, toMs(parseAreaTime('2026-10-15 23:00')));
});

test('a night-only shift has no night gap', () => {
  const [today] = listDays(['10-15 18:30', '10-16 08:30']);
  assert.equal(today.nightGapFrom, null);
});

test('every unfinished shift is listed under a day', () => {
  const anyShift = fc
    .tuple(
      fc.integer({ min: -100, max: 900 }),
      fc.integer({ min: 1, max: 200 }),
    )
    .map(([startHour, hours]) => ({
      starts_at: toMs(NOW) + startHour * HOUR,
      ends_at: toMs(NOW) + (startHour + hours) * HOUR,
    }));
  assertProperty(fc.array(anyShift), unsorted => {
    const shifts = unsorted.toSorted((a, b) => a.starts_at - b.starts_at);
    const listed = listCoverageDays(shifts, NOW, area).flatMap(
      day => day.shifts,
    );
    const unfinished = shifts.filter(shift => shift.ends_at > toMs(NOW));
    assert.ok(unfinished.every(shift => listed.includes(shift)));
  });
});
