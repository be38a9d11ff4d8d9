import * as v from 'valibot';
import { instant, integerFrom, orNull, text } from './fields.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 1000;
export const REPORT_REASONS = ['offensive', 'spam', 'personal_data', 'other'];
export const MODERATION_STATUSES = ['reported', 'visible', 'hidden'];
export const REPLY_STATUSES = ['unanswered', 'answered'];

const expectedUpdatedAt = v.optional(instant);

// Consecutive blank lines are merged, so that one review cannot fill the screen.
const reviewText = v.pipe(
  text(MAX_REVIEW_LENGTH),
  v.transform(input =>
    input.replace(/\r\n?/g, '\n').replace(/\n\s*\n/g, '\n\n'),
  ),
);

export const reviewSchema = v.object({
  stars: integerFrom(1, STAR_VALUES.length),
  body: v.nullable(reviewText, ''),
});

/** A PUT body. The server requires `stars` if the review does not exist yet. */
export const reviewChangesSchema = v.object({
  ...v.partial(reviewSchema).entries,
  updated_at: expectedUpdatedAt,
});

/** A null or blank `owner_reply` removes the reply. */
export const replySchema = v.object({
  owner_reply: orNull(reviewText),
  updated_at: expectedUpdatedAt,
});

export const replyFormSchema = v.object({
  owner_reply: text(MAX_REVIEW_LENGTH, 1),
});

export const visibilitySchema = v.object({
  hidden: v.boolean(),
  updated_at: expectedUpdatedAt,
});

export const reportSchema = v.object({
  reason: v.optional(v.picklist(REPORT_REASONS), 'other'),
});
