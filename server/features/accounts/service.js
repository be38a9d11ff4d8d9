import { parseImageId } from '@civar/domain/images';
import { createValidationError, requireFound } from '../../platform/errors.js';
import { acquireAdvisoryLock, lockRecord } from '../../platform/locks.js';
import { countRows, deleteRecord } from '../../platform/records.js';
import { deleteChallenges } from '../auth/challenges.js';
import { encodeImage, saveEncodedImage } from '../images/store.js';
import { findProfile, lockEmail, updateProfileRow } from './queries.js';

async function deleteAvatarImage(trx, { avatar_url }) {
  if (avatar_url) {
    const imageId = parseImageId(avatar_url);
    await trx.deleteFrom('images').where('id', '=', imageId).execute();
  }
}

export const updateProfile = ({ db, clock }, id, { updated_at, ...changes }) =>
  db.transaction().execute(async trx => {
    await lockRecord(trx, 'profiles', id, updated_at);
    await updateProfileRow(trx, id, changes, clock.now());
    return findProfile(trx, id);
  });

/** Deletes the current avatar image and stores `bytes`, unless it is null. */
export async function replaceAvatar({ db, clock }, id, bytes) {
  const now = clock.now();
  const image = bytes && (await encodeImage(bytes));
  return db.transaction().execute(async trx => {
    await deleteAvatarImage(trx, await lockRecord(trx, 'profiles', id));
    const avatar_url =
      image &&
      (await saveEncodedImage(trx, image, {
        is_avatar: true,
        created_at: now,
      }));
    await updateProfileRow(trx, id, { avatar_url }, now);
    return findProfile(trx, id);
  });
}

const countAdmins = db =>
  countRows(db.selectFrom('profiles').where('is_admin', '=', true));

/** Foreign keys and triggers remove the account's other records. */
export const deleteAccount = (db, id) =>
  db.transaction().execute(async trx => {
    // Without this lock, the last two admins could both be deleted.
    await acquireAdvisoryLock(trx, 'delete account');
    const { email } = requireFound(await findProfile(trx, id));
    await lockEmail(trx, email);
    const account = await lockRecord(trx, 'profiles', id);
    if (account.is_admin && (await countAdmins(trx)) === 1) {
      throw createValidationError({ role: 'last_admin' });
    }
    await deleteAvatarImage(trx, account);
    await deleteChallenges(trx, email);
    await deleteRecord(trx, 'profiles', id);
  });
