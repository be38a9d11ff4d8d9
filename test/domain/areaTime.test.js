import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addCalendarDays,
  getAreaDay,
  countDaysBetween,
  toInstant,
  getNextTimeOfDay,
  getAreaTime,
} from '@civar/domain/areaTime';
import { area, createArea, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';

const instant = fc.date({
  min: new Date('2022-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

for (const timeZone of ['Europe/Istanbul', 'Europe/Berlin', 'Asia/Kolkata']) {
  test(`the offsets of ${timeZone} give the wall clock that Intl does`, () => {
    const zone = createArea({ AREA_TIME_ZONE: timeZone });
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    assertProperty(instant, date => {
      const [day, time] = [getAreaDay(date, zone), getAreaTime(date, zone)];
      assert.equal(`${day} ${time}`, intl.format(date));
      assert.equal(intl.format(toInstant(day, time, zone)), `${day} ${time}`);
    });
  });
}

test('a skipped time moves forward and a repeated one is its first', () => {
  const berlin = createArea({ AREA_TIME_ZONE: 'Europe/Berlin' });
  for (const [day, time, utc] of [
    ['2026-03-29', '02:30', '01:30'],
    ['2026-03-29', '03:00', '01:00'],
    ['2026-10-25', '02:30', '00:30'],
    ['2026-10-25', '03:00', '02:00'],
  ]) {
    assert.equal(toInstant(day, time, berlin), Date.parse(`${day}T${utc}Z`));
  }
});

test('days are counted across months and years', () => {
  assert.equal(addCalendarDays('2027-12-31'), '2028-01-01');
  assert.equal(addCalendarDays('2028-03-01', -1), '2028-02-29');
  assert.equal(countDaysBetween('2026-10-15', '2026-11-01'), 17);
});

test('the next 09:00 is today before nine, and tomorrow from nine on', () => {
  const next = now => getNextTimeOfDay('09:00', parseAreaTime(now), area);
  assert.equal(next('2026-10-15 08:59'), +parseAreaTime('2026-10-15 09:00'));
  assert.equal(next('2026-10-15 09:00'), +parseAreaTime('2026-10-16 09:00'));
});
