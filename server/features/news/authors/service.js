import { mapConstraintErrors } from '../../../platform/errors.js';
import { lockRecord } from '../../../platform/locks.js';
import { buildRecordUpdate, deleteRecord } from '../../../platform/records.js';
import { requireStoredImages } from '../../images/references.js';
import { insertAuthors } from './queries.js';

export async function createAuthor({ db, clock }, fields) {
  await requireStoredImages(db, 'photo_url', [fields.photo_url]);
  const [author] = await insertAuthors(db, [fields], clock.now());
  return author;
}

export const updateAuthor = ({ db, clock }, id, changes) =>
  db.transaction().execute(async trx => {
    await lockRecord(trx, 'authors', id, changes.updated_at);
    await requireStoredImages(trx, 'photo_url', [changes.photo_url]);
    return buildRecordUpdate(trx, 'authors', id, changes, clock.now())
      .returningAll()
      .executeTakeFirst();
  });

export const deleteAuthor = (db, id) =>
  deleteRecord(db, 'authors', id).catch(
    mapConstraintErrors({ articles_author_id_fkey: { id: 'has_articles' } }),
  );
