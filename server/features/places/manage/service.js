import { equalsAny } from '../../../platform/conditions.js';
import {
  createValidationError,
  mapConstraintErrors,
  requireFound,
} from '../../../platform/errors.js';
import { lockRecord } from '../../../platform/locks.js';
import { deleteRecord } from '../../../platform/records.js';
import { requireStoredImages } from '../../images/references.js';
import {
  deleteEditsOfFormerOwners,
  selectEdits,
} from '../../pendingEdits/queries.js';
import { insertPlaces } from '../queries.js';
import { findPlace, listOwners, updatePlaceRow } from './queries.js';
import {
  requireManagedPlace,
  requireNoUnfinishedShifts,
  requireNonZeroPin,
} from './rules.js';

const throwFieldError = mapConstraintErrors({
  places_category_id_fkey: { category_id: 'unknown_category' },
});

async function attachOwners(db, place) {
  const owners = await listOwners(db, place.id);
  return { ...place, owners, owner_ids: owners.map(({ id }) => id) };
}

/** Only admins receive the owners, whose e-mail addresses are personal data. */
export async function getManagedPlace(db, member, id) {
  const place = requireFound(await findPlace(db, id));
  await requireManagedPlace(db, member, id);
  const edits = selectEdits(db, member, { status: 'pending' });
  return {
    ...(member.role === 'admin' ? await attachOwners(db, place) : place),
    pending_edits: await edits.where('place_id', '=', id).execute(),
  };
}

export async function createPlace({ db, clock }, fields) {
  requireNonZeroPin(fields);
  await requireStoredImages(db, 'photos', fields.photos);
  const [place] = await insertPlaces(db, [fields], clock.now()).catch(
    throwFieldError,
  );
  return attachOwners(db, place);
}

export const updatePlace = ({ db, clock }, id, { updated_at, ...fields }) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const before = await lockRecord(trx, 'places', id, updated_at);
    const after = { ...before, ...fields };
    requireNonZeroPin(after);
    if (after.status !== 'published') {
      await requireNoUnfinishedShifts(trx, [id], 'status', now);
    }
    if (after.category_id !== before.category_id) {
      await requireNoUnfinishedShifts(trx, [id], 'category_id', now);
    }
    await requireStoredImages(trx, 'photos', fields.photos);
    return attachOwners(
      trx,
      await updatePlaceRow(trx, id, fields, now).catch(throwFieldError),
    );
  });

export const deletePlace = ({ db, clock }, id) =>
  db.transaction().execute(async trx => {
    await lockRecord(trx, 'places', id);
    await requireNoUnfinishedShifts(trx, [id], 'id', clock.now());
    await deleteRecord(trx, 'places', id);
  });

export const replaceOwners = ({ db, clock }, id, { emails, updated_at }) =>
  db.transaction().execute(async trx => {
    await lockRecord(trx, 'places', id, updated_at);
    const owners = await trx
      .selectFrom('profiles')
      .select('id')
      .where(equalsAny('email', emails))
      .forKeyShare()
      .execute();
    if (owners.length < new Set(emails).size) {
      throw createValidationError({ emails: 'no_account' });
    }
    await trx.deleteFrom('place_owners').where('place_id', '=', id).execute();
    if (owners.length > 0) {
      await trx
        .insertInto('place_owners')
        .values(owners.map(owner => ({ place_id: id, user_id: owner.id })))
        .execute();
    }
    await deleteEditsOfFormerOwners(trx, id);
    return attachOwners(trx, await updatePlaceRow(trx, id, {}, clock.now()));
  });
