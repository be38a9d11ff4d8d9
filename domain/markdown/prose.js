// Rules that distinguish plain prose, typed or pasted, from Markdown syntax.

const LINE_BREAK = /\r\n?|[\n\v\u2028\u2029]/;
// Word copies its bullet as U+F0B7, a glyph of the Symbol font.
const BULLET_PREFIX = /^(\s*)[•●▪·\uf0b7]\s+/;
const LIST_PREFIX = /^\s*([-+*•●▪·\uf0b7]|\d+[.)])\s/;
const SYMBOL_PREFIX = /^[*+] +[^\s*]/;
const PARAGRAPH_INDENT = /^ *[\t\u00a0\u2003]/;

export const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

const isListItem = (line = '') => LIST_PREFIX.test(line);

/**
 * Turkish writes ordinals like list markers ('19. yüzyılda'). Numbered `lines`
 * form a list only if there are several, numbered consecutively, and they start
 * at 1 or do not continue in lower case.
 */
export function isNumberedList(lines) {
  const start = parseInt(lines[0], 10);
  return (
    lines.length > 1 &&
    lines.every((line, index) => parseInt(line, 10) === start + index) &&
    (start === 1 || !/^\d+\.\s+\p{Ll}/u.test(lines[0]))
  );
}

/** Returns the non-blank lines of `source` as `{text, followsBlankLine}`. */
const splitLines = source =>
  source
    .split(LINE_BREAK)
    .flatMap((text, index, lines) =>
      text.trim() ? { text, followsBlankLine: !lines[index - 1]?.trim() } : [],
    );

const belongsToList = (line = '') => isListItem(line) || line.startsWith('  ');

function convertLine({ text, followsBlankLine }, index, lines) {
  const [previous, next] = [lines[index - 1]?.text, lines[index + 1]?.text];
  const separator = followsBlankLine ? '\n' : '';
  // A lone '* KDV dahil' is a footnote, and a lone '+ 5 derece' has a sign.
  if (SYMBOL_PREFIX.test(text) && ![previous, next].some(belongsToList)) {
    return `${separator}\\${text}`;
  }
  if (isListItem(text)) {
    return separator + text.replace(BULLET_PREFIX, '$1+ ');
  }
  // Markdown would append these lines to the preceding paragraph or list item.
  const startsParagraph =
    PARAGRAPH_INDENT.test(text) ||
    (isListItem(previous) && !belongsToList(text));
  return startsParagraph ? `\n${text.trimStart()}` : separator + text;
}

/** Rewrites a word processor's line breaks, indents and bullets as Markdown. */
export const normalizeProse = source =>
  splitLines(source).map(convertLine).join('\n');

/**
 * True if the markers around `content` are text, as in '3*4 ve 5*6', 'Ah**t
 * Y**maz', '@_ilica_' and 'fiyat(*) ve süre(*)'. Inside a word, only a suffix
 * can be emphasised: 'Hamam**da**'.
 */
export function hasLiteralMarkers({ before, content, after }) {
  const previous = before.slice(-1);
  if (WORD_CHARACTER.test(previous)) {
    return !/^\p{L}+$/u.test(content) || WORD_CHARACTER.test(after.charAt(0));
  }
  return previous === '@' || (previous === '(' && content.startsWith(')'));
}
