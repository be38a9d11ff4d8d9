import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '@civar/domain/areaTime';
import { WEEKDAYS, createOpeningStateGetter } from '@civar/domain/hours';
import { area, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';
import { createDailyHours } from '../support/factories/guide.js';

// 12 October 2026 is a Monday.
const getState = (hours, now) =>
  createOpeningStateGetter(parseAreaTime(`2026-10-${now}`), area)(hours);
const createIntervals = (open, close) => [{ open, close }];
const createState = (open, changeTime) => ({
  open,
  allDay: false,
  changesAt: +parseAreaTime(`2026-10-${changeTime}`),
});

test('an interval that crosses midnight applies on a closed day', () => {
  const lateIntervals = createIntervals('19:00', '04:00');
  assert.deepEqual(
    getState({ mon: lateIntervals }, '13 02:00'),
    createState(true, '13 04:00'),
  );
  assert.deepEqual(
    getState({ sun: lateIntervals }, '12 02:00'),
    createState(true, '12 04:00'),
  );
});

test("yesterday's hours do not apply to today", () => {
  const hours = {
    mon: createIntervals('11:00', '18:00'),
    tue: createIntervals('14:00', '16:00'),
  };
  assert.deepEqual(getState(hours, '13 11:30'), createState(false, '13 14:00'));
});

test('a closing time of 00:00 is the next midnight', () => {
  assert.deepEqual(
    getState(createDailyHours('10:00', '00:00'), '13 23:30'),
    createState(true, '14 00:00'),
  );
});

test('00:00 to 00:00 every day never closes', () => {
  assert.deepEqual(getState(createDailyHours('00:00', '00:00'), '13 03:12'), {
    open: true,
    allDay: true,
    changesAt: null,
  });
});

test("hours are interpreted in the area's zone", () => {
  const getOpeningState = createOpeningStateGetter(
    '2026-10-13T15:30:00Z',
    area,
  );
  assert.equal(getOpeningState(createDailyHours('09:00', '18:00')).open, false);
});

test('a lunch break closes at its start and opens at its end', () => {
  const hours = {
    tue: [
      ...createIntervals('09:00', '12:00'),
      ...createIntervals('13:00', '18:00'),
    ],
  };
  assert.deepEqual(getState(hours, '13 12:00'), createState(false, '13 13:00'));
  assert.deepEqual(getState(hours, '13 13:00'), createState(true, '13 18:00'));
  assert.deepEqual(getState(hours, '13 18:00'), createState(false, '20 09:00'));
});

test('adjacent intervals are merged', () => {
  const hours = {
    fri: createIntervals('18:00', '00:00'),
    sat: createIntervals('00:00', '02:00'),
  };
  assert.deepEqual(getState(hours, '16 23:50'), createState(true, '17 02:00'));
});

test('unknown hours have no state', () => {
  assert.equal(getState(null, '13 12:00'), null);
});

test('a week without intervals never opens', () => {
  assert.deepEqual(getState({ mon: [] }, '13 12:00'), {
    open: false,
    allDay: false,
    changesAt: null,
  });
});

test('`open` first changes at `changesAt`', () => {
  const timeArbitrary = fc
    .integer({ min: 0, max: 23 })
    .map(hour => `${String(hour).padStart(2, '0')}:30`);
  const weekArbitrary = fc.dictionary(
    fc.constantFrom(...WEEKDAYS),
    fc.array(fc.record({ open: timeArbitrary, close: timeArbitrary }), {
      maxLength: 2,
    }),
  );
  assertProperty(weekArbitrary, fc.nat(7 * 24 * 60), (hours, minutes) => {
    const now = +parseAreaTime('2026-10-12 00:00') + minutes * MINUTE;
    const getStateAt = instant =>
      createOpeningStateGetter(instant, area)(hours);
    const { open, changesAt } = getStateAt(now);
    fc.pre(changesAt !== null);
    assert.ok(changesAt > now);
    assert.equal(getStateAt((now + changesAt) / 2).open, open);
    assert.equal(getStateAt(changesAt - 1).open, open);
    assert.equal(getStateAt(changesAt).open, !open);
  });
});
