import {
  applyEdits,
  createInsertion,
  getLineAt,
  getSelectedLines,
} from './textEdits.js';

const STYLES = {
  heading: { pattern: /^#{1,6} /, getPrefix: () => '## ' },
  quote: { pattern: /^> ?/, getPrefix: () => '> ' },
  bulletList: { pattern: /^[-+*] /, getPrefix: () => '- ' },
  numberedList: { pattern: /^\d+\. /, getPrefix: number => `${number}. ` },
};

const isNumbered = lineText => STYLES.numberedList.pattern.test(lineText);

const getItemNumber = lineText =>
  isNumbered(lineText) ? parseInt(lineText, 10) : 0;

const getPreviousText = (text, { start }) =>
  start > 0 ? getLineAt(text, start - 1).text : '';

const getNextText = (text, { end }) =>
  end < text.length ? getLineAt(text, end + 1).text : '';

/** A number outside a sequence is a Turkish ordinal: '19. yüzyılda'. */
function startsWithOrdinal(text, line) {
  if (!isNumbered(line.text)) {
    return false;
  }
  const before = text.slice(0, line.start).trimEnd();
  const after = text.slice(line.end).trimStart();
  const number = getItemNumber(line.text);
  const followsItem =
    number > 1 &&
    getItemNumber(getLineAt(before, before.length).text) === number - 1;
  return !followsItem && getItemNumber(after) !== number + 1;
}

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

const replacePrefix = ({ start, prefix }, text) => ({
  start,
  end: start + prefix.length,
  text,
});

/** Toggles `style`, a key of STYLES, on the selected lines. It replaces any other. */
export function toggleLineStyle(state, style) {
  const { text } = state;
  const { pattern, getPrefix } = STYLES[style];
  const selectedLines = getSelectedLines(state);
  const lines = selectedLines
    .filter(line => selectedLines.length === 1 || line.text.trim())
    .map(line => parseLine(text, line, style === 'numberedList'));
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
  const isListItem = ['bulletList', 'numberedList'].includes(line.style);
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
