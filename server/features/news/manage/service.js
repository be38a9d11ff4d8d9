import { resolvePublicationDates, summarizeBody } from '@civar/domain/articles';
import { hasRequiredBody } from '@civar/domain/schemas/article';
import {
  createValidationError,
  mapConstraintErrors,
} from '../../../platform/errors.js';
import { lockRecord } from '../../../platform/locks.js';
import { buildRecordUpdate } from '../../../platform/records.js';
import { requireStoredImages } from '../../images/references.js';
import { notifyEveryone } from '../../notifications/create.js';
import { findManagedArticle } from './queries.js';
import {
  insertArticles,
  insertPlaceLinks,
  isPublicAt,
  toArticleRow,
} from '../queries.js';

const throwFieldError = mapConstraintErrors({
  articles_author_id_fkey: { author_id: 'unknown_author' },
  article_places_place_id_fkey: { place_ids: 'unknown_places' },
});

async function requireArticleImages(db, { cover_url, body = '' }) {
  await requireStoredImages(db, 'cover_url', [cover_url]);
  await requireStoredImages(db, 'body', summarizeBody(body).imagePaths);
}

/** The update claims each row, so concurrent callers notify once per article. */
async function notifyReaders(trx, now) {
  const articles = await trx
    .updateTable('articles')
    .set({ notified_at: now })
    .where('notify_readers', '=', true)
    .where('notified_at', 'is', null)
    .where(isPublicAt(now))
    .returning(['id', 'title', 'excerpt'])
    .execute();
  for (const { id, ...params } of articles) {
    const message = { kind: 'article_published', params, target_id: id };
    await notifyEveryone(trx, message, now);
  }
}

/** Periodic job: notifies readers of scheduled articles that became public. */
export const sendArticleNotifications = ({ db }, now) =>
  db.transaction().execute(trx => notifyReaders(trx, now));

export const createArticle = ({ db, clock }, fields) =>
  db
    .transaction()
    .execute(async trx => {
      const now = clock.now();
      await requireArticleImages(trx, fields);
      const dates = resolvePublicationDates({}, fields, now);
      const [{ id }] = await insertArticles(
        trx,
        [{ ...fields, ...dates }],
        now,
      );
      await notifyReaders(trx, now);
      return findManagedArticle(trx, id);
    })
    .catch(throwFieldError);

async function replacePlaceLinks(trx, id, place_ids) {
  await trx.deleteFrom('article_places').where('article_id', '=', id).execute();
  await insertPlaceLinks(trx, [{ id, place_ids }]);
}

export const updateArticle = ({ db, clock }, id, { place_ids, ...changes }) =>
  db
    .transaction()
    .execute(async trx => {
      const now = clock.now();
      const stored = await lockRecord(trx, 'articles', id, changes.updated_at);
      if (!hasRequiredBody({ ...stored, ...changes })) {
        throw createValidationError({ body: 'required' });
      }
      await requireArticleImages(trx, changes);
      const row = {
        ...toArticleRow(changes),
        ...resolvePublicationDates(stored, changes, now),
      };
      await buildRecordUpdate(trx, 'articles', id, row, now).execute();
      if (place_ids) {
        await replacePlaceLinks(trx, id, place_ids);
      }
      await notifyReaders(trx, now);
      return findManagedArticle(trx, id);
    })
    .catch(throwFieldError);
