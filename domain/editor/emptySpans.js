import { findEmptySpan } from './emphasis.js';
import {
  applyEdits,
  createCursor,
  createDeletion,
  overlapsRange,
} from './textEdits.js';

// A text block's optional `emptySpans` are the ranges of emphasis markers that
// the cursor left with no text between them. They are tracked by position,
// because the same characters can be typed as text: 'Kaplıca Otel ****'.

function addEmptySpan(block, span) {
  const otherSpans = (block.emptySpans ?? []).filter(
    other => !overlapsRange(other, span),
  );
  return { ...block, emptySpans: [...otherSpans, span] };
}

/** Returns the ranges in `newText` of a block's spans that an edit left intact. */
function mapEmptySpans({ text, emptySpans = [] }, newText) {
  const shift = newText.length - text.length;
  return emptySpans.flatMap(({ start, end }) => {
    if (newText.startsWith(text.slice(0, end))) {
      return { start, end };
    }
    return newText.endsWith(text.slice(start))
      ? { start: start + shift, end: end + shift }
      : [];
  });
}

/**
 * Returns `newBlock` with the empty spans that it inherits from
 * `replacedBlocks`, and the one around `cursorOffset`, which may be undefined.
 */
export function trackEmptySpans(newBlock, replacedBlocks, cursorOffset) {
  const { emptySpans, ...block } = newBlock;
  return [
    ...replacedBlocks.flatMap(replaced => mapEmptySpans(replaced, block.text)),
    cursorOffset !== undefined && findEmptySpan(block.text, cursorOffset),
  ]
    .filter(Boolean)
    .reduce(addEmptySpan, block);
}

/** Returns the text of a block without its empty spans. */
export const removeEmptySpans = ({ text, emptySpans = [] }) =>
  applyEdits(
    { text, selection: createCursor(0) },
    emptySpans.map(({ start, end }) => createDeletion(start, end)),
  ).text;
