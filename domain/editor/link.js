import * as v from 'valibot';
import { normalizeWebsite } from '../links.js';
import { normalized } from '../schemas/fields.js';
import { applyEdits, createInsertion, getInlineRanges } from './textEdits.js';

export const linkSchema = v.object({
  url: normalized(2000, normalizeWebsite, 'bad_website'),
});

const formatLink = (label, url) =>
  `[${label.replace(/[[\]\\]/g, '\\$&')}](${url.replace(/[()\\]/g, '\\$&')})`;

/**
 * Links the selected text to the http(s) `url`. With no text selected, it
 * inserts the host name as the label and selects it, so typing replaces it.
 */
export function insertLink(state, url) {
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
