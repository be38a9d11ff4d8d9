import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDates } from '@civar/domain/format/dates';
import { describeStatus } from '@civar/domain/format/status';
import { WEEKDAYS } from '@civar/domain/hours';
import { createI18n } from '@civar/domain/i18n/instance';
import { createPlaceStatusGetter } from '@civar/domain/status';
import { area, parseAreaTime } from '../support/area.js';

const i18n = createI18n({});
const PHARMACY = {
  id: 'A',
  hours: Object.fromEntries(
    WEEKDAYS.slice(0, 6).map(day => [day, [{ open: '09:00', close: '19:00' }]]),
  ),
};

// 1 November 2026 is a Sunday.
const parseTime = text => parseAreaTime(`2026-11-${text}`).getTime();

function getStatusLabel(time, shiftStart, shiftEnd) {
  const now = parseTime(time);
  const t = i18n.getFixedT('en');
  const shift = {
    pharmacy_place_id: PHARMACY.id,
    starts_at: parseTime(shiftStart),
    ends_at: parseTime(shiftEnd),
  };
  const status = createPlaceStatusGetter(now, area, [shift])(PHARMACY);
  const dates = createDates({ t, language: 'en', area, now });
  return describeStatus(status, t, dates).label;
}

test('a pharmacy whose shift starts at closing time stays open', () => {
  assert.equal(
    getStatusLabel('02 18:45', '02 19:00', '03 08:30'),
    'Open until 08:30 tomorrow',
  );
});

test('a pharmacy whose shift starts after closing time closes first', () => {
  assert.equal(
    getStatusLabel('02 18:45', '02 20:00', '03 08:30'),
    'Closes in 15 min',
  );
});

test('a closed pharmacy opens when its shift starts', () => {
  assert.equal(
    getStatusLabel('01 14:00', '01 18:30', '02 08:30'),
    'Closed · opens 18:30',
  );
});

test('a shift within opening hours does not change the closing time', () => {
  assert.equal(
    getStatusLabel('02 10:00', '02 12:00', '02 14:00'),
    'Open · closes 19:00',
  );
});

test('a shift that has ended does not change the status', () => {
  assert.equal(
    getStatusLabel('02 08:30', '01 18:30', '02 08:30'),
    'Closed · opens 09:00',
  );
});

test('Saturday is abbreviated to Cmt in Turkish', () => {
  const t = i18n.getFixedT('tr');
  const dates = createDates({
    t,
    language: 'tr',
    area,
    now: parseTime('01 12:00'),
  });
  assert.equal(dates.formatDay('2026-11-07', 'medium'), '7 Kas Cmt');
});
