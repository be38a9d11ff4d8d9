import * as v from 'valibot';
import { image, instant, line, orNull, text } from './fields.js';

export const MAX_AUTHOR_BIO_LENGTH = 2000;

export const authorSchema = v.object({
  name: line(80, 1),
  beat: v.optional(orNull(line(60))),
  bio: v.optional(text(MAX_AUTHOR_BIO_LENGTH)),
  photo_url: v.optional(orNull(image)),
});

export const authorChangesSchema = v.partial(
  v.object({ ...authorSchema.entries, updated_at: instant }),
);
