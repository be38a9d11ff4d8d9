import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serializeBlocks } from '@civar/domain/editor/blocks';
import {
  changeText,
  createDocument,
  formatText,
  insertImages,
} from '@civar/domain/editor/document';
import { toggleEmphasis } from '@civar/domain/editor/emphasis';
import { createCursor } from '@civar/domain/editor/textEdits';

const IMAGE = '/api/images/00000000-0000-4000-8000-000000000000';

const createPosition = offset => ({ key: 0, selection: createCursor(offset) });

const toggleStyle = (document, offset, style) =>
  formatText(document, createPosition(offset), state =>
    toggleEmphasis(state, style),
  );

/** Returns the document 'a ****', with the cursor between the markers. */
const openBoldSpan = () =>
  toggleStyle(
    changeText(createDocument(''), createPosition(0), 'a '),
    2,
    'bold',
  );

const assertBody = (document, expected) =>
  assert.equal(serializeBlocks(document.blocks), expected);

for (const style of ['bold', 'italic']) {
  test(`${style} with nothing typed adds nothing to the body`, () => {
    assertBody(toggleStyle(createDocument('a.'), 2, style), 'a.');
  });
}

test('bold and italic with nothing typed add nothing to the body', () => {
  assertBody(toggleStyle(openBoldSpan(), 4, 'italic'), 'a');
});

test('text typed into an empty span is emphasised', () => {
  assertBody(
    changeText(openBoldSpan(), createPosition(4), 'a **b**'),
    'a **b**',
  );
});

test('an empty span is omitted after typing before it', () => {
  assertBody(changeText(openBoldSpan(), createPosition(0), 'ba ****'), 'ba');
});

test('an empty span is omitted after typing beyond it', () => {
  assertBody(changeText(openBoldSpan(), createPosition(6), 'a ****b'), 'a b');
});

test('a span whose text was deleted is omitted', () => {
  assertBody(
    changeText(createDocument('a **b**'), createPosition(5), 'a ****'),
    'a',
  );
});

test('an image inserted in an empty span leaves no markers', () => {
  assertBody(
    insertImages(openBoldSpan(), createPosition(4), [IMAGE]),
    `a\n\n![](${IMAGE})`,
  );
});

test('typed asterisks stay in the body', () => {
  assertBody(
    changeText(createDocument('Otel ***'), createPosition(8), 'Otel ****'),
    'Otel ****',
  );
});

test('a cursor inside a bold marker does not remove it', () => {
  assertBody(
    changeText(createDocument('*x*a**'), createPosition(2), '**a**'),
    '**a**',
  );
});
