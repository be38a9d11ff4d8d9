import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../server/platform/settings.js';
import { TEST_ENV } from '../support/area.js';

test('optional settings have safe defaults', () => {
  const settings = readSettings(TEST_ENV);
  assert.equal(settings.AREA_TIME_ZONE, 'Europe/Istanbul');
  assert.equal(settings.DUTY_HANDOVER, '09:00');
  assert.equal(settings.TRUST_PROXY, false);
  assert.equal(settings.HOST, '127.0.0.1');
});

test('a missing or invalid setting throws a one-line error that names it', () => {
  for (const [name, value, expectedReason] of [
    ['AREA_NAME', ' ', 'missing'],
    ['SMTP_URL', undefined, 'missing'],
    ['AREA_CENTER', '37,9,29,1', 'wrong'],
    ['AREA_CENTER', '137.9,29.1', 'wrong'],
    ['AREA_TIME_ZONE', 'Europe/Nowhere', 'wrong'],
    ['DATABASE_URL', 'localhost', 'wrong'],
    ['DUTY_HANDOVER', '25:00', 'wrong'],
    ['PORT', 'eighty', 'wrong'],
    ['TRUST_PROXY', 'maybe', 'wrong'],
  ]) {
    assert.throws(() => readSettings({ ...TEST_ENV, [name]: value }), {
      message: new RegExp(`^${name} is ${expectedReason}: .+$`),
    });
  }
});
