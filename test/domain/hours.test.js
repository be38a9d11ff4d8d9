import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '@civar/domain/areaTime';
import { WEEKDAYS, createOpeningStateGetter } from '@civar/domain/hours';
import { area, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';
import { createDailyHours } from '../support/factories/guide.js';

// 12 October 2026 is a Monday.
const state = (hours, now) =>
  createOpeningStateGetter(parseAreaTime(`2026-10-${now}`), area)(hours);
const from = (open, close) => [{ open, close }];
const until = (open, change) => ({
  open,
  allDay: false,
  changesAt: +parseAreaTime(`2026-10-${change}`),
});

test('an evening that runs past midnight is open on a closed day', () => {
  const late = from('19:00', '04:00');
  assert.deepEqual(state({ mon: late }, '13 02:00'), until(true, '13 04:00'));
  assert.deepEqual(state({ sun: late }, '12 02:00'), until(true, '12 04:00'));
});

test("yesterday's hours do not apply to today", () => {
  const hours = { mon: from('11:00', '18:00'), tue: from('14:00', '16:00') };
  assert.deepEqual(state(hours, '13 11:30'), until(false, '13 14:00'));
});

test('closing at midnight, and never closing', () => {
  assert.deepEqual(
    state(createDailyHours('10:00', '00:00'), '13 23:30'),
    until(true, '14 00:00'),
  );
  assert.deepEqual(state(createDailyHours('00:00', '00:00'), '13 03:12'), {
    open: true,
    allDay: true,
    changesAt: null,
  });
});

test("hours are read in the area's zone", () => {
  const read = createOpeningStateGetter('2026-10-13T15:30:00Z', area);
  assert.equal(read(createDailyHours('09:00', '18:00')).open, false);
});

test('a lunch break closes at its start and opens at its end', () => {
  const hours = { tue: [...from('09:00', '12:00'), ...from('13:00', '18:00')] };
  assert.deepEqual(state(hours, '13 12:00'), until(false, '13 13:00'));
  assert.deepEqual(state(hours, '13 13:00'), until(true, '13 18:00'));
  assert.deepEqual(state(hours, '13 18:00'), until(false, '20 09:00'));
});

test('openings that touch do not close between them', () => {
  const hours = { fri: from('18:00', '00:00'), sat: from('00:00', '02:00') };
  assert.deepEqual(state(hours, '16 23:50'), until(true, '17 02:00'));
});

test('unknown hours give no state, and an empty week never opens', () => {
  assert.equal(state(null, '13 12:00'), null);
  assert.deepEqual(state({ mon: [] }, '13 12:00'), {
    open: false,
    allDay: false,
    changesAt: null,
  });
});

test('the state holds until the change that it names, and then flips', () => {
  const time = fc
    .integer({ min: 0, max: 23 })
    .map(hour => `${String(hour).padStart(2, '0')}:30`);
  const week = fc.dictionary(
    fc.constantFrom(...WEEKDAYS),
    fc.array(fc.record({ open: time, close: time }), { maxLength: 2 }),
  );
  assertProperty(week, fc.nat(7 * 24 * 60), (hours, minutes) => {
    const now = +parseAreaTime('2026-10-12 00:00') + minutes * MINUTE;
    const read = instant => createOpeningStateGetter(instant, area)(hours);
    const { open, changesAt } = read(now);
    fc.pre(changesAt !== null);
    assert.ok(changesAt > now);
    assert.equal(read((now + changesAt) / 2).open, open);
    assert.equal(read(changesAt - 1).open, open);
    assert.equal(read(changesAt).open, !open);
  });
});
