import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  TEXT_BLOCK_LENGTH,
  createImageBlock,
  createTextBlock,
  parseBlocks,
  serializeBlocks,
} from '@civar/domain/editor/blocks';
import {
  changeText,
  createDocument,
  insertImages,
  mergeWithPrevious,
  removeImage,
} from '@civar/domain/editor/document';
import {
  createHistory,
  recordChange,
  redoChange,
  undoChange,
} from '@civar/domain/editor/history';
import { createCursor } from '@civar/domain/editor/textEdits';
import { parseMarkdown } from '@civar/domain/markdown/parser';
import { assertProperty } from '../support/property.js';

const IMAGE = '/api/images/8e57e80f-30a5-4a6f-91ef-83af4c7c4dd6';
const PARAGRAPH = 'a'.repeat(998);
const LONG_BODY = Array(100).fill(PARAGRAPH).join('\n\n');

const createPosition = (key, offset) => ({
  key,
  selection: createCursor(offset),
});

test('a body is unchanged by parsing and serializing', () => {
  const part = fc.constantFrom(
    PARAGRAPH.repeat(2),
    '## Çarşı',
    '- a\n  - b',
    '**a** *b* 2 * 3 *c*',
    `![Han](${IMAGE})`,
  );
  assertProperty(fc.array(part), parts => {
    const body = parts.join('\n\n');
    assert.equal(serializeBlocks(parseBlocks(body)), body);
  });
});

test('readers see a caption exactly as typed', () => {
  assertProperty(fc.string(), caption => {
    const body = serializeBlocks([createImageBlock(IMAGE, caption)]);
    assert.deepEqual(parseMarkdown(body), [
      {
        type: 'image',
        path: IMAGE,
        caption: caption.trim().replace(/ +/g, ' '),
      },
    ]);
  });
});

test('a span left with a trailing space is closed before the space', () => {
  assert.equal(
    serializeBlocks([createTextBlock('a **b **\nc *d *')]),
    'a **b** \nc *d*',
  );
});

test('a long body is split into short blocks', () => {
  const lengths = parseBlocks(LONG_BODY).map(block => block.text.length);
  assert.ok(Math.max(...lengths) < 2 * TEXT_BLOCK_LENGTH);
});

test('a long paste keeps the focused input at the end of the pasted text', () => {
  const { blocks, focus } = changeText(
    createDocument(''),
    createPosition(0, 0),
    LONG_BODY,
  );
  assert.ok(blocks.length > 1);
  assert.equal(blocks.at(-1).key, 0);
  assert.deepEqual(focus, createPosition(0, blocks.at(-1).text.length));
});

test('a long paste at any offset loses no text', () => {
  assertProperty(fc.nat(5), offset => {
    const text = 'çarşı'.slice(0, offset) + LONG_BODY + 'çarşı'.slice(offset);
    const { blocks } = changeText(
      createDocument('çarşı'),
      createPosition(0, offset),
      text,
    );
    assert.equal(serializeBlocks(blocks), text);
  });
});

test('merging two blocks keeps the body', () => {
  const document = createDocument(LONG_BODY);
  const { blocks } = mergeWithPrevious(document, { key: 1 });
  assert.equal(blocks.length, document.blocks.length - 1);
  assert.equal(serializeBlocks(blocks), LONG_BODY);
});

test('Backspace after an image does not remove it', () => {
  const document = createDocument(`a\n\n![](${IMAGE})\n\nb`);
  assert.equal(mergeWithPrevious(document, { key: 2 }), document);
});

test('images are inserted at the cursor', () => {
  const { blocks } = insertImages(createDocument('a b'), createPosition(0, 1), [
    IMAGE,
    IMAGE,
  ]);
  assert.equal(
    serializeBlocks(blocks),
    `a\n\n![](${IMAGE})\n\n![](${IMAGE})\n\nb`,
  );
});

test('removing an image merges the text around it', () => {
  const { blocks } = removeImage(createDocument(`a\n\n![](${IMAGE})\n\nb`), {
    key: 1,
  });
  assert.deepEqual(blocks, [{ type: 'text', key: 0, text: 'a\n\nb' }]);
});

function typeTexts(textsByTime) {
  return Object.entries(textsByTime).reduce(
    (history, [time, text]) =>
      recordChange(history, createDocument(text), { typedAt: Number(time) }),
    createHistory(createDocument('')),
  );
}

const getBody = history => serializeBlocks(history.document.blocks);

test('undo reverts the typing since the last pause', () => {
  assert.equal(
    getBody(undoChange(typeTexts({ 0: 'a', 5000: 'ab', 5100: 'abc' }))),
    'a',
  );
});

test('redo restores an undone change', () => {
  assert.equal(getBody(redoChange(undoChange(typeTexts({ 0: 'a' })))), 'a');
});
