import { APP_SCHEME } from '../links.js';
import { hasLiteralMarkers } from './prose.js';

const ALLOWED_LINK = new RegExp(
  `^(https?://|tel:|mailto:|${APP_SCHEME})\\S+$`,
  'i',
);
const EMPHASIS_STYLES = { strong_open: 'bold', em_open: 'italic' };

export const LINE_BREAK = { text: '\n' };

export const isAllowedLink = url => ALLOWED_LINK.test(url);

export const joinSpans = spans => spans.map(span => span.text).join('');

const addLink = (format, href) =>
  isAllowedLink(href) ? { ...format, href } : format;

function buildEmphasis(nodes, index, format) {
  const { token, children } = nodes[index];
  const isLiteral = hasLiteralMarkers({
    before: nodes[index - 1]?.token.content ?? '',
    content: children.map(child => child.token.content).join(''),
    after: nodes[index + 1]?.token.content ?? '',
  });
  const marker = { ...format, text: token.markup };
  return isLiteral
    ? [marker, ...buildSpans(children, format), marker]
    : buildSpans(children, { ...format, [EMPHASIS_STYLES[token.type]]: true });
}

/** Converts inline Markdown `nodes` to the spans that `parseMarkdown` describes. */
export const buildSpans = (nodes, format = {}) =>
  nodes.flatMap(({ token, children }, index) => {
    switch (token.type) {
      case 'inline':
        return buildSpans(children, format);
      case 'strong_open':
      case 'em_open':
        return buildEmphasis(nodes, index, format);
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

export function splitSpansIntoLines(spans) {
  const lines = [[]];
  for (const span of spans) {
    if (span === LINE_BREAK) {
      lines.push([]);
    } else {
      lines.at(-1).push(span);
    }
  }
  return lines;
}
