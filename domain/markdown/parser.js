import MarkdownIt from 'markdown-it';
import { IMAGE_PATH } from '../images.js';
import { isNumberedList, normalizeProse } from './prose.js';
import {
  LINE_BREAK,
  buildSpans,
  isAllowedLink,
  joinSpans,
  splitSpansIntoLines,
} from './spans.js';

const ATTRIBUTION_PREFIX = /^(—|–|--)\s*/;
// Verse, addresses and hard-wrapped text have shorter lines.
const MIN_PARAGRAPH_LINE_LENGTH = 100;
const MAX_URL_LENGTH = 500;
// The parser does not limit nested emphasis, which would overflow the stack.
const MAX_TREE_DEPTH = 30;

// HTML, entities and code stay disabled, so that markup and the indented
// paragraphs of pasted text remain plain text.
const parser = new MarkdownIt('zero', { linkify: true }).enable([
  'heading',
  'list',
  'blockquote',
  'hr',
  'newline',
  'escape',
  'emphasis',
  'link',
  'autolink',
  'linkify',
  'image',
]);
parser.validateLink = url => isAllowedLink(url) || IMAGE_PATH.test(url);
// The `fuzzyLink` option would also link a missing space, as in 'geldi.de'.
parser.linkify.add('www.', {
  validate(text, offset, linkify) {
    const url = `//${text.slice(offset, offset + MAX_URL_LENGTH)}`;
    return Math.max(linkify.testSchemaAt(url, 'https:', 0) - '//'.length, 0);
  },
  normalize(match) {
    match.url = `https://${match.url}`;
  },
});

/** Converts a flat token stream to a tree of `{token, children}` nodes. */
function buildTree(tokens) {
  const stack = [[]];
  for (const token of tokens) {
    if (token.nesting < 0) {
      stack.pop();
      continue;
    }
    if (token.nesting > 0 && stack.length > MAX_TREE_DEPTH) {
      stack.push(stack.at(-1));
      continue;
    }
    const node = { token, children: buildTree(token.children ?? []) };
    stack.at(-1).push(node);
    if (token.nesting > 0) {
      stack.push(node.children);
    }
  }
  return stack[0];
}

/** Returns one paragraph with no outer line breaks, or none if it is blank. */
function createParagraph(spans) {
  const hasText = span => span.text.trim() !== '';
  const start = spans.findIndex(hasText);
  const end = spans.findLastIndex(hasText) + 1;
  return start < 0
    ? []
    : [{ type: 'paragraph', spans: spans.slice(start, end) }];
}

/**
 * Word processors end a paragraph with one line break, so each long line of
 * `spans` becomes a paragraph. Adjacent short lines share one.
 */
function splitParagraphs(spans) {
  const paragraphs = [[]];
  for (const line of splitSpansIntoLines(spans)) {
    if (joinSpans(line).length >= MIN_PARAGRAPH_LINE_LENGTH) {
      paragraphs.push(line, []);
    } else {
      paragraphs.at(-1).push(LINE_BREAK, ...line);
    }
  }
  return paragraphs.flatMap(createParagraph);
}

/** Splits a paragraph's inline `nodes` at each uploaded image. */
function buildParagraphs(nodes) {
  const blocks = [];
  let textNodes = [];
  for (const node of nodes) {
    const path = node.token.attrGet('src');
    if (path && IMAGE_PATH.test(path)) {
      const caption =
        node.token.attrGet('title') ?? joinSpans(buildSpans(node.children));
      blocks.push(...splitParagraphs(buildSpans(textNodes)));
      blocks.push({ type: 'image', path, caption });
      textNodes = [];
    } else {
      textNodes.push(node);
    }
  }
  return [...blocks, ...splitParagraphs(buildSpans(textNodes))];
}

/** A last line that starts with a dash is the quote's attribution. */
function buildQuote(blocks) {
  const spans = blocks.at(-1)?.type === 'paragraph' ? blocks.at(-1).spans : [];
  const lineStart = spans.lastIndexOf(LINE_BREAK) + 1;
  const lastLine = joinSpans(spans.slice(lineStart));
  const quoted = [
    ...blocks.slice(0, -1),
    ...createParagraph(spans.slice(0, lineStart)),
  ];
  if (quoted.length === 0 || !ATTRIBUTION_PREFIX.test(lastLine)) {
    return { type: 'quote', blocks, attribution: null };
  }
  const attribution = lastLine.replace(ATTRIBUTION_PREFIX, '');
  return { type: 'quote', blocks: quoted, attribution };
}

/** A hyphen also starts a line of dialogue, so it is shown as a dash. */
const buildBulletList = (items, markup) => ({
  type: 'list',
  marker: markup === '-' ? 'dash' : 'bullet',
  items: items.map(item => buildBlocks(item.children)),
});

/** Returns `blocks` with the number of the list item `token` as their first text. */
function prependOrdinal({ info, markup }, blocks) {
  const spans = blocks[0]?.type === 'paragraph' ? blocks[0].spans : [];
  return [
    ...createParagraph([{ text: `${info}${markup} ` }, ...spans]),
    ...blocks.slice(spans.length > 0 ? 1 : 0),
  ];
}

/** Returns a list, or paragraphs if the numbers of `nodes` are ordinals. */
function buildNumberedItems(nodes) {
  const items = nodes.map(node => buildBlocks(node.children));
  const proseItems = nodes.map(({ token }, index) =>
    prependOrdinal(token, items[index]),
  );
  const start = Number(nodes[0].token.info);
  return isNumberedList(proseItems.map(([{ spans }]) => joinSpans(spans)))
    ? { type: 'list', marker: 'number', start, items }
    : proseItems.flat();
}

const buildBlocks = nodes =>
  nodes.flatMap(({ token, children }) => {
    switch (token.type) {
      case 'heading_open':
        return {
          type: 'heading',
          level: token.markup.length <= 2 ? 2 : 3,
          spans: buildSpans(children),
        };
      case 'blockquote_open':
        return buildQuote(buildBlocks(children));
      case 'bullet_list_open':
        return buildBulletList(children, token.markup);
      case 'ordered_list_open':
        return buildNumberedItems(children);
      case 'hr':
        return { type: 'rule' };
      default:
        return buildParagraphs(children[0].children);
    }
  });

/**
 * Parses an article body into blocks, each one of:
 *
 *   {type: 'paragraph', spans}
 *   {type: 'heading', level: 2 | 3, spans}
 *   {type: 'list', marker: 'bullet' | 'dash' | 'number', start?, items: [blocks]}
 *   {type: 'quote', blocks, attribution: string | null}
 *   {type: 'image', path, caption}
 *   {type: 'rule'}
 *
 * A span is `{text, bold?, italic?, href?}`; `text` is unescaped, and is '\n'
 * for a line break. Every `href` passes `isAllowedLink`, and every `path` is
 * an uploaded image.
 */
export const parseMarkdown = source =>
  buildBlocks(buildTree(parser.parse(normalizeProse(source), {})));
