import { getPlaceChanges } from '@civar/domain/placeEdits';
import {
  ApiError,
  createValidationError,
  requireFound,
} from '../../platform/errors.js';
import { lockRecord } from '../../platform/locks.js';
import { deleteRecord } from '../../platform/records.js';
import { requireStoredImages } from '../images/references.js';
import { notifyMembers } from '../notifications/create.js';
import { updatePlaceRow } from '../places/manage/queries.js';
import {
  requireManagedPlace,
  requireNonZeroPin,
} from '../places/manage/rules.js';
import {
  findEdit,
  insertEdit,
  removePendingFields,
  updateEditRow,
} from './queries.js';

const PIN_FIELDS = ['lat', 'lng'];

const listSubmittedFields = changes =>
  Object.keys(changes).flatMap(field =>
    PIN_FIELDS.includes(field) ? PIN_FIELDS : field,
  );

/**
 * Stores the fields that differ from the place. They supersede the same fields
 * in the member's earlier pending edits, so the approval order does not matter.
 * Returns null if the request only sets pending fields back to the place's values.
 */
export const submitEdit = ({ db, clock }, member, body) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const place = await lockRecord(
      trx,
      'places',
      body.place_id,
      body.updated_at,
    );
    await requireManagedPlace(trx, member, place.id);
    const changes = getPlaceChanges(place, body.changes);
    requireNonZeroPin(changes);
    await requireStoredImages(trx, 'photos', changes.photos);
    const origin = { place_id: place.id, submitted_by: member.id };
    const submittedFields = listSubmittedFields(body.changes);
    const hadPendingFields = await removePendingFields(
      trx,
      origin,
      submittedFields,
      now,
    );
    if (Object.keys(changes).length === 0) {
      if (hadPendingFields) {
        return null;
      }
      throw createValidationError({ changes: 'no_changes' });
    }
    const { id } = await insertEdit(trx, { ...origin, changes }, now);
    return findEdit(trx, member, id);
  });

/** Locks the place and then the edit, in the same order as `submitEdit`. */
async function lockPendingEdit(trx, member, id, expectedUpdatedAt) {
  const { place_id } = requireFound(await findEdit(trx, member, id));
  await lockRecord(trx, 'places', place_id);
  const { status } = await lockRecord(
    trx,
    'pending_edits',
    id,
    expectedUpdatedAt,
  );
  if (status !== 'pending') {
    throw new ApiError(409, 'conflict', `The edit is already ${status}.`);
  }
}

export const decideEdit = ({ db, clock }, admin, id, decision) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const { status, note } = decision;
    await lockPendingEdit(trx, admin, id, decision.updated_at);
    const { place_id, changes, previous } = await findEdit(trx, admin, id);
    await updateEditRow(trx, id, { status, note, previous }, now);
    if (status === 'approved') {
      await updatePlaceRow(trx, place_id, changes, now);
    }
    const edit = await findEdit(trx, admin, id);
    const message = {
      kind: `edit_${status}`,
      params: { name: edit.place.name, note },
      target_id: place_id,
    };
    await notifyMembers(trx, [edit.submitted_by], message, now);
    return edit;
  });

export const withdrawEdit = (db, member, id) =>
  db.transaction().execute(async trx => {
    await lockPendingEdit(trx, member, id);
    await deleteRecord(trx, 'pending_edits', id);
  });
