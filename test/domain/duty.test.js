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

const parseTime = text => parseAreaTime(`2026-11-${text}`);
const createShift = (pharmacyId, start, end) => ({
  pharmacy_place_id: pharmacyId,
  starts_at: parseTime(start).toISOString(),
  ends_at: parseTime(end).toISOString(),
});

const FIRST_SHIFT = createShift('A', '01 08:30', '02 08:30');
const SECOND_SHIFT = createShift('B', '02 08:30', '03 08:30');
const SHIFTS = [FIRST_SHIFT, SECOND_SHIFT];
const CONSECUTIVE_SHIFTS = [
  FIRST_SHIFT,
  createShift('A', '02 08:30', '03 08:30'),
];

const getStateAt = (time, shifts = SHIFTS) =>
  getDutyState(shifts, parseTime(time), area);
const findSuccessorsAt = (time, shift, shifts = SHIFTS) =>
  findSuccessorShifts(shift, shifts, parseTime(time));

test("the previous day's shift is current until the handover", () => {
  assert.deepEqual(getStateAt('02 03:00').current, [FIRST_SHIFT]);
  assert.deepEqual(getStateAt('02 08:29').current, [FIRST_SHIFT]);
  assert.deepEqual(getStateAt('02 08:30').current, [SECOND_SHIFT]);
});

test('an evening shift is published but not current in the afternoon', () => {
  const eveningShift = createShift('A', '01 18:30', '02 08:30');
  assert.deepEqual(getStateAt('01 14:00', [eveningShift]), {
    current: [],
    later: [eveningShift],
    published: true,
  });
});

test('a night without a shift is unpublished, even if one starts in the morning', () => {
  const morningShift = createShift('A', '01 09:00', '02 09:00');
  assert.deepEqual(getStateAt('01 03:00', [morningShift]), {
    current: [],
    later: [morningShift],
    published: false,
  });
});

test('the roster is unpublished after its last shift ends', () => {
  assert.deepEqual(getStateAt('03 08:30'), {
    current: [],
    later: [],
    published: false,
  });
});

test("a day's roster contains the shifts that start on it", () => {
  assert.deepEqual(filterShiftsByDay(SHIFTS, '2026-11-02', area), [
    SECOND_SHIFT,
  ]);
});

test('the roster spans 15 days from today', () => {
  const days = listRosterDays(parseTime('01 00:30'), area);
  assert.deepEqual([days[0], days.at(-1)], ['2026-11-01', '2026-11-15']);
});

test('successors are returned only in the last hour of a shift', () => {
  assert.equal(findSuccessorsAt('02 07:29', FIRST_SHIFT), null);
  assert.deepEqual(findSuccessorsAt('02 07:30', FIRST_SHIFT), [SECOND_SHIFT]);
});

test('the last shift has an empty list of successors', () => {
  assert.deepEqual(findSuccessorsAt('03 08:00', SECOND_SHIFT), []);
});

test('consecutive shifts of one pharmacy have no handover', () => {
  assert.equal(
    findSuccessorsAt('02 08:00', FIRST_SHIFT, CONSECUTIVE_SHIFTS),
    null,
  );
});

test('a pharmacy on duty is open until its last consecutive shift ends', () => {
  const getStatus = createPlaceStatusGetter(
    parseTime('02 08:00'),
    area,
    CONSECUTIVE_SHIFTS,
  );
  assert.deepEqual(getStatus({ id: 'A', hours: {} }), {
    open: true,
    onDuty: true,
    changesAt: parseTime('03 08:30').getTime(),
  });
});

test('a pharmacy without shifts or hours has no status', () => {
  const getStatus = createPlaceStatusGetter(
    parseTime('02 08:00'),
    area,
    CONSECUTIVE_SHIFTS,
  );
  assert.equal(getStatus({ id: 'B', hours: null }), null);
});
