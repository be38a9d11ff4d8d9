import { getChangedFields } from '@civar/domain/changes';
import { canEditEvent } from '@civar/domain/events';
import {
  createForbiddenError,
  createValidationError,
  mapConstraintErrors,
  requireFound,
} from '../../../platform/errors.js';
import { lockRecord } from '../../../platform/locks.js';
import { deleteRecord } from '../../../platform/records.js';
import { requireStoredImages } from '../../images/references.js';
import { requireManagedPlace } from '../../places/manage/rules.js';
import { insertEvents } from '../queries.js';
import { notifyCreator, notifyFollowers } from './notifications.js';
import { findManagedEvent, updateEventRow } from './queries.js';

const throwFieldError = mapConstraintErrors({
  events_end_after_start: { ends_at: 'ends_before_start' },
  events_place_id_fkey: { place_id: 'invalid' },
});

/** Returns the fields to write for an owner's new or edited event. */
async function toOwnerSubmission(trx, member, fields) {
  if (!fields.place_id) {
    throw createValidationError({ place_id: 'required' });
  }
  await requireManagedPlace(trx, member, fields.place_id);
  return { ...fields, status: 'pending', note: null };
}

/** An owner may cancel a published event, or edit and resubmit an unpublished one. */
async function authorizeOwnerChanges(trx, member, event, changes) {
  const { status, ...content } = changes;
  const isCancellation = event.status === 'published' && status === 'cancelled';
  if (isCancellation && Object.keys(content).length === 0) {
    return changes;
  }
  if (!canEditEvent(event, member.role) || (status && status !== 'pending')) {
    throw createForbiddenError();
  }
  const { place_id } = { ...event, ...content };
  return toOwnerSubmission(trx, member, { ...content, place_id });
}

export async function getManagedEvent({ db }, member, id) {
  const event = requireFound(await findManagedEvent(db, id));
  await requireManagedPlace(db, member, event.place_id);
  return event;
}

export const createEvent = ({ db, clock }, member, fields) =>
  db.transaction().execute(async trx => {
    const values =
      member.role === 'admin'
        ? { status: 'published', ...fields }
        : await toOwnerSubmission(trx, member, fields);
    await requireStoredImages(trx, 'image_url', [values.image_url]);
    const [event] = await insertEvents(
      trx,
      [{ ...values, created_by: member.id }],
      clock.now(),
    ).catch(throwFieldError);
    return findManagedEvent(trx, event.id);
  });

function getChanges(event, fields) {
  const savedFields = {
    ...event,
    starts_at: event.starts_at.toISOString(),
    ends_at: event.ends_at.toISOString(),
  };
  return getChangedFields(savedFields, fields);
}

/** Cancelled events are public, so only a published one can be cancelled. */
function validateStatusChange(event, { status }) {
  if (status === 'cancelled' && event.status !== 'published') {
    throw createValidationError({ status: 'invalid' });
  }
}

export const updateEvent = ({ db, clock }, member, id, body) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const { updated_at, ...fields } = body;
    const before = await lockRecord(trx, 'events', id, updated_at);
    await requireManagedPlace(trx, member, before.place_id);
    const changes = getChanges(before, fields);
    // A note belongs to one decision, so a new status replaces it.
    const values =
      member.role === 'admin'
        ? { ...changes, ...(changes.status && { note: fields.note ?? null }) }
        : await authorizeOwnerChanges(trx, member, before, changes);
    validateStatusChange(before, values);
    await requireStoredImages(trx, 'image_url', [values.image_url]);
    const after = await updateEventRow(trx, id, values, now).catch(
      throwFieldError,
    );
    await notifyFollowers(trx, before, after, now);
    if (after.created_by !== member.id) {
      await notifyCreator(trx, before, after, now);
    }
    return findManagedEvent(trx, id);
  });

/** Followers of an upcoming event are notified as for a cancellation. */
export const deleteEvent = ({ db, clock }, id) =>
  db.transaction().execute(async trx => {
    const event = await lockRecord(trx, 'events', id);
    await notifyFollowers(
      trx,
      event,
      { ...event, status: 'cancelled' },
      clock.now(),
    );
    await deleteRecord(trx, 'events', id);
  });
