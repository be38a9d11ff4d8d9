import * as v from 'valibot';
import { distanceBetween } from '@civar/domain/distance';
import { PLACE_SORTS, arrangePlaces } from '@civar/domain/places';
import { latitude, line, longitude } from '@civar/domain/schemas/fields';
import { anyone } from '../../platform/access.js';
import { found } from '../../platform/errors.js';
import { byId, listQuery, numeric, pageOf } from '../../platform/requests.js';
import { publicCards } from './guide.js';
import { findPublishedPlace } from './queries.js';

const neededForNearest = field =>
  v.forward(
    v.check(
      query => query.sort !== 'nearest' || query[field] !== undefined,
      'required',
    ),
    [field],
  );

const placesQuery = v.pipe(
  listQuery({
    category: v.optional(line(60)),
    sort: v.optional(v.picklist(PLACE_SORTS), 'name'),
    lat: v.optional(numeric(latitude)),
    lng: v.optional(numeric(longitude)),
  }),
  neededForNearest('lat'),
  neededForNearest('lng'),
);

function placesPage(cards, { q, sort, lat, lng, page, per_page }) {
  const origin = { lat, lng };
  const { items, total } = arrangePlaces(cards, {
    sort,
    origin,
    query: q,
    limit: page * per_page,
  });
  const list = pageOf(items, { page, per_page }, total);
  if (sort === 'nearest') {
    list.items = list.items.map(card => ({
      ...card,
      distance_m: Math.round(distanceBetween(origin, card)),
    }));
  }
  return list;
}

export function placeRoutes(app, { db, publicReply }) {
  app.get(
    '/places',
    anyone('Published places as cards. Nearest adds `distance_m`.', {
      query: placesQuery,
    }),
    publicReply(
      async ({ query }, scope) =>
        placesPage(await publicCards(db, scope, query.category), query),
      { keep: query => query.lat === undefined },
    ),
  );

  app.get(
    '/places/:id',
    anyone('A published place.', { params: byId }),
    publicReply(async ({ params }, scope) => {
      scope.dependsOn(`places.id:${params.id}`);
      return found(await findPublishedPlace(db, params.id));
    }),
  );
}
