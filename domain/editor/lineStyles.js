import { isNumberedList } from '../markdown/prose.js';
import {
  applyEdits,
  createInsertion,
  getLineAt,
  getSelectedLines,
} from './textEdits.js';

const STYLES = {
  heading: { pattern: /^#{1,6} /, getPrefix: () => '## ' },
  quote: { pattern: /^> ?/, getPrefix: () => '> ' },
  bulletList: { pattern: /^[•*+][ \t]/, getPrefix: () => '• ' },
  dashList: { pattern: /^- /, getPrefix: () => '- ' },
  numberedList: { pattern: /^\d+\.[ \t]/, getPrefix: number => `${number}. ` },
};

const LIST_STYLES = ['bulletList', 'dashList', 'numberedList'];

const isNumbered = lineText => STYLES.numberedList.pattern.test(lineText);

const getItemNumber = lineText =>
  isNumbered(lineText) ? parseInt(lineText, 10) : 0;

const getPreviousText = (text, { start }) =>
  start > 0 ? getLineAt(text, start - 1).text : '';

const getNextText = (text, { end }) =>
  end < text.length ? getLineAt(text, end + 1).text : '';

/** Returns the numbered lines at the start of `lineTexts`, skipping blank ones. */
function takeNumberedLines(lineTexts) {
  const lines = lineTexts.filter(lineText => lineText.trim());
  const end = lines.findIndex(lineText => !isNumbered(lineText));
  return end < 0 ? lines : lines.slice(0, end);
}

const startsWithOrdinal = (text, line) =>
  isNumbered(line.text) &&
  !isNumberedList([
    ...takeNumberedLines(
      text.slice(0, line.start).split('\n').reverse(),
    ).reverse(),
    ...takeNumberedLines(text.slice(line.start).split('\n')),
  ]);

/** Adds `style` and `prefix` to `line`. With `expectsList`, a lone '1. ' is a prefix. */
function parseLine(text, line, expectsList) {
  const style = Object.keys(STYLES).find(name =>
    STYLES[name].pattern.test(line.text),
  );
  const isFirstItem = expectsList && getItemNumber(line.text) === 1;
  return style && (isFirstItem || !startsWithOrdinal(text, line))
    ? { ...line, style, prefix: STYLES[style].pattern.exec(line.text)[0] }
    : { ...line, style: null, prefix: '' };
}

/** Blank lines are omitted, unless the selection has no other. */
function parseSelectedLines(state, expectsList) {
  const lines = getSelectedLines(state);
  const textLines = lines.filter(line => line.text.trim());
  return (textLines.length > 0 ? textLines : [lines[0]]).map(line =>
    parseLine(state.text, line, expectsList),
  );
}

/** Returns the style that every selected line has, or null. */
export function getActiveLineStyle(state) {
  const [{ style }, ...otherLines] = parseSelectedLines(state, true);
  return otherLines.every(line => line.style === style) ? style : null;
}

const replacePrefix = ({ start, prefix }, text) => ({
  start,
  end: start + prefix.length,
  text,
});

/** Toggles `style`, a key of STYLES, on the selected lines. It replaces any other. */
export function toggleLineStyle(state, style) {
  const { text } = state;
  const { pattern, getPrefix } = STYLES[style];
  const lines = parseSelectedLines(state, style === 'numberedList');
  if (lines.every(line => line.style === style)) {
    return applyEdits(
      state,
      lines.map(line => replacePrefix(line, '')),
    );
  }

  const firstNumber = getItemNumber(getPreviousText(text, lines[0])) + 1;
  const edits = lines.map((line, index) =>
    replacePrefix(line, getPrefix(firstNumber + index)),
  );
  const { selection } = applyEdits(state, edits);
  // Without a blank line, Markdown continues a quote or list on the next line.
  const nextText = getNextText(text, lines.at(-1));
  if (style !== 'heading' && nextText.trim() && !pattern.test(nextText)) {
    edits.push(createInsertion(lines.at(-1).end, '\n'));
  }
  return { ...applyEdits(state, edits), selection };
}

/**
 * If the cursor is inside a list item, returns the state with
 * the next item started, or with the list ended at an empty item. Otherwise null.
 */
export function continueList(state) {
  const { text, selection } = state;
  const offset = selection.start;
  const line = parseLine(text, getLineAt(text, offset), true);
  const isListItem = LIST_STYLES.includes(line.style);
  if (!isListItem || offset < line.start + line.prefix.length) {
    return null;
  }
  const nextPrefix = STYLES[line.style].getPrefix(getItemNumber(line.text) + 1);
  return applyEdits(state, [
    line.text === line.prefix
      ? replacePrefix(line, '\n')
      : createInsertion(offset, `\n${nextPrefix}`),
  ]);
}
