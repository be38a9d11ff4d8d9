import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  createMatchExcerpt,
  isDutyQuery,
  parseTerms,
  splitMatches,
  toNeedles,
} from '@civar/domain/search';
import { assertProperty } from '../support/property.js';

const splitByQuery = (text, query) =>
  splitMatches(text, toNeedles(parseTerms(query)));

for (const [query, expected] of [
  ['otel kaplica', '[Kaplıca] [Otel]'],
  ['plica', 'KA[PLİCA]'],
  ['ustanin yeri', '[Usta’nın] [Yeri]'],
  ['usta', '[Usta]’nın Yeri'],
  ['eczane', 'S\u0327ifa [Eczane]si'],
  ['su', 'Tosun Gül-[Su]'],
  ['kafe', '😀 서울 [Kafe]'],
]) {
  test(`${query} highlights ${expected}`, () => {
    const segments = splitByQuery(expected.replace(/[[\]]/g, ''), query);
    const marked = segments.map(({ text, isMatch }) =>
      isMatch ? `[${text}]` : text,
    );
    assert.equal(marked.join(''), expected);
  });
}

test('highlighting never changes the text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'aıİş’\u0327 -😀서') });
  assertProperty(anyText, anyText, (text, query) => {
    const parts = splitByQuery(text, query).map(segment => segment.text);
    assert.equal(parts.join(''), text);
  });
});

test('an excerpt is cut between words, at the term that the title lacks', () => {
  const padding = 'uzun cümleler '.repeat(10);
  const body = `Otel ${padding}termal havuz ${padding}`;
  assert.match(
    createMatchExcerpt('Ada Otel', body, ['otel', 'havuz']),
    /^…(uzun |cümleler )+termal havuz( uzun| cümleler)+…$/,
  );
});

test('pharmacy words are duty queries', () => {
  for (const query of ['nöbetçi', 'ECZANE', 'İLAÇ', 'pharmacy', 'on duty']) {
    assert.ok(isDutyQuery(parseTerms(query)), query);
  }
});

test('the name of one pharmacy is not a duty query', () => {
  assert.equal(isDutyQuery(parseTerms('Şifa Eczanesi')), false);
});
