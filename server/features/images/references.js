import { parseImageId } from '@civar/domain/images';
import { createValidationError } from '../../platform/errors.js';
import { countRows } from '../../platform/records.js';

/**
 * Throws a 422 on `field` unless each non-empty item of `paths` is stored. An
 * avatar is rejected, because its member can delete it at any time.
 */
export async function requireStoredImages(db, field, paths = []) {
  const ids = [...new Set(paths.filter(Boolean).map(parseImageId))];
  const images = db
    .selectFrom('images')
    .where('id', 'in', ids)
    .where('is_avatar', '=', false);
  if (ids.length > 0 && (await countRows(images)) < ids.length) {
    throw createValidationError({ [field]: 'bad_image' });
  }
}
