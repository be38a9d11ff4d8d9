import { sql } from 'kysely';
import { buildImagePath, parseImageId } from '@civar/domain/images';
import { requireFound } from '../../platform/errors.js';
import { selectCards } from '../places/queries.js';
import { findAuthor } from './authors.js';
import {
  PLACE_IDS_COLUMN,
  isPublicAt,
  orderNewestFirst,
  selectArticleCards,
  trackNewsChanges,
} from './queries.js';

const MORE_FROM_AUTHOR_COUNT = 3;

const listPublishedPlaces = (db, ids) =>
  selectCards(db)
    .where(sql`places.id = ANY(${ids})`)
    .orderBy(sql`array_position(${ids}::uuid[], places.id)`)
    .execute();

/** Maps each image path to `{width, height}`, so readers can reserve its space. */
async function getImageSizes(db, paths) {
  const images = await db
    .selectFrom('images')
    .select(['id', 'width', 'height'])
    .where(sql`id = ANY(${paths.map(parseImageId)})`)
    .execute();
  return Object.fromEntries(
    images.map(({ id, ...size }) => [buildImagePath(id), size]),
  );
}

const listMoreFromAuthor = (db, article, now) =>
  selectArticleCards(db)
    .where(isPublicAt(now))
    .where('author_id', '=', article.author_id)
    .where('id', '<>', article.id)
    .$call(orderNewestFirst)
    .limit(MORE_FROM_AUTHOR_COUNT)
    .execute();

/** Loads a public article with all that its page shows, or throws a 404. */
export async function loadPublicArticle(db, scope, id) {
  const { place_ids, body_image_urls, ...article } = requireFound(
    await selectArticleCards(db)
      .select(['body', 'body_image_urls', PLACE_IDS_COLUMN])
      .where(isPublicAt(scope.now))
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  scope.addTags(...place_ids.map(placeId => `places.id:${placeId}`));
  const [author, places, image_sizes, more_from_author] = await Promise.all([
    findAuthor(db, article.author_id),
    listPublishedPlaces(db, place_ids),
    getImageSizes(db, body_image_urls),
    listMoreFromAuthor(db, article, scope.now),
    trackNewsChanges(db, scope),
  ]);
  return {
    ...article,
    author,
    place_ids: places.map(place => place.id),
    places,
    image_sizes,
    more_from_author,
  };
}
