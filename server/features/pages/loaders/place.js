import { getCategoryName } from '@civar/domain/format/categories';
import { joinWithDot } from '@civar/domain/format/text';
import { buildSharePath } from '@civar/domain/links';
import { createPlaceStatusGetter } from '@civar/domain/status';
import { requireFound } from '../../../platform/errors.js';
import { loadEventPage } from '../../events/publicEvents.js';
import { loadArticlePage } from '../../news/articleLists.js';
import { loadCategoryRows } from '../../places/cachedCards.js';
import { findPublishedPlace } from '../../places/queries.js';
import { loadDuty } from './duty.js';

const RELATED_ITEM_COUNT = 3;

export async function loadPlaceView(context, scope, { params }) {
  const { db, area, t } = context;
  scope.addTags(`places.id:${params.id}`);
  const place = requireFound(await findPublishedPlace(db, params.id));
  const query = { place_id: place.id, page: 1, per_page: RELATED_ITEM_COUNT };
  const [categories, duty, events, articles] = await Promise.all([
    loadCategoryRows(db, scope),
    loadDuty(context, scope),
    loadEventPage(db, scope, { ...query, status: 'published' }),
    loadArticlePage(db, scope, query),
  ]);
  const category = categories.find(({ id }) => id === place.category_id);
  const categoryName = getCategoryName(category, t, 'one');
  const getStatus = createPlaceStatusGetter(scope.now, area, duty.shifts);
  return {
    template: 'place',
    path: buildSharePath('place', place.id),
    title: place.name,
    description: joinWithDot(categoryName, place.address, place.description),
    image: place.photos[0],
    data: {
      place,
      categoryName,
      hasRating: category.reviews_enabled && place.rating_count > 0,
      status: getStatus(place),
      events: events.items,
      articles: articles.items,
    },
  };
}
