import * as v from 'valibot';
import { distanceBetween } from '@civar/domain/distance';
import { PLACE_SORTS, filterAndSortPlaces } from '@civar/domain/places';
import { latitude, line, longitude } from '@civar/domain/schemas/fields';
import { allowAnyone } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import {
  idParamsSchema,
  createListQuerySchema,
  createNumericParamSchema,
  slicePage,
} from '../../platform/requests.js';
import { loadPublicCards } from './cachedCards.js';
import { findPublishedPlace } from './queries.js';

const requireForNearestSort = field =>
  v.forward(
    v.check(
      query => query.sort !== 'nearest' || query[field] !== undefined,
      'required',
    ),
    [field],
  );

const placesQuerySchema = v.pipe(
  createListQuerySchema({
    category: v.optional(line(60)),
    sort: v.optional(v.picklist(PLACE_SORTS), 'name'),
    lat: v.optional(createNumericParamSchema(latitude)),
    lng: v.optional(createNumericParamSchema(longitude)),
  }),
  requireForNearestSort('lat'),
  requireForNearestSort('lng'),
);

function buildPlacesPage(cards, { q, sort, lat, lng, page, per_page }) {
  const origin = { lat, lng };
  const { items, total } = filterAndSortPlaces(cards, {
    sort,
    origin,
    query: q,
    limit: page * per_page,
  });
  const list = slicePage(items, { page, per_page }, total);
  if (sort === 'nearest') {
    list.items = list.items.map(card => ({
      ...card,
      distance_m: Math.round(distanceBetween(origin, card)),
    }));
  }
  return list;
}

export function registerPlaceRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/places',
    allowAnyone('Published places as cards. Nearest adds `distance_m`.', {
      query: placesQuerySchema,
    }),
    createCachedHandler(
      async ({ query }, scope) =>
        buildPlacesPage(
          await loadPublicCards(db, scope, query.category),
          query,
        ),
      { shouldCache: query => query.lat === undefined },
    ),
  );

  app.get(
    '/places/:id',
    allowAnyone('A published place.', { params: idParamsSchema }),
    createCachedHandler(async ({ params }, scope) => {
      scope.addTags(`places.id:${params.id}`);
      return requireFound(await findPublishedPlace(db, params.id));
    }),
  );
}
