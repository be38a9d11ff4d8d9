import { getDistanceMetres } from '@civar/domain/distance';
import { memoizeByReference } from '@civar/domain/memoize';
import { filterAndSortPlaces } from '@civar/domain/places';
import { slicePage } from '../../platform/requests.js';

const serializeCard = memoizeByReference(card => JSON.stringify(card));

const prependJsonField = (objectJson, name, valueJson) =>
  `{"${name}":${valueJson},${objectJson.slice(1)}`;

/** Nearest pages are never cached, so they reuse the JSON of each card. */
function serializeNearestPage({ items, ...paging }, origin) {
  const itemsJson = items.map(card => {
    const metres = Math.round(getDistanceMetres(origin, card));
    return prependJsonField(serializeCard(card), 'distance_m', metres);
  });
  return prependJsonField(
    JSON.stringify(paging),
    'items',
    `[${itemsJson.join(',')}]`,
  );
}

/** Returns the JSON of the page of `cards` that a list query selects. */
export function serializePlacesPage(cards, query) {
  const { q, sort, lat, lng, page, per_page } = query;
  const origin = { lat, lng };
  const { items, total } = filterAndSortPlaces(cards, {
    sort,
    origin,
    query: q,
    limit: page * per_page,
  });
  const list = slicePage(items, query, total);
  return sort === 'nearest'
    ? serializeNearestPage(list, origin)
    : JSON.stringify(list);
}
