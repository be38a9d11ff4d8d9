import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changeShiftEnd,
  changeShiftStart,
  createShiftTimes,
} from '@civar/domain/roster/shiftTimes';
import { area, parseAreaTime } from '../support/area.js';

const toIso = text => parseAreaTime(`2026-${text}`).toISOString();
const buildTimes = (start, end) => ({
  starts_at: toIso(start),
  ends_at: toIso(end),
});
const ALL_DAY = buildTimes('11-01 09:00', '11-02 09:00');

test('a new shift runs from handover to handover', () => {
  assert.deepEqual(createShiftTimes('2026-11-01', area), ALL_DAY);
});

test('an end just after the start time falls on the next day', () => {
  assert.deepEqual(
    createShiftTimes('2026-11-01', area, {
      startTime: '08:30',
      endTime: '09:00',
    }),
    buildTimes('11-01 08:30', '11-02 09:00'),
  );
});

test('changing the start day moves the end day', () => {
  assert.deepEqual(
    changeShiftStart(ALL_DAY, toIso('11-30 09:00'), area),
    buildTimes('11-30 09:00', '12-01 09:00'),
  );
});

test('changing the start time keeps the end', () => {
  assert.equal(
    changeShiftStart(ALL_DAY, toIso('11-01 18:30'), area).ends_at,
    ALL_DAY.ends_at,
  );
});

test('an evening end time moves the end to the start day', () => {
  assert.equal(
    changeShiftEnd(ALL_DAY, toIso('11-02 23:00'), area).ends_at,
    toIso('11-01 23:00'),
  );
});

test('changing the end time of a weekly shift keeps its end day', () => {
  const weekly = buildTimes('11-01 09:00', '11-08 09:00');
  assert.equal(
    changeShiftEnd(weekly, toIso('11-08 08:30'), area).ends_at,
    toIso('11-08 08:30'),
  );
});
