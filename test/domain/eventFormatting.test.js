import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDates } from '@civar/domain/format/dates';
import { formatEventDays } from '@civar/domain/format/events';
import { createI18n } from '@civar/domain/i18n/instance';
import { area, parseAreaTime } from '../support/area.js';

const dates = createDates({
  t: createI18n({}).getFixedT('en'),
  language: 'en',
  area,
  now: parseAreaTime('2026-10-15 12:00').getTime(),
});

const createEvent = (firstDay, lastDay) => ({
  starts_at: parseAreaTime(`${firstDay} 10:00`).toISOString(),
  ends_at: parseAreaTime(`${lastDay} 18:00`).toISOString(),
});

test('a day range within the current year omits the year', () => {
  const event = createEvent('2026-10-16', '2026-10-18');
  assert.equal(formatEventDays(event, dates), '16 Oct – 18 Oct');
});

test('a day range that ends next year includes both years', () => {
  const event = createEvent('2026-10-01', '2027-11-30');
  assert.equal(formatEventDays(event, dates), '1 Oct 2026 – 30 Nov 2027');
});
