import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDutyState,
  listRosterDays,
  filterShiftsByDay,
  findSuccessorShifts,
} from '@civar/domain/duty';
import { createPlaceStatusGetter } from '@civar/domain/status';
import { area, parseAreaTime } from '../support/area.js';

const on = text => parseAreaTime(`2026-11-${text}`);
const shift = (pharmacy, from, to) => ({
  pharmacy_place_id: pharmacy,
  starts_at: on(from).toISOString(),
  ends_at: on(to).toISOString(),
});
const a = shift('A', '01 08:30', '02 08:30');
const b = shift('B', '02 08:30', '03 08:30');

test('the night belongs to the shift of the day before, up to the handover', () => {
  const current = now => getDutyState([a, b], on(now), area).current;
  assert.deepEqual(current('02 03:00'), [a]);
  assert.deepEqual(current('02 08:29'), [a]);
  assert.deepEqual(current('02 08:30'), [b]);
});

test('an evening shift is published but not begun in the afternoon', () => {
  const evening = shift('A', '01 18:30', '02 08:30');
  assert.deepEqual(getDutyState([evening], on('01 14:00'), area), {
    current: [],
    later: [evening],
    published: true,
  });
});

test('a night with nobody on duty is unpublished, whoever starts next day', () => {
  const morning = shift('A', '01 09:00', '02 09:00');
  assert.deepEqual(getDutyState([morning], on('01 03:00'), area), {
    current: [],
    later: [morning],
    published: false,
  });
});

test('a roster that has run out names nobody', () => {
  assert.deepEqual(getDutyState([a, b], on('03 08:30'), area), {
    current: [],
    later: [],
    published: false,
  });
});

test("a day's roster is the shifts that start on it, for 15 days", () => {
  assert.deepEqual(filterShiftsByDay([a, b], '2026-11-02', area), [b]);
  const days = listRosterDays(on('01 00:30'), area);
  assert.deepEqual([days[0], days.at(-1)], ['2026-11-01', '2026-11-15']);
});

test('the last hour names who takes over, if anyone does', () => {
  assert.equal(findSuccessorShifts(a, [a, b], on('02 07:29')), null);
  assert.deepEqual(findSuccessorShifts(a, [a, b], on('02 07:30')), [b]);
  assert.deepEqual(findSuccessorShifts(b, [a, b], on('03 08:00')), []);
});

test('a pharmacy on duty is open, through its back-to-back shifts', () => {
  const shifts = [a, shift('A', '02 08:30', '03 08:30')];
  const status = createPlaceStatusGetter(on('02 08:00'), area, shifts);
  assert.deepEqual(status({ id: 'A', hours: {} }), {
    open: true,
    onDuty: true,
    changesAt: +on('03 08:30'),
  });
  assert.equal(status({ id: 'B', hours: null }), null);
  assert.equal(findSuccessorShifts(a, shifts, on('02 08:00')), null);
});
