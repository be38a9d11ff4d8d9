import MarkdownIt from 'markdown-it';
import { IMAGE_PATH } from './images.js';
import { APP_SCHEME } from './links.js';

const ALLOWED_LINK = new RegExp(
  `^(https?://|tel:|mailto:|${APP_SCHEME})\\S+$`,
  'i',
);
const ATTRIBUTION_PREFIX = /^(—|–|--)\s*/;
const WORD_PROCESSOR_BREAKS = /[\v\u2028\u2029]/g;
const LINE_BREAK = { text: '\n' };

export const isAllowedLink = url => ALLOWED_LINK.test(url);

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

/** Converts a flat token stream to a tree of `{token, children}` nodes. */
function buildTree(tokens) {
  const stack = [[]];
  for (const token of tokens) {
    if (token.nesting < 0) {
      stack.pop();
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

export const joinSpans = spans => spans.map(span => span.text).join('');

const addLink = (format, href) =>
  isAllowedLink(href) ? { ...format, href } : format;

const buildSpans = (nodes, format = {}) =>
  nodes.flatMap(({ token, children }) => {
    switch (token.type) {
      case 'inline':
        return buildSpans(children, format);
      case 'strong_open':
        return buildSpans(children, { ...format, bold: true });
      case 'em_open':
        return buildSpans(children, { ...format, italic: true });
      case 'link_open':
        return buildSpans(children, addLink(format, token.attrGet('href')));
      case 'image':
        return buildSpans(children, addLink(format, token.attrGet('src')));
      case 'softbreak':
      case 'hardbreak':
        return LINE_BREAK;
      default:
        return token.content ? { ...format, text: token.content } : [];
    }
  });

/** Returns one paragraph with no outer line breaks, or none if it is blank. */
function createParagraph(spans) {
  const hasText = span => span.text.trim() !== '';
  const start = spans.findIndex(hasText);
  const end = spans.findLastIndex(hasText) + 1;
  return start < 0
    ? []
    : [{ type: 'paragraph', spans: spans.slice(start, end) }];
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
      blocks.push(...createParagraph(buildSpans(textNodes)));
      blocks.push({ type: 'image', path, caption });
      textNodes = [];
    } else {
      textNodes.push(node);
    }
  }
  return [...blocks, ...createParagraph(buildSpans(textNodes))];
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

const buildList = (items, start) => ({
  type: 'list',
  start,
  items: items.map(item => buildBlocks(item.children)),
});

function buildOrdinalParagraph({ token, children }) {
  const blocks = buildBlocks(children);
  const spans = blocks[0]?.type === 'paragraph' ? blocks.shift().spans : [];
  const ordinal = { text: `${token.info}${token.markup} ` };
  return [...createParagraph([ordinal, ...spans]), ...blocks];
}

/**
 * Turkish writes ordinals like list markers ('19. yüzyılda'), so `items` form a
 * list only if there are several, numbered consecutively or all as 1.
 */
function buildNumberedItems(items) {
  const numbers = items.map(item => Number(item.token.info));
  const [start] = numbers;
  const isList =
    numbers.length > 1 &&
    (numbers.every((number, index) => number === start + index) ||
      numbers.every(number => number === 1));
  return isList
    ? buildList(items, start)
    : items.flatMap(buildOrdinalParagraph);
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
        return buildList(children, null);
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
 *   {type: 'list', start: number | null, items: [blocks]}
 *   {type: 'quote', blocks, attribution: string | null}
 *   {type: 'image', path, caption}
 *   {type: 'rule'}
 *
 * A span is `{text, bold?, italic?, href?}`; `text` is unescaped, and is '\n'
 * for a line break. Every `href` passes `isAllowedLink`, and every `path` is
 * an uploaded image.
 */
export const parseMarkdown = source =>
  buildBlocks(
    buildTree(parser.parse(source.replace(WORD_PROCESSOR_BREAKS, '\n'), {})),
  );
