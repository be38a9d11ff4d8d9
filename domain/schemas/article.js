import * as v from 'valibot';
import {
  boundedArray,
  id,
  image,
  instant,
  line,
  orNull,
  text,
} from './fields.js';

export const ARTICLE_TYPES = ['news', 'story'];
const MAX_ARTICLE_TITLE_LENGTH = 200;
export const MAX_ARTICLE_BODY_LENGTH = 100_000;
export const MAX_ARTICLE_PLACES = 20;

const entries = {
  type: v.optional(v.picklist(ARTICLE_TYPES)),
  title: line(MAX_ARTICLE_TITLE_LENGTH, 1),
  body: v.optional(text(MAX_ARTICLE_BODY_LENGTH)),
  cover_url: v.optional(orNull(image)),
  author_id: id,
  place_ids: v.optional(
    v.pipe(
      boundedArray(id, MAX_ARTICLE_PLACES),
      v.transform(ids => [...new Set(ids)]),
    ),
  ),
  status: v.optional(v.picklist(['draft', 'published'])),
  published_at: v.optional(orNull(instant)),
  notify_readers: v.optional(v.boolean()),
};

/** Only a draft may have an empty body. */
export const hasRequiredBody = ({ status, body }) =>
  status !== 'published' || Boolean(body);

export const articleSchema = v.pipe(
  v.object(entries),
  v.forward(v.check(hasRequiredBody, 'required'), ['body']),
);

export const articleChangesSchema = v.partial(
  v.object({ ...entries, updated_at: instant }),
);

/** The query parameters that filter an article list. */
export const articleFilterEntries = {
  type: v.optional(v.picklist(ARTICLE_TYPES)),
  author_id: v.optional(id),
  place_id: v.optional(id),
};
