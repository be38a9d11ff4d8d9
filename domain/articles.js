import { toMs } from './areaTime.js';
import { parseMarkdown } from './markdown/parser.js';
import { joinSpans } from './markdown/spans.js';

const WORDS_PER_MINUTE = 180;
const MAX_EXCERPT_LENGTH = 200;
const CONTENT_FIELDS = ['title', 'body', 'cover_url'];

const flattenBlocks = blocks =>
  blocks.flatMap(block => [
    ...flattenBlocks(block.blocks ?? block.items?.flat() ?? []),
    block,
  ]);

const getBlockText = block =>
  block.spans ? joinSpans(block.spans) : (block.caption ?? block.attribution);

const joinBlockTexts = blocks =>
  flattenBlocks(blocks).map(getBlockText).filter(Boolean).join('\n');

/** Returns the text of an article `body` without Markdown syntax. */
export const extractPlainText = body => joinBlockTexts(parseMarkdown(body));

/** Returns `text` on one line, truncated at a word to MAX_EXCERPT_LENGTH. */
export function createExcerpt(text) {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  if (characters.length <= MAX_EXCERPT_LENGTH) {
    return characters.join('');
  }
  const truncated = characters.slice(0, MAX_EXCERPT_LENGTH - 1).join('');
  return `${truncated.replace(/[.,;:]? \S*$/, '')}…`;
}

/** Returns `{text, excerpt, readingMinutes, imagePaths}` of an article `body`. */
export function summarizeBody(body) {
  const blocks = parseMarkdown(body);
  const text = joinBlockTexts(blocks);
  const firstParagraph = blocks.find(block => block.type === 'paragraph');
  const imagePaths = flattenBlocks(blocks).flatMap(block => block.path ?? []);
  return {
    text,
    excerpt: createExcerpt(
      firstParagraph ? getBlockText(firstParagraph) : text,
    ),
    readingMinutes: Math.ceil(text.split(/\s+/).length / WORDS_PER_MINUTE),
    imagePaths: [...new Set(imagePaths)],
  };
}

/** Returns 'draft', 'scheduled' or 'published'. Only the last is public. */
const getPublicationState = ({ status, published_at }, now) =>
  status === 'published' && toMs(published_at) > toMs(now)
    ? 'scheduled'
    : status;

/**
 * The publication state for a client whose `now` lags the server's clock. The
 * server's time is at least `article.updated_at`.
 */
export const estimatePublicationState = (article, now) =>
  getPublicationState(
    article,
    Math.max(toMs(now), toMs(article.updated_at ?? now)),
  );

const isPublic = (article, now) =>
  getPublicationState(article, now) === 'published';

function resolvePublishedAt(stored, changes, now) {
  const { status, published_at = null } = { ...stored, ...changes };
  if (status === 'published') {
    return published_at ?? (isPublic(stored, now) ? stored.published_at : now);
  }
  // Unpublishing clears the date, so that publishing again defaults to now.
  return stored.status === 'published'
    ? (changes.published_at ?? null)
    : published_at;
}

/**
 * Returns `{published_at, revised_at}` after `changes` are applied to the
 * `stored` article, which is `{}` for a new one.
 */
export function resolvePublicationDates(stored, changes, now) {
  const published_at = resolvePublishedAt(stored, changes, now);
  const isRevision =
    isPublic(stored, now) &&
    CONTENT_FIELDS.some(
      field => changes[field] !== undefined && changes[field] !== stored[field],
    );
  const revised_at = isRevision ? now : stored.revised_at;
  const isRevisedAfterPublishing =
    revised_at && published_at && toMs(revised_at) > toMs(published_at);
  return {
    published_at,
    revised_at: isRevisedAfterPublishing ? revised_at : null,
  };
}
