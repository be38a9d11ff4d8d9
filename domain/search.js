import { foldText } from './text.js';

export const SEARCH_GROUPS = ['places', 'events', 'articles'];
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULTS_PER_GROUP = 20;

const MIN_INFIX_LENGTH = 3;

// These must agree with `separate_words`, `to_word_vector` and `extract_fragment`
// in the search migrations.
const SEPARATORS = /[\t\n\r\u00a0.,;:!?()[\]"“”«»…/–—-]/g;
const MAX_TERM_LENGTH = 40;
const FRAGMENT_LEADING_LENGTH = 28;
const FRAGMENT_LENGTH = 110;

// A superset of the characters whose length changes when they are folded.
const IRREGULAR_CHARACTERS = /[^\w\s.,çğıöşüÇĞİÖŞÜ]/gu;

// 'eczanesi' is excluded because it is part of one pharmacy's name.
const DUTY_TERM = /^(nobet|ecza(?!nesi)|ilac|pharmac|duty$)/;

/** Folds `text` so that a space precedes every word. */
export const toSearchText = text =>
  ` ${foldText(text).replace(SEPARATORS, ' ')}`;

/** Returns the distinct folded words of `query`, in order. */
export function parseTerms(query) {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  const truncate = word => Array.from(word).slice(0, MAX_TERM_LENGTH).join('');
  return [...new Set(words.map(truncate))];
}

/**
 * Returns the substrings that a search text must contain to match `terms`.
 * Terms shorter than MIN_INFIX_LENGTH always match by word prefix.
 */
export const toNeedles = (terms, prefixOnly = false) =>
  terms.map(term =>
    prefixOnly || term.length < MIN_INFIX_LENGTH ? ` ${term}` : term,
  );

/**
 * Event and article bodies match by word prefix only: in long texts most
 * infixes are accidents, like 'ilaç' in 'yapılacak'.
 */
export const toBodyNeedles = (terms, group) =>
  toNeedles(terms, group !== 'places');

export const hasResults = results =>
  SEARCH_GROUPS.some(group => results[group].length > 0);

export const isDutyQuery = terms => terms.some(term => DUTY_TERM.test(term));

/** Converts an index of `toSearchText(text)` to an index of `text`. */
function toOriginalIndex(text, searchIndex) {
  let originalIndex = searchIndex - 1;
  for (const { 0: character, index } of text.matchAll(IRREGULAR_CHARACTERS)) {
    if (index > originalIndex) {
      break;
    }
    const removedLength = character.length - foldText(character).length;
    originalIndex = Math.max(index, originalIndex + removedLength);
  }
  return originalIndex;
}

/** Returns the `{start, end}` ranges of `needles` in `text`, sorted by start. */
function findRanges(text, needles) {
  const searchText = toSearchText(text);
  const ranges = [];
  for (const needle of needles) {
    const padding = needle.startsWith(' ') ? 1 : 0;
    let index = searchText.indexOf(needle);
    while (index >= 0) {
      ranges.push({
        start: toOriginalIndex(text, index + padding),
        end: toOriginalIndex(text, index + needle.length - 1) + 1,
      });
      index = searchText.indexOf(needle, index + needle.length);
    }
  }
  return ranges.sort((a, b) => a.start - b.start);
}

/** Splits `text` into consecutive `{text, isMatch}` segments. */
export function splitMatches(text, needles) {
  const segments = [];
  let offset = 0;
  const appendSegment = (end, isMatch) => {
    if (end > offset) {
      segments.push({ text: text.slice(offset, end), isMatch });
      offset = end;
    }
  };
  for (const { start, end } of findRanges(text, needles)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

/** Converts a body `fragment` to one line, without the cut word at a '…'. */
export function formatExcerpt(fragment) {
  const line = fragment.replace(/[\r\n]+/g, ' ').replace(/^…\S{0,27} /, '…');
  const lastSpaceIndex = line.lastIndexOf(' ');
  return line.endsWith('…') && lastSpaceIndex > FRAGMENT_LEADING_LENGTH
    ? `${line.slice(0, lastSpaceIndex)}…`
    : line;
}

/** Returns an excerpt of `body` at the first of `needles` that `title` lacks. */
export function createMatchExcerpt(title, body, needles) {
  const titleText = toSearchText(title);
  const missingNeedles = needles.filter(needle => !titleText.includes(needle));
  const [range] = findRanges(body, missingNeedles);
  const start = Math.max(0, range.start - FRAGMENT_LEADING_LENGTH);
  const end = start + FRAGMENT_LENGTH;
  return formatExcerpt(
    (start > 0 ? '…' : '') +
      body.slice(start, end) +
      (end < body.length ? '…' : ''),
  );
}
