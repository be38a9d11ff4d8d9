import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE } from '@civar/domain/areaTime';
import {
  NOTIFICATION_KINDS,
  formatNotification,
} from '@civar/domain/notifications/kinds';
import {
  findDueReminder,
  listFollowedReminders,
  listRemainingLeadHours,
} from '@civar/domain/notifications/reminders';
import { area, parseAreaTime } from '../support/area.js';
import { assertProperty } from '../support/property.js';

const START = parseAreaTime('2026-10-17 00:30');
const EVENT = { id: 'e1', title: 'Saz', status: 'published', starts_at: START };

test('a reminder is due only in the 24 hours before the start', () => {
  assertProperty(fc.integer({ min: -120, max: 1560 }), minutesLeft => {
    const reminder = findDueReminder(EVENT, START - minutesLeft * MINUTE);
    assert.equal(Boolean(reminder), minutesLeft > 0 && minutesLeft <= 24 * 60);
  });
});

test('the phone and the server derive the same reminder from an event', () => {
  const eventJson = JSON.parse(JSON.stringify({ ...EVENT, following: true }));
  assertProperty(fc.integer({ min: 1, max: 24 * HOUR }), msLeft => {
    const now = START - msLeft;
    const due = findDueReminder(EVENT, now);
    const scheduled = listFollowedReminders([eventJson], now);
    assert.equal(scheduled.find(({ key }) => key === due.key).dueAt, due.dueAt);
  });
});

test('cancelled, started and unfollowed events have no phone reminders', () => {
  const now = START - HOUR;
  const events = [
    { ...EVENT, following: true, status: 'cancelled' },
    { ...EVENT, following: true, starts_at: now },
    { ...EVENT, following: false },
  ];

  assert.deepEqual(listFollowedReminders(events, now), []);
});

test('a reminder whose time has passed is not promised', () => {
  assert.deepEqual(
    [25, 24, 2, 1].map(hoursLeft =>
      listRemainingLeadHours(EVENT, START - hoursLeft * HOUR),
    ),
    [[24, 1], [1], [1], []],
  );
});

test("a reminder states the start in the area's zone", () => {
  const reminder = { kind: 'event_reminder', params: EVENT };

  assert.deepEqual(formatNotification(reminder, 'tr', area), {
    title: 'Hatırlatma: Saz',
    body: 'Başlangıç: 17 Ekim Cumartesi, 00:30.',
  });
});

test('every kind has text in both languages', () => {
  const incompleteKinds = Object.entries(NOTIFICATION_KINDS).filter(
    ([, { en, tr }]) => !en || !tr,
  );

  assert.deepEqual(incompleteKinds, []);
});
