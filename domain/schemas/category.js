import * as v from 'valibot';
import { boundedArray, id, instant, integerFrom, line } from './fields.js';

/** The default `reviews_enabled` of each category kind. */
export const REVIEWS_ENABLED_BY_KIND = {
  hotel: true,
  restaurant: true,
  guesthouse: true,
  taxi: false,
  pharmacy: false,
  company: false,
  sight: true,
};

export const CATEGORY_KINDS = Object.keys(REVIEWS_ENABLED_BY_KIND);

export const categorySchema = v.object({
  name: line(40, 1),
  kind: v.picklist(CATEGORY_KINDS),
  slug: v.optional(v.pipe(line(60, 1), v.regex(/^[a-z\d]+(-[a-z\d]+)*$/))),
  reviews_enabled: v.optional(v.boolean()),
  sort: v.optional(integerFrom(-1_000_000, 1_000_000)),
});

export const categoryChangesSchema = v.partial(
  v.object({ ...categorySchema.entries, updated_at: instant }),
);

export const categoryOrderSchema = v.object({
  ids: v.pipe(boundedArray(id, 500), v.minLength(1)),
});
