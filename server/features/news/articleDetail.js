import { buildImagePath, parseImageId } from '@civar/domain/images';
import { equalsAny } from '../../platform/conditions.js';
import { requireFound } from '../../platform/errors.js';
import { selectCards } from '../places/queries.js';
import { findAuthor } from './authors/queries.js';
import {
  PLACE_IDS_COLUMN,
  isPublicAt,
  orderNewestFirst,
  selectArticleCards,
  trackNewsChanges,
} from './queries.js';

const MORE_FROM_AUTHOR_COUNT = 3;

async function listPublishedPlaces(db, ids) {
  if (ids.length === 0) {
    return [];
  }
  const cards = await selectCards(db).where('places.id', 'in', ids).execute();
  return cards.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** Maps each image path to `{width, height}`, so readers can reserve its space. */
async function getImageSizes(db, paths) {
  if (paths.length === 0) {
    return {};
  }
  const images = await db
    .selectFrom('images')
    .select(['id', 'width', 'height'])
    .where(equalsAny('id', paths.map(parseImageId)))
    .execute();
  return Object.fromEntries(
    images.map(({ id, ...size }) => [buildImagePath(id), size]),
  );
}

/** Loads the data that all articles of one author share. */
const loadAuthorSection = (db, scope, authorId) =>
  scope.loadPart(`author-section:${authorId}`, async part => {
    const [author, latestArticles] = await Promise.all([
      findAuthor(db, authorId),
      selectArticleCards(db)
        .where(isPublicAt(part.now))
        .where('author_id', '=', authorId)
        .$call(orderNewestFirst)
        // One of them may be the article that is being read.
        .limit(MORE_FROM_AUTHOR_COUNT + 1)
        .execute(),
      trackNewsChanges(db, part),
    ]);
    return { author, latestArticles };
  });

/** Loads a public article with all that its page shows, or throws a 404. */
export async function loadPublicArticle(db, scope, id) {
  const { place_ids, body_image_urls, ...article } = requireFound(
    await selectArticleCards(db)
      .select(['body', 'body_image_urls', PLACE_IDS_COLUMN])
      .where(isPublicAt(scope.now))
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  scope.addTags(
    'articles',
    ...place_ids.map(placeId => `places.id:${placeId}`),
  );
  const [{ author, latestArticles }, places, image_sizes] = await Promise.all([
    loadAuthorSection(db, scope, article.author_id),
    listPublishedPlaces(db, place_ids),
    getImageSizes(db, body_image_urls),
  ]);
  return {
    ...article,
    author,
    place_ids: places.map(place => place.id),
    places,
    image_sizes,
    more_from_author: latestArticles
      .filter(card => card.id !== article.id)
      .slice(0, MORE_FROM_AUTHOR_COUNT),
  };
}
