import { sql } from 'kysely';
import { REVIEWS_ENABLED_BY_KIND } from '@civar/domain/schemas/category';
import { foldText } from '@civar/domain/text';
import { mapConstraintErrors } from '../../platform/errors.js';
import { lockRecord } from '../../platform/locks.js';
import {
  buildRecordUpdate,
  deleteRecord,
  getNextUpdatedAt,
} from '../../platform/records.js';
import { requireNoUnfinishedShifts } from '../places/manage/rules.js';
import { listCategories } from './queries.js';

const throwFieldError = mapConstraintErrors({
  categories_slug_key: { slug: 'slug_taken' },
  places_category_id_fkey: { id: 'has_places' },
});

function generateSlug({ name, kind }, categories) {
  const usedSlugs = new Set(categories.map(({ slug }) => slug));
  const baseSlug =
    foldText(name)
      .match(/[a-z\d]+/g)
      ?.join('-') ?? kind;
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug); suffix += 1) {
    slug = `${baseSlug}-${suffix}`;
  }
  return slug;
}

export async function createCategory({ db, clock }, fields) {
  const categories = await listCategories(db);
  return db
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
}

/** Locks in id order, as the writers of shifts do, and returns the ids. */
async function lockCategoryPlaces(trx, categoryId) {
  const places = await trx
    .selectFrom('places')
    .select('id')
    .where('category_id', '=', categoryId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return places.map(({ id }) => id);
}

export const updateCategory = ({ db, clock }, id, { updated_at, ...fields }) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const before = await lockRecord(trx, 'categories', id, updated_at);
    if (fields.kind && fields.kind !== before.kind) {
      const placeIds = await lockCategoryPlaces(trx, id);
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
