import * as v from 'valibot';
import { PLACE_SORTS } from '@civar/domain/places';
import { latitude, line, longitude } from '@civar/domain/schemas/fields';
import { allowAnyone } from '../../platform/access.js';
import { requireFound } from '../../platform/errors.js';
import {
  idParamsSchema,
  createListQuerySchema,
  createNumericParamSchema,
} from '../../platform/requests.js';
import { loadPublicCards } from './cachedCards.js';
import { serializePlacesPage } from './placesPage.js';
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

export function registerPlaceRoutes(app, { db, createCachedHandler }) {
  app.get(
    '/places',
    allowAnyone('Published places as cards. Nearest adds `distance_m`.', {
      query: placesQuerySchema,
    }),
    createCachedHandler(
      async ({ query }, scope) =>
        serializePlacesPage(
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
