import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPeriod } from '@civar/domain/hoursEdits';

const formatPeriods = periods =>
  periods.map(({ open, close }) => `${open}-${close}`).join(' ');

for (const [open, close, expected] of [
  ['11:00', '14:00', '11:00-14:00 15:00-18:00'],
  ['08:00', '23:30', '08:00-12:00 13:00-23:30'],
  ['19:00', '04:00', '08:00-11:00 19:00-04:00'],
]) {
  test(`adding a period to ${open}-${close} gives ${expected}`, () => {
    assert.equal(formatPeriods(addPeriod([{ open, close }])), expected);
  });
}
