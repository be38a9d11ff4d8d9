import * as v from 'valibot';
import { EVENT_STATUSES } from '../events.js';
import { id, image, instant, line, orNull, text } from './fields.js';

export const EVENT_LIMITS = { title: 120, body: 5000, note: 500 };

const contentEntries = {
  title: line(EVENT_LIMITS.title, 1),
  body: v.optional(text(EVENT_LIMITS.body)),
  image_url: v.optional(orNull(image)),
  place_id: v.optional(orNull(id)),
  starts_at: instant,
  ends_at: instant,
};

const noteEntries = { note: v.optional(orNull(text(EVENT_LIMITS.note))) };

const allEntries = {
  ...contentEntries,
  ...noteEntries,
  status: v.optional(v.picklist(EVENT_STATUSES)),
};

const createSchemaWithTimeOrder = entries =>
  v.pipe(
    v.object(entries),
    v.forward(
      v.partialCheck(
        [['starts_at'], ['ends_at']],
        event => event.ends_at > event.starts_at,
        'ends_before_start',
      ),
      ['ends_at'],
    ),
  );

export const eventSchema = createSchemaWithTimeOrder(allEntries);

/** An owner's event requires a venue and has no `status` or `note`. */
export const ownerEventSchema = createSchemaWithTimeOrder({
  ...contentEntries,
  place_id: id,
});

/** The body of a PUT. A database constraint checks the order of its times. */
export const eventChangesSchema = v.partial(
  v.object({ ...allEntries, updated_at: instant }),
);

export const eventNoteSchema = v.object(noteEntries);
