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

const instantArbitrary = fc.date({
  min: new Date('2022-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

for (const timeZone of ['Europe/Istanbul', 'Europe/Berlin', 'Asia/Kolkata']) {
  const zoneArea = createArea({ AREA_TIME_ZONE: timeZone });
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });

  test(`the day and time in ${timeZone} match Intl`, () => {
    assertProperty(instantArbitrary, instant => {
      assert.equal(
        `${getAreaDay(instant, zoneArea)} ${getAreaTime(instant, zoneArea)}`,
        formatter.format(instant),
      );
    });
  });

  test(`toInstant in ${timeZone} is the inverse of Intl formatting`, () => {
    assertProperty(instantArbitrary, instant => {
      const expected = formatter.format(instant);
      const [day, time] = expected.split(' ');
      assert.equal(formatter.format(toInstant(day, time, zoneArea)), expected);
    });
  });
}

const berlinArea = createArea({ AREA_TIME_ZONE: 'Europe/Berlin' });

for (const [name, day, time, expectedUtcTime] of [
  ['a time skipped by DST moves forward', '2026-03-29', '02:30', '01:30'],
  [
    'the first time after a DST gap has the new offset',
    '2026-03-29',
    '03:00',
    '01:00',
  ],
  [
    'a time repeated by DST is its first occurrence',
    '2026-10-25',
    '02:30',
    '00:30',
  ],
  [
    'the first time after a DST overlap has the new offset',
    '2026-10-25',
    '03:00',
    '02:00',
  ],
]) {
  test(name, () => {
    assert.equal(
      toInstant(day, time, berlinArea),
      Date.parse(`${day}T${expectedUtcTime}Z`),
    );
  });
}

test('adding days crosses month and year boundaries', () => {
  assert.equal(addCalendarDays('2027-12-31'), '2028-01-01');
  assert.equal(addCalendarDays('2028-03-01', -1), '2028-02-29');
});

test('counting days crosses a month boundary', () => {
  assert.equal(countDaysBetween('2026-10-15', '2026-11-01'), 17);
});

for (const [now, expected] of [
  ['2026-10-15 08:59', '2026-10-15 09:00'],
  ['2026-10-15 09:00', '2026-10-16 09:00'],
]) {
  test(`the next 09:00 after ${now} is ${expected}`, () => {
    assert.equal(
      getNextTimeOfDay('09:00', parseAreaTime(now), area),
      parseAreaTime(expected).getTime(),
    );
  });
}
