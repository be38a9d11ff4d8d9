import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { instant, line } from '@civar/domain/schemas/fields';

test('a line drops the direction marks of pasted text', () => {
  assert.equal(v.parse(line(80), '\u202a Ada Otel\u202c'), 'Ada Otel');
});

test('an instant may omit its seconds', () => {
  assert.equal(
    v.parse(instant, '2026-11-01T18:30+03:00'),
    '2026-11-01T15:30:00.000Z',
  );
});
