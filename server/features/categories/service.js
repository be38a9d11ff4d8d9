import { sql } from 'kysely';
import { REVIEWS_ENABLED_BY_KIND } from '@civar/domain/schemas/category';
import {
  createValidationError,
  mapConstraintErrors,
} from '../../platform/errors.js';
import { acquireAdvisoryLock, lockRecord } from '../../platform/locks.js';
import {
  buildRecordUpdate,
  deleteRecord,
  getNextUpdatedAt,
} from '../../platform/records.js';
import { lockPlaces } from '../places/manage/queries.js';
import { requireNoUnfinishedShifts } from '../places/manage/rules.js';
import { generateSlug, hasDuplicateName } from './names.js';
import { listCategories } from './queries.js';

const throwFieldError = mapConstraintErrors({
  categories_slug_key: { slug: 'slug_taken' },
  places_category_id_fkey: { id: 'has_places' },
});

/**
 * Throws a 422 if another category has the name in `fields`. A request with its
 * own `slug` is exempt, because API clients identify categories by slug.
 */
async function requireUniqueName(trx, fields, before = {}) {
  if (fields.slug || !fields.name || fields.name === before.name) {
    return;
  }
  const categories = await listCategories(trx);
  const others = categories.filter(({ id }) => id !== before.id);
  if (hasDuplicateName({ ...before, ...fields }, others)) {
    throw createValidationError({ name: 'name_taken' });
  }
}

const lockCategoryNames = trx => acquireAdvisoryLock(trx, 'category names');

export const createCategory = ({ db, clock }, fields) =>
  db.transaction().execute(async trx => {
    await lockCategoryNames(trx);
    await requireUniqueName(trx, fields);
    const categories = await listCategories(trx);
    return trx
      .insertInto('categories')
      .values({
        slug: generateSlug(fields, categories),
        reviews_enabled: REVIEWS_ENABLED_BY_KIND[fields.kind],
        sort: (categories.at(-1)?.sort ?? 0) + 1,
        ...fields,
        updated_at: clock.now(),
      })
      .returningAll()
      .executeTakeFirst()
      .catch(throwFieldError);
  });

export const updateCategory = ({ db, clock }, id, { updated_at, ...fields }) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    await lockCategoryNames(trx);
    const before = await lockRecord(trx, 'categories', id, updated_at);
    await requireUniqueName(trx, fields, before);
    if (fields.kind && fields.kind !== before.kind) {
      const placeIds = await lockPlaces(trx, eb => eb('category_id', '=', id));
      await requireNoUnfinishedShifts(trx, placeIds, 'kind', now);
    }
    return buildRecordUpdate(trx, 'categories', id, fields, now)
      .returningAll()
      .executeTakeFirst()
      .catch(throwFieldError);
  });

export const reorderCategories = ({ db, clock }, ids) =>
  db
    .updateTable('categories')
    .set({
      sort: sql`array_position(${ids}::uuid[], id)`,
      updated_at: getNextUpdatedAt(clock.now()),
    })
    .where('sort', '<>', sql`array_position(${ids}::uuid[], id)`)
    .execute();

export const deleteCategory = (db, id) =>
  deleteRecord(db, 'categories', id).catch(throwFieldError);
