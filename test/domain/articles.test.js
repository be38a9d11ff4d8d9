import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { summarizeBody } from '@civar/domain/articles';
import { assertProperty } from '../support/property.js';

test('the plain text has every word and no syntax or link target', () => {
  const body = '# Head\n\n**a** [b](https://c.example)\n\n- d\n\n> e\n> — f';
  assert.equal(summarizeBody(body).text, 'Head\na b\nd\ne\nf');
});

test('the excerpt is the first paragraph on one line', () => {
  assert.equal(
    summarizeBody('# Head\n\nOne\n*two*\n\nThree').excerpt,
    'One two',
  );
});

test('a long excerpt ends after a whole word', () => {
  assert.match(
    summarizeBody('kaplıcalar '.repeat(50)).excerpt,
    / kaplıcalar…$/,
  );
});

test('an excerpt has at most 200 characters and no split emoji', () => {
  const unit = fc.constantFrom('a', 'ş', '😀', '😀😀😀', ' ');
  assertProperty(fc.string({ unit, maxLength: 400, size: 'max' }), body => {
    const { excerpt } = summarizeBody(body);
    return Array.from(excerpt).length <= 200 && excerpt.isWellFormed();
  });
});

test('reading time rounds up at 180 words a minute', () => {
  const minutes = [0, 180, 181, 900].map(
    wordCount => summarizeBody('word '.repeat(wordCount)).readingMinutes,
  );
  assert.deepEqual(minutes, [1, 1, 2, 5]);
});
