import { parseMarkdown } from '../markdown/parser.js';
import { closeTrailingSpans } from './emphasis.js';
import { removeEmptySpans } from './emptySpans.js';

/**
 * A native text input lays out all its text at each keystroke, so a long body
 * is edited in blocks of about this many characters.
 */
export const TEXT_BLOCK_LENGTH = 3000;

export const createTextBlock = text => ({ type: 'text', text });

/** An image block's `text` is its caption. */
export const createImageBlock = (path, text = '') => ({
  type: 'image',
  path,
  text,
});

/** Splits `text` at line breaks. Joining the parts with '\n' restores it. */
export function splitText(text) {
  const parts = [];
  let start = 0;
  let end = text.indexOf('\n', TEXT_BLOCK_LENGTH);
  while (end >= 0) {
    parts.push(text.slice(start, end));
    start = end + 1;
    end = text.indexOf('\n', start + TEXT_BLOCK_LENGTH);
  }
  return [...parts, text.slice(start)];
}

const createTextBlocks = lines =>
  splitText(lines.join('\n').trim()).map(createTextBlock);

function parseImageLine(line) {
  const [block, ...otherBlocks] = line.startsWith('![')
    ? parseMarkdown(line)
    : [];
  return block?.type === 'image' && otherBlocks.length === 0
    ? createImageBlock(block.path, block.caption)
    : null;
}

/** Splits a Markdown `body` into blocks, with a text block on both sides of each image. */
export function parseBlocks(body) {
  const blocks = [];
  let lines = [];
  for (const line of body.split(/\r?\n/)) {
    const image = parseImageLine(line);
    if (image) {
      blocks.push(...createTextBlocks(lines), image);
      lines = [];
    } else {
      lines.push(line);
    }
  }
  return [...blocks, ...createTextBlocks(lines)];
}

function formatImage({ path, text }) {
  const caption = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[[\]\\*_<]/g, '\\$&');
  return `![${caption}](${path})`;
}

/** The inverse of `parseBlocks`. */
export function serializeBlocks(blocks) {
  const parts = [''];
  for (const block of blocks) {
    if (block.type === 'image') {
      parts.push(formatImage(block), '');
    } else {
      parts[parts.length - 1] += `${removeEmptySpans(block)}\n`;
    }
  }
  return parts
    .map(part => closeTrailingSpans(part).trim())
    .filter(Boolean)
    .join('\n\n');
}
