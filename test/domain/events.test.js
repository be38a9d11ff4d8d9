import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getAreaTime, toWallClock } from '@civar/domain/areaTime';
import {
  ATTENDANCE_STATES,
  applyAttendanceChanges,
  getEndAfterMove,
  getWeekRange,
  isEventInProgress,
  isEventInRange,
  isMultiDayEvent,
} from '@civar/domain/events';
import { eventSchema } from '@civar/domain/schemas/event';
import { validate } from '@civar/domain/schemas/validate';
import { NOW, area, createArea, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';

const createEvent = (start, end) => ({
  starts_at: parseAreaTime(`2026-${start}`).toISOString(),
  ends_at: parseAreaTime(`2026-${end}`).toISOString(),
});

test('an event is in progress from its start until just before its end', () => {
  const event = createEvent('10-16 20:00', '10-16 22:00');
  const results = ['19:59', '20:00', '21:59', '22:00'].map(time =>
    isEventInProgress(event, parseAreaTime(`2026-10-16 ${time}`)),
  );
  assert.deepEqual(results, [false, true, true, false]);
});

test('the week contains now and runs between Monday midnights, across clock changes', () => {
  const berlin = createArea({ AREA_TIME_ZONE: 'Europe/Berlin' });
  const instants = fc.integer({
    min: Date.UTC(2025, 0),
    max: Date.UTC(2028, 0),
  });
  assertProperty(instants, now => {
    const { start, end } = getWeekRange(now, berlin);
    assert.ok(start <= now && now < end);
    for (const boundary of [start, end]) {
      assert.equal(getAreaTime(boundary, berlin), '00:00');
      assert.equal(new Date(toWallClock(boundary, berlin)).getUTCDay(), 1);
    }
  });
});

test('an event is in the week if any part of it is', () => {
  const week = getWeekRange(NOW, area);
  const results = [
    createEvent('10-11 22:00', '10-12 00:00'),
    createEvent('10-01 10:00', '10-30 18:00'),
    createEvent('10-18 23:30', '10-19 01:00'),
    createEvent('10-19 00:00', '10-19 01:00'),
  ].map(event => isEventInRange(event, week));
  assert.deepEqual(results, [false, true, true, false]);
});

test('running past midnight does not make an event multi-day', () => {
  assert.equal(
    isMultiDayEvent(createEvent('10-16 21:00', '10-17 02:00')),
    false,
  );
  assert.equal(
    isMultiDayEvent(createEvent('10-16 10:00', '10-17 18:00')),
    true,
  );
});

test('after any sequence of changes, the member is counted once if going', () => {
  const changes = fc.oneof(
    fc.record({ state: fc.constantFrom(null, ...ATTENDANCE_STATES) }),
    fc.record({ following: fc.boolean() }),
  );
  assertProperty(fc.nat(), fc.array(changes), (otherCount, sequence) => {
    const { state, going_count } = sequence.reduce(applyAttendanceChanges, {
      state: null,
      following: false,
      going_count: otherCount,
    });
    assert.equal(going_count, otherCount + (state === 'going' ? 1 : 0));
  });
});

test('times in different zones are ordered as instants', () => {
  const { fields } = validate(eventSchema, {
    title: 'Saz night',
    starts_at: '2026-10-16T18:00:00Z',
    ends_at: '2026-10-16T20:00:00+03:00',
  });
  assert.deepEqual(fields, { ends_at: 'ends_before_start' });
});

test('moving the start keeps the duration', () => {
  const moved = createEvent('10-20 23:00', '10-21 02:30');
  const event = createEvent('10-16 19:00', '10-16 22:30');
  assert.equal(getEndAfterMove(event, moved.starts_at), moved.ends_at);
});

test('a first start time gives a duration of two hours', () => {
  const { starts_at, ends_at } = createEvent('10-16 19:00', '10-16 21:00');
  assert.equal(
    getEndAfterMove({ starts_at: null, ends_at: null }, starts_at),
    ends_at,
  );
});
