import {
  TEXT_BLOCK_LENGTH,
  createImageBlock,
  createTextBlock,
  parseBlocks,
  splitText,
} from './blocks.js';
import {
  breakLineAfterSpan,
  findEmptySpan,
  listActiveEmphases,
} from './emphasis.js';
import { trackEmptySpans } from './emptySpans.js';
import { continueList, getActiveLineStyle } from './lineStyles.js';
import { createCursor } from './textEdits.js';

/**
 * A document is `{blocks, focus}`. Each block has a unique `key`. A position is
 * `{key, selection}`, and `focus` is the position that the last command moved
 * the cursor to, or null. Each command takes `(document, position, ...)`.
 */
export const createDocument = body => ({
  blocks: parseBlocks(body).map((block, key) => ({ ...block, key })),
  focus: null,
});

export const focusStart = ({ blocks }) => ({
  blocks,
  focus: { key: blocks[0].key, selection: createCursor(0) },
});

export const clearFocus = ({ blocks }) => ({ blocks, focus: null });

const findBlockIndex = ({ blocks }, key) =>
  blocks.findIndex(block => block.key === key);

/**
 * Replaces `count` blocks at `index`. The new block with a `selection` gets the
 * focus. One whose input moved the cursor itself has a `cursorOffset` instead.
 */
function spliceBlocks(document, index, count, newBlocks) {
  const nextKey = Math.max(...document.blocks.map(({ key }) => key)) + 1;
  const keyedBlocks = newBlocks.map((block, offset) => ({
    key: nextKey + offset,
    ...block,
  }));
  const focused = keyedBlocks.find(block => block.selection);
  const blocks = [...document.blocks];
  const replacedBlocks = blocks.slice(index, index + count);
  blocks.splice(
    index,
    count,
    ...keyedBlocks.map(({ selection, cursorOffset, ...block }) =>
      trackEmptySpans(block, replacedBlocks, selection?.end ?? cursorOffset),
    ),
  );
  return {
    blocks,
    focus: focused ? { key: focused.key, selection: focused.selection } : null,
  };
}

/** Clamps a reported position to a text block. It defaults to the document's end. */
export function resolvePosition({ blocks }, { key, selection }) {
  const block =
    blocks.find(item => item.key === key && item.type === 'text') ??
    blocks.at(-1);
  const { length } = block.text;
  const { start, end } = selection ?? createCursor(length);
  return {
    key: block.key,
    selection: { start: Math.min(start, length), end: Math.min(end, length) },
  };
}

/** Returns the names of the emphases and the line style at a position. */
export function listActiveFormats(document, { key, selection }) {
  const { text } = document.blocks[findBlockIndex(document, key)];
  const state = { text, selection };
  return listActiveEmphases(state).concat(getActiveLineStyle(state) ?? []);
}

/** Applies `transform`, a function of `{text, selection}`, to one block. */
export function formatText(document, { key, selection }, transform) {
  const index = findBlockIndex(document, key);
  const block = document.blocks[index];
  return spliceBlocks(document, index, 1, [
    { ...block, ...transform({ text: block.text, selection }) },
  ]);
}

/** The part at `cursorOffset` keeps `key`, so that its input keeps the keyboard. */
function splitPastedText(text, key, cursorOffset) {
  let partStart = 0;
  return splitText(text).map(part => {
    const offset = cursorOffset - partStart;
    partStart += part.length + 1;
    return offset >= 0 && offset <= part.length
      ? { ...createTextBlock(part), key, selection: createCursor(offset) }
      : createTextBlock(part);
  });
}

/** Returns the state that replaces a line break in `typedText`, or null to keep it. */
function completeLineBreak(state, typedText) {
  const { text, selection } = state;
  const isLineBreak =
    typedText ===
    `${text.slice(0, selection.start)}\n${text.slice(selection.start)}`;
  return isLineBreak
    ? (breakLineAfterSpan(state) ?? continueList(state))
    : null;
}

/** Stores the `text` of an input. `selection` is the one before the change. */
export function changeText(document, { key, selection }, text) {
  const index = findBlockIndex(document, key);
  const block = document.blocks[index];
  const cursorOffset = selection.end + text.length - block.text.length;
  const isLongPaste = cursorOffset - selection.start > TEXT_BLOCK_LENGTH;
  const newBlocks = isLongPaste
    ? splitPastedText(text, key, cursorOffset)
    : [
        {
          ...block,
          text,
          cursorOffset,
          ...completeLineBreak({ text: block.text, selection }, text),
        },
      ];
  return spliceBlocks(document, index, 1, newBlocks);
}

export function changeCaption(document, { key }, text) {
  const index = findBlockIndex(document, key);
  return spliceBlocks(document, index, 1, [
    { ...document.blocks[index], text },
  ]);
}

/** Merges a text block with the one above, so that Backspace can cross into it. */
export function mergeWithPrevious(document, { key }) {
  const index = findBlockIndex(document, key);
  const previous = document.blocks[index - 1];
  if (previous?.type !== 'text') {
    return document;
  }
  const block = document.blocks[index];
  return spliceBlocks(document, index - 1, 2, [
    {
      ...block,
      text: `${previous.text}\n${block.text}`,
      selection: createCursor(previous.text.length + 1),
    },
  ]);
}

/** Inserts an image for each of `paths` after the selection. */
export function insertImages(document, { key, selection }, paths) {
  const index = findBlockIndex(document, key);
  const block = document.blocks[index];
  const offset = (findEmptySpan(block.text, selection.end) ?? selection).end;
  const images = paths
    .flatMap(path => [createTextBlock(''), createImageBlock(path)])
    .slice(1);
  return spliceBlocks(document, index, 1, [
    { ...block, text: block.text.slice(0, offset).trimEnd() },
    ...images,
    {
      ...createTextBlock(block.text.slice(offset).trimStart()),
      selection: createCursor(0),
    },
  ]);
}

/** Removes an image and merges the text blocks around it. */
export function removeImage(document, { key }) {
  const index = findBlockIndex(document, key);
  const [previous, , next] = document.blocks.slice(index - 1);
  const text = [previous.text, next.text].filter(Boolean).join('\n\n');
  return spliceBlocks(document, index - 1, 3, [{ ...previous, text }]);
}
