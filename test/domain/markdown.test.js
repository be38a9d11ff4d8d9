import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { IMAGE_PATH } from '@civar/domain/images';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { joinSpans } from '@civar/domain/markdown/spans';
import { assertProperty } from '../support/property.js';

const IMAGE = '/api/images/8e57e80f-30a5-4a6f-91ef-83af4c7c4dd6';

const createParagraph = text => ({ type: 'paragraph', spans: [{ text }] });
const parseSpans = source => parseMarkdown(source)[0].spans;

test('nested emphasis combines on one span', () => {
  assert.deepEqual(parseSpans('a **b *c***'), [
    { text: 'a ' },
    { text: 'b ', bold: true },
    { text: 'c', bold: true, italic: true },
  ]);
});

test('emphasis nested thousands of times keeps its text', () => {
  const markers = '*'.repeat(40_000);
  assert.equal(joinSpans(parseSpans(`${markers}a${markers}`)), 'a');
});

test('headings rank below the title, in two levels', () => {
  const levels = parseMarkdown('# a\n## b\n### c\n###### d').map(
    block => block.level,
  );
  assert.deepEqual(levels, [2, 2, 3, 3]);
});

test('pasted text keeps every kind of line break', () => {
  for (const lineBreak of ['\n', '\r\n', '\r', '\v', '\u2028', '\u2029']) {
    assert.equal(joinSpans(parseSpans(`one${lineBreak}two`)), 'one\ntwo');
  }
});

test('an indented paragraph is not code', () => {
  assert.deepEqual(parseMarkdown('\tOne\n\n    Two'), [
    createParagraph('One'),
    createParagraph('Two'),
  ]);
});

test('HTML and entities stay text', () => {
  const source = '<script>alert(1)</script> <b>bold</b> &lt;';
  assert.deepEqual(parseMarkdown(source), [createParagraph(source)]);
});

test('web, phone, mail and Civar links are kept', () => {
  for (const href of [
    'https://a.example/b?c=d',
    'http://a.example',
    'tel:112',
    'mailto:a@b.example',
    'civar://duty',
  ]) {
    assert.deepEqual(parseSpans(`[a](${href})`), [{ text: 'a', href }]);
  }
});

test('any other link stays text', () => {
  for (const href of [
    'javascript:alert(1)',
    'JaVaScRiPt:x',
    'data:text/html,x',
    'file:///a',
    'intent://a',
    '//a.example',
    '/a',
  ]) {
    const source = `[a](${href})`;
    assert.deepEqual(parseSpans(source), [{ text: source }]);
  }
});

test('a bare web address becomes a link', () => {
  const href = 'https://ilica.example/a';
  assert.deepEqual(parseSpans(`See ${href}.`)[1], { text: href, href });
});

test('an address that starts with www becomes a link', () => {
  assert.deepEqual(parseSpans('Bkz. www.ilica.example/a.')[1], {
    text: 'www.ilica.example/a',
    href: 'https://www.ilica.example/a',
  });
});

test('an uploaded image splits its paragraph and has a caption', () => {
  assert.deepEqual(
    parseMarkdown(`Before\n![The *old* bath](${IMAGE})\nAfter`),
    [
      createParagraph('Before'),
      { type: 'image', path: IMAGE, caption: 'The old bath' },
      createParagraph('After'),
    ],
  );
});

test('an external image becomes a link', () => {
  const href = 'https://a.example/b.png';
  assert.deepEqual(parseSpans(`![Map](${href})`), [{ text: 'Map', href }]);
});

test('a quote’s last line is its attribution if it starts with a dash', () => {
  for (const source of ['> Words\n> — Nermin', '> Words\n>\n> -- Nermin']) {
    assert.deepEqual(parseMarkdown(source), [
      {
        type: 'quote',
        blocks: [createParagraph('Words')],
        attribution: 'Nermin',
      },
    ]);
  }
});

test('a quote’s only line is never its attribution', () => {
  assert.equal(parseMarkdown('> — Hoş geldiniz')[0].attribution, null);
});

test('a numbered list keeps its first number and nested lists', () => {
  const nested = {
    type: 'list',
    marker: 'dash',
    items: [[createParagraph('c')]],
  };
  assert.deepEqual(parseMarkdown('3. A\n4. B\n   - c'), [
    {
      type: 'list',
      marker: 'number',
      start: 3,
      items: [[createParagraph('A')], [createParagraph('B'), nested]],
    },
  ]);
});

test('no mix of syntax yields an unsafe link or an external image', () => {
  const fragment = fc.constantFrom(
    ...'[ ] ( ) ![ ]( < > * ** _ # - 1. 7. — \\ a'.split(' '),
    ...['\n', '\n\n', ' ', '\t', IMAGE, 'javascript:x', 'https://a.example'],
    ...['[a](javascript:x)', `[a](${IMAGE})`, `![a](${IMAGE})`],
  );
  assertProperty(
    fc.array(fragment, { maxLength: 60, size: 'max' }),
    fragments => {
      JSON.stringify(parseMarkdown(fragments.join('')), (key, value) => {
        if (key === 'href' || key === 'path') {
          assert.match(value, key === 'href' ? /^https:\/\// : IMAGE_PATH);
        }
        return value;
      });
    },
  );
});
