import { WORD_CHARACTER } from '../markdown/prose.js';
import { findLinks } from './link.js';
import {
  applyEdits,
  containsRange,
  createCursor,
  createDeletion,
  createInsertion,
  getInlineRanges,
  getLineAt,
  overlapsRange,
} from './textEdits.js';

const MARKERS = { bold: '**', italic: '*' };

const isWordCharacter = (character = '') => WORD_CHARACTER.test(character);

/** A run of three asterisks includes both markers. */
const includesMarker = (run, marker) => run === marker || run.length === 3;

/** Returns the ranges that `marker` encloses on the line at `offset`, markers included. */
function findSpans(text, offset, marker) {
  const line = getLineAt(text, offset);
  const spans = [];
  let start = null;
  for (const { 0: run, index } of line.text.matchAll(/\\.|\*+/g)) {
    if (!includesMarker(run, marker)) {
      continue;
    }
    if (start !== null && line.text[index - 1].trim()) {
      spans.push({ start, end: line.start + index + marker.length });
      start = null;
    } else if (line.text[index + run.length]?.trim()) {
      start = line.start + index + run.length - marker.length;
    }
  }
  return spans;
}

const findEnclosingSpan = (text, range, marker) =>
  findSpans(text, range.start, marker).find(span => containsRange(span, range));

const unwrapSpan = ({ start, end }, marker) => [
  createDeletion(start, start + marker.length),
  createDeletion(end - marker.length, end),
];

function expandToWords(text, { start, end }) {
  const range = { start, end };
  while (isWordCharacter(text[range.start - 1])) {
    range.start -= 1;
  }
  while (isWordCharacter(text[range.end])) {
    range.end += 1;
  }
  return range;
}

/**
 * A span opens at a word's start, and cannot close between punctuation and a letter.
 * It can close before a suffix: '**Ilıca**dan'.
 */
function expandToValidEdges(text, { start, end }) {
  const words = expandToWords(text, { start, end });
  return {
    start: words.start,
    end: isWordCharacter(text[end - 1]) ? end : words.end,
  };
}

/** Spans cannot cross, so `range` grows to cover partly selected spans and links. */
function wrapRange(text, range, marker) {
  const findOverlaps = spanMarker =>
    findSpans(text, range.start, spanMarker).filter(
      span => overlapsRange(span, range) && !containsRange(span, range),
    );
  const ranges = [
    range,
    ...findLinks(text, range),
    ...Object.values(MARKERS).flatMap(findOverlaps),
  ];
  return [
    createInsertion(Math.min(...ranges.map(({ start }) => start)), marker),
    ...findOverlaps(marker).flatMap(span => unwrapSpan(span, marker)),
    createInsertion(Math.max(...ranges.map(({ end }) => end)), marker),
  ];
}

function toggleInSelection(state, marker) {
  const { text } = state;
  const ranges = getInlineRanges(state).map(range =>
    expandToValidEdges(text, range),
  );
  const spans = ranges.map(range => findEnclosingSpan(text, range, marker));
  const edits = spans.every(Boolean)
    ? spans.flatMap(span => unwrapSpan(span, marker))
    : ranges.flatMap((range, index) =>
        spans[index] ? [] : wrapRange(text, range, marker),
      );
  return applyEdits(state, edits);
}

/** Moves the cursor past the closing `markers`, which cannot follow a space. */
function leaveSpan(state, markers) {
  const offset = state.selection.start;
  const start = state.text.slice(0, offset).trimEnd().length;
  const end = offset + markers.length;
  const text = markers + state.text.slice(start, offset);
  return {
    ...applyEdits(state, [{ start, end, text }]),
    selection: createCursor(end),
  };
}

/**
 * If only closing markers follow the cursor on its line, returns the state with
 * a line break after them. Otherwise null.
 */
export function breakLineAfterSpan(state) {
  const { text, selection } = state;
  const line = getLineAt(text, selection.start);
  const markers = text.slice(selection.start, line.end);
  const before = text.slice(line.start, selection.start);
  if (!/^\*{1,3}$/.test(markers) || !before.includes(markers)) {
    return null;
  }
  return applyEdits(leaveSpan(state, markers), [
    createInsertion(line.end, '\n'),
  ]);
}

/** Returns the run of asterisks on both sides of `offset`, or '' if they differ. */
function getEmptySpanRun(text, offset) {
  const [runBefore] = /\**$/.exec(text.slice(0, offset).slice(-3));
  const [runAfter] = /^\**/.exec(text.slice(offset));
  return runBefore === runAfter ? runAfter : '';
}

/** Returns the range of the empty span whose middle is at `offset`, or null. */
export function findEmptySpan(text, offset) {
  const { length } = getEmptySpanRun(text, offset);
  const range = { start: offset - length, end: offset + length };
  // A bold marker looks like an empty italic span.
  const isBoldMarker = ({ start, end }) =>
    start === range.start || end === range.end;
  return length > 0 && !findSpans(text, offset, MARKERS.bold).some(isBoldMarker)
    ? range
    : null;
}

function toggleAtCursor(state, marker) {
  const { text, selection } = state;
  const offset = selection.start;
  const before = text.slice(getLineAt(text, offset).start, offset);
  const [runAfter] = /^\**/.exec(text.slice(offset));

  if (includesMarker(getEmptySpanRun(text, offset), marker)) {
    return applyEdits(state, [
      createDeletion(offset - marker.length, offset + marker.length),
    ]);
  }
  const span = findEnclosingSpan(text, selection, marker);
  const isBeforeClosingMarker =
    includesMarker(runAfter, marker) &&
    before.includes(marker) &&
    span?.start !== offset &&
    !isWordCharacter(text[offset + runAfter.length]);
  if (isBeforeClosingMarker) {
    return leaveSpan(state, runAfter);
  }
  if (span) {
    return applyEdits(state, unwrapSpan(span, marker));
  }
  return {
    ...applyEdits(
      state,
      wrapRange(text, expandToWords(text, selection), marker),
    ),
    selection: createCursor(offset + marker.length),
  };
}

/**
 * Keyboard suggestions end with a space, and Markdown ignores a closing marker
 * after one. Moves such a space out of a span that ends its line.
 */
export const closeTrailingSpans = text =>
  text.replace(/(^|\s)(\*{1,3})([^\s*](?:[^*\n]*[^\s*])?) \2$/gm, '$1$2$3$2 ');

function isInsideSpan({ text, selection }, marker) {
  const { start, end } = selection;
  const span = findEnclosingSpan(text, selection, marker);
  return span
    ? overlapsRange(span, selection)
    : start === end && includesMarker(getEmptySpanRun(text, start), marker);
}

/** Returns the styles, 'bold' and 'italic', of the spans around the selection. */
export const listActiveEmphases = state =>
  Object.keys(MARKERS).filter(style => isInsideSpan(state, MARKERS[style]));

/**
 * Toggles `style`, 'bold' or 'italic', on the selection. At a cursor it formats
 * the adjacent word, opens an empty span, or leaves the span being typed.
 */
export const toggleEmphasis = (state, style) =>
  state.selection.start === state.selection.end
    ? toggleAtCursor(state, MARKERS[style])
    : toggleInSelection(state, MARKERS[style]);
