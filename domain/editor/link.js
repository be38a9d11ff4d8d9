import * as v from 'valibot';
import { normalizeWebsite } from '../links.js';
import { normalized } from '../schemas/fields.js';
import {
  applyEdits,
  createInsertion,
  getInlineRanges,
  getLineAt,
  overlapsRange,
} from './textEdits.js';

export const linkSchema = v.object({
  url: normalized(2000, normalizeWebsite, 'bad_website'),
});

const LINK = /(\[(?:\\.|[^[\]\\])*\]\()(?:\\.|[^\s()\\])*\)/g;

const escapeUrl = url => url.replace(/[()\\]/g, '\\$&');

const formatLink = (label, url) =>
  `[${label.replace(/[[\]\\]/g, '\\$&')}](${escapeUrl(url)})`;

/** Returns `{start, end, urlStart}` for each link that the one-line `range` overlaps. */
export function findLinks(text, range) {
  const line = getLineAt(text, range.start);
  return Array.from(line.text.matchAll(LINK), match => {
    const [link, opening] = match;
    const start = line.start + match.index;
    return {
      start,
      end: start + link.length,
      urlStart: start + opening.length,
    };
  }).filter(link => overlapsRange(link, range));
}

/**
 * Links the selected text to the http(s) `url`. With no text selected, it
 * inserts the host name as the label and selects it, so typing replaces it.
 * On an existing link, it replaces the address.
 */
export function insertLink(state, url) {
  const [link] = findLinks(state.text, state.selection);
  if (link) {
    return applyEdits(state, [
      { start: link.urlStart, end: link.end - 1, text: escapeUrl(url) },
    ]);
  }
  const edits = getInlineRanges(state).map(({ start, end }) => ({
    start,
    end,
    text: formatLink(state.text.slice(start, end), url),
  }));
  if (edits.length > 0) {
    return applyEdits(state, edits);
  }
  const [, host] = /\/\/([^/?#]+)/.exec(url);
  const { end } = state.selection;
  return {
    ...applyEdits(state, [createInsertion(end, formatLink(host, url))]),
    selection: { start: end + 1, end: end + 1 + host.length },
  };
}
