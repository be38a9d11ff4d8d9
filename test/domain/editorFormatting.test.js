import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { extractPlainText } from '@civar/domain/articles';
import { listActiveFormats } from '@civar/domain/editor/document';
import {
  breakLineAfterSpan,
  toggleEmphasis,
} from '@civar/domain/editor/emphasis';
import { continueList, toggleLineStyle } from '@civar/domain/editor/lineStyles';
import { insertLink } from '@civar/domain/editor/link';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { joinSpans } from '@civar/domain/markdown/spans';
import { assertProperty } from '../support/property.js';

/** In `notation`, '|' is a cursor and a pair of them is a selection. */
function parseState(notation) {
  const start = notation.indexOf('|');
  const end = Math.max(start, notation.lastIndexOf('|') - 1);
  return { text: notation.replaceAll('|', ''), selection: { start, end } };
}

const toggleBold = state => toggleEmphasis(state, 'bold');
const toggleItalic = state => toggleEmphasis(state, 'italic');
const toggleHeading = state => toggleLineStyle(state, 'heading');
const toggleQuote = state => toggleLineStyle(state, 'quote');
const toggleNumbers = state => toggleLineStyle(state, 'numberedList');
const toggleBullets = state => toggleLineStyle(state, 'bulletList');
const addLink = state => insertLink(state, 'https://a.tr/x');

const EXAMPLES = [
  ['bold excludes outer spaces', toggleBold, 'a| b |c', 'a| **b** |c'],
  ['bold at a cursor takes the word', toggleBold, 'çar|şı', '**çar|şı**'],
  ['bold between words opens a span', toggleBold, 'a |', 'a **|**'],
  ['bold removes an empty span', toggleBold, 'a **|**', 'a |'],
  ['bold leaves the span being typed', toggleBold, '**a|**', '**a**|'],
  ['leaving a span moves its space', toggleBold, '**a |**', '**a** |'],
  ['bold inside a span removes it', toggleBold, '**a |b| c**', 'a |b| c'],
  ['bold merges with an overlap', toggleBold, '|a **b| c**', '**|a b| c**'],
  ['bold skips list markers', toggleBold, '|- a\n- b|', '|- **a**\n- **b|**'],
  ['bold starts at the word’s start', toggleBold, 'ça|rşı|', '**ça|rşı|**'],
  ['a bullet replaces a dash', toggleBullets, '- a|', '• a|'],
  ['italic combines with bold', toggleItalic, '**|a|**', '***|a|***'],
  ['removing italic keeps bold', toggleItalic, '***|a|***', '**|a|**'],
  [
    'bold covers a whole link',
    toggleBold,
    '|a [b| c](https://a.tr)',
    '**|a [b| c](https://a.tr)**',
  ],
  ['a heading starts on an empty line', toggleHeading, '|', '## |'],
  ['a heading replaces a bullet', toggleHeading, '- a|', '## a|'],
  ['a heading keeps an ordinal', toggleHeading, '19. yy|', '## 19. yy|'],
  ['a quote excludes the next line', toggleQuote, 'a|\nb', '> a|\n\nb'],
  ['numbers continue a list', toggleNumbers, '1. a\nb|', '1. a\n2. b|'],
  [
    'Enter at the end of a span leaves it',
    breakLineAfterSpan,
    '**a|**',
    '**a**\n|',
  ],
  ['Enter starts the next item', continueList, '1. a|', '1. a\n2. |'],
  ['Enter on an empty item ends a list', continueList, '- a\n- |', '- a\n\n|'],
  [
    'a link at a cursor selects its label',
    addLink,
    '|',
    '[|a.tr|](https://a.tr/x)',
  ],
  [
    'linking a link replaces its address',
    addLink,
    '[|a|](https://b.tr)',
    '[|a|](https://a.tr/x)',
  ],
];

for (const [name, command, input, expected] of EXAMPLES) {
  test(name, () => {
    assert.deepEqual(command(parseState(input)), parseState(expected));
  });
}

test('Enter after an ordinal starts no list', () => {
  assert.equal(continueList(parseState('19. yüzyılda kuruldu.|')), null);
});

for (const [notation, expected] of [
  ['a|', []],
  ['**a|**', ['bold']],
  ['**a**|', []],
  ['a **|**', ['bold']],
  ['***|a|***', ['bold', 'italic']],
  ['> *a|b*', ['italic', 'quote']],
  ['• |a\n• b|', ['bulletList']],
  ['## |a\nb|', []],
  ['1. |', ['numberedList']],
  ['1. a\n2. b\n3. c|', ['numberedList']],
  ['19. yüzyıl|\n20. yüzyıl', []],
]) {
  test(`the active formats of ${JSON.stringify(notation)} are [${expected}]`, () => {
    const { text, selection } = parseState(notation);
    const document = { blocks: [{ key: 0, text }] };
    assert.deepEqual(
      listActiveFormats(document, { key: 0, selection }),
      expected,
    );
  });
}

const word = fc.constantFrom(
  'çarşı',
  'İzmir’de',
  'su,',
  '(eski)',
  'a',
  '42',
  '“söz”',
);
const line = fc
  .array(word, { minLength: 1, maxLength: 5 })
  .map(words => words.join(' '));
const prose = fc
  .tuple(
    fc.array(line, { minLength: 1, maxLength: 3 }),
    fc.constantFrom('\n', '\n\n'),
  )
  .map(([lines, separator]) => lines.join(separator));
const offsets = fc.tuple(fc.nat(), fc.nat());
const emphasis = fc.constantFrom('bold', 'italic');
const lineStyle = fc.constantFrom(
  'heading',
  'quote',
  'bulletList',
  'numberedList',
);

function createState(text, seeds) {
  const [start, end] = seeds
    .map(seed => seed % (text.length + 1))
    .sort((a, b) => a - b);
  return { text, selection: { start, end } };
}

const inputState = fc
  .tuple(prose, offsets)
  .map(([text, seeds]) => createState(text, seeds));
const removeSpaces = text => text.replace(/\s/g, '');
const getSelectedText = ({ text, selection }) =>
  text.slice(selection.start, selection.end);
const getStyledText = (text, style) =>
  joinSpans(
    parseMarkdown(text)
      .flatMap(block => block.spans)
      .filter(span => span[style]),
  );

test('emphasising a selection never changes the text that readers see', () => {
  assertProperty(inputState, emphasis, (state, style) => {
    fc.pre(getSelectedText(state) !== '');
    assert.equal(
      extractPlainText(toggleEmphasis(state, style).text),
      extractPlainText(state.text),
    );
  });
});

test('readers see the whole selection emphasised', () => {
  assertProperty(inputState, emphasis, (state, style) => {
    const styledText = getStyledText(toggleEmphasis(state, style).text, style);
    assert.ok(
      removeSpaces(styledText).includes(removeSpaces(getSelectedText(state))),
    );
  });
});

test('toggling emphasis twice on a selection restores the text', () => {
  assertProperty(inputState, emphasis, (state, style) => {
    fc.pre(getSelectedText(state) !== '');
    assert.equal(
      toggleEmphasis(toggleEmphasis(state, style), style).text,
      state.text,
    );
  });
});

test('toggling a line style twice restores the lines', () => {
  assertProperty(inputState, lineStyle, (state, style) => {
    const { text } = toggleLineStyle(toggleLineStyle(state, style), style);
    assert.deepEqual(text.split(/\n+/), state.text.split(/\n+/));
  });
});

test('readers see exactly the selection linked', () => {
  assertProperty(inputState, state => {
    fc.pre(getSelectedText(state).trim() !== '');
    const { text } = insertLink(state, 'https://a.tr/x_(y');
    assert.equal(
      removeSpaces(getStyledText(text, 'href')),
      removeSpaces(getSelectedText(state)),
    );
  });
});

test('no command sequence loses a letter or leaves the selection out of bounds', () => {
  const markup = fc.string({
    unit: fc.constantFrom(...'ab **\n#>-[]()\\'),
    maxLength: 30,
    size: 'max',
  });
  const command = fc.constantFrom(
    toggleBold,
    toggleItalic,
    toggleHeading,
    toggleQuote,
    toggleNumbers,
  );
  const getLetters = text => text.replace(/[^ab]/g, '');
  assertProperty(
    markup,
    fc.array(fc.tuple(command, offsets)),
    (initialText, steps) => {
      let text = initialText;
      for (const [runCommand, seeds] of steps) {
        const result = runCommand(createState(text, seeds));
        const { start, end } = result.selection;
        text = result.text;
        assert.ok(start >= 0 && start <= end && end <= text.length);
      }
      assert.equal(getLetters(text), getLetters(initialText));
    },
  );
});
